import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { ReportSnapshot } from '../../../core/records';
import type { DataOf } from '../../../core/wire/sync';
import { isPro, type AccountRow } from '../accounts/accounts';
import type { Db } from '../database/database';
import { accounts, links, records } from '../database/schema';
import { Refusal } from '../http/refusal';
import { isLiveAt } from './links';

/** What a live link leads to. */
export interface Visit {
  link: typeof links.$inferSelect;
  account: AccountRow;
  /** The job as it is now, which only payment looks at. */
  job: DataOf<'job'>;
  snapshot: ReportSnapshot;
}

const jobs = alias(records, 'jobs');
const reports = alias(records, 'reports');

export const linkIsGone = (): Refusal => new Refusal(404, 'This link is no longer available');

/** Every request to a portal begins here. An unknown, expired, revoked or lapsed link gets one and the same answer. */
export async function openVisit(db: Db, token: string, now: number): Promise<Visit> {
  if (!/^[\w-]{22}$/.test(token)) throw linkIsGone();
  const [row] = await db
    .select({ link: links, account: accounts, job: jobs.data, report: reports.data })
    .from(links)
    .innerJoin(accounts, eq(accounts.id, links.accountId))
    .innerJoin(
      jobs,
      and(
        eq(jobs.accountId, links.accountId),
        eq(jobs.id, links.jobId),
        eq(jobs.kind, 'job'),
        isNull(jobs.deletedAt),
      ),
    )
    .innerJoin(
      reports,
      and(eq(reports.accountId, links.accountId), eq(reports.id, links.reportId), eq(reports.kind, 'report')),
    )
    .where(and(eq(links.token, token), isLiveAt(now)));
  if (!row?.report || !isPro(row.account, now)) throw linkIsGone();
  return {
    link: row.link,
    account: row.account,
    job: row.job as DataOf<'job'>,
    snapshot: (row.report as DataOf<'report'>).snapshot,
  };
}

/** The amount that the client may pay by card, or null: it must be the one that both the report and the job show. */
export function payableAmount({ account, job, snapshot }: Visit): number | null {
  const { amountDue, currency } = snapshot.job;
  const agreed = job.amountDue === amountDue && job.currency === currency;
  return amountDue && agreed && job.status !== 'paid' && account.payoutStatus === 'active' ? amountDue : null;
}
