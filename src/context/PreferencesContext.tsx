import { useEffect, useMemo, type PropsWithChildren } from 'react';

import { DEFAULT_PREFERENCES, loadPreferences, type Preferences } from '../services/settings/preferences';
import { requiredContext } from './requiredContext';
import { useLiveEffect } from './useLive';

const [Context, usePreferences] = requiredContext<Preferences>('PreferencesProvider');
export { usePreferences };

export function PreferencesProvider({ children }: PropsWithChildren) {
  const [{ data, error }, follow] = useLiveEffect(loadPreferences);
  useEffect(follow, [follow]);

  const { units, dateFormat } = data ?? DEFAULT_PREFERENCES;
  const preferences = useMemo(() => ({ units, dateFormat }), [units, dateFormat]);
  return data || error ? <Context value={preferences}>{children}</Context> : null;
}
