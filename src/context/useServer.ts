import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { fetchSignInOptions } from '../services/backend/accounts';
import type { Http } from '../services/backend/http';
import { fetchOnboardingUrl, fetchPaymentsStatus, switchTips } from '../services/backend/payouts';
import { explain } from '../utils/problem';
import { useAccount } from './AccountContext';
import type { Live } from './useLive';

/** Onboarding ends in a browser and by callback, so its screen has to keep asking. */
const PAYMENTS_POLL_MS = 3000;

function useAnswer<T>(
  ask: (http: Http) => Promise<T>,
  everyMs?: number,
): Live<T> & { reload(): Promise<void> } {
  const { http } = useAccount().connection;
  const [live, setLive] = useState<Live<T>>({ data: undefined, error: null });
  const reload = useCallback(
    () =>
      ask(http).then(
        (data) => setLive({ data, error: null }),
        (error: unknown) => setLive(({ data }) => ({ data, error: explain(error) })),
      ),
    [ask, http],
  );
  useFocusEffect(
    useCallback(() => {
      void reload();
      const timer = everyMs === undefined ? undefined : setInterval(reload, everyMs);
      return () => clearInterval(timer);
    }, [everyMs, reload]),
  );
  return { ...live, reload };
}

export const useSignInOptions = () => useAnswer(fetchSignInOptions);

export function usePayouts() {
  const { session, connection } = useAccount();
  const status = useAnswer(fetchPaymentsStatus, session?.expired ? undefined : PAYMENTS_POLL_MS);
  return {
    ...status,
    onboardingUrl: () => fetchOnboardingUrl(connection.http),
    setTips: (enabled: boolean) => switchTips(connection.http, enabled).then(status.reload),
  };
}
