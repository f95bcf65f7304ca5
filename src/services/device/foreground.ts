import { AppState } from 'react-native';

/** iOS is `inactive` behind its own prompts and switcher, where the app is still drawn. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Returns the function that unsubscribes. */
export function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

let departures = 0;
onAppStateChange(() => {
  if (!isInForeground()) departures += 1;
});

/**
 * Gives a function that says whether the app has been in front ever since. `performance.now()` stops while
 * the phone sleeps, so whatever was measured by it holds only that long.
 */
export function watchForeground(): () => boolean {
  const departuresThen = isInForeground() ? departures : null;
  return () => departures === departuresThen;
}
