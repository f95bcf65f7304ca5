import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import { mediaTypeOf } from '@/core/wire/media';
import { withTimeout } from '@/src/utils/async';
import type { Bytes, FileStore } from './files.types';
import { blobOf } from './web/blobs';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 2000;
/** Making a blob waits for the browser's own process, so a stream's small chunks are gathered first. */
const BLOB_PART_BYTES = 8_000_000;

const blobs = createStore('job-documentation-files', 'files');
const uris = new Map<string, string>();
let locked: Promise<void> | undefined;

const within = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const bytesOf = async (blob: Blob): Promise<Bytes> => new Uint8Array(await blob.arrayBuffer());
const readTemporary = async (uri: string) => bytesOf(await blobOf(uri));

function forgetUri(path: string): void {
  const uri = uris.get(path);
  if (uri) URL.revokeObjectURL(uri);
  uris.delete(path);
}

async function put(path: string, content: BlobPart): Promise<void> {
  await set(path, new Blob([content], { type: mediaTypeOf(path) }), blobs);
  forgetUri(path);
}

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobs);
  if (!blob) throw new Error(`There is no file at ${path}.`);
  return blob;
}

async function base64Of(blob: Blob): Promise<string> {
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  const uri = String(reader.result);
  return uri.slice(uri.indexOf(',') + 1);
}

export const deviceFiles: FileStore = {
  lock() {
    locked ??= new Promise((granted) => {
      void navigator.storage.persist();
      // The lock is held until the page closes.
      void navigator.locks.request('job-documentation', () => new Promise(() => granted()));
    });
    return withTimeout(
      locked,
      LOCK_WAIT_MS,
      'The app is open in another tab. Close that tab, then try again.',
    );
  },
  async moveIn(uri, path) {
    // Copied out, because a blob from the file picker only points at the user's own file.
    await put(path, await readTemporary(uri));
    URL.revokeObjectURL(uri);
  },
  write: put,
  async writeStream(path, stream) {
    // Piped by hand, because a Response would replace the stream's error with its own.
    const parts: Blob[] = [];
    let gathered: Bytes[] = [];
    let size = 0;
    function write(chunk: Uint8Array): void {
      gathered.push(chunk as Bytes);
      size += chunk.length;
      if (size < BLOB_PART_BYTES) return;
      parts.push(new Blob(gathered));
      gathered = [];
      size = 0;
    }
    await stream.pipeTo(new WritableStream({ write }));
    await put(path, new Blob([...parts, ...gathered]));
  },
  copy: async (from, to) => put(to, await blobAt(from)),
  read: async (path) => bytesOf(await blobAt(path)),
  readBase64: async (path) => base64Of(await blobAt(path)),
  async upload(path, url, headers, signal) {
    const response = await fetch(url, { method: 'PUT', headers, signal, body: await blobAt(path) });
    return { status: response.status, body: await response.text() };
  },
  exists: async (path) => (await blobs('readonly', (store) => promisifyRequest(store.count(path)))) > 0,
  async uriOf(path) {
    const blob = uris.has(path) ? undefined : await get<Blob>(path, blobs);
    if (blob && !uris.has(path)) uris.set(path, URL.createObjectURL(blob));
    return uris.get(path) ?? null;
  },
  list: async (folder) =>
    (await blobs('readonly', (store) => promisifyRequest(store.getAllKeys(within(folder))))).map(String),
  async remove(path) {
    await del(path, blobs);
    forgetUri(path);
  },
  async removeFolder(folder) {
    await blobs('readwrite', (store) => promisifyRequest(store.delete(within(folder))));
    [...uris.keys()].filter((path) => path.startsWith(`${folder}/`)).forEach(forgetUri);
  },

  sizeOfTemporary: async (uri) => (await blobOf(uri)).size,
  readTemporary,
  discardTemporary: (uri) => URL.revokeObjectURL(uri),
  // Object URLs end with the page.
  clearTemporary: async () => undefined,
};
