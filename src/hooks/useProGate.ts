import { usePlan } from '@/src/context/PlanContext';
import { useStore } from '@/src/context/StoreContext';
import { loadSession } from '@/src/services/account/session';
import type { Navigator } from '@/src/types/routes';

/** Runs a Pro feature, or leads to the screen that stands in its way. */
export function useProGate(
  navigation: Navigator,
): (feature: (accountId: string) => unknown) => Promise<void> {
  const store = useStore();
  const { entitlement } = usePlan();
  return async (feature) => {
    const session = await loadSession(store);
    if (session ? session.expired : entitlement) navigation.navigate('SignIn');
    else if (session?.account.plan === 'pro') await feature(session.account.userId);
    else navigation.navigate('Upgrade');
  };
}
