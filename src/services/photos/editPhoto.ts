import { and, eq, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import { inPhase, type Phase } from '@/core/jobs';
import type { Photo } from '@/src/types/rows';
import { touched } from '../database/changes';
import type { Sql } from '../database/database';
import { photos } from '../database/schema';
import type { Store } from '../store/store';
import { saveVersionIfChanged } from '../sync/saveVersion';
import { selectPhotos } from './photos';

type PhotoKey = Pick<Photo, 'id' | 'jobId'>;
type Update = (values: SQLiteUpdateSetSource<typeof photos>, ...where: SQL[]) => PromiseLike<unknown>;

const updater =
  (db: Sql, { now }: Store): Update =>
  (values, ...where) =>
    db
      .update(photos)
      .set({ ...values, ...touched(photos, now()) })
      .where(and(...where));

/** Edits a photo as it now stands among those of its job. Does nothing if it is gone. */
const editAmong = (
  store: Store,
  { id, jobId }: PhotoKey,
  edit: (update: Update, photo: Photo, all: Photo[]) => Promise<void>,
) =>
  store.database.write(async (db) => {
    const all = await selectPhotos(db, jobId);
    const photo = all.find((each) => each.id === id);
    if (photo) await edit(updater(db, store), photo, all);
  });

/** Ends every match with these Before photos, also one that lost to a newer and would count again. */
const unmatch = (update: Update, jobId: string, beforeIds: (string | null)[]) =>
  update(
    { beforeId: null },
    eq(photos.jobId, jobId),
    isNull(photos.deletedAt),
    inArray(
      photos.beforeId,
      beforeIds.filter((id) => id !== null),
    ),
  );

export const setCaption = (
  store: Store,
  id: string,
  caption: string,
  previousValues: Partial<Photo> = {},
): Promise<void> =>
  store.database.write(async (db) => {
    await saveVersionIfChanged(db, store, { kind: 'photo', id }, previousValues);
    await updater(db, store)({ caption }, eq(photos.id, id), ne(photos.caption, caption));
  });

/** Moves a photo to the other strip, and ends its match. */
export const setPhase = (store: Store, key: PhotoKey, phase: Phase): Promise<void> =>
  editAmong(store, key, async (update, photo) => {
    if (photo.phase === phase) return;
    await unmatch(update, photo.jobId, [photo.id, photo.beforeId]);
    await update({ phase, beforeId: null }, eq(photos.id, photo.id));
  });

/** Matches an After photo with a Before photo, in place of any other. Null clears its match. */
export const setMatch = (store: Store, key: PhotoKey, beforeId: string | null): Promise<void> =>
  editAmong(store, key, async (update, photo) => {
    await unmatch(update, photo.jobId, [photo.beforeId, beforeId]);
    if (beforeId !== null) await update({ beforeId }, eq(photos.id, photo.id));
  });

/** Swaps a photo with the one before it (-1) or after it (1) in its strip. */
export const movePhoto = (store: Store, key: PhotoKey, step: -1 | 1): Promise<void> =>
  editAmong(store, key, async (update, photo, all) => {
    const strip = inPhase(all, photo.phase);
    const neighbour = strip[strip.indexOf(photo) + step];
    if (!neighbour) return;
    let order = -Infinity;
    for (const place of strip) {
      // Photos that were added on two devices can have the same number.
      order = Math.max(order + 1, place.order);
      const moved = place === photo ? neighbour : place === neighbour ? photo : place;
      if (moved.order !== order) await update({ order }, eq(photos.id, moved.id));
    }
  });

/** Hides the photo. Its files stay until the purge. */
export async function deletePhoto(store: Store, id: string): Promise<void> {
  await store.database.write((db) =>
    updater(db, store)({ deletedAt: store.now() }, eq(photos.id, id), isNull(photos.deletedAt)),
  );
}
