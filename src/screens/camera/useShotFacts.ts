import { useCallback } from 'react';

import type { StampFacts } from '@/core/stamp/facts';
import { freezeFacts } from '@/core/stamp/freeze';
import { useAccount } from '@/src/context/AccountContext';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { readClocks } from '@/src/services/clocks/readClocks';
import { loadJobLine } from '@/src/services/jobs/jobView';
import type { Tracker } from '@/src/services/location/tracker';
import type { Store } from '@/src/services/store/store';

/** Gives the facts of a shot taken at the moment that it is called. */
export type FactsNow = () => StampFacts;

export function useShotFacts(tracker: Tracker, jobId: string): { factsNow: FactsNow; isLoaded: boolean } {
  const { connection } = useAccount();
  const { dateFormat, stampsJobLine } = usePreferences();
  const { data } = useLiveQuery(
    useCallback(
      async (store: Store) => (stampsJobLine ? loadJobLine(store, jobId) : null),
      [jobId, stampsJobLine],
    ),
  );
  const factsNow = useCallback(() => {
    const clocks = readClocks({ server: connection.clockOrigin(), gps: tracker.clockOrigin() });
    return freezeFacts(clocks, tracker.state(), { dateFormat, jobLine: data ?? null });
  }, [connection, data, dateFormat, tracker]);
  return { factsNow, isLoaded: data !== undefined };
}
