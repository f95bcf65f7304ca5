import { LruMap } from 'toad-cache';

import type { ReportSnapshot } from '@/core/records';
import type { Db } from '../database/database';
import { readUploads, type UploadOf } from '../media/uploads';
import { readSnapshot, type PortalData, type SnapshotReader } from './portalData';

/** A snapshot of 100 photos is about 40 kB of JSON. */
const MAX_CACHED = 200;

/** A report never changes, so the many image requests of one page need not each read and parse it. */
export function createSnapshotCache(): SnapshotReader {
  const cache = new LruMap<ReportSnapshot>(MAX_CACHED);
  return async (db, link) => {
    const key = `${link.accountId} ${link.reportId}`;
    const cached = cache.get(key);
    if (cached) return cached;
    const snapshot = await readSnapshot(db, link);
    cache.set(key, snapshot);
    return snapshot;
  };
}

/** A report's files all arrive before it is published, so what was noted of them is kept as long as its snapshot. */
export function createUploadCache(db: Db): (portal: PortalData) => Promise<UploadOf> {
  const cache = new WeakMap<ReportSnapshot, UploadOf>();
  return async ({ account, snapshot }) => {
    const uploadOf = cache.get(snapshot) ?? (await readUploads(db, account.id, snapshot.photos));
    cache.set(snapshot, uploadOf);
    return uploadOf;
  };
}
