import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** More than the app's fixed queries, so that only those built from lists of varying length are dropped. */
const MAX_CACHED = 128;

/** Gives a statement's rows as arrays. Calls must not overlap. */
export type Query = (text: string, params?: SQLiteBindValue[]) => Promise<unknown[][]>;

// Finalizing repeats the statement's own error, which is already on its way to the caller.
const finalize = (statement: SQLiteStatement) => Promise.allSettled([statement.finalizeAsync()]);

/** Preparing and finalizing each cost a trip to the database's thread, so statements are kept for reuse. */
export function createQuery(connection: Pick<SQLiteDatabase, 'prepareAsync'>): Query {
  /** Least recently used first. */
  const cache = new Map<string, SQLiteStatement>();

  async function addToCache(text: string, statement: SQLiteStatement): Promise<void> {
    cache.set(text, statement);
    const [oldest] = cache;
    if (!oldest || cache.size <= MAX_CACHED) return;
    cache.delete(oldest[0]);
    await finalize(oldest[1]);
  }

  return async (text, params = []) => {
    const statement = cache.get(text) ?? (await connection.prepareAsync(text));
    cache.delete(text);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      // Reading to the end also lets go of the statement's locks.
      const rows = await result.getAllAsync();
      await addToCache(text, statement);
      return rows;
    } catch (error) {
      await finalize(statement);
      throw error;
    }
  };
}
