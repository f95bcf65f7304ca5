import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { createConnection, type Connection } from '../services/account/connection';
import { loadSession, type Session } from '../services/account/session';
import { requiredContext } from './requiredContext';
import { useStore } from './StoreContext';
import { useLiveEffect } from './useLive';

interface AccountState {
  /** Null when signed out. */
  session: Omit<Session, 'cursor'> | null;
  connection: Connection;
}

const [Context, useAccount] = requiredContext<AccountState>('AccountProvider');
export { useAccount };

export function AccountProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const [connection] = useState(() => createConnection(store));
  const [{ data }, follow] = useLiveEffect(loadSession);
  useEffect(follow, [follow]);

  // Compared as text, so that screens draw again only when the session has really changed.
  const text = JSON.stringify(data ? { ...data, cursor: undefined } : null);
  const account = useMemo(
    () => ({ session: JSON.parse(text) as AccountState['session'], connection }),
    [connection, text],
  );
  return <Context value={account}>{children}</Context>;
}
