import { and, asc, eq, isNull, lt, notInArray } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import type { Photo } from '@/src/types/rows';
import { coalesce } from '@/src/utils/async';
import { logAndDescribe } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import { touched } from '../database/changes';
import type { Sql } from '../database/database';
import { photos } from '../database/schema';
import { isInForeground, onAppStateChange, watchForeground } from '../device/foreground';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';
import type { CaptureDrawing } from './drawing';
import { whileStamping } from './stampLock';
import { stampPhoto } from './stampPhoto';

const MAX_ATTEMPTS = 3;
/** Decoding, capturing, encoding and writing are done by different threads, so one photo can be at each. */
const STAMPED_AT_ONCE = 3;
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

async function oldestQueued({ database }: Store, except: Photo[]): Promise<Photo | undefined> {
  const isOther = notInArray(
    photos.id,
    except.map(({ id }) => id),
  );
  const waiting = and(eq(photos.state, 'queued'), isNull(photos.deletedAt), isOther);
  const [photo] = await database.read((db) =>
    db.select().from(photos).where(waiting).orderBy(asc(photos.createdAt), asc(photos.order)).limit(1),
  );
  return photo;
}

/** A photo that was begun before goes alone, so that one which ends the app takes no other with it again. */
const mayGoTogether = (group: Photo[]) => group.length === 1 || group.every(({ attempts }) => attempts === 0);

/** The queue is the photos table itself, so it needs no restoring. `onStalled` is called when that table cannot be written. */
export function createStampQueue(
  store: Store,
  capture: CaptureDrawing,
  onStalled: (error: unknown) => void,
): StampQueue {
  const { database } = store;
  const underWay = new Set<Photo>();
  let running = false;
  let pauses = 0;
  let stalled = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function stamp(photo: Photo): Promise<void> {
    const { id, attempts } = photo;
    if (attempts >= MAX_ATTEMPTS) {
      await database.write(
        updatePhoto(id, { state: 'failed', failure: 'The app closed each time that it tried.' }),
      );
      return;
    }
    const stayedInFront = watchForeground();
    await database.writeQuietly(updatePhoto(id, { attempts: attempts + 1 }));
    try {
      const stamped = await stampPhoto({ files: store.files, capture }, photo);
      const ready = {
        ...stamped,
        state: 'ready' as const,
        localUri: photoPath(id, 'stamped'),
        ...touched(photos, store.now()),
      };
      await database.write(updatePhoto(id, ready));
    } catch (error) {
      const failure = logAndDescribe('Stamping a photo', error);
      // A capture waits for frames, which stop in the background. That is no fault of the photo's.
      await database.write(updatePhoto(id, stayedInFront() ? { state: 'failed', failure } : { attempts }));
      return;
    }
    // Only now is the incoming file unneeded. If it stays, the purge takes it.
    await store.files.remove(photo.localUri).catch(logAs('Removing an incoming file'));
  }

  const mayStart = () => running && pauses === 0 && isInForeground() && underWay.size < STAMPED_AT_ONCE;

  function stall(error: unknown): void {
    if (!stalled) onStalled(error);
    stalled = true;
    clearTimeout(retry);
    retry = setTimeout(wake, DATABASE_RETRY_MS);
  }

  function begin(photo: Photo): void {
    underWay.add(photo);
    whileStamping(() => stamp(photo))
      .finally(() => underWay.delete(photo))
      .then(() => {
        stalled = false;
        return wake();
      }, stall);
  }

  async function beginWaiting(): Promise<void> {
    while (mayStart()) {
      const photo = await oldestQueued(store, [...underWay]);
      if (!photo || !mayStart() || !mayGoTogether([...underWay, photo])) return;
      begin(photo);
    }
  }

  const wake: () => Promise<void> = coalesce(() => beginWaiting().catch(stall));

  return {
    start() {
      running = true;
      const stops = [database.subscribe(wake), onAppStateChange(wake)];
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
