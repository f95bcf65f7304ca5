import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { groupBy } from '@/src/utils/groupBy';
import type { Sql } from './database';

/** The `updatedAt` of a change made now. It rises even if the clock was set back. */
export function touched(table: { updatedAt: SQLiteColumn }, now: number): { updatedAt: SQL } {
  return { updatedAt: sql`max(${now}, ${table.updatedAt} + 1)` };
}

/** Inserts rows, or updates those that exist. A column that a row does not name is left as it is. */
export async function upsert<Table extends SQLiteTable>(
  db: Sql,
  table: Table,
  key: SQLiteColumn[],
  rows: SQLiteInsertValue<Table>[],
  onUpdate: Record<string, SQL> = {},
): Promise<void> {
  for (const alike of groupBy(rows, (row) => Object.keys(row).join()).values()) {
    const named = Object.keys(alike[0] ?? {}).map((column) => [
      column,
      sql`excluded.${sql.identifier(column)}`,
    ]);
    await db
      .insert(table)
      .values(alike)
      .onConflictDoUpdate({ target: key, set: { ...Object.fromEntries(named), ...onUpdate } });
  }
}
