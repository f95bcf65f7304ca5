import { and, desc, eq, gt, isNotNull, isNull } from 'drizzle-orm';

import type { TokenRequest } from '@/core/wire/account';
import type { Backend } from '../backend';
import { signIns } from '../database/schema';
import { HttpError } from '../http/httpError';
import { hashOf, randomToken } from '../http/secrets';
import { CODE_MINUTES } from './mailer';

export type SignIn = typeof signIns.$inferSelect;

export const SIGN_IN_MS = CODE_MINUTES * 60_000;
const GRANT_MS = 120_000;

export const signInExpired = (): HttpError => new HttpError(400, 'This sign-in has expired');

/** A sign-in that has neither expired nor been granted. */
export const isOpen = (id: string, now: number) =>
  and(eq(signIns.id, id), gt(signIns.expiresAt, now), isNull(signIns.grantHash));

export async function beginSignIn(
  { db, now }: Backend,
  request: Pick<SignIn, 'redirectUri' | 'state' | 'challenge' | 'socialVerifier'>,
): Promise<SignIn> {
  const signIn = {
    ...request,
    id: randomToken(192),
    email: null,
    codeHash: null,
    guesses: 0,
    grantHash: null,
    expiresAt: now() + SIGN_IN_MS,
  };
  await db.insert(signIns).values(signIn);
  return signIn;
}

/** The sign-in of an earlier, identical request, if its code was sent and can still be entered. */
export async function findSignInAwaitingCode(
  { db, now }: Backend,
  request: Pick<SignIn, 'redirectUri' | 'state' | 'challenge'>,
): Promise<SignIn | undefined> {
  const [open] = await db
    .select()
    .from(signIns)
    .where(
      and(
        eq(signIns.challenge, request.challenge),
        eq(signIns.state, request.state),
        eq(signIns.redirectUri, request.redirectUri),
        isNotNull(signIns.codeHash),
        gt(signIns.expiresAt, now()),
      ),
    )
    .orderBy(desc(signIns.expiresAt));
  return open;
}

export async function findSignIn({ db, now }: Backend, id: string): Promise<SignIn> {
  const [signIn] = await db.select().from(signIns).where(isOpen(id, now()));
  if (!signIn) throw signInExpired();
  return signIn;
}

/** Ends the browser's part for a proven address, and gives the address that hands the grant to the app. */
export async function grantSignIn({ db, now }: Backend, signIn: SignIn, email: string): Promise<string> {
  const code = randomToken(256);
  const granted = await db
    .update(signIns)
    .set({ email, codeHash: null, grantHash: hashOf(code), expiresAt: now() + GRANT_MS })
    .where(isOpen(signIn.id, now()))
    .returning({ id: signIns.id });
  if (granted.length === 0) throw signInExpired();
  const redirect = new URL(signIn.redirectUri);
  redirect.search = new URLSearchParams({ code, state: signIn.state }).toString();
  return redirect.href;
}

/** A grant's address, if the caller is the app that began the sign-in. */
function grantedEmail(
  signIn: SignIn | undefined,
  { codeVerifier, redirectUri }: TokenRequest,
  now: number,
): string {
  const isOwn = signIn?.challenge === hashOf(codeVerifier) && signIn.redirectUri === redirectUri;
  if (!isOwn || signIn.email === null || signIn.expiresAt <= now) throw signInExpired();
  return signIn.email;
}

const hasGrant = ({ code }: TokenRequest) => eq(signIns.grantHash, hashOf(code));

/** Gives a grant's address, and leaves it unspent. */
export async function readGrant({ db, now }: Backend, request: TokenRequest): Promise<string> {
  const [signIn] = await db.select().from(signIns).where(hasGrant(request));
  return grantedEmail(signIn, request, now());
}

/** Spends a grant, and gives its address. */
export async function redeemGrant({ db, now }: Backend, request: TokenRequest): Promise<string> {
  const [signIn] = await db.delete(signIns).where(hasGrant(request)).returning();
  return grantedEmail(signIn, request, now());
}
