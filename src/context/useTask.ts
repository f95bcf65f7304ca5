import { useCallback, useRef, useState } from 'react';

import { explain } from '../utils/problem';
import { useDialogs } from './DialogContext';

export interface Task {
  /** Does nothing while the last run is still going. A failure is shown under `failureTitle`. */
  run(work: (onProgress: (share: number) => void) => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** From 0 to 1, once the work has reported any. */
  progress: number | null;
}

/** What a button sets off. */
export function useTask(failureTitle: string): Task {
  const { tell } = useDialogs();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  const run = useCallback<Task['run']>(
    async (work) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      try {
        await work(setProgress);
      } catch (error) {
        void tell(failureTitle, explain(error));
      } finally {
        running.current = false;
        setBusy(false);
        setProgress(null);
      }
    },
    [failureTitle, tell],
  );

  return { run, busy, progress };
}
