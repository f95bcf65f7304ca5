import type { PlanId } from '@/core/plans';

export interface Plan {
  id: PlanId;
  title: string;
  /** As the store words it. */
  price: string;
}

export interface Entitlement {
  planId: PlanId;
  expiresAt: number;
  /** The store's proof of purchase, which the backend checks. */
  receipt: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; message: string };

/** An app store's billing. A purchase that is cancelled or fails changes nothing. */
export interface Billing {
  /** Whether purchases are tests, in which no money moves. */
  readonly isTest: boolean;
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}
