import { desc, eq, sql } from 'drizzle-orm';

import { hasSameContent, type DeviceContent } from '@/core/sync/merge';
import { keyOf } from '@/core/wire/sync';
import type { Photo, Version } from '@/src/types/rows';
import type { Sql } from '../database/database';
import { jobs } from '../database/schema';
import { syncRecords, versions } from '../database/syncSchema';
import { selectPhotos } from '../photos/photos';
import type { Store } from '../store/store';
import { readLocalRecords, writeLocalRecords } from './localRecords';
import { applyRemoteRecords, type DeviceRecord } from './remoteRecords';
import { saveVersion } from './saveVersion';
import { isSyncRow, readSyncRows } from './syncRows';

const SHOWN_VERSIONS = 200;

export interface VersionPair extends Version {
  clientName: string | null;
  /** The version in use on this device. */
  current: DeviceContent | undefined;
  /** For a photo: all of its job's. */
  photos: Photo[];
}

/** Conflicts first, then the newest. */
export function listVersions({ database }: Store): Promise<VersionPair[]> {
  return database.read(async (db) => {
    const rows = await db
      .select({ version: versions, clientName: jobs.clientName })
      .from(versions)
      .leftJoin(jobs, eq(jobs.id, versions.jobId))
      .orderBy(sql`reason <> 'conflict'`, desc(versions.keptAt))
      .limit(SHOWN_VERSIONS);
    const current = await readLocalRecords(
      db,
      rows.map(({ version }) => version.content),
    );
    const photosByJob = new Map<string | null, Photo[]>();
    for (const { content, jobId } of rows.map(({ version }) => version))
      if (content.kind === 'photo' && jobId && !photosByJob.has(jobId))
        photosByJob.set(jobId, await selectPhotos(db, jobId));
    return rows.map(({ version, clientName }) => ({
      ...version,
      clientName,
      current: current.get(keyOf(version.content)),
      photos: photosByJob.get(version.jobId) ?? [],
    }));
  });
}

async function take(db: Sql, id: string): Promise<Version | undefined> {
  const [version] = await db.delete(versions).where(eq(versions.id, id)).returning();
  return version;
}

/** Ends a conflict. The side that is not picked can still be restored. */
export function resolveConflict(store: Store, id: string, pick: 'mine' | 'theirs'): Promise<void> {
  return store.database.write(async (db) => {
    const record = (await take(db, id))?.content as DeviceRecord | undefined;
    const syncRow = record && (await readSyncRows(db, [record])).get(keyOf(record));
    if (!record || !syncRow) return;
    if (pick === 'theirs')
      return applyRemoteRecords(
        db,
        { store, accountId: syncRow.accountId },
        [{ record, syncRow, keepAs: 'setAside' }],
        0,
      );
    if (!record.deleted) await saveVersion(db, store, record, 'setAside');
    const onTheirs = {
      version: record.version,
      edit: syncRow.edit + 1,
      editedAt: store.now(),
      contentEdited: true,
    };
    await db
      .update(syncRecords)
      .set({ ...onTheirs, state: 'pending' })
      .where(isSyncRow(record));
  });
}

/** Makes a kept version the current one, as an edit, and keeps the one that it replaces. */
export function restoreVersion(store: Store, id: string): Promise<void> {
  return store.database.write(async (db) => {
    const content = (await take(db, id))?.content;
    const current = content && (await readLocalRecords(db, [content])).get(keyOf(content));
    if (!content || !current) return;
    const asIfKept = { ...current, deleted: false };
    if (!hasSameContent(asIfKept, content)) await saveVersion(db, store, asIfKept, 'setAside');

    const data = current.kind === 'job' ? { ...content.data, status: current.data?.status } : content.data;
    await writeLocalRecords(
      db,
      [{ ...content, data, updatedAt: Math.max(store.now(), current.updatedAt + 1) } as DeviceContent],
      store.now(),
    );
    // A logo, or a photo that was deleted before its files came, may not be on this device.
    if (content.kind !== 'job')
      await db.update(syncRecords).set({ needsFiles: true }).where(isSyncRow(content));
  });
}

export async function discardVersion({ database }: Store, id: string): Promise<void> {
  await database.write((db) => take(db, id));
}
