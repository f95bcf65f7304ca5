import { useMemo, useState, type PropsWithChildren } from 'react';

import type { PlanId } from '@/core/plans';
import type { Billing, Entitlement } from '@/src/services/billing/billing';
import { createLocalBilling } from '@/src/services/billing/localBilling';
import { UserError } from '@/src/utils/errors';
import { requiredContext } from '@/src/utils/requiredContext';
import { useDialogs } from './DialogContext';
import { useStore } from './StoreContext';

interface PlanState extends Pick<Billing, 'isTest' | 'getPlans'> {
  entitlement: Entitlement | null;
  /** Null if the user cancels. */
  purchase(planId: PlanId): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
}

const [Context, usePlan] = requiredContext<PlanState>('PlanProvider');
export { usePlan };

export function PlanProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const { showConfirm } = useDialogs();
  const [entitlement, setEntitlement] = useState<Entitlement | null>(null);
  const [billing] = useState(() =>
    createLocalBilling(store, ({ title }) =>
      showConfirm({
        title: 'Test purchase',
        message: `Get Pro (${title}) as a test? No money moves.`,
        confirm: 'Confirm purchase',
      }),
    ),
  );

  const plan = useMemo<PlanState>(
    () => ({
      entitlement,
      isTest: billing.isTest,
      getPlans: billing.getPlans,
      async purchase(planId) {
        const result = await billing.purchase(planId);
        if (result.outcome === 'failed') throw new UserError(result.message);
        setEntitlement(await billing.getEntitlement());
        return result.outcome === 'purchased' ? result.entitlement : null;
      },
      async restore() {
        const restored = await billing.restore();
        if (!restored) throw new UserError('No purchase was found.');
        setEntitlement(restored);
        return restored;
      },
    }),
    [billing, entitlement],
  );

  return <Context value={plan}>{children}</Context>;
}
