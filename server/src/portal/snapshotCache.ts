import { LruMap } from 'toad-cache';

import type { ReportSnapshot } from '@/core/records';
import { readSnapshot, type SnapshotReader } from './visit';

/** A snapshot of 100 photos is about 40 kB of JSON. */
const SNAPSHOTS_KEPT = 200;

/** A report never changes, so the many image requests of one page need not each read and parse it. */
export function createSnapshotCache(): SnapshotReader {
  const kept = new LruMap<ReportSnapshot>(SNAPSHOTS_KEPT);
  return async (db, link) => {
    const key = `${link.accountId} ${link.reportId}`;
    const held = kept.get(key);
    if (held) return held;
    const snapshot = await readSnapshot(db, link);
    kept.set(key, snapshot);
    return snapshot;
  };
}
