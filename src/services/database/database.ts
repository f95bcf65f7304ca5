import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

import { createQueue } from '../../utils/async';
import { Problem } from '../../utils/problem';
import { createSignal } from '../../utils/signal';
import { MIGRATIONS } from './migrations';

export type Sql = SqliteRemoteDatabase;

export type Connection = Pick<SQLiteDatabase, 'execAsync' | 'prepareAsync'>;

/**
 * The one way to the database. expo-sqlite lets any query join whatever transaction is open, so all
 * work waits in one queue. Work uses the `Sql` that it is given: calling `read` or `write` from inside
 * either would wait for itself.
 */
export interface Database {
  read<T>(work: (db: Sql) => PromiseLike<T>): Promise<T>;
  /** Runs `work` as one transaction, then tells the subscribers. */
  write<T>(work: (db: Sql) => PromiseLike<T>): Promise<T>;
  subscribe(listener: () => void): () => void;
}

async function query(
  connection: Connection,
  text: string,
  params: SQLiteBindValue[] = [],
): Promise<unknown[][]> {
  const statement = await connection.prepareAsync(text);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
    return await result.getAllAsync();
  } finally {
    // Finalizing repeats the statement's own error, which is already on its way to the caller.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

async function inTransaction<T>(connection: Connection, work: () => PromiseLike<T>): Promise<T> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: Connection): Promise<void> {
  const version = Number((await query(connection, 'PRAGMA user_version'))[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new Problem('Your jobs were saved by a newer version of this app. Update the app to open them.');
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

export async function openDatabase(connection: Connection): Promise<Database> {
  await migrate(connection);
  const enqueue = createQueue();
  const changed = createSignal();
  const db = drizzle(async (text, params, method) => {
    const rows = await query(connection, text, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  return {
    read: (work) => enqueue(async () => work(db)),
    async write(work) {
      const result = await enqueue(() => inTransaction(connection, () => work(db)));
      changed.emit();
      return result;
    },
    subscribe: changed.subscribe,
  };
}
