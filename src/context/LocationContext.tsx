import { useState, type PropsWithChildren } from 'react';

import { createTracker, type Tracker } from '@/src/services/location/tracker';
import { requiredContext } from '@/src/utils/requiredContext';

const [Context, useTracker] = requiredContext<Tracker>('LocationProvider');
export { useTracker };

export function LocationProvider({ children }: PropsWithChildren) {
  const [tracker] = useState(createTracker);
  return <Context value={tracker}>{children}</Context>;
}
