import { photoFileName } from '@/core/fileNames';
import { inReportOrder } from '@/core/jobs';
import type { Job, Photo } from '@/src/types/rows';
import { markShared } from '../jobs/jobs';
import { loadPreferences } from '../settings/preferences';
import { shareArchive, shareFile, type ArchiveEntry } from '../sharing/shareFiles';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';
import { photoLists } from './photoLists';
import { photoName, stripIndex } from './photos';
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

export async function shareJobPhotos(
  store: Store,
  job: NamedJob,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const all = await waitForStamps(store, job.id, (done, total) => onProgress(done / total));
  await requireCopies(store, all, ['stamped', 'original']);
  const listed = inReportOrder(all).map((photo) => ({ name: fileNameOf(photo, all), photo }));
  const lists = photoLists(listed, (await loadPreferences(store)).units);
  await shareArchive(store, [...photoEntries(all), ...lists], namedFor(job, 'photos'), onProgress);
  await markShared(store, job.id);
}

export async function shareOnePhoto(store: Store, job: NamedJob, photo: Photo, index: number): Promise<void> {
  await shareFile(store, photoPath(photo.id, 'stamped'), {
    ...namedFor(job, photoName(photo.phase, index)),
    extension: 'jpg',
  });
  await markShared(store, job.id);
}
