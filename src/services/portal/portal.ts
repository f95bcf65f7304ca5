import { and, eq, inArray, type SQL } from 'drizzle-orm';

import {
  DEFAULT_LINK_LIFETIME,
  isLive,
  type LinkLifetime,
  type Payment,
  type PortalLink,
} from '@/core/wire/portal';
import type { Photo, QueuedPublish } from '@/src/types/rows';
import { UserError } from '@/src/utils/errors';
import type { Sql } from '../database/database';
import { jobs, reports } from '../database/schema';
import { links, payments, publishes, revocations, syncRecords } from '../database/syncSchema';
import type { Store } from '../store/store';
import { addJobsToAccount } from '../sync/addToAccount';
import { isSyncRow } from '../sync/syncRows';

export interface PortalState {
  /** The link that a client can open, unless it is about to be revoked. */
  link: PortalLink | null;
  queued: QueuedPublish | null;
  /** True while a revocation has yet to reach the server. */
  revoking: boolean;
  payments: Payment[];
}

export async function selectPortal(db: Sql, jobId: string, now: number): Promise<PortalState> {
  const own = await db
    .select({ data: links.data, revocation: revocations.linkId })
    .from(links)
    .leftJoin(revocations, eq(revocations.linkId, links.id))
    .where(eq(links.jobId, jobId));
  const [queued = null] = await db.select().from(publishes).where(eq(publishes.jobId, jobId));
  const paid = await db.select({ data: payments.data }).from(payments).where(eq(payments.jobId, jobId));
  return {
    link: own.find(({ data, revocation }) => revocation === null && isLive(data, now))?.data ?? null,
    queued,
    revoking: own.some(({ revocation }) => revocation !== null),
    payments: paid.map(({ data }) => data).sort((a, b) => a.createdAt - b.createdAt),
  };
}

export const loadPortal = ({ database, now }: Store, jobId: string): Promise<PortalState> =>
  database.read((db) => selectPortal(db, jobId, now()));

/** The ids of the reports that a live link or a queued publish shows, for the jobs that `jobIds` selects. */
export async function selectShownReportIds(db: Sql, jobIds: SQL, now: number): Promise<string[]> {
  const queued = await db.select().from(publishes).where(inArray(publishes.jobId, jobIds));
  const linked = await db.select().from(links).where(inArray(links.jobId, jobIds));
  const live = linked.map(({ data }) => data).filter((link) => isLive(link, now));
  return [...queued, ...live].map(({ reportId }) => reportId);
}

/** Whether the job's link shows this photo. If its report is not on this device, it is taken to. */
export function isPublished({ database, now }: Store, { id, jobId }: Photo): Promise<boolean> {
  return database.read(async (db) => {
    const { link, queued } = await selectPortal(db, jobId, now());
    const reportId = (queued ?? link)?.reportId;
    if (reportId === undefined) return false;
    const [report] = await db
      .select({ photoIds: reports.photoIds })
      .from(reports)
      .where(eq(reports.id, reportId));
    return report?.photoIds.includes(id) ?? true;
  });
}

/** Queues a report for the job's link. Without a lifetime, the link keeps the one that it has. */
export function queuePublish(
  { database, now }: Store,
  accountId: string,
  jobId: string,
  reportId: string,
  lifetime?: LinkLifetime,
): Promise<void> {
  return database.write(async (db) => {
    await addJobsToAccount(db, accountId, eq(jobs.id, jobId));
    const [job] = await db
      .select()
      .from(syncRecords)
      .where(isSyncRow({ kind: 'job', id: jobId }));
    if (job?.accountId !== accountId)
      throw new UserError('This job belongs to another account. Sign in to that one to publish it.');
    const { link, queued } = await selectPortal(db, jobId, now());
    const kept = (queued ?? link ?? { expiresInDays: DEFAULT_LINK_LIFETIME }).expiresInDays;
    const request = {
      accountId,
      reportId,
      expiresInDays: lifetime === undefined ? kept : lifetime,
      failure: null,
    };
    await db
      .insert(publishes)
      .values({ jobId, ...request })
      .onConflictDoUpdate({ target: publishes.jobId, set: request });
    await db
      .update(syncRecords)
      .set({ state: 'pending', failure: null })
      .where(and(eq(syncRecords.jobId, jobId), eq(syncRecords.state, 'refused')));
  });
}
