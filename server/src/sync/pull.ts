import { and, asc, eq, gt, gte } from 'drizzle-orm';

import { PULL_PAGE_RECORDS } from '@/core/limits';
import type { Gap, PullResponse } from '@/core/wire/sync';
import { describeAccount, type AccountRow } from '../accounts/accounts';
import type { Backend } from '../backend';
import type { Db } from '../database/database';
import { gaps, records } from '../database/schema';
import { addUploads } from '../media/uploads';
import { toStoredRecord, toWire } from './accountRecords';

const CURSOR_RADIX = 36;

/** The gaps that a device at `revision` has not passed. The last is all that the account has yet to give. */
async function gapsFrom(db: Db, account: AccountRow, revision: number): Promise<Gap[]> {
  const closed = await db
    .select({ after: gaps.after, upTo: gaps.upTo })
    .from(gaps)
    .where(and(eq(gaps.accountId, account.id), gte(gaps.upTo, revision)));
  return [...closed, { after: account.revision, upTo: Number.MAX_SAFE_INTEGER }];
}

/** One page of what changed after the cursor `since`. */
export async function pullChanges(
  backend: Backend,
  account: AccountRow,
  since: string,
): Promise<PullResponse> {
  const revision = parseInt(since || '0', CURSOR_RADIX);
  const rows = await backend.db
    .select()
    .from(records)
    .where(and(eq(records.accountId, account.id), gt(records.revision, revision)))
    .orderBy(asc(records.revision))
    .limit(PULL_PAGE_RECORDS);
  const changed = rows.map(toStoredRecord).map(toWire);
  await addUploads(backend.db, account.id, changed);
  return {
    records: changed,
    gaps: await gapsFrom(backend.db, account, revision),
    cursor: rows.at(-1)?.revision.toString(CURSOR_RADIX) ?? since,
    more: rows.length === PULL_PAGE_RECORDS,
    serverTime: backend.now(),
    account: describeAccount(backend, account),
  };
}
