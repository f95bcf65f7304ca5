import { useAccount } from '@/src/context/AccountContext';
import { usePlan } from '@/src/context/PlanContext';
import { useAttempt } from './useTask';

export const NOT_SIGNED_IN = 'You are not signed in';

/** Signs in with the address that the browser returned to, and activates a purchase. Gives whether it signed in. */
export function useFinishSignIn(): (returnUrl: string) => Promise<boolean> {
  const { connection } = useAccount();
  const { entitlement } = usePlan();
  const attemptActivation = useAttempt('Pro is not active yet');
  return async (returnUrl) => {
    if (!(await connection.finishSignIn(returnUrl))) return false;
    if (entitlement) await attemptActivation(() => connection.redeem(entitlement.receipt));
    return true;
  };
}
