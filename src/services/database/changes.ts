import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** The `updatedAt` of a change made now. It rises even if the clock was set back. */
export function touched(table: { updatedAt: SQLiteColumn }, now: number): { updatedAt: SQL } {
  return { updatedAt: sql`max(${now}, ${table.updatedAt} + 1)` };
}

/** For an upsert: sets each of a row's columns to the value that was to be inserted. */
export function replacing(row: object): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(row).map((column) => [column, sql`excluded.${sql.identifier(column)}`]),
  );
}
