import { DAY_MS } from '@/core/limits';
import { PLAN_DAYS, PLAN_IDS } from '@/core/plans';

export interface VerifiedPurchase {
  /** The store's id for this one payment. A renewal has its own. */
  id: string;
  expiresAt: number;
}

/** Checks a receipt with the store that issued it. Null if the store does not know it. */
export type PurchaseVerifier = (receipt: string) => Promise<VerifiedPurchase | null>;

/** Accepts the receipts of the app's local billing, which anyone can make. */
export function sandboxVerifier(now: () => number): PurchaseVerifier {
  return async (receipt) => {
    const planId = PLAN_IDS.find((id) => new RegExp(`^test:${id}:[\\w-]{1,64}$`).test(receipt));
    return planId ? { id: receipt, expiresAt: now() + PLAN_DAYS[planId] * DAY_MS } : null;
  };
}
