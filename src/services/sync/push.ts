import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '@/core/limits';
import { hasSameContent } from '@/core/sync/merge';
import { mediaOf } from '@/core/wire/media';
import { keyOf, type Change, type PushResult } from '@/core/wire/sync';
import { allFinished } from '@/src/utils/async';
import { logError } from '@/src/utils/log';
import type { SyncSession } from '../account/session';
import { isPermanentError } from '../backend/http';
import { uploadMedia } from '../backend/media';
import { sendChanges } from '../backend/records';
import type { Sql } from '../database/database';
import { syncRecords } from '../database/syncSchema';
import type { Key } from './localRecords';
import { readChanges } from './outbox';
import { applyRemoteRecords, saveConflict, type IncomingRecord, type DeviceRecord } from './remoteRecords';
import { isSyncRow, readSyncRows } from './syncRows';

/** A character takes at most three bytes, and this leaves room to spare. */
const BATCH_CHARACTERS = MAX_PUSH_BYTES / 4;

const markRefused = (db: Sql, key: Key, failure: string) =>
  db.update(syncRecords).set({ state: 'refused', failure }).where(isSyncRow(key));

async function applyPushResults(
  db: Sql,
  sync: SyncSession,
  changes: Change[],
  results: PushResult[],
  clockSkewMs: number,
): Promise<void> {
  const rows = await readSyncRows(db, changes);
  const incoming: IncomingRecord[] = [];
  for (const [index, change] of changes.entries()) {
    const result = results[index];
    const syncRow = rows.get(keyOf(change));
    if (!result || !syncRow || result.outcome === 'needsMedia') continue;

    if (syncRow.edit !== change.edit) {
      // Edited during the push, so it stays pending: on the version just sent, if that is what the server holds.
      if (result.outcome === 'accepted' && hasSameContent(result.record, change)) {
        await db.update(syncRecords).set({ version: result.record.version }).where(isSyncRow(change));
      }
    } else if (!('record' in result)) await markRefused(db, change, result.message);
    else {
      const record = result.record as DeviceRecord;
      const isOwn = result.outcome === 'accepted';
      if (result.outcome === 'conflict') await saveConflict(db, sync.store, record, syncRow);
      else incoming.push({ record, syncRow, isOwn, ...(!isOwn && { keepAs: 'replaced' }) });
    }
  }
  await applyRemoteRecords(db, sync, incoming, clockSkewMs);
}

/** As many of the changes as one request holds. */
function firstBatch(changes: Change[]): Change[] {
  let characters = 0;
  const over = changes.findIndex(
    (change) => (characters += JSON.stringify(change).length) > BATCH_CHARACTERS,
  );
  return over === -1 ? changes : changes.slice(0, Math.max(1, over));
}

/** Pushes records in batches, and gives those whose files the server wants first. */
export async function pushRecords(sync: SyncSession, keys: Key[], clockSkewMs: number): Promise<Key[]> {
  const { database } = sync.store;
  const needingFiles: Key[] = [];
  for (let start = 0; start < keys.length; start += MAX_PUSH_RECORDS) {
    const unsent = await database.read((db) =>
      readChanges(db, keys.slice(start, start + MAX_PUSH_RECORDS), clockSkewMs),
    );
    while (unsent.length > 0) {
      const batch = unsent.splice(0, firstBatch(unsent).length);
      const results = await sendChanges(sync.http, batch);
      await database.write((db) => applyPushResults(db, sync, batch, results, clockSkewMs));
      needingFiles.push(...batch.filter((_, index) => results[index]?.outcome === 'needsMedia'));
    }
  }
  return needingFiles;
}

/** Uploads a record's files and then pushes it, so that no device pulls a photo that it cannot fetch. */
export async function pushWithFiles(sync: SyncSession, key: Key, clockSkewMs: number): Promise<void> {
  const { store, http } = sync;
  const changes = await store.database.read((db) => readChanges(db, [key], clockSkewMs));
  try {
    await allFinished(changes.flatMap(mediaOf).map((mediaKey) => uploadMedia(http, store.files, mediaKey)));
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    logError('Uploading a file', error);
    await store.database.write((db) => markRefused(db, key, error.message));
    return;
  }
  await pushRecords(sync, [key], clockSkewMs);
}
