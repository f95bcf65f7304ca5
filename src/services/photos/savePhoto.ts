import { and, count, eq, isNull } from 'drizzle-orm';

import { MAX_PHOTOS_PER_JOB } from '@/core/limits';
import type { StampFacts } from '@/core/stamp/facts';
import type { Photo } from '@/src/types/rows';
import { errorMessage, UserError } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import type { Sql } from '../database/database';
import { photos } from '../database/schema';
import { incomingPath } from '../store/paths';
import type { Store } from '../store/store';
import { writeAsIncoming, type Original } from './original';
import type { JobPhase } from './pendingImport';
import { lastInJob } from './photos';

export const JOB_IS_FULL = `A job holds at most ${MAX_PHOTOS_PER_JOB} photos.`;

/** Where a photo goes, and what it is given from the start. */
export type NewPhoto = JobPhase & Partial<Pick<Photo, 'id' | 'caption' | 'beforeId'>>;

/** How many more photos the job can take. */
export async function countFreePhotoSlots(db: Sql, jobId: string): Promise<number> {
  const [row] = await db
    .select({ photoCount: count() })
    .from(photos)
    .where(and(eq(photos.jobId, jobId), isNull(photos.deletedAt)));
  return Math.max(0, MAX_PHOTOS_PER_JOB - (row?.photoCount ?? 0));
}

function insertPendingRow(
  { database, now }: Store,
  id: string,
  { jobId, phase, caption, beforeId }: NewPhoto,
  facts: StampFacts,
): Promise<void> {
  return database.writeQuietly(async (db) => {
    if ((await countFreePhotoSlots(db, jobId)) === 0) throw new UserError(JOB_IS_FULL);
    await db.insert(photos).values({
      ...facts,
      id,
      jobId,
      phase,
      caption,
      beforeId,
      localUri: incomingPath(id),
      state: 'pending',
      order: lastInJob(jobId),
      createdAt: now(),
      updatedAt: now(),
    });
  });
}

/** A pending row joins the stamp queue if its file is in place, and is dropped if not. */
function finishPendingRow({ database }: Store, id: string, hasFile: boolean): Promise<unknown> {
  const row = and(eq(photos.id, id), eq(photos.state, 'pending'));
  return database.write((db) =>
    hasFile ? db.update(photos).set({ state: 'queued' }).where(row) : db.delete(photos).where(row),
  );
}

/**
 * Saves a photo's facts, then its file. Once this resolves the photo survives any crash.
 * `file` is a temporary file's address, or a finished original. It may still be pending while the facts are written.
 */
export async function savePhoto(
  store: Store,
  photo: NewPhoto,
  facts: StampFacts,
  file: Promise<string | Original>,
): Promise<string> {
  const id = photo.id ?? store.newId();
  const path = incomingPath(id);
  const inserted = insertPendingRow(store, id, photo, facts);
  try {
    const [source] = await Promise.all([file, inserted]);
    await (typeof source === 'string'
      ? store.files.moveIn(source, path)
      : writeAsIncoming(store.files, path, source));
  } catch (error) {
    if (!(await store.files.exists(path))) {
      file.then(
        (source) => typeof source === 'string' && store.files.discardTemporary(source),
        logAs('Taking a photo'),
      );
      // A row that cannot be dropped now is dropped at the next launch.
      await finishPendingRow(store, id, false).catch(logAs('Dropping an unsaved photo'));
      throw error;
    }
  }
  await finishPendingRow(store, id, true).catch((error: unknown) => {
    throw new UserError(
      `${errorMessage(error)} The photo is kept, and will appear when the app is next opened.`,
      { cause: error },
    );
  });
  return id;
}

/** At launch, before any photo can be taken: finishes what a crash interrupted. */
export async function recoverPendingPhotos(store: Store): Promise<void> {
  const pending = await store.database.read((db) =>
    db.select({ id: photos.id, localUri: photos.localUri }).from(photos).where(eq(photos.state, 'pending')),
  );
  for (const { id, localUri } of pending) {
    const hasFile = await store.files.exists(localUri);
    if (!hasFile) await store.files.remove(localUri);
    await finishPendingRow(store, id, hasFile);
  }
}
