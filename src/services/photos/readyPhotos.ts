import type { PhotoCopy } from '@/core/photoCopies';
import type { Photo } from '@/src/types/rows';
import { stopIfCancelled, UserError } from '@/src/utils/errors';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';
import { addMissingFingerprints } from './fingerprints';
import { listPhotos, nameAmong } from './photos';

const namesOf = (some: Photo[], all: Photo[]) => some.map((photo) => nameAmong(photo, all)).join(', ');

/** A job's photos, once all have their stamps and fingerprints. Names those that could not be stamped. */
export async function waitForStamps(
  store: Store,
  jobId: string,
  onProgress?: (done: number, total: number) => void,
  signal?: AbortSignal,
): Promise<Photo[]> {
  let wake = () => {};
  const unsubscribe = store.database.subscribe(() => wake());
  signal?.addEventListener('abort', () => wake());
  try {
    for (;;) {
      stopIfCancelled(signal);
      const changed = new Promise<void>((resolve) => (wake = resolve));
      await addMissingFingerprints(store, { jobId });
      const all = await listPhotos(store, jobId);
      const failed = all.filter(({ state }) => state === 'failed');
      if (failed.length > 0)
        throw new UserError(`Not stamped: ${namesOf(failed, all)}. Tap Retry on the photo, or delete it.`);
      const done = all.filter(({ state }) => state === 'ready').length;
      if (done === all.length) return all;
      onProgress?.(done, all.length);
      await changed;
    }
  } finally {
    unsubscribe();
  }
}

/** Throws, naming the photos, unless each of them has all of `copies` on this device. */
export async function requireCopies({ files }: Store, all: Photo[], copies: PhotoCopy[]): Promise<void> {
  const present = await Promise.all(
    all.map(({ id }) => Promise.all(copies.map((copy) => files.exists(photoPath(id, copy))))),
  );
  const missing = all.filter((_, index) => present[index]?.includes(false));
  // One that the server has must not be deleted for being late.
  const late = missing.filter(({ remoteKey }) => remoteKey !== null);
  if (late.length > 0)
    throw new UserError(`Not yet downloaded: ${namesOf(late, all)}. Try again once the job has synced.`);
  if (missing.length > 0)
    throw new UserError(
      `Missing from this device: ${namesOf(missing, all)}. Delete the photo, or add it again.`,
    );
}
