import { and, asc, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import { inPhase, PHASE_NAMES, type Phase } from '@/core/jobs';
import type { PhotoCopy } from '@/core/photoCopies';
import type { Photo } from '@/src/types/rows';
import { groupBy } from '@/src/utils/groupBy';
import { touched } from '../database/changes';
import type { Sql } from '../database/database';
import { photos } from '../database/schema';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';
import { saveVersionIfChanged } from '../sync/saveVersion';

const isShown = and(isNull(photos.deletedAt), ne(photos.state, 'pending'));

const inStripOrder = (db: Sql, where: SQL | undefined) =>
  db.select().from(photos).where(where).orderBy(asc(photos.order), asc(photos.createdAt), asc(photos.id));

/** A job's photos in strip order. */
export const selectPhotos = (db: Sql, jobId: string): PromiseLike<Photo[]> =>
  inStripOrder(db, and(eq(photos.jobId, jobId), isShown));

export const selectPhotosByJob = async (db: Sql): Promise<Map<string, Photo[]>> =>
  groupBy(await inStripOrder(db, isShown), ({ jobId }) => jobId);

export const listPhotos = ({ database }: Store, jobId: string): Promise<Photo[]> =>
  database.read((db) => selectPhotos(db, jobId));

/** Where a photo stands in its own strip, from 0. */
export const stripIndex = (photo: Photo, all: readonly Photo[]): number =>
  inPhase(all, photo.phase).indexOf(photo);

/** `Before photo 1`: how screens and messages name a photo. */
export const photoName = (phase: Phase, index: number): string => `${PHASE_NAMES[phase]} photo ${index + 1}`;

/** The file to show for a photo. Until it is stamped, that is the file as it came in. */
export const shownPath = (photo: Photo, copy: PhotoCopy): string =>
  photo.state === 'ready' ? photoPath(photo.id, copy) : photo.localUri;

/** The `order` after every photo of the job. */
export const lastInJob = (jobId: string): SQL<number> =>
  sql`(select coalesce(max("order"), 0) + 1 from photos where jobId = ${jobId})`;

async function change(
  store: Store,
  id: string,
  values: SQLiteUpdateSetSource<typeof photos>,
  differs: SQL,
  previousValues = {},
) {
  await store.database.write(async (db) => {
    await saveVersionIfChanged(db, store, { kind: 'photo', id }, previousValues);
    await db
      .update(photos)
      .set({ ...values, ...touched(photos, store.now()) })
      .where(and(eq(photos.id, id), differs));
  });
}

export const setCaption = (
  store: Store,
  id: string,
  caption: string,
  previousValues?: Partial<Photo>,
): Promise<void> => change(store, id, { caption }, ne(photos.caption, caption), previousValues);

/** Moves a photo to the end of the other strip. */
export const setPhase = (store: Store, { id, jobId }: Photo, phase: Phase): Promise<void> =>
  change(store, id, { phase, order: lastInJob(jobId) }, ne(photos.phase, phase));

/** Hides the photo. Its files stay until the purge. */
export const deletePhoto = (store: Store, id: string): Promise<void> =>
  change(store, id, { deletedAt: store.now() }, isNull(photos.deletedAt));
