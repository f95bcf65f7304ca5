import { and, asc, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { inPhase, PHASE_NAMES, type Phase } from '@/core/jobs';
import { withValidMatches } from '@/core/matches';
import type { PhotoCopy } from '@/core/photoCopies';
import type { Photo } from '@/src/types/rows';
import { groupBy } from '@/src/utils/groupBy';
import type { Sql } from '../database/database';
import { photos } from '../database/schema';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';

const isShown = and(isNull(photos.deletedAt), ne(photos.state, 'pending'));

const inStripOrder = (db: Sql, where: SQL | undefined) =>
  db.select().from(photos).where(where).orderBy(asc(photos.order), asc(photos.createdAt), asc(photos.id));

/** A job's photos in strip order. */
export const selectPhotos = async (db: Sql, jobId: string): Promise<Photo[]> =>
  withValidMatches(await inStripOrder(db, and(eq(photos.jobId, jobId), isShown)));

export async function selectPhotosByJob(db: Sql): Promise<Map<string, Photo[]>> {
  const byJob = groupBy(await inStripOrder(db, isShown), ({ jobId }) => jobId);
  return new Map([...byJob].map(([jobId, own]) => [jobId, withValidMatches(own)]));
}

export const listPhotos = ({ database }: Store, jobId: string): Promise<Photo[]> =>
  database.read((db) => selectPhotos(db, jobId));

/** Where a photo stands in its own strip, from 0. */
export const stripIndex = (photo: Photo, all: readonly Photo[]): number =>
  inPhase(all, photo.phase).indexOf(photo);

/** `Before photo 1`: how screens and messages name a photo. */
export const photoName = (phase: Phase, index: number): string => `${PHASE_NAMES[phase]} photo ${index + 1}`;

/** `Before 1`, where there is little room. */
export const shortPhotoName = (phase: Phase, index: number): string => `${PHASE_NAMES[phase]} ${index + 1}`;

export const nameAmong = (photo: Photo, all: readonly Photo[]): string =>
  photoName(photo.phase, stripIndex(photo, all));

/** The file to show for a photo. Until it is stamped, that is the file as it came in. */
export const shownPath = (photo: Photo, copy: PhotoCopy): string =>
  photo.state === 'ready' ? photoPath(photo.id, copy) : photo.localUri;

/** The `order` after every photo of the job. */
export const lastInJob = (jobId: string): SQL<number> =>
  sql`(select coalesce(max("order"), 0) + 1 from photos where jobId = ${jobId})`;
