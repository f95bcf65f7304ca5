import { useCallback, useRef, useState } from 'react';

import { useDialogs } from '@/src/context/DialogContext';
import { CancelledError, logAndDescribe } from '@/src/utils/errors';

/** Each step renders the whole screen again, which takes longer than a file takes to zip. */
const PROGRESS_STEPS = 20;

export interface Task {
  /** Does nothing while the last run is still going. A failure is shown under `failureTitle`. */
  run(work: (onProgress: (fraction: number) => void) => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** From 0 to 1, once the work has reported any. */
  progress: number | null;
}

/** Runs quick work of which no tap may be dropped. A failure is shown under `failureTitle`. */
export function useAttempt(failureTitle: string): (work: () => Promise<unknown>) => Promise<void> {
  const { showAlert } = useDialogs();
  return useCallback(
    async (work) => {
      try {
        await work();
      } catch (error) {
        if (!(error instanceof CancelledError))
          void showAlert(failureTitle, logAndDescribe(failureTitle, error));
      }
    },
    [failureTitle, showAlert],
  );
}

/** Work that a button sets off, and that a double tap must not start twice. */
export function useTask(failureTitle: string): Task {
  const attempt = useAttempt(failureTitle);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  const run = useCallback<Task['run']>(
    async (work) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      await attempt(() =>
        work((fraction) => setProgress(Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS)),
      );
      running.current = false;
      setBusy(false);
      setProgress(null);
    },
    [attempt],
  );

  return { run, busy, progress };
}
