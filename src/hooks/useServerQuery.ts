import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAccount } from '@/src/context/AccountContext';
import { fetchSignInOptions } from '@/src/services/backend/accounts';
import type { Http } from '@/src/services/backend/http';
import { fetchOnboardingUrl, fetchPaymentsStatus, switchTips } from '@/src/services/backend/payouts';
import { loadInto, NOT_LOADED, type QueryState } from '@/src/services/store/watchQuery';

/** Onboarding ends in a browser and by callback, so its screen has to keep asking. */
const PAYMENTS_POLL_MS = 3000;

function useServerQuery<T>(
  request: (http: Http) => Promise<T>,
  everyMs?: number,
): QueryState<T> & { reload(): Promise<void> } {
  const { http } = useAccount().connection;
  const [state, setState] = useState<QueryState<T>>(NOT_LOADED);
  const reload = useCallback(() => loadInto(setState, request(http)), [request, http]);
  useFocusEffect(
    useCallback(() => {
      void reload();
      const timer = everyMs === undefined ? undefined : setInterval(reload, everyMs);
      return () => clearInterval(timer);
    }, [everyMs, reload]),
  );
  return { ...state, reload };
}

export const useSignInOptions = () => useServerQuery(fetchSignInOptions);

export function usePayouts() {
  const { session, connection } = useAccount();
  const status = useServerQuery(fetchPaymentsStatus, session?.expired ? undefined : PAYMENTS_POLL_MS);
  return {
    ...status,
    onboardingUrl: () => fetchOnboardingUrl(connection.http),
    setTips: (enabled: boolean) => switchTips(connection.http, enabled).then(status.reload),
  };
}
