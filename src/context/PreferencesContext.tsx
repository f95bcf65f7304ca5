import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { DEFAULT_PREFERENCES, loadPreferences, type Preferences } from '@/src/services/settings/preferences';
import { NOT_LOADED, watchQuery, type QueryState } from '@/src/services/store/watchQuery';
import { requiredContext } from '@/src/utils/requiredContext';
import { useStore } from './StoreContext';

const [Context, usePreferences] = requiredContext<Preferences>('PreferencesProvider');
export { usePreferences };

export function PreferencesProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const [{ data, error }, setLoaded] = useState<QueryState<Preferences>>(NOT_LOADED);
  useEffect(() => watchQuery(store, loadPreferences, setLoaded), [store]);

  const { units, dateFormat, stampsJobLine, matchesBefore } = data ?? DEFAULT_PREFERENCES;
  const preferences = useMemo(
    () => ({ units, dateFormat, stampsJobLine, matchesBefore }),
    [units, dateFormat, stampsJobLine, matchesBefore],
  );
  return data || error ? <Context value={preferences}>{children}</Context> : null;
}
