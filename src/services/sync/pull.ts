import { eq } from 'drizzle-orm';

import { keyOf, type PullResponse, type SyncedRecord } from '@/core/wire/sync';
import { changeSession, loadSession, type Channel } from '../account/session';
import { fetchChanges } from '../backend/records';
import type { Sql } from '../database/database';
import { jobs } from '../database/schema';
import { links, payments, syncRecords } from '../database/syncSchema';
import { adopt, holdConflict, isRow, readSyncRows, type Adoption, type DeviceRecord } from './adopting';
import { rewindIfRestored } from './rewinding';

export interface Pulled {
  isPro: boolean;
  /** How far this device's clock is ahead of the server's. */
  clockError: number;
}

type ServerRecord = Exclude<SyncedRecord, DeviceRecord>;

const isDeviceRecord = (record: SyncedRecord): record is DeviceRecord =>
  record.kind !== 'link' && record.kind !== 'payment';

export async function storeServerRecord(
  db: Sql,
  { kind, id, data, revision }: Pick<ServerRecord, 'kind' | 'id' | 'data'> & { revision?: number },
): Promise<void> {
  const table = kind === 'link' ? links : payments;
  await db.delete(table).where(eq(table.id, id));
  if (data) await db.insert(table).values({ id, jobId: data.jobId, data: data as never, revision });
}

async function applyPage(
  db: Sql,
  channel: Channel,
  { records }: PullResponse,
  clockError: number,
): Promise<void> {
  const rows = await readSyncRows(db, records.filter(isDeviceRecord));
  const adoptions: Adoption[] = [];
  for (const record of records) {
    if (!isDeviceRecord(record)) {
      await storeServerRecord(db, record);
      continue;
    }
    const mine = rows.get(keyOf(record));
    if (mine?.accountId !== channel.accountId) {
      // Only the profile has the same id in every account.
      if (record.kind === 'profile') adoptions.push({ record, mine: undefined, keepAs: 'setAside' });
      else if (!mine) adoptions.push({ record, mine });
    } else if (record.revision <= (mine.revision ?? 0)) continue;
    else if (mine.state === 'synced' || mine.state === 'gone') adoptions.push({ record, mine });
    else {
      // A pending edit meets this record when it is pushed. Only a payment cannot wait for that.
      if (mine.state === 'conflict') await holdConflict(db, channel.store, record, mine);
      // Another device may have sent the files for want of which it was refused.
      if (mine.state === 'refused')
        await db
          .update(syncRecords)
          .set({ state: 'pending', failure: null, needsFiles: true })
          .where(isRow(record));
      if (record.kind === 'job' && record.data?.status === 'paid')
        await db.update(jobs).set({ status: 'paid' }).where(eq(jobs.id, record.id));
    }
  }
  await adopt(db, channel, adoptions, clockError);
}

/** Takes in all that changed on the server. Each page is stored together with its cursor. */
export async function pullAll(channel: Channel): Promise<Pulled> {
  const { store, http } = channel;
  for (;;) {
    const known = await loadSession(store);
    const page = await fetchChanges(http, known?.cursor ?? '');
    if (await rewindIfRestored(channel, page.gaps)) continue;
    const { records, cursor, account } = page;
    const clockError = store.now() - page.serverTime;
    if (records.length > 0 || JSON.stringify(account) !== JSON.stringify(known?.account)) {
      await store.database.write(async (db) => {
        await applyPage(db, channel, page, clockError);
        await changeSession(db, { cursor, account });
      });
    }
    if (!page.more) return { isPro: account.plan === 'pro', clockError };
  }
}
