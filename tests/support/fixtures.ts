import fs from 'node:fs';
import { join } from 'node:path';

export const fixturePath = (...parts) => join(__dirname, '../fixtures', ...parts);

export const fixtureJson = (...parts) => JSON.parse(fs.readFileSync(fixturePath(...parts), 'utf8'));

/** The files beneath a folder, relative to it, the app's database aside. */
export const filesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((path) => !path.startsWith('SQLite') && fs.statSync(join(folder, path)).isFile())
    .sort();
