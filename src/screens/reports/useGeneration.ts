import { useEffect, useState } from 'react';

import { useStore } from '@/src/context/StoreContext';
import { generateReport, type ReportProgress } from '@/src/services/reports/generate';
import { logAndDescribe } from '@/src/utils/errors';

export interface Generation {
  /** Null unless a report is being made. */
  progress: ReportProgress | null;
  /** Why the last attempt failed. */
  error: string | null;
  start(): void;
}

const STARTING: ReportProgress = { step: 'reading', done: 0, total: 1 };

/** Makes a job's report on request. Leaving the screen does not stop it. */
export function useGeneration(jobId: string, startAtOnce: boolean): Generation {
  const store = useStore();
  const [progress, setProgress] = useState(startAtOnce ? STARTING : null);
  const [error, setError] = useState<string | null>(null);
  const running = progress !== null;

  useEffect(() => {
    if (!running) return;
    let over = false;
    // After one picture fails to load, the others still report in.
    generateReport(store, jobId, (next) => over || setProgress(next))
      .catch((failure: unknown) => setError(logAndDescribe('Generating a report', failure)))
      .finally(() => {
        over = true;
        setProgress(null);
      });
  }, [running, store, jobId]);

  const start = () => {
    setError(null);
    setProgress(STARTING);
  };
  return { progress, error, start };
}
