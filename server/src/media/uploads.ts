import { photoKey } from '@/core/wire/media';
import type { SyncedRecord } from '@/core/wire/sync';
import type { Upload } from '@/core/wire/upload';
import type { Db } from '../database/database';
import { media } from '../database/schema';
import { isMedia } from './media';

export type UploadOf = (photoId: string) => Upload | undefined;

/** What was noted as each photo's stamped copy first arrived. */
export async function readUploads(db: Db, accountId: string, photos: { id: string }[]): Promise<UploadOf> {
  if (photos.length === 0) return () => undefined;
  const keys = photos.map(({ id }) => photoKey(id, 'stamped'));
  const rows = await db
    .select({ key: media.key, sha256: media.sha256, receivedAt: media.createdAt })
    .from(media)
    .where(isMedia(accountId, keys));
  const byKey = new Map(rows.map(({ key, ...upload }) => [key, upload]));
  return (photoId) => byKey.get(photoKey(photoId, 'stamped'));
}

/** Sets `upload` on each photo among records that are about to be sent. */
export async function addUploads(db: Db, accountId: string, records: SyncedRecord[]): Promise<void> {
  const photos = records.filter(({ kind }) => kind === 'photo');
  const uploadOf = await readUploads(db, accountId, photos);
  for (const photo of photos) photo.upload = uploadOf(photo.id);
}
