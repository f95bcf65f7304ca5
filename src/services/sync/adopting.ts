import { and, eq, inArray } from 'drizzle-orm';

import { fingerprint } from '@/core/sync/merge';
import { mediaOf } from '@/core/wire/media';
import { jobIdOf, keyOf, type DeviceKind, type SyncedRecord } from '@/core/wire/sync';
import type { SyncRow, Version } from '@/src/types/rows';
import type { Channel } from '../account/session';
import { replacing } from '../database/changes';
import type { Sql } from '../database/database';
import { syncRecords, versions } from '../database/syncSchema';
import { defineSetting } from '../settings/settings';
import type { Store } from '../store/store';
import { readContents, writeContents, type Key } from './contents';
import { keepVersion } from './keeping';

export type DeviceRecord = Extract<SyncedRecord, { kind: DeviceKind }>;

export interface Adoption {
  record: DeviceRecord;
  mine: SyncRow | undefined;
  /** Why the local row is to be kept as a version, if it differs. */
  keepAs?: Version['reason'];
  /** True if the record is this device's own push, whose files are here already. */
  isOwn?: boolean;
}

/** While this is set, the triggers do not take a write for a local edit. */
const adopting = defineSetting<true>('adopting');

export const isRow = ({ kind, id }: Key) => and(eq(syncRecords.id, id), eq(syncRecords.kind, kind));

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

/** Holds the server's side of a conflict beside the local row, until the user picks one. */
export async function holdConflict(
  db: Sql,
  store: Store,
  record: DeviceRecord,
  { jobId }: SyncRow,
): Promise<void> {
  await db.delete(versions).where(and(eq(versions.recordId, record.id), eq(versions.reason, 'conflict')));
  // A record that this device has already purged offers no choice, so its deletion stands and is pushed again.
  if (!(await readContents(db, [record])).size)
    return void (await db.update(syncRecords).set({ version: record.version }).where(isRow(record)));
  await keepVersion(db, store, record, 'conflict', jobId);
  await db.update(syncRecords).set({ state: 'conflict' }).where(isRow(record));
}

function reasonToKeep({ record, mine, keepAs }: Adoption): Version['reason'] | null {
  if (record.kind === 'report') return null;
  if (keepAs) return keepAs;
  if (mine?.version && record.beaten.includes(mine.version)) return 'replaced';
  return record.deleted ? 'deleted' : null;
}

/** Makes the server's records this device's own. `clockError` is how far its clock is ahead of the server's. */
export async function adopt(
  db: Sql,
  { store, accountId }: Omit<Channel, 'http'>,
  adoptions: Adoption[],
  clockError: number,
): Promise<void> {
  if (adoptions.length === 0) return;
  const local = await readContents(
    db,
    adoptions.filter(reasonToKeep).map(({ record }) => record),
  );
  for (const adoption of adoptions) {
    const losing = local.get(keyOf(adoption.record));
    const reason = reasonToKeep(adoption);
    if (reason && losing && !losing.deleted && fingerprint(losing) !== fingerprint(adoption.record))
      await keepVersion(db, store, losing, reason);
  }

  await adopting.set(db, true);
  await writeContents(
    db,
    adoptions.map(({ record }) => ({ ...record, updatedAt: record.updatedAt + clockError })),
    store.now(),
  );
  await adopting.set(db, null);

  const rows = adoptions.map(({ record, mine, isOwn }): SyncRow => ({
    kind: record.kind,
    id: record.id,
    jobId: mine?.jobId ?? jobIdOf(record),
    accountId,
    state: record.data === null ? 'gone' : 'synced',
    edit: mine?.edit ?? 0,
    editedAt: record.updatedAt + clockError,
    contentEdited: false,
    revision: record.revision,
    version: record.version,
    needsFiles: mediaOf(record).length > 0 && (!isOwn || Boolean(mine?.needsFiles)),
    failure: null,
  }));
  await db
    .insert(syncRecords)
    .values(rows)
    .onConflictDoUpdate({ target: [syncRecords.id, syncRecords.kind], set: replacing(rows[0] ?? {}) });
}
