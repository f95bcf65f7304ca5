import { clocksAgree } from './clockCheck';
import type { ReceivedFix } from './fix';

const FIXES_IN_STEP = 3;
/** A fix reaches the app a little late, and not always equally so. */
const MAX_JITTER = { share: 0.3, ms: 2000 };
/** Fixes that arrive closer together than this were held up, or asked for twice. */
const TOGETHER_MS = 500;

/** The receiver's clock, as far as its fixes have shown it. */
export interface GpsClock {
  /** Its reading at the monotonic clock's zero. Null until three fixes in a row have kept step with that clock. */
  origin: number | null;
  /** The last fix of those that are in step so far, and how many they are. */
  run: { last: ReceivedFix; length: number } | null;
}

export const UNKNOWN_GPS_CLOCK: GpsClock = { origin: null, run: null };

export const isInStep = ({ run }: Pick<GpsClock, 'run'>): boolean => (run?.length ?? 0) >= FIXES_IN_STEP;

function extendRun(run: GpsClock['run'], fix: ReceivedFix): GpsClock['run'] {
  if (fix.mocked) return null;
  if (!run) return { last: fix, length: 1 };
  const elapsed = fix.arrival.monotonic - run.last.arrival.monotonic;
  const advanced = fix.timestamp - run.last.timestamp;
  const jitter = Math.min(MAX_JITTER.ms, elapsed * MAX_JITTER.share);
  if (advanced > 0 && Math.abs(advanced - elapsed) <= jitter) return { last: fix, length: run.length + 1 };
  return advanced === 0 || elapsed < TOGETHER_MS ? run : { last: fix, length: 1 };
}

/** The clock after one more fix. A late or cached fix does not unsettle a clock that is known. */
export function followGpsClock(clock: GpsClock, fix: ReceivedFix): GpsClock {
  const run = extendRun(clock.run, fix);
  const origin = fix.timestamp - fix.arrival.monotonic;
  if (run?.last === fix && isInStep({ run })) return { origin, run };
  // A receiver that repeats the phone's clock jumps when that is set, and what it showed before is void.
  const hasJumpedWithPhone =
    !fix.mocked &&
    clocksAgree(fix.timestamp, fix.arrival.phone) &&
    !clocksAgree(origin, clock.origin ?? origin);
  return { origin: hasJumpedWithPhone ? null : clock.origin, run };
}

/** What stays known once the receiver is off. A clock that agreed with the phone's may only have repeated it. */
export function withoutReceiver(clock: GpsClock): GpsClock {
  const then = clock.run?.last.arrival;
  const isOwn = then && clock.origin !== null && !clocksAgree(clock.origin + then.monotonic, then.phone);
  return isOwn ? clock : UNKNOWN_GPS_CLOCK;
}
