import { z } from 'zod';

import { PAYOUT_STATUSES } from './account';

/** Null is never. */
export const LINK_LIFETIMES = [7, 30, 90, null] as const;
export type LinkLifetime = (typeof LINK_LIFETIMES)[number];
export const DEFAULT_LINK_LIFETIME = 30;

const lifetimeSchema = z.literal(LINK_LIFETIMES);

export const publishRequestSchema = z.object({
  jobId: z.uuid(),
  reportId: z.uuid(),
  /** Counted from now. */
  expiresInDays: lifetimeSchema.default(DEFAULT_LINK_LIFETIME),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const portalLinkSchema = z.object({
  id: z.uuid(),
  jobId: z.uuid(),
  reportId: z.uuid(),
  token: z.string(),
  url: z.string(),
  expiresInDays: lifetimeSchema,
  expiresAt: z.int().nullable(),
  revoked: z.boolean(),
  viewCount: z.int(),
  createdAt: z.int(),
});
export type PortalLink = z.infer<typeof portalLinkSchema>;

export const isLive = (link: Pick<PortalLink, 'revoked' | 'expiresAt'>, now: number): boolean =>
  !link.revoked && (link.expiresAt === null || link.expiresAt > now);

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed', 'refunded'] as const;
/** What the tradesperson should look into: the job was already paid, or its amount changed during checkout. */
export const PAYMENT_FLAGS = ['paidTwice', 'amountChanged'] as const;

export const paymentSchema = z.object({
  id: z.uuid(),
  jobId: z.uuid(),
  amount: z.int(),
  tipAmount: z.int(),
  currency: z.string(),
  providerRef: z.string().nullable(),
  status: z.enum(PAYMENT_STATUSES),
  flag: z.enum(PAYMENT_FLAGS).nullable(),
  createdAt: z.int(),
  paidAt: z.int().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentsStatusSchema = z.object({
  status: z.enum(PAYOUT_STATUSES),
  tipsEnabled: z.boolean(),
  /** False when the server has no payment provider. */
  available: z.boolean(),
});
export type PaymentsStatus = z.infer<typeof paymentsStatusSchema>;

export const tipsRequestSchema = z.object({ tipsEnabled: z.boolean() });
export const onboardingResponseSchema = z.object({ url: z.url() });
