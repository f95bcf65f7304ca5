import { and, desc, eq, sql } from 'drizzle-orm';

import { mediaOf } from '@/core/wire/media';
import { allFinished } from '@/src/utils/async';
import { logError } from '@/src/utils/log';
import type { SyncSession } from '../account/session';
import { isPermanentError } from '../backend/http';
import { downloadMedia } from '../backend/media';
import { syncRecords } from '../database/syncSchema';
import { mediaPath } from '../store/paths';
import { readLocalRecords, type Key } from './localRecords';
import { isSyncRow } from './syncRows';

/** The records whose files have yet to be fetched, newest first. */
export function listDownloads({ store, accountId }: SyncSession): Promise<Key[]> {
  const jobIsShown = sql`(jobId is null or exists (select 1 from jobs where jobs.id = jobId and deletedAt is null))`;
  return store.database.read((db) =>
    db
      .select({ kind: syncRecords.kind, id: syncRecords.id })
      .from(syncRecords)
      .where(and(eq(syncRecords.accountId, accountId), eq(syncRecords.needsFiles, true), jobIsShown))
      .orderBy(desc(syncRecords.revision)),
  );
}

export async function downloadFiles(
  { store: { database, files }, http }: SyncSession,
  key: Key,
): Promise<void> {
  const contents = await database.read((db) => readLocalRecords(db, [key]));
  const fetchIfAbsent = async (mediaKey: string) => {
    if (await files.exists(mediaPath(mediaKey))) return;
    // A file that the server has lost shows as missing, and must not hold up the others.
    await downloadMedia(http, files, mediaKey).catch((error: unknown) =>
      isPermanentError(error) ? logError('Downloading a file', error) : Promise.reject(error),
    );
  };
  await allFinished([...contents.values()].flatMap(mediaOf).map(fetchIfAbsent));
  await database.write((db) => db.update(syncRecords).set({ needsFiles: false }).where(isSyncRow(key)));
}
