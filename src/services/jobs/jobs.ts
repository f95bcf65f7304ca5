import { and, eq, isNull, ne, notExists, sql } from 'drizzle-orm';

import { laterStatus, type JobStatus } from '@/core/jobs';
import { isBlankJob, type JobDetails } from '@/core/records';
import type { Job } from '@/src/types/rows';
import { hasChanges } from '@/src/utils/hasChanges';
import { touched } from '../database/changes';
import type { Sql } from '../database/database';
import { jobs, photos } from '../database/schema';
import { pendingImport } from '../photos/pendingImport';
import { revokeLinksOf } from '../portal/revocations';
import type { Store } from '../store/store';
import { saveVersionIfChanged } from '../sync/saveVersion';
import { searchTextOf } from './searchText';

export type JobChanges = Partial<JobDetails & Pick<Job, 'amountDraft'>>;

export async function insertJob(
  db: Sql,
  { now, newId }: Store,
  values: Partial<Job> & Pick<Job, 'currency'>,
): Promise<string> {
  const id = newId();
  const createdAt = now();
  // Sync holds back a new job for as long as these two are equal.
  const updatedAt = isBlankJob(values) ? createdAt : createdAt + 1;
  await db.insert(jobs).values({ ...values, id, isNew: true, createdAt, updatedAt });
  return id;
}

export const createJob = (store: Store, currency: string): Promise<string> =>
  store.database.write((db) => insertJob(db, store, { currency }));

/** Null once the job is deleted. */
export async function selectJob(db: Sql, id: string): Promise<Job | null> {
  const [job] = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, id), isNull(jobs.deletedAt)));
  return job ?? null;
}

export function updateJob(
  store: Store,
  id: string,
  changes: JobChanges,
  previousValues: JobChanges = {},
): Promise<void> {
  return store.database.write(async (db) => {
    const job = await selectJob(db, id);
    if (!job || !hasChanges(job, changes)) return;
    await saveVersionIfChanged(db, store, { kind: 'job', id }, previousValues);
    const searchText = searchTextOf({ ...job, ...changes });
    await db
      .update(jobs)
      .set({ ...changes, searchText, ...touched(jobs, store.now()) })
      .where(eq(jobs.id, id));
  });
}

/** Moves the job forward to `status`, unless it is already there or beyond. */
export async function advanceStatus(db: Sql, id: string, status: JobStatus, now: number): Promise<void> {
  const job = await selectJob(db, id);
  if (!job || laterStatus(job.status, status) === job.status) return;
  await db
    .update(jobs)
    .set({ status, ...touched(jobs, now) })
    .where(eq(jobs.id, id));
}

export const markShared = ({ database, now }: Store, id: string): Promise<void> =>
  database.write((db) => advanceStatus(db, id, 'shared', now()));

/** Hides the job, and with it its photos and reports, and queues the revocation of its link. Files stay until the purge. */
export function deleteJob({ database, now }: Store, id: string): Promise<void> {
  return database.write(async (db) => {
    const deletedAt = now();
    await db
      .update(jobs)
      .set({ deletedAt, ...touched(jobs, deletedAt) })
      .where(eq(jobs.id, id));
    await revokeLinksOf(db, id);
  });
}

/**
 * On returning to the list: a new job that was given nothing goes, and the others stop being new.
 * It is one write, queued at once, so that it cannot take a job that is created just after it.
 */
export async function discardBlankNewJobs({ database, now }: Store): Promise<void> {
  const isNew = sql`${jobs.isNew} = 1`;
  await database.write(async (db) => {
    const leftByUser = and(isNew, ne(jobs.id, (await pendingImport.get(db))?.jobId ?? ''));
    const ownPhotos = and(eq(photos.jobId, jobs.id), isNull(photos.deletedAt));
    const hasNoPhoto = notExists(db.select({ id: photos.id }).from(photos).where(ownPhotos));
    for (const job of await db.select().from(jobs).where(and(leftByUser, hasNoPhoto))) {
      if (!isBlankJob(job) || job.amountDraft !== null) continue;
      await db
        .update(jobs)
        .set({ deletedAt: now(), ...touched(jobs, now()) })
        .where(eq(jobs.id, job.id));
    }
    await db.update(jobs).set({ isNew: false }).where(leftByUser);
  });
}
