import { randomUUID } from 'node:crypto';

import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { laterStatus } from '@/core/jobs';
import { DAY_MS } from '@/core/limits';
import { portalMedia } from '@/core/wire/media';
import { isLive, portalLinkSchema, type PortalLink, type PublishRequest } from '@/core/wire/portal';
import { requirePro } from '../accounts/accounts';
import type { Backend } from '../backend';
import type { Db } from '../database/database';
import { links } from '../database/schema';
import { HttpError } from '../http/httpError';
import { randomToken } from '../http/secrets';
import { missingMedia } from '../media/media';
import { withAccountRecords, type AccountRecords } from '../sync/accountRecords';

/** An account's live links, or those of one of its jobs. */
export async function selectLiveLinks(db: Db, accountId: string, now: number, jobId?: string) {
  const ofJob = jobId === undefined ? undefined : eq(links.jobId, jobId);
  const rows = await db
    .select()
    .from(links)
    .where(and(eq(links.accountId, accountId), ofJob));
  return rows.filter((link) => isLive(link, now));
}

/** Sends a link, as it now stands, to the account's devices. */
function putLinkRecord(
  accountRecords: AccountRecords,
  row: typeof links.$inferSelect,
  now: number,
): PortalLink {
  const data = portalLinkSchema.parse(row);
  accountRecords.put({ kind: 'link', id: data.id, updatedAt: now, deleted: false, data });
  return data;
}

async function updateLinks(
  accountRecords: AccountRecords,
  where: SQL | undefined,
  set: PgUpdateSetSource<typeof links>,
  now: number,
): Promise<PortalLink[]> {
  const rows = await accountRecords.tx
    .update(links)
    .set(set)
    .where(and(eq(links.accountId, accountRecords.account.id), where))
    .returning();
  return rows.map((row) => putLinkRecord(accountRecords, row, now));
}

/** Points the job's live link at a report, or makes the job one. */
export function publish(
  backend: Backend,
  accountId: string,
  request: PublishRequest,
  baseUrl: string,
): Promise<PortalLink> {
  const { jobId, reportId, expiresInDays } = request;
  return withAccountRecords(backend, accountId, async (accountRecords) => {
    const now = backend.now();
    requirePro(accountRecords.account, now);
    await accountRecords.load([jobId, reportId]);
    const job = accountRecords.get('job', jobId);
    const report = accountRecords.get('report', reportId)?.data;
    if (!job?.data || job.deleted || report?.jobId !== jobId)
      throw new HttpError(404, 'This report is not on the server.');
    const [missing] = await missingMedia(
      accountRecords.tx,
      accountId,
      portalMedia(reportId, report.snapshot),
    );
    if (missing !== undefined) throw new HttpError(409, `Upload ${missing} first.`);

    const status = laterStatus(job.data.status, 'shared');
    if (status !== job.data.status) accountRecords.put({ ...job, data: { ...job.data, status } });
    const target = {
      reportId,
      expiresInDays,
      expiresAt: expiresInDays === null ? null : now + expiresInDays * DAY_MS,
    };
    const [live] = await selectLiveLinks(accountRecords.tx, accountId, now, jobId);
    const [updated] = live ? await updateLinks(accountRecords, eq(links.id, live.id), target, now) : [];
    if (updated) return updated;

    const token = randomToken(128);
    const row = {
      ...target,
      id: randomUUID(),
      accountId,
      jobId,
      token,
      url: `${baseUrl}/p/${token}`,
      revoked: false,
      viewCount: 0,
      createdAt: now,
    };
    await accountRecords.tx.insert(links).values(row);
    return putLinkRecord(accountRecords, row, now);
  });
}

export async function revoke(backend: Backend, accountId: string, linkId: string): Promise<PortalLink> {
  const [link] = await withAccountRecords(backend, accountId, (accountRecords) =>
    updateLinks(accountRecords, eq(links.id, linkId), { revoked: true }, backend.now()),
  );
  if (!link) throw new HttpError(404, 'There is no such link.');
  return link;
}

export async function revokeLinksOfJob(
  accountRecords: AccountRecords,
  jobId: string,
  now: number,
): Promise<void> {
  await updateLinks(
    accountRecords,
    and(eq(links.jobId, jobId), eq(links.revoked, false)),
    { revoked: true },
    now,
  );
}

export async function countViews(
  backend: Backend,
  accountId: string,
  linkId: string,
  views: number,
): Promise<void> {
  const set = { viewCount: sql`${links.viewCount} + ${views}` };
  await withAccountRecords(backend, accountId, (accountRecords) =>
    updateLinks(accountRecords, eq(links.id, linkId), set, backend.now()),
  );
}
