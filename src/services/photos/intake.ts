import { and, count, eq, isNull } from 'drizzle-orm';

import { MAX_PHOTOS_PER_JOB } from '@/core/limits';
import type { StampFacts } from '@/core/stamp/facts';
import { explain, Problem } from '@/src/utils/problem';
import type { Sql } from '../database/database';
import { photos } from '../database/schema';
import { incomingPath } from '../store/paths';
import type { Store } from '../store/store';
import type { Strip } from './pendingImport';
import { lastInJob } from './photos';

export const JOB_IS_FULL = `A job holds at most ${MAX_PHOTOS_PER_JOB} photos.`;

/** How many more photos the job can take. */
export async function roomInJob(db: Sql, jobId: string): Promise<number> {
  const [row] = await db
    .select({ held: count() })
    .from(photos)
    .where(and(eq(photos.jobId, jobId), isNull(photos.deletedAt)));
  return Math.max(0, MAX_PHOTOS_PER_JOB - (row?.held ?? 0));
}

function reserve(
  { database, now }: Store,
  id: string,
  { jobId, phase }: Strip,
  facts: StampFacts,
): Promise<void> {
  return database.writeQuietly(async (db) => {
    if ((await roomInJob(db, jobId)) === 0) throw new Problem(JOB_IS_FULL);
    await db.insert(photos).values({
      ...facts,
      id,
      jobId,
      phase,
      localUri: incomingPath(id),
      state: 'pending',
      order: lastInJob(jobId),
      createdAt: now(),
      updatedAt: now(),
    });
  });
}

/** A pending row joins the stamp queue if its file is in place, and is dropped if not. */
function settle({ database }: Store, id: string, hasFile: boolean): Promise<unknown> {
  const row = and(eq(photos.id, id), eq(photos.state, 'pending'));
  return database.write((db) =>
    hasFile ? db.update(photos).set({ state: 'queued' }).where(row) : db.delete(photos).where(row),
  );
}

/**
 * Saves a photo's facts, then its file. Once this resolves the photo survives any crash.
 * `arriving` gives the temporary file, and may still be at work while the facts are written.
 */
export async function admitPhoto(
  store: Store,
  strip: Strip,
  facts: StampFacts,
  arriving: Promise<string>,
): Promise<string> {
  const id = store.newId();
  const path = incomingPath(id);
  const reserved = reserve(store, id, strip, facts);
  try {
    const [uri] = await Promise.all([arriving, reserved]);
    await store.files.adopt(uri, path);
  } catch (error) {
    if (!(await store.files.exists(path))) {
      arriving.then(store.files.discardTemporary, () => undefined);
      // A row that cannot be dropped now is dropped at the next launch.
      await settle(store, id, false).catch(() => undefined);
      throw error;
    }
  }
  await settle(store, id, true).catch((error: unknown) => {
    throw new Problem(`${explain(error)} The photo is kept, and will appear when the app is next opened.`);
  });
  return id;
}

/** At launch, before any photo can be taken: finishes what a crash interrupted. */
export async function settlePendingPhotos(store: Store): Promise<void> {
  const pending = await store.database.read((db) =>
    db.select({ id: photos.id, localUri: photos.localUri }).from(photos).where(eq(photos.state, 'pending')),
  );
  for (const { id, localUri } of pending) {
    const hasFile = await store.files.exists(localUri);
    if (!hasFile) await store.files.remove(localUri);
    await settle(store, id, hasFile);
  }
}
