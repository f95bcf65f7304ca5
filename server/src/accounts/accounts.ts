import { eq } from 'drizzle-orm';

import type { Account } from '@/core/wire/account';
import type { Backend } from '../backend';
import type { Db } from '../database/database';
import { accounts } from '../database/schema';
import { HttpError } from '../http/httpError';

export type AccountRow = typeof accounts.$inferSelect;

export const isPro = ({ proExpiresAt }: Pick<AccountRow, 'proExpiresAt'>, now: number): boolean =>
  proExpiresAt !== null && proExpiresAt > now;

export function requirePro(account: AccountRow, now: number): void {
  if (!isPro(account, now)) throw new HttpError(402, 'This needs a Pro plan.');
}

export function describeAccount({ config, now, provider }: Backend, account: AccountRow): Account {
  const { id, email, proExpiresAt, payoutStatus, tipsEnabled } = account;
  return {
    userId: id,
    email,
    plan: isPro(account, now()) ? 'pro' : 'free',
    proExpiresAt,
    payoutStatus: provider ? payoutStatus : 'none',
    tipsEnabled,
    isTest: config.sandbox,
  };
}

/** Runs `work` in a transaction that has the account to itself, across all instances. */
export function withAccount<T>(
  db: Db,
  accountId: string,
  work: (tx: Db, account: AccountRow) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const [account] = await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
    if (!account) throw new HttpError(401, 'This account no longer exists.');
    return work(tx, account);
  });
}

export async function updateAccount(
  db: Db,
  account: AccountRow,
  changes: Partial<AccountRow>,
): Promise<AccountRow> {
  await db.update(accounts).set(changes).where(eq(accounts.id, account.id));
  return { ...account, ...changes };
}
