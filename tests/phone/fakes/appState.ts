import { setImmediate as nextTurn } from 'node:timers/promises';

import { isIos, phone } from './phone';

/** Those that the app's modules add as they load. A test's phone is new, but the modules are not loaded again. */
let lasting = [];
const app = phone.state(() => ({ current: 'active', listeners: new Set(lasting), frames: [] }));
beforeAll(() => void (lasting = [...app.listeners]));

export const AppState = {
  get currentState() {
    return app.current;
  },
  addEventListener(_type, listener) {
    app.listeners.add(listener);
    return { remove: () => app.listeners.delete(listener) };
  },
};

// No frame is drawn in the background.
function drawFrame() {
  if (app.current !== 'background') app.frames.splice(0).forEach((callback) => callback(performance.now()));
}

globalThis.requestAnimationFrame = (callback) => {
  app.frames.push(callback);
  setImmediate(drawFrame);
  return callback;
};
globalThis.cancelAnimationFrame = (frame) => {
  app.frames = app.frames.filter((callback) => callback !== frame);
};

export function setAppState(state) {
  app.current = state;
  [...app.listeners].forEach((listener) => listener(state));
  setImmediate(drawFrame);
}

/** iOS prompts only when undecided. Android passes every request to the system, which may pause the app for it. */
export async function showPermissionPrompt(undecided) {
  if (isIos && !undecided) return;
  setAppState(isIos ? 'inactive' : 'background');
  await nextTurn();
  setAppState('active');
}
