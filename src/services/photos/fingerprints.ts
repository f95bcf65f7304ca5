import { and, desc, eq, isNull } from 'drizzle-orm';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Photo } from '@/src/types/rows';
import { photos } from '../database/schema';
import type { Bytes, FileStore } from '../device/files.types';
import { photoPath } from '../store/paths';
import type { Store } from '../store/store';

/** The SHA-256 of a file, as `sha256sum` prints it. */
export async function fingerprintOf(bytes: Bytes): Promise<string> {
  const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(sum, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Of a photo's stamped copy as it is now. Null if that is not on this device. */
export async function fingerprintOfStored(files: FileStore, photoId: string): Promise<string | null> {
  const path = photoPath(photoId, 'stamped');
  return (await files.exists(path)) ? fingerprintOf(await files.read(path)) : null;
}

/**
 * Gives a fingerprint to each stamped photo that has none, as those of release 1.0.0. Every device takes the
 * same one from the same file, so this is no edit and nothing is synced.
 */
export async function addMissingFingerprints(
  { database, files }: Store,
  only: Partial<Pick<Photo, 'id' | 'jobId'>> = {},
): Promise<void> {
  const lacksOne = and(eq(photos.state, 'ready'), isNull(photos.fingerprint));
  const isMeant = (['id', 'jobId'] as const).map((key) =>
    only[key] ? eq(photos[key], only[key]) : undefined,
  );
  const lacking = await database.read((db) =>
    db
      .select({ id: photos.id })
      .from(photos)
      .where(and(lacksOne, ...isMeant))
      .orderBy(desc(photos.createdAt)),
  );
  for (const { id } of lacking) {
    const fingerprint = await fingerprintOfStored(files, id);
    if (fingerprint === null) continue;
    await database.writeQuietly((db) =>
      db
        .update(photos)
        .set({ fingerprint })
        .where(and(lacksOne, eq(photos.id, id))),
    );
  }
}
