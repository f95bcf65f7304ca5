import { eq } from 'drizzle-orm';

import { withDefaults } from '@/core/sync/merge';
import { keyOf, type PullResponse } from '@/core/wire/sync';
import { changeSession, loadSession, type SyncSession } from '../account/session';
import { fetchChanges } from '../backend/records';
import type { Sql } from '../database/database';
import { jobs } from '../database/schema';
import { syncRecords } from '../database/syncSchema';
import {
  applyRemoteRecords,
  saveConflict,
  type IncomingRecord,
  isDeviceRecord,
  storeServerRecord,
} from './remoteRecords';
import { resendIfServerRestored } from './serverRestore';
import { isSyncRow, readSyncRows } from './syncRows';

export interface Pulled {
  isPro: boolean;
  /** How far this device's clock is ahead of the server's. */
  clockSkewMs: number;
}

async function applyPage(
  db: Sql,
  sync: SyncSession,
  { records }: PullResponse,
  clockSkewMs: number,
): Promise<void> {
  const rows = await readSyncRows(db, records.filter(isDeviceRecord));
  const incoming: IncomingRecord[] = [];
  for (const record of records) {
    if (!isDeviceRecord(record)) {
      await storeServerRecord(db, record);
      continue;
    }
    const syncRow = rows.get(keyOf(record));
    if (syncRow?.accountId !== sync.accountId) {
      // Only the profile has the same id in every account. No field of the last one may carry over.
      if (record.kind === 'profile')
        incoming.push({ record: withDefaults(record), syncRow: undefined, keepAs: 'setAside' });
      else if (!syncRow) incoming.push({ record, syncRow });
    } else if (record.revision <= (syncRow.revision ?? 0)) continue;
    else if (syncRow.state === 'synced' || syncRow.state === 'gone') incoming.push({ record, syncRow });
    else {
      // A pending edit meets this record when it is pushed. Only a payment cannot wait for that.
      if (syncRow.state === 'conflict') await saveConflict(db, sync.store, record, syncRow);
      // Another device may have sent the files for want of which it was refused.
      if (syncRow.state === 'refused')
        await db
          .update(syncRecords)
          .set({ state: 'pending', failure: null, needsFiles: true })
          .where(isSyncRow(record));
      if (record.kind === 'job' && record.data?.status === 'paid')
        await db.update(jobs).set({ status: 'paid' }).where(eq(jobs.id, record.id));
    }
  }
  await applyRemoteRecords(db, sync, incoming, clockSkewMs);
}

/** Takes in all that changed on the server. Each page is stored together with its cursor. */
export async function pullAll(sync: SyncSession): Promise<Pulled> {
  const { store, http } = sync;
  for (;;) {
    const known = await loadSession(store);
    const page = await fetchChanges(http, known?.cursor ?? '');
    if (await resendIfServerRestored(sync, page.gaps)) continue;
    const { records, cursor, account } = page;
    const clockSkewMs = store.now() - page.serverTime;
    if (records.length > 0 || JSON.stringify(account) !== JSON.stringify(known?.account)) {
      await store.database.write(async (db) => {
        await applyPage(db, sync, page, clockSkewMs);
        await changeSession(db, { cursor, account });
      });
    }
    if (!page.more) return { isPro: account.plan === 'pro', clockSkewMs };
  }
}
