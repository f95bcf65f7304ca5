import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { createBackendConnection, type BackendConnection } from '@/src/services/account/connection';
import { loadSession, type Session } from '@/src/services/account/session';
import { NOT_LOADED, watchQuery, type QueryState } from '@/src/services/store/watchQuery';
import { requiredContext } from '@/src/utils/requiredContext';
import { useStore } from './StoreContext';

interface AccountState {
  /** Null when signed out. */
  session: Omit<Session, 'cursor'> | null;
  connection: BackendConnection;
}

const [Context, useAccount] = requiredContext<AccountState>('AccountProvider');
export { useAccount };

export function AccountProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const [connection] = useState(() => createBackendConnection(store));
  const [{ data }, setLoaded] = useState<QueryState<Session | null>>(NOT_LOADED);
  useEffect(() => watchQuery(store, loadSession, setLoaded), [store]);

  // Compared as text, so that screens draw again only when the session has really changed.
  const text = JSON.stringify(data ? { ...data, cursor: undefined } : null);
  const account = useMemo(
    () => ({ session: JSON.parse(text) as AccountState['session'], connection }),
    [connection, text],
  );
  return <Context value={account}>{children}</Context>;
}
