import { eq } from 'drizzle-orm';

import { receivedAt } from '@/core/wire/upload';
import { photos } from '../database/schema';
import { syncRecords } from '../database/syncSchema';
import type { Store } from '../store/store';
import { isSyncRow } from '../sync/syncRows';
import { addMissingFingerprints, fingerprintOfStored } from './fingerprints';

export interface PhotoCheck {
  fingerprint: string;
  /** True if this device's stamped copy no longer has that fingerprint. */
  isAltered: boolean;
  /** When the server received those bytes. */
  receivedAt: number | null;
}

/** Holds a photo's fingerprint against its file here and the server's note. Null until the photo has one. */
export async function loadPhotoCheck(store: Store, id: string): Promise<PhotoCheck | null> {
  await addMissingFingerprints(store, { id });
  const [row] = await store.database.read((db) =>
    db
      .select({ fingerprint: photos.fingerprint, upload: syncRecords.upload })
      .from(photos)
      .leftJoin(syncRecords, isSyncRow({ kind: 'photo', id }))
      .where(eq(photos.id, id)),
  );
  if (!row?.fingerprint) return null;
  const { fingerprint, upload } = row;
  const isAltered = ((await fingerprintOfStored(store.files, id)) ?? fingerprint) !== fingerprint;
  return { fingerprint, isAltered, receivedAt: isAltered ? null : receivedAt(fingerprint, upload) };
}
