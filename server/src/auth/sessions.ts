import { randomUUID } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { DAY_MS } from '@/core/limits';
import type { TokenResponse } from '@/core/wire/account';
import { describeAccount, type AccountRow } from '../accounts/accounts';
import type { Backend } from '../backend';
import type { Db } from '../database/database';
import { accounts, sessions } from '../database/schema';
import { HttpError } from '../http/httpError';
import { hashOf, randomToken } from '../http/secrets';

const SESSION_MS = 180 * DAY_MS;

export interface Caller {
  sessionId: string;
  account: AccountRow;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSession`. */
    caller: Caller;
  }
}

/** Signs in the owner of a proven address. The first sign-in makes the account. */
export async function startSession(backend: Backend, email: string): Promise<TokenResponse> {
  const { db, now } = backend;
  const [account] = await db
    .insert(accounts)
    .values({ id: randomUUID(), email, createdAt: now() })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning();
  if (!account) throw new Error('The account was not stored.');
  const token = randomToken(256);
  await db.insert(sessions).values({
    id: randomUUID(),
    tokenHash: hashOf(token),
    accountId: account.id,
    expiresAt: now() + SESSION_MS,
  });
  return { token, account: describeAccount(backend, account) };
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Refuses any request to `scope` that has no live session, before its body is read. */
export function requireSession(scope: FastifyInstance, { db, now }: Backend): void {
  scope.decorateRequest('caller');
  // Later than `onRequest`, so that the rate limit counts these 401s too.
  scope.addHook('preParsing', async (request) => {
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const [caller] = await db
      .select({ sessionId: sessions.id, account: accounts })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .where(and(eq(sessions.tokenHash, hashOf(token)), gt(sessions.expiresAt, now())));
    if (!caller) throw new HttpError(401, 'Sign in again.');
    request.caller = caller;
  });
}
