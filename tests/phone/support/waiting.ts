import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_NS = 40_000_000_000n;

/** Repeats `check` until it stops throwing, whether or not the app's timers are faked. */
export async function until(check) {
  const start = process.hrtime.bigint();
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (process.hrtime.bigint() - start > PATIENCE_NS) throw error;
      await pause(5);
    }
  }
}

/** From now on the app's clock and timers move only when the test moves them. */
export function holdTime(now = '2027-01-06T08:18:27Z') {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'hrtime',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
}

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
