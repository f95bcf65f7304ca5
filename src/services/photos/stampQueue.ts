import { and, asc, eq, isNull, lt } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import type { Photo } from '@/src/types/rows';
import { coalesce } from '@/src/utils/async';
import { logAndDescribe } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import { touched } from '../database/changes';
import type { Sql } from '../database/database';
import { photos } from '../database/schema';
import { isInForeground, onAppStateChange } from '../device/foreground';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';
import { runInImageQueue } from './bitmaps';
import type { CaptureDrawing } from './drawing';
import { stampPhoto } from './stampPhoto';

const MAX_ATTEMPTS = 3;
const DATABASE_RETRY_MS = 5000;

export interface StampQueue {
  /** Works through queued photos, now and as they come, until the returned function is called. */
  start(): () => void;
  /** Starts no further photo until `quietMs` after `work` is over. */
  pauseDuring<T>(work: Promise<T>, quietMs?: number): Promise<T>;
}

const updatePhoto = (id: string, values: SQLiteUpdateSetSource<typeof photos>) => (db: Sql) =>
  db.update(photos).set(values).where(eq(photos.id, id));

export async function retryStamp({ database }: Store, id: string): Promise<void> {
  const failed = and(eq(photos.id, id), eq(photos.state, 'failed'));
  await database.write((db) =>
    db.update(photos).set({ state: 'queued', attempts: 0, failure: null }).where(failed),
  );
}

/** At launch: what failed gets another try, as its cause, such as a full disk, may be gone. */
export async function requeueFailedStamps({ database }: Store): Promise<void> {
  const worthTrying = and(eq(photos.state, 'failed'), lt(photos.attempts, MAX_ATTEMPTS));
  await database.write((db) => db.update(photos).set({ state: 'queued', failure: null }).where(worthTrying));
}

async function oldestQueued({ database }: Store): Promise<Photo | undefined> {
  const waiting = and(eq(photos.state, 'queued'), isNull(photos.deletedAt));
  const [photo] = await database.read((db) =>
    db.select().from(photos).where(waiting).orderBy(asc(photos.createdAt), asc(photos.order)).limit(1),
  );
  return photo;
}

/** The queue is the photos table itself, so it needs no restoring. `onStalled` is called when that table cannot be written. */
export function createStampQueue(
  store: Store,
  capture: CaptureDrawing,
  onStalled: (error: unknown) => void,
): StampQueue {
  const { database } = store;
  let running = false;
  let pauses = 0;
  let interrupted = false;
  let stalled = false;

  async function stamp(photo: Photo): Promise<void> {
    const { id, attempts } = photo;
    if (attempts >= MAX_ATTEMPTS) {
      await database.write(
        updatePhoto(id, { state: 'failed', failure: 'The app closed each time that it tried.' }),
      );
      return;
    }
    interrupted = !isInForeground();
    await database.writeQuietly(updatePhoto(id, { attempts: attempts + 1 }));
    try {
      const size = await stampPhoto({ files: store.files, capture }, photo);
      const ready = {
        ...size,
        state: 'ready' as const,
        localUri: photoPath(id, 'stamped'),
        ...touched(photos, store.now()),
      };
      await database.write(updatePhoto(id, ready));
    } catch (error) {
      const failure = logAndDescribe('Stamping a photo', error);
      // A capture waits for frames, which stop in the background. That is no fault of the photo's.
      await database.write(updatePhoto(id, interrupted ? { attempts } : { state: 'failed', failure }));
      return;
    }
    // Only now is the incoming file unneeded. If it stays, the purge takes it.
    await store.files.remove(photo.localUri).catch(logAs('Removing an incoming file'));
  }

  const wake: () => Promise<void> = coalesce(async () => {
    try {
      // Stamping writes to the database, which wakes the queue again for the next photo.
      await runInImageQueue(async () => {
        const photo = running && pauses === 0 && isInForeground() ? await oldestQueued(store) : undefined;
        if (photo) await stamp(photo);
      });
      stalled = false;
    } catch (error) {
      if (!stalled) onStalled(error);
      stalled = true;
      setTimeout(wake, DATABASE_RETRY_MS);
    }
  });

  return {
    start() {
      running = true;
      const stops = [
        database.subscribe(wake),
        onAppStateChange(() => {
          if (isInForeground()) void wake();
          else interrupted = true;
        }),
      ];
      void wake();
      return () => {
        running = false;
        stops.forEach((stop) => stop());
      };
    },
    async pauseDuring(work, quietMs = 0) {
      pauses += 1;
      try {
        return await work;
      } finally {
        setTimeout(() => {
          pauses -= 1;
          void wake();
        }, quietMs);
      }
    },
  };
}
