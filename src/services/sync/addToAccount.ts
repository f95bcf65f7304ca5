import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { Sql } from '../database/database';
import { jobs } from '../database/schema';
import type { Store } from '../store/store';

const isUnowned = and(
  isNull(jobs.deletedAt),
  sql`not exists (select 1 from syncRecords where syncRecords.id = jobs.id and kind = 'job')`,
);

export async function countLocalJobs({ database }: Store): Promise<number> {
  const [row] = await database.read((db) =>
    db
      .select({ jobs: count() })
      .from(jobs)
      .where(and(eq(jobs.syncState, 'localOnly'), isUnowned)),
  );
  return row?.jobs ?? 0;
}

/** Gives an account the jobs that belong to none yet, or those of them that match `which`, with their photos and reports. */
export async function addJobsToAccount(db: Sql, accountId: string, which?: SQL): Promise<void> {
  const chosen = db.select({ id: jobs.id }).from(jobs).where(and(isUnowned, which));
  await db.run(sql`
    insert or ignore into syncRecords (kind, id, jobId, accountId, editedAt)
    select 'photo', id, jobId, ${accountId}, updatedAt from photos where jobId in ${chosen} and state = 'ready' and deletedAt is null
    union all select 'report', id, jobId, ${accountId}, updatedAt from reports where jobId in ${chosen} and deletedAt is null
    union all select 'job', id, id, ${accountId}, updatedAt from jobs where id in ${chosen}`);
}

export const uploadLocalJobs = ({ database }: Store, accountId: string): Promise<void> =>
  database.write((db) => addJobsToAccount(db, accountId));

/** The profile goes with the first account that has Pro, as that account's reports print it. */
export async function addProfileToAccount({ database }: Store, accountId: string): Promise<void> {
  const unowned = sql`from profiles where not exists (select 1 from syncRecords where syncRecords.id = profiles.id and kind = 'profile')`;
  if ((await database.read((db) => db.values(sql`select 1 ${unowned}`))).length === 0) return;
  await database.write((db) =>
    db.run(
      sql`insert into syncRecords (kind, id, accountId, editedAt) select 'profile', id, ${accountId}, updatedAt ${unowned}`,
    ),
  );
}
