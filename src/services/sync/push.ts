import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '@/core/limits';
import { fingerprint } from '@/core/sync/merge';
import { mediaOf } from '@/core/wire/media';
import { keyOf, type Change, type PushResult } from '@/core/wire/sync';
import { allFinished } from '@/src/utils/async';
import type { Channel } from '../account/session';
import { isRefusal } from '../backend/http';
import { uploadMedia } from '../backend/media';
import { sendChanges } from '../backend/records';
import type { Sql } from '../database/database';
import { syncRecords } from '../database/syncSchema';
import { adopt, holdConflict, isRow, readSyncRows, type Adoption, type DeviceRecord } from './adopting';
import type { Key } from './contents';
import { readChanges } from './outbox';

/** A character takes at most three bytes, and this leaves room to spare. */
const BATCH_CHARACTERS = MAX_PUSH_BYTES / 4;

const refuse = (db: Sql, key: Key, failure: string) =>
  db.update(syncRecords).set({ state: 'refused', failure }).where(isRow(key));

async function settle(
  db: Sql,
  channel: Channel,
  changes: Change[],
  results: PushResult[],
  clockError: number,
): Promise<void> {
  const rows = await readSyncRows(db, changes);
  const adoptions: Adoption[] = [];
  for (const [index, change] of changes.entries()) {
    const result = results[index];
    const mine = rows.get(keyOf(change));
    if (!result || !mine || result.outcome === 'needsMedia') continue;

    if (mine.edit !== change.edit) {
      // Edited during the push, so it stays pending: on the version just sent, if that is what the server holds.
      if (result.outcome === 'accepted' && fingerprint(result.record) === fingerprint(change)) {
        await db.update(syncRecords).set({ version: result.record.version }).where(isRow(change));
      }
    } else if (!('record' in result)) await refuse(db, change, result.message);
    else {
      const record = result.record as DeviceRecord;
      const isOwn = result.outcome === 'accepted';
      if (result.outcome === 'conflict') await holdConflict(db, channel.store, record, mine);
      else adoptions.push({ record, mine, isOwn, ...(!isOwn && { keepAs: 'replaced' }) });
    }
  }
  await adopt(db, channel, adoptions, clockError);
}

/** As many of the changes as one request holds. */
function leading(changes: Change[]): Change[] {
  let characters = 0;
  const over = changes.findIndex(
    (change) => (characters += JSON.stringify(change).length) > BATCH_CHARACTERS,
  );
  return over === -1 ? changes : changes.slice(0, Math.max(1, over));
}

/** Pushes records in batches, and gives those whose files the server wants first. */
export async function pushRecords(channel: Channel, keys: Key[], clockError: number): Promise<Key[]> {
  const { database } = channel.store;
  const wanting: Key[] = [];
  for (let start = 0; start < keys.length; start += MAX_PUSH_RECORDS) {
    const unsent = await database.read((db) =>
      readChanges(db, keys.slice(start, start + MAX_PUSH_RECORDS), clockError),
    );
    while (unsent.length > 0) {
      const batch = unsent.splice(0, leading(unsent).length);
      const results = await sendChanges(channel.http, batch);
      await database.write((db) => settle(db, channel, batch, results, clockError));
      wanting.push(...batch.filter((_, index) => results[index]?.outcome === 'needsMedia'));
    }
  }
  return wanting;
}

/** Uploads a record's files and then pushes it, so that no device hears of a photo that it cannot fetch. */
export async function pushWithFiles(channel: Channel, key: Key, clockError: number): Promise<void> {
  const { store, http } = channel;
  const changes = await store.database.read((db) => readChanges(db, [key], clockError));
  try {
    await allFinished(changes.flatMap(mediaOf).map((mediaKey) => uploadMedia(http, store.files, mediaKey)));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await store.database.write((db) => refuse(db, key, error.message));
    return;
  }
  await pushRecords(channel, [key], clockError);
}
