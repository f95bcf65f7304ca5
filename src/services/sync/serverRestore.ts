import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import { isLive } from '@/core/wire/portal';
import type { Gap } from '@/core/wire/sync';
import { changeSession, type SyncSession } from '../account/session';
import type { Sql } from '../database/database';
import { links, payments, revocations, syncRecords } from '../database/syncSchema';
import { revokeLinksOf } from '../portal/revocations';

// A server that was restored from a backup has lost what came after it. Devices still hold that, and send it again.

/** The last revision in the backup, if this device holds a later one that the server does not. */
async function findBackupRevision(db: Sql, accountId: string, gaps: Gap[]): Promise<number | null> {
  const isInGap = sql`held.revision > gap.value ->> 'after' and held.revision <= gap.value ->> 'upTo'`;
  const isOwn = sql`${accountId} = (select accountId from syncRecords where id = held.jobId and kind = 'job')`;
  const [row] = await db.values<[number | null]>(sql`
    select min(gap.value ->> 'after') from json_each(${JSON.stringify(gaps)}) gap
    where exists (select 1 from syncRecords held indexed by syncRecordsByRevision where ${isInGap} and accountId = ${accountId})
      or exists (select 1 from links held where ${isInGap} and ${isOwn})
      or exists (select 1 from payments held where ${isInGap} and ${isOwn})`);
  return row?.[0] ?? null;
}

async function resendRecords(db: Sql, accountId: string, backup: number): Promise<void> {
  const isLost = and(eq(syncRecords.accountId, accountId), gt(syncRecords.revision, backup));
  // Of another device's deletion, this one may know nothing but the id.
  const isKnownWhole = sql`(edit > 0 or kind = 'profile' or id in (
    select id from jobs where deletedAt is null
    union all select id from photos where deletedAt is null
    union all select id from reports where deletedAt is null))`;
  await db
    .update(syncRecords)
    .set({
      state: sql`iif(state = 'synced', 'pending', state)`,
      // Otherwise the server would take it for a repeat of this device's last edit in the backup.
      edit: sql`edit + 1`,
      contentEdited: sql`contentEdited or version > ${backup}`,
    })
    .where(and(isLost, isKnownWhole));
  await db.update(syncRecords).set({ revision: backup }).where(isLost);
}

/** Only the server writes links and payments, so all that a device can do is end the links that should not work. */
async function revokeLostLinks(db: Sql, { store, accountId }: SyncSession, backup: number): Promise<void> {
  const ownJobs = db
    .select({ id: syncRecords.id })
    .from(syncRecords)
    .where(and(eq(syncRecords.accountId, accountId), eq(syncRecords.kind, 'job')));
  const isLost = (table: typeof links | typeof payments) =>
    and(gt(table.revision, backup), inArray(table.jobId, ownJobs));

  const forgotten = await db.update(payments).set({ revision: null }).where(isLost(payments)).returning();
  // The portal would ask these clients to pay again.
  for (const { jobId, data } of forgotten) if (data.status === 'succeeded') await revokeLinksOf(db, jobId);
  for (const { id, data } of await db.delete(links).where(isLost(links)).returning())
    if (!isLive(data, store.now()))
      await db.insert(revocations).values({ linkId: id, accountId }).onConflictDoNothing();
}

/** Gives whether the server was restored, in which case the pull starts over. */
export async function resendIfServerRestored(sync: SyncSession, gaps: Gap[]): Promise<boolean> {
  const { store, accountId } = sync;
  const backup = await store.database.read((db) => findBackupRevision(db, accountId, gaps));
  if (backup === null) return false;
  await store.database.write(async (db) => {
    await resendRecords(db, accountId, backup);
    await revokeLostLinks(db, sync, backup);
    await changeSession(db, { cursor: '' });
  });
  return true;
}
