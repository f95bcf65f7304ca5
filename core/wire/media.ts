import { PHOTO_COPIES, type PhotoCopy } from '../photoCopies';
import type { ProfileSnapshot, ReportSnapshot } from '../records';
import type { Content } from './sync';

// A media key is the file's name on a device too. It begins with the id of the photo, report or logo that owns it.

export const MEDIA_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
  zip: 'application/zip',
} as const;

export const MEDIA_KEY = new RegExp(
  `^[0-9a-f-]{36}(?:-(?:${PHOTO_COPIES.join('|')})\\.jpg|\\.(?:jpg|png|pdf))$`,
);

/** The key of the stamped copy is the photo's `remoteKey`. */
export const photoKey = (photoId: string, copy: PhotoCopy): string => `${photoId}-${copy}.jpg`;

export const reportKey = (reportId: string): string => `${reportId}.pdf`;

export const mediaTypeOf = (key: string): string => MEDIA_TYPES[key.slice(-3) as keyof typeof MEDIA_TYPES];

const logoKeys = ({ logoName }: Pick<ProfileSnapshot, 'logoName'>) => (logoName === null ? [] : [logoName]);

/** Smallest first, so that a strip fills before the large files come. */
export const photoKeys = (photoId: string): string[] =>
  [...PHOTO_COPIES].reverse().map((copy) => photoKey(photoId, copy));

/** The files that must be on the server before a record is. */
export function mediaOf({ kind, id, deleted, data }: Content): string[] {
  if (deleted || data === null) return [];
  if (kind === 'photo') return photoKeys(id);
  if (kind === 'report') return [reportKey(id)];
  return kind === 'profile' ? logoKeys(data) : [];
}

/** Every file that a report's portal serves, and the only ones that it may. */
export function portalMedia(reportId: string, { profile, photos }: ReportSnapshot): string[] {
  return [
    reportKey(reportId),
    ...logoKeys(profile),
    ...photos.flatMap(({ id }) => [photoKey(id, 'thumb'), photoKey(id, 'stamped')]),
  ];
}
