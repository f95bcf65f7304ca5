import { eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { addedFields, defaultsOf } from '@/core/fields';
import { DATA_SCHEMAS, keyOf, type SyncedRecord } from '@/core/wire/sync';
import type { SyncSession } from '../account/session';
import { fetchChanges } from '../backend/records';
import type { Sql } from '../database/database';
import { syncRecords } from '../database/syncSchema';
import { defineSetting } from '../settings/settings';
import { readLocalRecords, RECORD_TABLES } from './localRecords';
import { isDeviceRecord, storeServerRecord, type DeviceRecord } from './remoteRecords';
import { hasSyncedWith, isSyncRow, readSyncRows } from './syncRows';

// An older app pulls past the fields that it does not know. After an update they read as their defaults,
// and its next push would write those over the real values. So it first fetches what it missed.

const ADDED_FIELDS = Object.entries(DATA_SCHEMAS).flatMap(([kind, schema]) => addedFields(schema, kind));

/** The added fields whose values this device has pulled from an account. */
const pulledFields = (accountId: string) => defineSetting<string[]>(`pulledFields:${accountId}`);

/** The server's values for missed fields, but for those that the user has filled in since the update. */
function missedValues(
  { kind, data }: DeviceRecord,
  local: Record<string, unknown>,
  missed: string[],
): object {
  const defaults = defaultsOf(DATA_SCHEMAS[kind]);
  const isMissed = (name: string) =>
    missed.includes(`${kind}.${name}`) && isEqual(local[name], defaults[name]);
  return {
    ...Object.fromEntries(Object.entries(data ?? {}).filter(([name]) => isMissed(name))),
    ...(kind === 'report' && data && { snapshot: data.snapshot, profileSnapshot: data.snapshot.profile }),
  };
}

async function fillIn(db: Sql, accountId: string, records: SyncedRecord[], missed: string[]): Promise<void> {
  const keys = records.filter(isDeviceRecord);
  const syncRows = await readSyncRows(db, keys);
  const localRecords = await readLocalRecords(db, keys);
  for (const record of records) {
    if (!isDeviceRecord(record)) {
      await storeServerRecord(db, record);
      continue;
    }
    const local = localRecords.get(keyOf(record))?.data;
    if (!local || syncRows.get(keyOf(record))?.accountId !== accountId) continue;
    if (record.upload) await db.update(syncRecords).set({ upload: record.upload }).where(isSyncRow(record));
    const values = missedValues(record, local, missed);
    const table = RECORD_TABLES[record.kind];
    // `updatedAt` stays as it is, so no trigger takes this for an edit.
    if (Object.keys(values).length > 0) await db.update(table).set(values).where(eq(table.id, record.id));
  }
}

/** The fields that this device's earlier pulls passed over. To be called before a pull. */
export async function findMissedFields({ store: { database }, accountId }: SyncSession): Promise<string[]> {
  const setting = pulledFields(accountId);
  const pulled = await database.read(setting.get);
  const missed = ADDED_FIELDS.filter((field) => !pulled?.includes(field));
  if (missed.length === 0 || (await database.read((db) => hasSyncedWith(db, accountId)))) return missed;
  await database.writeQuietly((db) => setting.set(db, ADDED_FIELDS));
  return [];
}

/** Reads the account from its start. If this is cut off, the next round begins it again before any push. */
export async function backfillFields(
  { store: { database }, http, accountId }: SyncSession,
  missed: string[],
): Promise<void> {
  if (missed.length === 0) return;
  for (let cursor = '', more = true; more;) {
    const page = await fetchChanges(http, cursor);
    await database.write((db) => fillIn(db, accountId, page.records, missed));
    ({ cursor, more } = page);
  }
  await database.writeQuietly((db) => pulledFields(accountId).set(db, ADDED_FIELDS));
}
