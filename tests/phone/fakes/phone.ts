import { setImmediate as nextTurn } from 'node:timers/promises';

export const isIos = process.env.EXPO_OS === 'ios';

const FULL_DISK = {
  database: 'Error code 13: database or disk is full',
  other: isIos
    ? 'The file couldn’t be saved because there isn’t enough space.'
    : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
};

const resets = [];
const exits = [];
const working = new Set();

/** What all the fakes share: the order of native calls, and the faults that a test injects into them. */
export const phone = {
  /** Every file, database and image call so far, by name. */
  steps: [],
  /** Given a step's name and number, answers `full`, `crash` or nothing. */
  fault: null,
  crashed: false,

  /** Begins a native call, and gives the error with which it must fail, if any. After a crash no call has any effect. */
  faultAt(name) {
    if (phone.crashed) throw new Error('The app is no longer running.');
    const fault = phone.fault?.(name, phone.steps.length);
    phone.steps.push(name);
    if (fault === 'crash') phone.crashed = true;
    if (!fault) return null;
    return new Error(FULL_DISK[name.startsWith('sql') ? 'database' : 'other']);
  },

  step(name) {
    const error = phone.faultAt(name);
    if (error) throw error;
  },

  /** Marks work that runs outside JavaScript, so that `rest` can wait for it. */
  track(work) {
    working.add(work);
    return work.finally(() => working.delete(work));
  },

  /** Waits until the app has stopped making native calls. */
  async rest() {
    for (let quiet = 0; quiet < 12; quiet += 1) {
      const made = phone.steps.length;
      await nextTurn();
      if (working.size > 0 || phone.steps.length > made) quiet = 0;
      await Promise.allSettled(working);
    }
  },

  /** A fake's state, as it is on a new phone at the start of each test. */
  state(initial) {
    const state = initial();
    resets.push(() => Object.assign(state, initial()));
    return state;
  },

  onReset: (listener) => resets.push(listener),
  onExit: (listener) => exits.push(listener),

  /** Ends the app's process. What is on disk stays. */
  async shutDown() {
    phone.crashed = true;
    await phone.rest();
    exits.forEach((exit) => exit());
  },

  boot: () => Object.assign(phone, { crashed: false, fault: null, steps: [] }),

  reset() {
    phone.boot();
    resets.forEach((reset) => reset());
  },
};
