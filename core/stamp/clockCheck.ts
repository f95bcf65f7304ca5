import { timeAt } from './clock';
import { NO_TIME, TIME_REFERENCES, type ClockCheck, type StampTime, type TimeReference } from './facts';

const MAX_CLOCK_ERROR_MS = 120_000;

/** The phone's two clocks at one moment. */
export interface Moment {
  /** Epoch milliseconds by the clock that the user can set. */
  phone: number;
  /** Milliseconds from an unknown start. Nobody can set it, but it stops while the phone sleeps. */
  monotonic: number;
}

/** What every clock reads at one moment. A reference that has not been heard is null. */
export interface Clocks extends Moment, Record<TimeReference, number | null> {
  /** No true time is earlier than the app's build. */
  builtAt: number;
}

export const clocksAgree = (a: number, b: number): boolean => Math.abs(a - b) <= MAX_CLOCK_ERROR_MS;

/** The time to stamp: the phone's, unless a reference or the build shows it to be wrong. */
export function checkedTime(clocks: Clocks): StampTime & ClockCheck {
  const { phone, builtAt } = clocks;
  const timeReference = TIME_REFERENCES.find((name) => (clocks[name] ?? -Infinity) >= builtAt) ?? null;
  const reference = timeReference && clocks[timeReference];
  if (reference === null ? phone >= builtAt : clocksAgree(phone, reference))
    return { ...timeAt(phone), timeReference, wrongClockAt: null };
  return {
    ...(reference === null ? NO_TIME : timeAt(Math.round(reference))),
    timeReference,
    wrongClockAt: phone,
  };
}
