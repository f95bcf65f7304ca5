import { useEffect, useState } from 'react';

import type { StampFacts } from '@/core/stamp/facts';
import { freezeFacts } from '@/core/stamp/freeze';
import { usePreferences } from '@/src/context/PreferencesContext';
import type { Tracker } from '@/src/services/location/tracker';

/** What a shot taken now would be stamped with, renewed on each second of the clock and on each fix. */
export function useLiveFacts(tracker: Tracker): StampFacts {
  const { dateFormat } = usePreferences();
  const [facts, setFacts] = useState(() => freezeFacts(Date.now(), tracker.state(), dateFormat));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const renew = () => setFacts(freezeFacts(Date.now(), tracker.state(), dateFormat));
    const awaitNextSecond = () => {
      timer = setTimeout(
        () => {
          renew();
          awaitNextSecond();
        },
        1000 - (Date.now() % 1000),
      );
    };
    awaitNextSecond();
    const unsubscribe = tracker.subscribe(renew);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [dateFormat, tracker]);

  return facts;
}
