import type { Clocks, Moment } from '@/core/stamp/clockCheck';
import type { TimeReference } from '@/core/stamp/facts';
import { BUILT_AT } from '@/src/config/build';

export const readMoment = (): Moment => ({ phone: Date.now(), monotonic: performance.now() });

/** `origins` are what the references read at the monotonic clock's zero. */
export function readClocks(origins: Record<TimeReference, number | null>): Clocks {
  const moment = readMoment();
  const nowBy = (origin: number | null) => (origin === null ? null : origin + moment.monotonic);
  return { ...moment, server: nowBy(origins.server), gps: nowBy(origins.gps), builtAt: BUILT_AT };
}
