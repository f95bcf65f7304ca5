import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Image } from 'expo-image';

import { logError } from '@/src/utils/log';
import type { FileStore } from './files.types';

/** The camera's folder is not among these: only Delete all data removes a shot. */
const LIBRARY_CACHES = ['ImageManipulator', 'ImagePicker', 'Print'];

const MAX_BUSY_MS = 30;

const fileAt = (path: string) => new File(Paths.document, path);
const partOf = (path: string) => fileAt(`${path}.part`);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Neither a write nor a move between folders is atomic, so a file is filled under another name first. */
async function writeAtomically(path: string, fill: (part: File) => void | Promise<void>): Promise<void> {
  // Moving a `File` changes its address, so each use makes a new one.
  const part = () => partOf(path);
  part().parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(part());
  try {
    await fill(part());
    await part().move(fileAt(path), { overwrite: true });
  } finally {
    deleteIfPresent(part());
  }
}

/** On Android `File.write` passes over a short write, as on a full disk. A handle writes everything or throws. */
function writeWithHandle(path: string, fill: (handle: FileHandle) => void | Promise<void>): Promise<void> {
  return writeAtomically(path, async (part) => {
    part.create();
    const handle = part.open(FileMode.WriteOnly);
    try {
      await fill(handle);
    } finally {
      handle.close();
    }
  });
}

/** Making a chunk and writing it both run on the JavaScript thread, so this stops often for taps and drawing. */
async function writeChunks(stream: ReadableStream<Uint8Array>, handle: FileHandle): Promise<void> {
  const reader = stream.getReader();
  let pausedAt = performance.now();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    handle.writeBytes(chunk.value);
    if (performance.now() - pausedAt < MAX_BUSY_MS) continue;
    await new Promise((resume) => setTimeout(resume, 0));
    pausedAt = performance.now();
  }
}

export const deviceFiles: FileStore = {
  // A phone runs one copy of an app.
  lock: async () => undefined,
  moveIn: (uri, path) => writeAtomically(path, (part) => new File(uri).move(part)),
  write: (path, bytes) => writeWithHandle(path, (handle) => handle.writeBytes(bytes)),
  writeStream: (path, stream) => writeWithHandle(path, (handle) => writeChunks(stream, handle)),
  copy: (from, to) => writeAtomically(to, (part) => fileAt(from).copy(part)),
  read: (path) => fileAt(path).bytes(),
  readBase64: (path) => fileAt(path).base64(),
  // A background session would wait silently for a network, so that offline could not be told from slow.
  upload: (path, url, headers, signal) =>
    fileAt(path).upload(url, { httpMethod: 'PUT', headers, signal, sessionType: 'foreground' }),
  exists: async (path) => fileAt(path).exists,
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  remove: async (path) => [partOf(path), fileAt(path)].forEach(deleteIfPresent),
  removeFolder: async (folder) => deleteIfPresent(new Directory(Paths.document, folder)),

  sizeOfTemporary: async (uri) => new File(uri).size,
  readTemporary: (uri) => new File(uri).bytes(),
  discardTemporary(uri) {
    try {
      deleteIfPresent(new File(uri));
    } catch (error) {
      // The system empties its temporary folders by itself.
      logError('Deleting a temporary file', error);
    }
  },
  async clearTemporary(options) {
    for (const name of options?.shotsToo ? [...LIBRARY_CACHES, 'Camera'] : LIBRARY_CACHES)
      deleteIfPresent(new Directory(Paths.cache, name));
    await Image.clearDiskCache();
  },
};
