// The native half of expo-file-system.
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { container, pathOf, uriOf } from './container';
import { isIos, phone } from './phone';

export const disk = phone.state(() => ({ openHandles: 0, bytesWritten: 0, uploads: new Set() }));

export const halfOf = (bytes) => bytes.subarray(0, bytes.length >> 1);

class Entry {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}

  get exists() {
    if (phone.crashed) phone.step('exists');
    return fs.existsSync(pathOf(this.uri));
  }

  label(verb) {
    const path = pathOf(this.uri);
    return `${verb} ${basename(dirname(path))}/${basename(path)}`;
  }

  delete() {
    phone.step(this.label('delete'));
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    phone.step(this.label('mkdir'));
    if (this.exists) throw new Error('The folder already exists.');
    fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
  }

  listAsRecords() {
    phone.step(this.label('list'));
    const folder = pathOf(this.uri);
    return fs
      .readdirSync(folder, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(folder, entry.name)) }));
  }
}

class FileSystemFile extends Entry {
  get size() {
    return fs.statSync(pathOf(this.uri)).size;
  }

  create() {
    phone.step(this.label('create'));
    fs.writeFileSync(pathOf(this.uri), '', { flag: 'wx' });
  }

  /** Not atomic. Android also makes one attempt only, and does not look at how much it wrote. */
  write(bytes) {
    const error = phone.faultAt(this.label('write'));
    fs.writeFileSync(pathOf(this.uri), error ? halfOf(bytes) : bytes);
    if (error && isIos) throw error;
  }

  open() {
    if (!this.exists) throw new Error('There is no such file.');
    disk.openHandles += 1;
    return {
      writeBytes: (bytes) => {
        const error = phone.faultAt(this.label('write'));
        disk.bytesWritten += bytes.length;
        fs.appendFileSync(pathOf(this.uri), error ? halfOf(bytes) : bytes);
        if (error) throw error;
      },
      close: () => void (disk.openHandles -= 1),
    };
  }

  async bytes() {
    phone.step(this.label('read'));
    return new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  async copy(target, options) {
    this.relocate('copy', target, options, fs.copyFileSync);
  }

  async move(target, options) {
    this.relocate('move', target, options, fs.renameSync);
    this.uri = target.uri;
  }

  /** The target is deleted first. Between folders Android may copy, and so leave a part. */
  relocate(verb, target, { overwrite = false } = {}, perform) {
    const [from, to] = [pathOf(this.uri), pathOf(target.uri)];
    const error = phone.faultAt(this.label(verb));
    if (fs.existsSync(to) && !overwrite) throw new Error('The destination already exists.');
    fs.rmSync(to, { force: true });
    if (!error) return perform(from, to);
    if (verb === 'copy' || (!isIos && dirname(from) !== dirname(to)))
      fs.writeFileSync(to, halfOf(fs.readFileSync(from)));
    throw error;
  }
}

/** An upload on a link that has stalled. It ends only when it is cancelled. */
class FileSystemUploadTask {
  start() {
    disk.uploads.add(this);
    return new Promise((_resolve, reject) => (this.reject = reject));
  }

  cancel() {
    disk.uploads.delete(this);
    this.reject(new Error('The upload was cancelled.'));
  }
}

export const native = {
  FileSystemUploadTask,
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return `${uriOf(container.document())}/`;
  },
  get cacheDirectory() {
    return `${uriOf(container.cache())}/`;
  },
};
