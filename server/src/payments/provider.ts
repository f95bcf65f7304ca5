import type { IncomingHttpHeaders } from 'node:http';

import type { FastifyInstance } from 'fastify';

export interface CheckoutRequest {
  /** Asking again with the same id gives the same checkout. */
  paymentId: string;
  payoutAccountId: string;
  /** Amount and tip together, in minor units. */
  total: number;
  currency: string;
  /** This server's public address. */
  baseUrl: string;
  /** Where the client goes afterwards, whatever the outcome. */
  returnUrl: string;
}

export interface Checkout {
  url: string;
  /** False once it is paid, declined or cancelled. */
  isOpen: boolean;
}

/** `failed` means that the checkout is closed for good, and `refunded` that all of the money went back. */
export type PaymentEvent = { type: 'succeeded' | 'failed' | 'refunded'; paymentId: string; ref: string };

export type ProviderEvent =
  | PaymentEvent
  | { type: 'payout'; payoutAccountId: string; status: 'pending' | 'active' }
  /** Genuine, but of no concern to this server. */
  | { type: 'other' };

/** A card processor with hosted pages. Card numbers never reach this server. */
export interface PaymentProvider {
  /** The origin of the checkout pages, if it is not this server's. */
  checkoutOrigin?: string;
  createPayoutAccount(email: string): Promise<string>;
  onboardingUrl(payoutAccountId: string, urls: { baseUrl: string; returnUrl: string }): Promise<string>;
  openCheckout(request: CheckoutRequest): Promise<Checkout>;
  /** True only if the payment's checkout has taken no money and now never can, even if it is first opened later. */
  cancelCheckout(paymentId: string): Promise<boolean>;
  /** The event in a callback, or null if its signature is wrong. */
  readCallback(body: string, headers: IncomingHttpHeaders): Promise<ProviderEvent | null>;
  /** Pages that the provider serves from this server. Only the sandbox has any. */
  routes?(scope: FastifyInstance): void;
}
