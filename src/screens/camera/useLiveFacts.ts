import { useEffect, useState } from 'react';

import type { StampFacts } from '@/core/stamp/facts';
import type { Tracker } from '@/src/services/location/tracker';
import type { FactsNow } from './useShotFacts';

/** What a shot taken now would be stamped with, renewed on each second of the clock and on each fix. */
export function useLiveFacts(factsNow: FactsNow, tracker: Tracker): StampFacts {
  const [facts, setFacts] = useState(factsNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const renew = () => setFacts(factsNow());
    const renewEachSecond = () => {
      renew();
      timer = setTimeout(renewEachSecond, 1000 - (Date.now() % 1000));
    };
    renewEachSecond();
    const unsubscribe = tracker.subscribe(renew);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [factsNow, tracker]);

  return facts;
}
