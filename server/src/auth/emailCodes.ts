import { randomInt } from 'node:crypto';

import { and, eq, lte, sql } from 'drizzle-orm';
import { z } from 'zod';

import { MAX_EMAIL_LENGTH } from '@/core/limits';
import type { Backend } from '../backend';
import { codeCounts, signIns } from '../database/schema';
import { HttpError } from '../http/httpError';
import { hashOf } from '../http/secrets';
import { isOpen, SIGN_IN_MS, signInExpired } from './signIns';

const CODES_PER_HOUR = 5;
const GUESSES_PER_CODE = 5;
const HOUR_MS = 3_600_000;

/** An account's spelling of a bare address. Null if it is none. */
export const exactEmail = (address: unknown): string | null =>
  z.email().max(MAX_EMAIL_LENGTH).safeParse(address).data?.toLowerCase() ?? null;

/** The same, however the address was typed or pasted. */
export const normalEmail = (typed: string): string | null =>
  exactEmail(
    typed
      .normalize('NFKC')
      .trim()
      .replace(/^mailto:|^.*<|>$/gi, ''),
  );

async function countCode({ db, now }: Backend, email: string): Promise<void> {
  const emailHash = hashOf(email);
  await db
    .delete(codeCounts)
    .where(and(eq(codeCounts.emailHash, emailHash), lte(codeCounts.resetsAt, now())));
  const [count] = await db
    .insert(codeCounts)
    .values({ emailHash, sent: 1, resetsAt: now() + HOUR_MS })
    .onConflictDoUpdate({ target: codeCounts.emailHash, set: { sent: sql`${codeCounts.sent} + 1` } })
    .returning();
  if (!count || count.sent > CODES_PER_HOUR)
    throw new HttpError(429, 'Too many codes were sent to this address. Try again in an hour');
}

export async function sendCode(backend: Backend, signInId: string, email: string): Promise<void> {
  const { db, now, mailer } = backend;
  if (!mailer) throw new HttpError(404, 'This server has no email sign-in');
  await countCode(backend, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db
    .update(signIns)
    .set({ email, codeHash: hashOf(signInId + code), guesses: 0, expiresAt: now() + SIGN_IN_MS })
    .where(isOpen(signInId, now()));
  await mailer(email, code);
}

/** Counts a guess. Gives the address that the code was sent to, and whether the guess is right. */
export async function checkCode(
  { db, now }: Backend,
  signInId: string,
  typed: string,
): Promise<{ email: string; isRight: boolean }> {
  const [signIn] = await db
    .update(signIns)
    .set({ guesses: sql`${signIns.guesses} + 1` })
    .where(isOpen(signInId, now()))
    .returning();
  if (!signIn?.email) throw signInExpired();
  if (signIn.guesses > GUESSES_PER_CODE) throw new HttpError(429, 'Too many wrong codes');
  const digits = typed.normalize('NFKC').replace(/\D/g, '');
  return { email: signIn.email, isRight: signIn.codeHash === hashOf(signInId + digits) };
}
