import fs from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

import { connectionTo } from '@/tests/support/sqlite';
import { container } from './container';
import { phone } from './phone';

/** The library gives one connection to all who open the same name. */
const open = new Map();

// Closing rolls back an open transaction, as the next launch would after a crash.
phone.onExit(() => {
  for (const database of open.values()) database.close();
  open.clear();
});

export const databasePath = (name = 'jobs.db') => container.document(`SQLite/${name}`);

const begin = (text) => phone.step(`sql ${text.trim().replace(/\s+/g, ' ').slice(0, 24)}`);

export async function openDatabaseAsync(name) {
  begin('open');
  fs.mkdirSync(databasePath(''), { recursive: true });
  if (!open.has(name)) open.set(name, new Database(databasePath(name)));
  return connectionTo(open.get(name), (text) => {
    begin(text);
    // No test cuts the power, and waiting for the disk would take most of their time.
    return text.replace('synchronous = FULL', 'synchronous = OFF');
  });
}
