import { errorTrace } from '@/core/errorTrace';

const lastTraces = new Map<string, string>();

/** Writes a caught error to the device's log. `action` is a fixed text. A poll that keeps failing is logged once. */
export function logError(action: string, error: unknown): void {
  const trace = errorTrace(error);
  if (lastTraces.get(action) !== trace) console.warn(`[${action}] ${trace}`);
  lastTraces.set(action, trace);
}

/** For `catch`, where the app goes on without the result. */
export const logAs =
  (action: string) =>
  (error: unknown): undefined =>
    void logError(action, error);
