import type { SyncState } from '@/core/jobs';
import { useAccount } from '@/src/context/AccountContext';

const WORDS: Record<SyncState, string> = {
  localOnly: 'On this device only',
  pending: 'Sync pending',
  synced: 'Synced',
  conflict: 'Sync conflict',
};

/** A job's sync state in words. Null without an account, where there is nothing to tell apart. */
export function useSyncLabel(state: SyncState): string | null {
  return useAccount().session ? WORDS[state] : null;
}
