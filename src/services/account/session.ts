import type { Account } from '@/core/wire/account';
import type { Http } from '../backend/http';
import type { Sql } from '../database/database';
import { defineSetting } from '../settings/settings';
import type { Store } from '../store/store';

export interface Session {
  /** As the server last described it. */
  account: Account;
  cursor: string;
  /** Set when the server refuses the token. Sync is paused until the user signs in again. */
  expired: boolean;
  uploadOffered: boolean;
}

/** What syncing with one account takes. */
export interface SyncSession {
  store: Store;
  http: Http;
  accountId: string;
}

/** The sync triggers read this setting by its key. */
export const session = defineSetting<Session>('session');

export const loadSession = ({ database }: Store): Promise<Session | null> => database.read(session.get);

export async function changeSession(db: Sql, changes: Partial<Session>): Promise<void> {
  const current = await session.get(db);
  if (current) await session.set(db, { ...current, ...changes });
}

export const updateSession = ({ database }: Store, changes: Partial<Session>): Promise<void> =>
  database.write((db) => changeSession(db, changes));

/** Signing in again to the same account goes on where sync stopped. */
export function beginSession({ database }: Store, account: Account): Promise<void> {
  return database.write(async (db) => {
    const last = await session.get(db);
    const kept = last?.account.userId === account.userId ? last : { cursor: '', uploadOffered: false };
    await session.set(db, { ...kept, account, expired: false });
  });
}
