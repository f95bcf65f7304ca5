import { PHOTO_COPIES, type PhotoCopy } from '@/core/photoCopies';
import { photoKey, reportKey } from '@/core/wire/media';

// Paths are relative, because iOS moves the app's folder on every update.

export const FOLDERS = {
  /** Photos as they came from the camera or the library, until they are stamped. */
  incoming: 'incoming',
  photos: 'photos',
  reports: 'reports',
  logos: 'logos',
  /** Nothing here is needed after a restart. */
  scratch: 'scratch',
} as const;

/** The extension is for loaders that want one; the content may be any image format. */
export const incomingPath = (photoId: string): string => `${FOLDERS.incoming}/${photoId}.jpg`;

export const photoPath = (photoId: string, copy: PhotoCopy): string =>
  `${FOLDERS.photos}/${photoKey(photoId, copy)}`;

export const allPhotoPaths = (photoId: string): string[] => [
  incomingPath(photoId),
  ...PHOTO_COPIES.map((copy) => photoPath(photoId, copy)),
];

export const reportPath = (reportId: string): string => `${FOLDERS.reports}/${reportKey(reportId)}`;

export const logoPath = (logoName: string): string => `${FOLDERS.logos}/${logoName}`;

/** Where this device keeps the file that the server keeps under `key`. */
export function mediaPath(key: string): string {
  if (key.endsWith('.pdf')) return `${FOLDERS.reports}/${key}`;
  return PHOTO_COPIES.some((copy) => key.endsWith(`-${copy}.jpg`))
    ? `${FOLDERS.photos}/${key}`
    : logoPath(key);
}

export const scratchPath = (name: string): string => `${FOLDERS.scratch}/${name}`;

export const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** A profile's row in the form that devices share, which names the logo's file and not its path. */
export const withLogoName = <Row extends { logoUri: string | null }>(profile: Row) => ({
  ...profile,
  logoName: profile.logoUri && nameOf(profile.logoUri),
});
