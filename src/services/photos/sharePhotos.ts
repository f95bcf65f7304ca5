import { photoFileName } from '@/core/fileNames';
import { inReportOrder } from '@/core/jobs';
import type { Job, Photo } from '@/src/types/rows';
import { CancelledError, UserError } from '@/src/utils/errors';
import { markShared, selectJob } from '../jobs/jobs';
import { loadPreferences } from '../settings/preferences';
import { shareArchive, shareFile, type ArchiveEntry, type ShareOptions } from '../sharing/shareFiles';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';
import { photoLists } from './photoLists';
import { photoName, selectPhotos, stripIndex } from './photos';
import { requireCopies, waitForStamps } from './readyPhotos';

type NamedJob = Pick<Job, 'id' | 'clientName' | 'createdAt'>;

const namedFor = (job: NamedJob, suffix: string) => ({
  subject: job.clientName,
  date: job.createdAt,
  suffix,
});

const fileNameOf = (photo: Photo, all: Photo[]) => photoFileName(photo.phase, stripIndex(photo, all));

/** The stamped copies as `before-01.jpg`, …, and the originals under the same names in `originals/`. */
export function photoEntries(all: Photo[]): (ArchiveEntry & { path: string; photoId: string })[] {
  return all.flatMap((photo) => {
    const name = fileNameOf(photo, all);
    const photoId = photo.id;
    if (photo.state !== 'ready') return { photoId, name: `unstamped/${name}`, path: photo.localUri };
    return [
      { photoId, name, path: photoPath(photoId, 'stamped') },
      { photoId, name: `originals/${name}`, path: photoPath(photoId, 'original') },
    ];
  });
}

/** The editor stays in use while the ZIP is written, and sync goes on. */
async function requireStillThere({ database }: Store, jobId: string, zipped: Photo[]): Promise<void> {
  await database.read(async (db) => {
    if (!(await selectJob(db, jobId))) throw new CancelledError();
    const present = new Set((await selectPhotos(db, jobId)).map(({ id }) => id));
    if (!zipped.every(({ id }) => present.has(id)))
      throw new UserError('A photo was deleted meanwhile. Share the photos again.');
  });
}

export async function shareJobPhotos(store: Store, job: NamedJob, options: ShareOptions = {}): Promise<void> {
  const { onProgress, signal } = options;
  const all = await waitForStamps(store, job.id, (done, total) => onProgress?.(done / total), signal);
  if (all.length === 0) throw new UserError('This job has no photos.');
  await requireCopies(store, all, ['stamped', 'original']);
  const listed = inReportOrder(all).map((photo) => ({ name: fileNameOf(photo, all), photo }));
  const lists = photoLists(listed, (await loadPreferences(store)).units);
  await shareArchive(store, [...photoEntries(all), ...lists], namedFor(job, 'photos'), {
    ...options,
    lastCheck: () => requireStillThere(store, job.id, all),
  });
  await markShared(store, job.id);
}

/** One photo is not the job, so its status stays. */
export function shareOnePhoto(
  store: Store,
  job: NamedJob,
  photo: Photo,
  index: number,
  options?: ShareOptions,
): Promise<void> {
  const name = { ...namedFor(job, photoName(photo.phase, index)), extension: 'jpg' as const };
  return shareFile(store, photoPath(photo.id, 'stamped'), name, options);
}
