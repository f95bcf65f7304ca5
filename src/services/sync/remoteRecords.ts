import { and, eq, inArray } from 'drizzle-orm';

import { fingerprint } from '@/core/sync/merge';
import { mediaOf } from '@/core/wire/media';
import { jobIdOf, keyOf, type DeviceKind, type SyncedRecord } from '@/core/wire/sync';
import type { SyncRow, Version } from '@/src/types/rows';
import type { SyncSession } from '../account/session';
import { replacing } from '../database/changes';
import type { Sql } from '../database/database';
import { syncRecords, versions } from '../database/syncSchema';
import { defineSetting } from '../settings/settings';
import type { Store } from '../store/store';
import { readLocalRecords, writeLocalRecords, type Key } from './localRecords';
import { saveVersion } from './saveVersion';

export type DeviceRecord = Extract<SyncedRecord, { kind: DeviceKind }>;

export interface IncomingRecord {
  record: DeviceRecord;
  syncRow: SyncRow | undefined;
  /** Why the local row is to be kept as a version, if it differs. */
  keepAs?: Version['reason'];
  /** True if the record is this device's own push, whose files are here already. */
  isOwn?: boolean;
}

/** While this is set, the triggers do not take a write for a local edit. */
const applyingRemote = defineSetting<true>('adopting');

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

/** Holds the server's side of a conflict beside the local row, until the user picks one. */
export async function saveConflict(
  db: Sql,
  store: Store,
  record: DeviceRecord,
  { jobId }: SyncRow,
): Promise<void> {
  await db.delete(versions).where(and(eq(versions.recordId, record.id), eq(versions.reason, 'conflict')));
  // A record that this device has already purged offers no choice, so its deletion stands and is pushed again.
  if (!(await readLocalRecords(db, [record])).size)
    return void (await db.update(syncRecords).set({ version: record.version }).where(isSyncRow(record)));
  await saveVersion(db, store, record, 'conflict', jobId);
  await db.update(syncRecords).set({ state: 'conflict' }).where(isSyncRow(record));
}

function reasonToKeep({ record, syncRow, keepAs }: IncomingRecord): Version['reason'] | null {
  if (record.kind === 'report') return null;
  if (keepAs) return keepAs;
  if (syncRow?.version && record.beaten.includes(syncRow.version)) return 'replaced';
  return record.deleted ? 'deleted' : null;
}

/** Makes the server's records this device's own. `clockSkewMs` is how far its clock is ahead of the server's. */
export async function applyRemoteRecords(
  db: Sql,
  { store, accountId }: Omit<SyncSession, 'http'>,
  incoming: IncomingRecord[],
  clockSkewMs: number,
): Promise<void> {
  if (incoming.length === 0) return;
  const local = await readLocalRecords(
    db,
    incoming.filter(reasonToKeep).map(({ record }) => record),
  );
  for (const item of incoming) {
    const losing = local.get(keyOf(item.record));
    const reason = reasonToKeep(item);
    if (reason && losing && !losing.deleted && fingerprint(losing) !== fingerprint(item.record))
      await saveVersion(db, store, losing, reason);
  }

  await applyingRemote.set(db, true);
  await writeLocalRecords(
    db,
    incoming.map(({ record }) => ({ ...record, updatedAt: record.updatedAt + clockSkewMs })),
    store.now(),
  );
  await applyingRemote.set(db, null);

  const rows = incoming.map(({ record, syncRow, isOwn }): SyncRow => ({
    kind: record.kind,
    id: record.id,
    jobId: syncRow?.jobId ?? jobIdOf(record),
    accountId,
    state: record.data === null ? 'gone' : 'synced',
    edit: syncRow?.edit ?? 0,
    editedAt: record.updatedAt + clockSkewMs,
    contentEdited: false,
    revision: record.revision,
    version: record.version,
    needsFiles: mediaOf(record).length > 0 && (!isOwn || Boolean(syncRow?.needsFiles)),
    failure: null,
  }));
  await db
    .insert(syncRecords)
    .values(rows)
    .onConflictDoUpdate({ target: [syncRecords.id, syncRecords.kind], set: replacing(rows[0] ?? {}) });
}
