import { randomUUID } from 'node:crypto';

/** In an order that satisfies the foreign keys. */
const TABLES = ['accounts', 'sessions', 'purchases', 'records', 'gaps', 'media', 'links', 'payments'];

/** Copies the stand-in's tables. Gives a function that puts them back, as a restore and a new start would. */
export async function backUp({ backend }) {
  const copy = `backup_${randomUUID().slice(0, 8)}`;
  for (const table of TABLES) await backend.db.execute(`create table ${copy}_${table} as table ${table}`);
  return async function restore() {
    await backend.db.execute('truncate accounts cascade');
    for (const table of TABLES) await backend.db.execute(`insert into ${table} table ${copy}_${table}`);
    backend.startedAt = backend.now();
  };
}
