import { eq } from 'drizzle-orm';

import type { Sql } from '../database/database';
import { settings } from '../database/schema';

/** One named value that this device keeps. */
export interface Setting<T> {
  get(db: Sql): Promise<T | null>;
  /** Null removes the value. */
  set(db: Sql, value: T | null): Promise<void>;
}

export function defineSetting<T>(key: string): Setting<T> {
  return {
    async get(db) {
      const [row] = await db.select().from(settings).where(eq(settings.key, key));
      return row ? (row.value as T) : null;
    },
    async set(db, value) {
      if (value === null) await db.delete(settings).where(eq(settings.key, key));
      else
        await db
          .insert(settings)
          .values({ key, value })
          .onConflictDoUpdate({ target: settings.key, set: { value } });
    },
  };
}
