import { useEffect, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';

import { isInForeground, onAppStateChange } from '@/src/services/device/foreground';
import { isOffline, onConnectionChange } from '@/src/services/device/network';
import { createScheduler, type SyncStatus } from '@/src/services/sync/scheduler';
import { hasPendingWork, retryRefused } from '@/src/services/sync/summary';
import { syncOnce } from '@/src/services/sync/syncOnce';
import { requiredContext } from '@/src/utils/requiredContext';
import { useAccount } from './AccountContext';
import { useStore } from './StoreContext';

interface SyncState extends SyncStatus {
  /** Whether a change made now will be on the server in a moment, as far as can be known. */
  reachesServer: boolean;
  retry(): Promise<void>;
}

const [Context, useSync] = requiredContext<SyncState>('SyncProvider');
export { useSync };

/** Syncs while signed in: after edits, on reconnecting and on returning to the foreground. */
export function SyncProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const { session, connection } = useAccount();
  const [scheduler] = useState(() =>
    createScheduler({
      round: () => connection.withSyncSession(syncOnce),
      hasPendingWork: () => hasPendingWork(store),
      isOffline,
      isInForeground,
    }),
  );
  const status = useSyncExternalStore(scheduler.subscribe, scheduler.status);
  const accountId = session && !session.expired ? session.account.userId : null;
  const plan = session?.account.plan;

  useEffect(() => {
    if (accountId === null) return;
    const stops = [
      onConnectionChange(scheduler.restart),
      onAppStateChange(() => isInForeground() && scheduler.restart()),
      store.database.subscribe(scheduler.onWrite),
      scheduler.stop,
    ];
    scheduler.restart();
    return () => stops.forEach((stop) => stop());
  }, [accountId, plan, scheduler, store]);

  const sync = useMemo<SyncState>(
    () => ({
      ...status,
      reachesServer: accountId !== null && !status.isOffline && status.failure === null,
      retry: () => retryRefused(store).finally(scheduler.restart),
    }),
    [accountId, scheduler, status, store],
  );
  return <Context value={sync}>{children}</Context>;
}
