import { useEffect, useState, type PropsWithChildren } from 'react';

import { createTracker, type Tracker } from '../services/location/tracker';
import { requiredContext } from './requiredContext';

const [Context, useTracker] = requiredContext<Tracker>('LocationProvider');

export function LocationProvider({ children }: PropsWithChildren) {
  const [tracker] = useState(createTracker);
  return <Context value={tracker}>{children}</Context>;
}

/** Keeps the receiver warm while the calling screen is open, if location is already permitted. */
export function useWarmTracker(): Tracker {
  const tracker = useTracker();
  useEffect(() => tracker.hold(), [tracker]);
  return tracker;
}
