export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };
