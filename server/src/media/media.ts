import { open } from 'node:fs/promises';

import { and, eq, inArray } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import { mediaTypeOf } from '@/core/wire/media';
import { updateAccount, withAccount, type AccountRow } from '../accounts/accounts';
import type { Backend } from '../backend';
import type { Config } from '../config';
import type { Db } from '../database/database';
import { media } from '../database/schema';
import { HttpError } from '../http/httpError';
import { mediaPath, placeFile, type Received } from './disk';

const SIGNATURES: Record<string, string> = {
  'image/jpeg': 'ffd8ff',
  'image/png': '89504e470d0a1a0a',
  'application/pdf': '255044462d',
};

export const isMedia = (accountId: string, keys: string[]) =>
  and(eq(media.accountId, accountId), inArray(media.key, keys));

export async function missingMedia(db: Db, accountId: string, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const rows = await db.select({ key: media.key }).from(media).where(isMedia(accountId, keys));
  const stored = new Set(rows.map(({ key }) => key));
  return keys.filter((key) => !stored.has(key));
}

export function requireRoom({ storageBytes }: Config, { storedBytes }: AccountRow, bytes: number): void {
  if (storedBytes + bytes > storageBytes)
    throw new HttpError(413, `This account’s ${storageBytes / 1e9} GB of storage is full.`);
}

/** A key is written once. The same file may be sent again, as it is when a reply was lost. */
export async function storeMedia(
  { config, db, now }: Backend,
  accountId: string,
  key: string,
  received: Received,
): Promise<void> {
  const { bytes, sha256, head } = received;
  const type = mediaTypeOf(key);
  if (!head.toString('hex').startsWith(SIGNATURES[type] ?? '-'))
    throw new HttpError(415, `The file is not ${type}.`);

  await withAccount(db, accountId, async (tx, account) => {
    const [stored] = await tx
      .select()
      .from(media)
      .where(isMedia(accountId, [key]));
    if (stored && stored.sha256 !== sha256)
      throw new HttpError(409, 'Another file is already stored under this key.');
    if (!stored) requireRoom(config, account, bytes);
    // The file goes first: one without a row is harmless, and a row without one is a lost photo.
    await placeFile(config, received, accountId, key);
    if (stored) return;
    await tx.insert(media).values({ accountId, key, bytes, sha256, createdAt: now() });
    await updateAccount(tx, account, { storedBytes: account.storedBytes + bytes });
  });
}

/** The caller has checked that whoever asks may have this file. */
export async function sendMedia(
  config: Config,
  reply: FastifyReply,
  accountId: string,
  key: string,
): Promise<FastifyReply> {
  const file = await open(mediaPath(config, accountId, key)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new HttpError(404, 'There is no such file.') : error;
  });
  const { size } = await file.stat();
  return reply.type(mediaTypeOf(key)).header('content-length', size).send(file.createReadStream());
}
