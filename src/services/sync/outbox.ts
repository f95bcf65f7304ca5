import { sql } from 'drizzle-orm';

import { DEVICE_KINDS, keyOf, type Change, type DeviceKind } from '@/core/wire/sync';
import type { SyncSession } from '../account/session';
import type { Sql } from '../database/database';
import { readLocalRecords, type Key } from './localRecords';
import { readSyncRows } from './syncRows';

export interface Outgoing extends Key {
  deleted: boolean;
  /** True for a photo or report that the server has never had. */
  needsUpload: boolean;
}

/**
 * The pending records that can be sent, in the order to send them, and a queued publish's before others.
 * Held back are a new job that is still blank, and what belongs to a job that is deleted or not on the server.
 */
export async function listOutbox({ store, accountId }: SyncSession): Promise<Outgoing[]> {
  const rows = await store.database.read((db) =>
    db.values<[DeviceKind, string, number, number]>(sql`
      with pending as (
        select own.kind, own.id, own.jobId, own.version, jobs.deletedAt as jobDeletedAt, parent.state as jobState, parent.version <= parent.revision as jobIsHeld,
          own.version is null and jobs.isNew and jobs.updatedAt = jobs.createdAt as isUntouched,
          case own.kind
            when 'job' then jobs.id is null or jobs.deletedAt is not null
            when 'photo' then not exists (select 1 from photos where id = own.id and deletedAt is null)
            when 'report' then not exists (select 1 from reports where id = own.id and deletedAt is null)
            else 0 end as deleted
        from syncRecords own
          left join jobs on jobs.id = own.jobId
          left join syncRecords parent on parent.id = own.jobId and parent.kind = 'job'
        where own.accountId = ${accountId} and own.state = 'pending'
      )
      select kind, id, deleted, kind in ('photo', 'report') and version is null and not deleted from pending
      where case kind
        when 'profile' then 1
        when 'job' then deleted or not isUntouched or exists (select 1 from photos where jobId = pending.id)
        else jobDeletedAt is null and jobState <> 'gone' and (jobIsHeld or jobState = 'pending') end
      order by jobId not in (select jobId from publishes)`),
  );
  return rows
    .map(([kind, id, deleted, needsUpload]) => ({
      kind,
      id,
      deleted: Boolean(deleted),
      needsUpload: Boolean(needsUpload),
    }))
    .sort((a, b) =>
      a.needsUpload && b.needsUpload
        ? 0
        : Number(a.needsUpload) - Number(b.needsUpload) ||
          DEVICE_KINDS.indexOf(a.kind) - DEVICE_KINDS.indexOf(b.kind),
    );
}

/** The records as they stand now, with times on the server's clock. One that was purged is sent as a deletion. */
export async function readChanges(db: Sql, keys: Key[], clockSkewMs: number): Promise<Change[]> {
  const rows = await readSyncRows(db, keys);
  const contents = await readLocalRecords(db, keys);
  return keys.flatMap(({ kind, id }) => {
    const row = rows.get(keyOf({ kind, id }));
    if (row?.state !== 'pending') return [];
    const { deleted = true, data = null } = contents.get(keyOf(row)) ?? {};
    const isLost = row.revision !== null && row.version !== null && row.version > row.revision;
    return {
      kind,
      id,
      deleted,
      // A queued publish may still show a superseded report, and without its data a lost record could not be brought back.
      data: deleted && kind !== 'report' && !isLost ? null : data,
      updatedAt: Math.max(0, row.editedAt - clockSkewMs),
      baseVersion: row.version,
      edit: row.edit,
      statusOnly: !row.contentEdited,
    } as Change;
  });
}
