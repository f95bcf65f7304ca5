import { makeZip } from 'client-zip';
import { format } from 'date-fns/format';

import { safeFileName } from '@/core/fileNames';
import { MEDIA_TYPES } from '@/core/wire/media';
import { stopIfCancelled } from '@/src/utils/errors';
import { openShareSheet } from '../device/share';
import { scratchPath } from '../store/paths';
import type { Store } from '../store/store';

/** Reading a file is mostly waiting, so several are read together. */
const ENTRIES_AT_ONCE = 8;
/** The ZIP's checksum of a chunk is one uninterrupted loop. */
const CHUNK_BYTES = 256_000;

/** The parts of a name such as `Harbour Cafe 2027-01-06 photos.zip`. */
export interface ShareName {
  subject: string;
  date: number;
  suffix: string;
  extension: keyof typeof MEDIA_TYPES;
}

export type ArchiveEntry = { name: string } & ({ path: string } | { text: string });

export interface ShareOptions {
  onProgress?(fraction: number): void;
  /** Once it is aborted, the work stops with a `CancelledError` and no share sheet opens. */
  signal?: AbortSignal;
  /** Called when the file is ready. If it throws, nothing is shared. */
  lastCheck?(): Promise<void>;
}

/** The sheet shows a file under its name on disk. The copy stays until the next launch, as its receiver may read it late. */
async function share(
  { files }: Store,
  parts: ShareName,
  { signal, lastCheck }: ShareOptions,
  make: (path: string) => Promise<void>,
): Promise<void> {
  const name = `${safeFileName(parts.subject)} ${format(parts.date, 'yyyy-MM-dd')} ${parts.suffix}.${parts.extension}`;
  const path = scratchPath(name);
  await make(path);
  const uri = await files.uriOf(path);
  if (uri === null) throw new Error('The file to share could not be written.');
  try {
    await lastCheck?.();
    stopIfCancelled(signal);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  await openShareSheet({ uri, name, mimeType: MEDIA_TYPES[parts.extension] });
}

export function shareFile(
  store: Store,
  path: string,
  name: ShareName,
  options: ShareOptions = {},
): Promise<void> {
  return share(store, name, options, (target) => store.files.copy(path, target));
}

async function* inChunks(bytes: Uint8Array) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
    yield bytes.subarray(start, start + CHUNK_BYTES);
}

/** Shares a ZIP, holding only a few entries in memory at a time. */
export function shareArchive(
  store: Store,
  entries: ArchiveEntry[],
  name: Omit<ShareName, 'extension'>,
  options: ShareOptions = {},
): Promise<void> {
  const read = async (entry: ArchiveEntry) => ({
    name: entry.name,
    input: inChunks(
      'text' in entry ? new TextEncoder().encode(entry.text) : await store.files.read(entry.path),
    ),
  });
  async function* contents() {
    for (let first = 0; first < entries.length; first += ENTRIES_AT_ONCE) {
      stopIfCancelled(options.signal);
      options.onProgress?.(first / entries.length);
      yield* await Promise.all(entries.slice(first, first + ENTRIES_AT_ONCE).map(read));
    }
  }
  return share(store, { ...name, extension: 'zip' }, options, (target) =>
    store.files.writeStream(target, makeZip(contents())),
  );
}
