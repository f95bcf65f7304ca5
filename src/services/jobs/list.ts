import { and, asc, desc, eq, isNull, sql } from 'drizzle-orm';

import type { JobStatus, Phase } from '@/core/jobs';
import { searchWords } from '@/core/search';
import type { Job } from '@/src/types/rows';
import { jobs } from '../database/schema';
import type { Store } from '../store/store';

export interface JobFilter {
  search: string;
  status: JobStatus | null;
}

export interface JobSummary extends Pick<
  Job,
  'id' | 'clientName' | 'address' | 'status' | 'syncState' | 'createdAt'
> {
  beforeCount: number;
  afterCount: number;
  /** The first After photo that is ready, else the first Before. */
  coverPhotoId: string | null;
}

// Written out, because Drizzle drops the table's name from columns in a one-table select.
const shownPhotos = sql.raw(
  `from photos where photos.jobId = jobs.id and photos.deletedAt is null and state <> 'pending'`,
);
const countOf = (phase: Phase) =>
  sql<number>`(select count(*) ${shownPhotos} and phase = ${phase})`.as(phase);
const cover = sql<
  string | null
>`(select photos.id ${shownPhotos} and state = 'ready' order by phase, "order" limit 1)`;

/** The newest `limit` jobs that match, with all that a card shows, in one query. */
export function listJobs(
  { database }: Store,
  { search, status }: JobFilter,
  limit: number,
): Promise<JobSummary[]> {
  const { id, clientName, address, syncState, createdAt } = jobs;
  const hasEveryWord = searchWords(search).map((word) => sql`instr(${jobs.searchText}, ${word}) > 0`);
  return database.read((db) =>
    db
      .select({
        id,
        clientName,
        address,
        status: jobs.status,
        syncState,
        createdAt,
        beforeCount: countOf('before'),
        afterCount: countOf('after'),
        coverPhotoId: cover,
      })
      .from(jobs)
      .where(and(isNull(jobs.deletedAt), status ? eq(jobs.status, status) : undefined, ...hasEveryWord))
      .orderBy(desc(createdAt), asc(id))
      .limit(limit),
  );
}
