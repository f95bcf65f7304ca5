import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import { keyOf } from '@/core/wire/sync';
import type { SyncRow } from '@/src/types/rows';
import type { Sql } from '../database/database';
import { syncRecords } from '../database/syncSchema';
import type { Key } from './localRecords';

export const isSyncRow = ({ kind, id }: Key) => and(eq(syncRecords.id, id), eq(syncRecords.kind, kind));

export async function readSyncRows(db: Sql, keys: Key[]): Promise<Map<string, SyncRow>> {
  const rows = await db
    .select()
    .from(syncRecords)
    .where(
      inArray(
        syncRecords.id,
        keys.map(({ id }) => id),
      ),
    );
  return new Map(rows.map((row) => [keyOf(row), row]));
}

/** Whether any of this device's records is based on one from the account's server. */
export async function hasSyncedWith(db: Sql, accountId: string): Promise<boolean> {
  const isFromServer = and(eq(syncRecords.accountId, accountId), isNotNull(syncRecords.version));
  return (await db.select({ id: syncRecords.id }).from(syncRecords).where(isFromServer).limit(1)).length > 0;
}
