import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteDatabase } from 'expo-sqlite';

import { createQueue } from '@/src/utils/async';
import { createEmitter } from '@/src/utils/emitter';
import { UserError } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import { MIGRATIONS } from './migrations';
import { createQuery, type Query } from './statements';

export type Sql = SqliteRemoteDatabase;

export type SqliteConnection = Pick<SQLiteDatabase, 'execAsync' | 'prepareAsync'>;

/**
 * The one way to the database. expo-sqlite lets any query join whatever transaction is open, so all
 * work waits in one queue. Work uses the `Sql` that it is given: calling `read` or `write` from inside
 * either would wait for itself.
 */
export interface Database {
  read<T>(work: (db: Sql) => PromiseLike<T>): Promise<T>;
  /** Runs `work` as one transaction, then tells the subscribers. */
  write<T>(work: (db: Sql) => PromiseLike<T>): Promise<T>;
  /** A write that changes nothing that is shown or synced, so that no screen need load again. */
  writeQuietly<T>(work: (db: Sql) => PromiseLike<T>): Promise<T>;
  subscribe(listener: () => void): () => void;
}

async function inTransaction<T>(connection: SqliteConnection, work: () => PromiseLike<T>): Promise<T> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.execAsync('ROLLBACK').catch(logAs('Rolling back'));
    throw error;
  }
}

async function migrate(connection: SqliteConnection, query: Query): Promise<void> {
  const version = Number((await query('PRAGMA user_version'))[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new UserError('Your jobs were saved by a newer version of this app. Update the app to open them.');
  }
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(connection, () =>
      connection.execAsync(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const query = createQuery(connection);
  await migrate(connection, query);
  const enqueue = createQueue();
  const changed = createEmitter();
  const db = drizzle(async (text, params, method) => {
    const rows = await query(text, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const writeQuietly: Database['writeQuietly'] = (work) =>
    enqueue(() => inTransaction(connection, () => work(db)));
  return {
    writeQuietly,
    read: (work) => enqueue(async () => work(db)),
    async write(work) {
      const result = await writeQuietly(work);
      changed.emit();
      return result;
    },
    subscribe: changed.subscribe,
  };
}
