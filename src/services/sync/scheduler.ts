import { coalesce } from '@/src/utils/async';
import { createEmitter } from '@/src/utils/emitter';
import { errorMessage } from '@/src/utils/errors';
import { logAs, logError } from '@/src/utils/log';
import { BackendError } from '../backend/http';

const MAX_TRIES = 5;
const FIRST_BACKOFF_MS = 1000;
const AFTER_EDIT_MS = 800;
/** How soon a payment or another device's edit shows while the app is open. */
const POLL_MS = 15_000;

export interface SyncStatus {
  isOffline: boolean;
  /** Why sync gave up after its five tries. */
  failure: string | null;
}

interface SchedulerOptions {
  /** Runs one round, and gives whether another should follow at once. */
  round(): Promise<boolean | null>;
  hasPendingWork(): Promise<boolean>;
  isOffline(): Promise<boolean>;
  isInForeground(): boolean;
}

export interface Scheduler {
  /** Syncs now, with five fresh tries. */
  restart(): void;
  /** Syncs soon if a write has left something to send. */
  onWrite(): void;
  stop(): void;
  status(): SyncStatus;
  subscribe(listener: () => void): () => void;
}

/** Decides when sync runs. */
export function createScheduler(options: SchedulerOptions): Scheduler {
  const changed = createEmitter();
  let status: SyncStatus = { isOffline: false, failure: null };
  let stopped = true;
  let failures = 0;
  let next: ReturnType<typeof setTimeout> | undefined;
  let afterEdit: ReturnType<typeof setTimeout> | undefined;

  function show(isOffline: boolean, failure: string | null): void {
    if (isOffline === status.isOffline && failure === status.failure) return;
    status = { isOffline, failure };
    changed.emit();
  }

  function runIn(ms: number): void {
    clearTimeout(next);
    if (!stopped && options.isInForeground()) next = setTimeout(run, ms);
  }

  async function recover(error: unknown): Promise<void> {
    const unanswered = error instanceof BackendError && error.status === null;
    if (unanswered && (await options.isOffline().catch(logAs('Reading the network state')))) {
      show(true, null);
      return runIn(POLL_MS);
    }
    logError('Syncing', error);
    failures += 1;
    show(false, failures < MAX_TRIES ? null : errorMessage(error));
    if (failures < MAX_TRIES) runIn(FIRST_BACKOFF_MS * 2 ** (failures - 1));
  }

  const run: () => Promise<void> = coalesce(async () => {
    clearTimeout(next);
    if (stopped) return;
    try {
      const more = await options.round();
      failures = 0;
      show(false, null);
      runIn(more ? 0 : POLL_MS);
    } catch (error) {
      await recover(error);
    }
  });

  return {
    restart() {
      stopped = false;
      failures = 0;
      show(status.isOffline, null);
      void run();
    },
    onWrite() {
      afterEdit ??= setTimeout(async () => {
        afterEdit = undefined;
        // While it is backing off, an edit waits its turn and uses up no try.
        if (
          !stopped &&
          (await options.hasPendingWork().catch(logAs('Looking for pending work'))) &&
          failures === 0
        )
          void run();
      }, AFTER_EDIT_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(next);
      clearTimeout(afterEdit);
      afterEdit = undefined;
      show(false, null);
    },
    status: () => status,
    subscribe: changed.subscribe,
  };
}
