import { and, eq, isNull, sql } from 'drizzle-orm';

import { jobSchema, reportSchema, type ReportSnapshot } from '@/core/records';
import { isLive } from '@/core/wire/portal';
import type { DataOf } from '@/core/wire/sync';
import { isPro, type AccountRow } from '../accounts/accounts';
import type { Db } from '../database/database';
import { accounts, links, records } from '../database/schema';
import { HttpError } from '../http/httpError';

const TOKEN = /^[\w-]{22}$/;

/** What a live link leads to. */
export interface PortalData {
  link: typeof links.$inferSelect;
  account: AccountRow;
  /** The job as it is now, which only payment looks at. */
  job: DataOf<'job'>;
  snapshot: ReportSnapshot;
}

export const linkIsGone = (): HttpError => new HttpError(404, 'This link is no longer available');

export type SnapshotReader = (db: Db, link: PortalData['link']) => Promise<ReportSnapshot>;

export const readSnapshot: SnapshotReader = async (db, { accountId, reportId }) => {
  const [report] = await db
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.accountId, accountId), eq(records.id, reportId), eq(records.kind, 'report')));
  if (!report?.data) throw linkIsGone();
  return reportSchema.parse(report.data).snapshot;
};

/**
 * Every request to a portal begins with the function that this gives, which asks the database about the link
 * each time. An unknown, expired, revoked or lapsed link gets one and the same answer.
 */
export function createPortalLoader(
  db: Db,
  snapshotOf = readSnapshot,
): (token: string, now: number) => Promise<PortalData> {
  const byToken = db
    .select({ link: links, account: accounts, job: records.data })
    .from(links)
    .innerJoin(accounts, eq(accounts.id, links.accountId))
    .innerJoin(
      records,
      and(
        eq(records.accountId, links.accountId),
        eq(records.id, links.jobId),
        eq(records.kind, 'job'),
        isNull(records.deletedAt),
      ),
    )
    .where(eq(links.token, sql.placeholder('token')))
    .prepare('portal_visit');

  return async (token, now) => {
    const [row] = TOKEN.test(token) ? await byToken.execute({ token }) : [];
    if (!row || !isLive(row.link, now) || !isPro(row.account, now)) throw linkIsGone();
    return { ...row, job: jobSchema.parse(row.job), snapshot: await snapshotOf(db, row.link) };
  };
}

/** The amount that the client may pay by card, or null: it must be the one that both the report and the job show. */
export function payableAmount({ account, job, snapshot }: PortalData): number | null {
  const { amountDue, currency } = snapshot.job;
  const agreed = job.amountDue === amountDue && job.currency === currency;
  return amountDue && agreed && job.status !== 'paid' && account.payoutStatus === 'active' ? amountDue : null;
}
