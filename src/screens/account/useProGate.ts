import { useAccount } from '../../context/AccountContext';
import { usePlan } from '../../context/PlanContext';
import type { Navigator } from '../../navigation/routes';

/** Runs a Pro feature, or leads to the screen that stands in its way. */
export function useProGate(
  navigation: Navigator,
): (feature: (accountId: string) => unknown) => Promise<void> {
  const { session } = useAccount();
  const { entitlement } = usePlan();
  return async (feature) => {
    if (session ? session.expired : entitlement) navigation.navigate('SignIn');
    else if (session?.account.plan === 'pro') await feature(session.account.userId);
    else navigation.navigate('Upgrade');
  };
}
