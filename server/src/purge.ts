import { and, eq, inArray, isNotNull, lt, lte, or, sql } from 'drizzle-orm';

import { DELETED_RETENTION_MS } from '@/core/limits';
import { mediaOf, portalMedia } from '@/core/wire/media';
import { updateAccount, withAccount } from './accounts/accounts';
import type { Backend } from './backend';
import type { Db } from './database/database';
import { codeCounts, links, media, records, sessions, signIns } from './database/schema';
import { mediaPath, removeFile, removeAbandonedUploads } from './media/disk';
import { isMedia, missingMedia } from './media/media';
import { selectLiveLinks } from './portal/links';
import { toStoredRecord } from './sync/accountRecords';

const KEYS_PER_DELETE = 1000;

/** Turns what is due into tombstones. A payment outlives its job, and a report its deletion while a link shows it. */
async function purgeRecords(tx: Db, accountId: string, now: number): Promise<void> {
  const own = and(eq(records.accountId, accountId), isNotNull(records.data));
  const isDue = lt(records.deletedAt, now - DELETED_RETENTION_MS);
  const dueJobs = tx
    .select({ id: records.id })
    .from(records)
    .where(and(own, isDue, eq(records.kind, 'job')));
  const shown = (await selectLiveLinks(tx, accountId, now)).map(({ reportId }) => reportId);
  await tx.delete(links).where(and(eq(links.accountId, accountId), inArray(links.jobId, dueJobs)));
  await tx
    .update(records)
    .set({ data: null, deletedAt: sql`coalesce(${records.deletedAt}, ${now})` })
    .where(
      and(
        own,
        or(isDue, inArray(records.jobId, dueJobs)),
        sql`${records.kind} <> 'payment' and ${records.id} <> all(${sql.param(shown)}::uuid[])`,
      ),
    );
}

/** The files that no record needs. Recent ones are left, since a file is uploaded before its record. */
async function unusedMedia(tx: Db, accountId: string, now: number) {
  const holders = await tx
    .select()
    .from(records)
    .where(
      and(
        eq(records.accountId, accountId),
        isNotNull(records.data),
        inArray(records.kind, ['profile', 'photo', 'report']),
      ),
    );
  const needed = new Set(
    holders
      .map(toStoredRecord)
      .flatMap((record) =>
        record.kind === 'report' && record.data
          ? portalMedia(record.id, record.data.snapshot)
          : mediaOf({ ...record, deleted: false }),
      ),
  );
  const old = await tx
    .select()
    .from(media)
    .where(and(eq(media.accountId, accountId), lt(media.createdAt, now - DELETED_RETENTION_MS)));
  return old.filter(({ key }) => !needed.has(key));
}

async function purgeAccount({ config, db, now }: Backend, accountId: string): Promise<void> {
  const batches = await withAccount(db, accountId, async (tx, account) => {
    await purgeRecords(tx, accountId, now());
    const unused = await unusedMedia(tx, accountId, now());
    const keys = Array.from({ length: Math.ceil(unused.length / KEYS_PER_DELETE) }, (_, at) =>
      unused.slice(at * KEYS_PER_DELETE, (at + 1) * KEYS_PER_DELETE).map(({ key }) => key),
    );
    for (const batch of keys) await tx.delete(media).where(isMedia(accountId, batch));
    await updateAccount(tx, account, {
      storedBytes: unused.reduce((left, { bytes }) => left - bytes, account.storedBytes),
    });
    return keys;
  });
  // Files go only after their rows have, so that no crash leaves a row without its file. One uploaded again stays.
  for (const batch of batches) {
    await withAccount(db, accountId, async (tx) => {
      for (const key of await missingMedia(tx, accountId, batch))
        await removeFile(mediaPath(config, accountId, key));
    });
  }
}

/** Removes what was deleted 30 days ago and whatever has expired. Safe to run on several instances at once. */
export async function purge(backend: Backend): Promise<void> {
  const { config, db } = backend;
  const now = backend.now();
  const due = and(lt(records.deletedAt, now - DELETED_RETENTION_MS), isNotNull(records.data));
  const failures: unknown[] = [];
  for (const { accountId } of await db
    .selectDistinct({ accountId: records.accountId })
    .from(records)
    .where(due)) {
    await purgeAccount(backend, accountId).catch((error: unknown) => failures.push(error));
  }
  await db.delete(signIns).where(lte(signIns.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(codeCounts).where(lte(codeCounts.resetsAt, now));
  await removeAbandonedUploads(config, now);
  // One account's fault does not hold up the others.
  if (failures.length > 0) throw failures[0];
}
