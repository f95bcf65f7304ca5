import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import {
  jobIdOf,
  keyOf,
  syncedRecordSchema,
  type Content,
  type Kind,
  type SyncedRecord,
} from '@/core/wire/sync';
import { updateAccount, withAccount, type AccountRow } from '../accounts/accounts';
import type { Backend } from '../backend';
import type { Db } from '../database/database';
import { gaps, records } from '../database/schema';

const BEATEN_KEPT = 50;
/** Well inside PostgreSQL's limit on parameters. */
const ROWS_PER_WRITE = 1000;

type Row = typeof records.$inferSelect;

export type StoredRecord<K extends Kind = Kind> = Extract<SyncedRecord, { kind: K }> &
  Pick<Row, 'writer' | 'edit' | 'deletedAt' | 'jobId'>;

interface NewVersion extends Pick<Row, 'writer' | 'edit'> {
  replaces: 'seen' | 'unseen';
}

/** One account's records inside a transaction. Changes are written together at its end. */
export interface AccountRecords {
  tx: Db;
  account: AccountRow;
  /** Reads records, so that `get` knows them. */
  load(ids: string[]): Promise<void>;
  loadJob(jobId: string): Promise<StoredRecord[]>;
  get<K extends Kind>(kind: K, id: string): StoredRecord<K> | null;
  /** Gives a loaded or new record a new revision, which sends it to every device. */
  put(content: Content, version?: NewVersion): StoredRecord;
}

/** Parsing gives a report's snapshot the defaults of fields that were added since. */
export const toStoredRecord = (row: Row): StoredRecord => ({
  ...row,
  ...syncedRecordSchema.parse({ ...row, deleted: row.deletedAt !== null }),
});

export function toWire({
  kind,
  id,
  updatedAt,
  deleted,
  data,
  revision,
  version,
  beaten,
}: StoredRecord): SyncedRecord {
  return { kind, id, updatedAt, deleted, data, revision, version, beaten } as SyncedRecord;
}

async function write(tx: Db, accountId: string, changed: StoredRecord[]): Promise<void> {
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
  for (let start = 0; start < changed.length; start += ROWS_PER_WRITE) {
    const rows = changed.slice(start, start + ROWS_PER_WRITE).map((record) => ({ ...record, accountId }));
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
export function withAccountRecords<T>(
  { db, now, startedAt }: Backend,
  accountId: string,
  work: (accountRecords: AccountRecords) => Promise<T>,
): Promise<T> {
  return withAccount(db, accountId, async (tx, account) => {
    const known = new Map<string, StoredRecord>();
    const changed = new Map<string, StoredRecord>();
    const skipped = { after: account.revision, upTo: Math.max(account.revision, now()) };
    let revision = skipped.upTo;

    async function read(where: SQL): Promise<StoredRecord[]> {
      const rows = await tx
        .select()
        .from(records)
        .where(and(eq(records.accountId, accountId), where));
      for (const row of rows) if (!known.has(keyOf(row))) known.set(keyOf(row), toStoredRecord(row));
      return rows.flatMap((row) => known.get(keyOf(row)) ?? []);
    }

    function put(content: Content, version?: NewVersion): StoredRecord {
      const stored = known.get(keyOf(content));
      const beaten = stored?.beaten ?? [];
      revision += 1;
      const record = {
        ...content,
        jobId: stored?.jobId ?? jobIdOf(content),
        deletedAt: content.deleted ? (stored?.deletedAt ?? now()) : null,
        revision,
        version: stored && !version ? stored.version : revision,
        beaten:
          stored && version?.replaces === 'unseen' ? [...beaten, stored.version].slice(-BEATEN_KEPT) : beaten,
        writer: (version ?? stored)?.writer ?? null,
        edit: (version ?? stored)?.edit ?? 0,
      };
      known.set(keyOf(record), record);
      changed.set(keyOf(record), record);
      return record;
    }

    const result = await work({
      tx,
      account,
      load: async (ids) => void (await read(inArray(records.id, [...new Set(ids)]))),
      loadJob: (jobId) => read(eq(records.jobId, jobId)),
      get: <K extends Kind>(kind: K, id: string) =>
        (known.get(keyOf({ kind, id })) ?? null) as StoredRecord<K> | null,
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
