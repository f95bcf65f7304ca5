import { z } from 'zod';

export const PAYOUT_STATUSES = ['none', 'pending', 'active'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

const SIGN_IN_METHODS = ['email', 'social'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** Where sign-in returns to in a built phone app. */
export const PHONE_REDIRECT = 'jobdocumentation://signed-in';
export const DEFAULT_SERVER_PORT = 4000;

/** The server's pages that the app links to, and that a store listing names. */
export const PRIVACY_PATH = '/privacy';
export const DELETE_ACCOUNT_PATH = '/delete-account';

export const accountSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  plan: z.enum(['free', 'pro']),
  proExpiresAt: z.int().nullable(),
  payoutStatus: z.enum(PAYOUT_STATUSES),
  tipsEnabled: z.boolean(),
  /** True on a sandbox server, where purchases and payments are tests. */
  isTest: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const signInOptionsSchema = z.object({
  email: z.boolean(),
  /** The OpenID provider's name, if one is configured. */
  social: z.string().nullable(),
  isTest: z.boolean(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

const printable = z.string().regex(/^[ -~]{1,500}$/, 'Must be 1 to 500 printable ASCII characters');

export const authorizeQuerySchema = z.object({
  redirect_uri: printable,
  state: printable,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  method: z.enum(SIGN_IN_METHODS),
  /** Goes on with the same request's sign-in, if that is waiting for its code. */
  resume: z.stringbool().default(false),
});

export const tokenRequestSchema = z.object({
  code: z.string().max(200),
  codeVerifier: z.string().max(200),
  redirectUri: z.string().max(500),
});
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const tokenResponseSchema = z.object({ token: z.string(), account: accountSchema });
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

export const purchaseRequestSchema = z.object({ receipt: z.string().max(20_000) });

/** The body of every error response. */
export const errorResponseSchema = z.object({ message: z.string() });
