import { AppState } from 'react-native';

/** iOS is `inactive` behind its own prompts and switcher, where the app is still drawn. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Returns the function that unsubscribes. */
export function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
