import { and, eq } from 'drizzle-orm';

import { hasSameContent } from '@/core/sync/merge';
import { mediaOf } from '@/core/wire/media';
import { jobIdOf, keyOf, type DeviceKind, type SyncedRecord } from '@/core/wire/sync';
import type { SyncRow, Version } from '@/src/types/rows';
import type { SyncSession } from '../account/session';
import { upsert } from '../database/changes';
import type { Sql } from '../database/database';
import { links, payments, syncRecords, versions } from '../database/syncSchema';
import { defineSetting } from '../settings/settings';
import type { Store } from '../store/store';
import { readLocalRecords, writeLocalRecords } from './localRecords';
import { saveVersion } from './saveVersion';
import { isSyncRow } from './syncRows';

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

type ServerRecord = Exclude<SyncedRecord, DeviceRecord>;

export const isDeviceRecord = (record: SyncedRecord): record is DeviceRecord =>
  record.kind !== 'link' && record.kind !== 'payment';

export async function storeServerRecord(
  db: Sql,
  { kind, id, data, revision }: Pick<ServerRecord, 'kind' | 'id' | 'data'> & { revision?: number },
): Promise<void> {
  const table = kind === 'link' ? links : payments;
  await db.delete(table).where(eq(table.id, id));
  if (data) await db.insert(table).values({ id, jobId: data.jobId, data: data as never, revision });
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
    if (reason && losing && !losing.deleted && !hasSameContent(losing, item.record))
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
    upload: record.upload ?? null,
  }));
  await upsert(db, syncRecords, [syncRecords.id, syncRecords.kind], rows);
}
