import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { jobIdOf, keyOf, type Content, type Kind, type SyncedRecord } from '@/core/wire/sync';
import { updateAccount, withAccount, type AccountRow } from '../accounts/accounts';
import type { Backend } from '../backend';
import type { Db } from '../database/database';
import { gaps, records } from '../database/schema';

const BEATEN_KEPT = 50;
/** Well inside PostgreSQL's limit on parameters. */
const ROWS_PER_WRITE = 1000;

type Row = typeof records.$inferSelect;

export type Entry<K extends Kind = Kind> = Extract<SyncedRecord, { kind: K }> &
  Pick<Row, 'writer' | 'edit' | 'deletedAt' | 'jobId'>;

interface NewVersion extends Pick<Row, 'writer' | 'edit'> {
  replaces: 'seen' | 'unseen';
}

/** One account's records inside a transaction. Changes are written together at its end. */
export interface Ledger {
  tx: Db;
  account: AccountRow;
  /** Reads records, so that `get` knows them. */
  load(ids: string[]): Promise<void>;
  loadJob(jobId: string): Promise<Entry[]>;
  get<K extends Kind>(kind: K, id: string): Entry<K> | null;
  /** Gives a loaded or new record a new revision, which sends it to every device. */
  put(content: Content, version?: NewVersion): Entry;
}

export const toEntry = (row: Row): Entry => ({ ...row, deleted: row.deletedAt !== null }) as Entry;

export function toWire({
  kind,
  id,
  updatedAt,
  deleted,
  data,
  revision,
  version,
  beaten,
}: Entry): SyncedRecord {
  return { kind, id, updatedAt, deleted, data, revision, version, beaten } as SyncedRecord;
}

async function write(tx: Db, accountId: string, entries: Entry[]): Promise<void> {
  const columns = [
    'data',
    'updatedAt',
    'deletedAt',
    'revision',
    'version',
    'beaten',
    'writer',
    'edit',
  ] as const;
  const set = Object.fromEntries(
    columns.map((name) => [name, sql`excluded.${sql.identifier(name.replace('At', '_at'))}`]),
  );
  for (let start = 0; start < entries.length; start += ROWS_PER_WRITE) {
    const rows = entries.slice(start, start + ROWS_PER_WRITE).map((entry) => ({ ...entry, accountId }));
    await tx
      .insert(records)
      .values(rows)
      .onConflictDoUpdate({ target: [records.accountId, records.id, records.kind], set });
  }
}

/**
 * Revisions are given out under the account's lock, so they commit in order and a pull cannot pass one by.
 * They never fall behind the clock, so after a restore from a backup cursors stay good, and all that was lost lies in one gap.
 */
export function withLedger<T>(
  { db, now, startedAt }: Backend,
  accountId: string,
  work: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  return withAccount(db, accountId, async (tx, account) => {
    const known = new Map<string, Entry>();
    const changed = new Map<string, Entry>();
    const skipped = { after: account.revision, upTo: Math.max(account.revision, now()) };
    let revision = skipped.upTo;

    async function read(where: SQL): Promise<Entry[]> {
      const rows = await tx
        .select()
        .from(records)
        .where(and(eq(records.accountId, accountId), where));
      for (const row of rows) if (!known.has(keyOf(row))) known.set(keyOf(row), toEntry(row));
      return rows.flatMap((row) => known.get(keyOf(row)) ?? []);
    }

    function put(content: Content, version?: NewVersion): Entry {
      const held = known.get(keyOf(content));
      const beaten = held?.beaten ?? [];
      revision += 1;
      const entry = {
        ...content,
        jobId: held?.jobId ?? jobIdOf(content),
        deletedAt: content.deleted ? (held?.deletedAt ?? now()) : null,
        revision,
        version: held && !version ? held.version : revision,
        beaten:
          held && version?.replaces === 'unseen' ? [...beaten, held.version].slice(-BEATEN_KEPT) : beaten,
        writer: (version ?? held)?.writer ?? null,
        edit: (version ?? held)?.edit ?? 0,
      };
      known.set(keyOf(entry), entry);
      changed.set(keyOf(entry), entry);
      return entry;
    }

    const result = await work({
      tx,
      account,
      load: async (ids) => void (await read(inArray(records.id, [...new Set(ids)]))),
      loadJob: (jobId) => read(eq(records.jobId, jobId)),
      get: <K extends Kind>(kind: K, id: string) =>
        (known.get(keyOf({ kind, id })) ?? null) as Entry<K> | null,
      put,
    });
    if (changed.size > 0) {
      await write(tx, accountId, [...changed.values()]);
      await updateAccount(tx, account, { revision });
      if (account.revision < startedAt) await tx.insert(gaps).values({ accountId, ...skipped });
    }
    return result;
  });
}
