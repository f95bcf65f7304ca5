import type { PhotoCopy } from '@/core/photoCopies';
import { UserError } from '@/src/utils/errors';
import { requireCopies } from '../photos/readyPhotos';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';
import type { ReportSource } from './snapshot';
import type { ReportImages } from './template/template';

const MOST_MEDIUM_PHOTOS = 20;

const copyForReport = (photoCount: number): PhotoCopy =>
  photoCount <= MOST_MEDIUM_PHOTOS ? 'medium' : 'small';

const dataUriOf = async ({ files }: Store, path: string) =>
  `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${await files.readBase64(path)}`;

/** Reads the logo and the photos. A report is never made with a picture left out. */
export async function loadImages(
  store: Store,
  { photos, profile: { logoUri } }: ReportSource,
  onProgress: (done: number, total: number) => void,
): Promise<ReportImages> {
  const copy = copyForReport(photos.length);
  await requireCopies(store, photos, [copy]);
  if (logoUri && !(await store.files.exists(logoUri))) {
    throw new UserError('Your logo is missing from this device. Choose it again in Business profile.');
  }

  const sources = new Map<string, string>();
  await Promise.all(
    photos.map(async ({ id }) => {
      sources.set(id, await dataUriOf(store, photoPath(id, copy)));
      onProgress(sources.size, photos.length);
    }),
  );
  return { logo: logoUri && (await dataUriOf(store, logoUri)), photos: sources };
}
