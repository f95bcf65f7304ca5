import { useEffect } from 'react';

import { useTracker } from '@/src/context/LocationContext';
import type { Tracker } from '@/src/services/location/tracker';

/** Keeps the receiver on while the calling screen is open, if location is already permitted. */
export function useWarmTracker(): Tracker {
  const tracker = useTracker();
  useEffect(() => tracker.hold(), [tracker]);
  return tracker;
}
