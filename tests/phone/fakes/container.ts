import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { filesIn } from '@/tests/support/fixtures';
import { phone } from './phone';

const home = join(tmpdir(), `phone-${randomUUID()}`);
const wipe = () => fs.rmSync(home, { recursive: true, force: true });
const newRoot = () => join(home, `App Data ${randomUUID()}`);
let root = newRoot();

phone.onReset(() => {
  wipe();
  for (const folder of ['documents', 'cache']) fs.mkdirSync(join(root, folder), { recursive: true });
});
afterAll(wipe);

export const uriOf = (path) => pathToFileURL(path).href;

export function pathOf(uri) {
  if (!uri.startsWith('file:///')) throw new Error(`Not a file address: ${uri}`);
  // Java's URI class refuses these unless they are escaped.
  if (/[\s"<>[\\\]^`{|}]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return fileURLToPath(uri);
}

/** The app's folders, in a temporary folder. */
export const container = {
  document: (path = '') => join(root, 'documents', path),
  cache: (path = '') => join(root, 'cache', path),

  /** Writes a randomly named file in a library's cache folder, and gives its path. */
  temporary(folder, extension, bytes) {
    const path = container.cache(`${folder}/${randomUUID()}.${extension}`);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, bytes);
    return path;
  },

  filesIn,

  /** As iOS does on an update. */
  move() {
    const from = root;
    root = newRoot();
    fs.renameSync(from, root);
  },
};
