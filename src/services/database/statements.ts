import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** More than the app's fixed queries, so that only those built from lists of varying length are dropped. */
const MOST_KEPT = 128;

/** Gives a statement's rows as arrays. Calls must not overlap. */
export type Query = (text: string, params?: SQLiteBindValue[]) => Promise<unknown[][]>;

// Finalizing repeats the statement's own error, which is already on its way to the caller.
const finalize = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

/** Preparing and finalizing each cost a trip to the database's thread, so statements are kept for reuse. */
export function createQuery(connection: Pick<SQLiteDatabase, 'prepareAsync'>): Query {
  /** Least recently used first. */
  const kept = new Map<string, SQLiteStatement>();

  async function keep(text: string, statement: SQLiteStatement): Promise<void> {
    kept.set(text, statement);
    const [oldest] = kept;
    if (!oldest || kept.size <= MOST_KEPT) return;
    kept.delete(oldest[0]);
    await finalize(oldest[1]);
  }

  return async (text, params = []) => {
    const statement = kept.get(text) ?? (await connection.prepareAsync(text));
    kept.delete(text);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      // Reading to the end also lets go of the statement's locks.
      const rows = await result.getAllAsync();
      await keep(text, statement);
      return rows;
    } catch (error) {
      await finalize(statement);
      throw error;
    }
  };
}
