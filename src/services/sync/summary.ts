import { and, count, eq, sql } from 'drizzle-orm';

import { session } from '../account/session';
import { syncRecords, versions } from '../database/syncSchema';
import type { Store } from '../store/store';

export interface SyncSummary {
  conflicts: number;
  /** Versions that lost to another device. */
  replaced: number;
  versions: number;
  /** Why the server refused a record, if it refused any. */
  failure: string | null;
}

const countOf = (reason: string) => sql<number>`count(*) filter (where reason = ${reason})`;

/** What sync needs the user for. */
export function loadSyncSummary({ database }: Store): Promise<SyncSummary> {
  return database.read(async (db) => {
    const [kept] = await db
      .select({ versions: count(), conflicts: countOf('conflict'), replaced: countOf('replaced') })
      .from(versions);
    const accountId = (await session.get(db))?.account.userId ?? '';
    const [refused] = await db
      .select()
      .from(syncRecords)
      .where(and(eq(syncRecords.accountId, accountId), eq(syncRecords.state, 'refused')))
      .limit(1);
    return {
      versions: 0,
      conflicts: 0,
      replaced: 0,
      ...kept,
      failure: refused ? `A ${refused.kind} could not be synced. ${refused.failure}` : null,
    };
  });
}

export async function hasPendingWork({ database }: Store): Promise<boolean> {
  const rows = await database.read((db) =>
    db.values(sql`select 1 from syncingAccount where
      exists (select 1 from syncRecords where accountId = syncingAccount.id and state = 'pending')
      or exists (select 1 from publishes where accountId = syncingAccount.id and failure is null)
      or exists (select 1 from revocations where accountId = syncingAccount.id)
      or exists (select 1 from syncRecords where accountId = syncingAccount.id and state = 'synced' and needsFiles = 1)`),
  );
  return rows.length > 0;
}

export async function retryRefused({ database }: Store): Promise<void> {
  await database.write((db) =>
    db.update(syncRecords).set({ state: 'pending', failure: null }).where(eq(syncRecords.state, 'refused')),
  );
}
