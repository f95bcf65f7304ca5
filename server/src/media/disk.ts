import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { DAY_MS } from '@/core/limits';
import type { Config } from '../config';

const HEAD_BYTES = 8;

export interface Received {
  path: string;
  bytes: number;
  sha256: string;
  /** The first bytes, which tell the format. */
  head: Buffer;
}

const mediaFolder = ({ dataDir }: Config) => join(dataDir, 'media');
const incomingFolder = (config: Config) => join(mediaFolder(config), 'incoming');
const accountFolder = (config: Config, accountId: string) => join(mediaFolder(config), accountId);
const makeFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o700 });

export const mediaPath = (config: Config, accountId: string, key: string): string =>
  join(accountFolder(config, accountId), key);

export const removeFile = (path: string): Promise<void> => rm(path, { force: true });

export const removeAccountFiles = (config: Config, accountId: string): Promise<void> =>
  rm(accountFolder(config, accountId), { recursive: true, force: true });

/** Streams an upload to a temporary file and hands it to `work`. Whatever `work` does not place is removed. */
export async function withReceived<T>(
  config: Config,
  upload: Readable,
  work: (received: Received) => Promise<T>,
): Promise<T> {
  await makeFolder(incomingFolder(config));
  const path = join(incomingFolder(config), randomUUID());
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let bytes = 0;
  async function* measure(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      if (head.length < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
      bytes += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
  }
  try {
    await pipeline(upload, measure, createWriteStream(path, { flush: true }));
    return await work({ path, bytes, head, sha256: hash.digest('hex') });
  } finally {
    await removeFile(path);
  }
}

/** Gives a received file its name, in one step that survives a power cut. */
export async function placeFile(
  config: Config,
  { path }: Received,
  accountId: string,
  key: string,
): Promise<void> {
  await makeFolder(accountFolder(config, accountId));
  await rename(path, mediaPath(config, accountId, key));
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(accountFolder(config, accountId));
  await folder.sync().finally(() => folder.close());
}

/** Removes the uploads that a killed server left half written. */
export async function removeAbandonedUploads(config: Config, now: number): Promise<void> {
  await makeFolder(incomingFolder(config));
  for (const name of await readdir(incomingFolder(config))) {
    const path = join(incomingFolder(config), name);
    // An upload that ends meanwhile takes its file away.
    const [found] = await Promise.allSettled([stat(path)]);
    if (found.status === 'fulfilled' && now - found.value.mtimeMs > DAY_MS) await removeFile(path);
  }
}
