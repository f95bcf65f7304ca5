import { Accuracy, getCurrentPositionAsync, watchPositionAsync } from 'expo-location';

import { toFix, type Receiver } from './receiver.types';

/** By default Android reports only after 50 m of movement, so a phone that stands still would go stale. */
const OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

export const receiver: Receiver = {
  async watch(onFix, onEnded) {
    const subscription = await watchPositionAsync(OPTIONS, (position) => onFix(toFix(position)), onEnded);
    return () => subscription.remove();
  },
  freshFix: async () => toFix(await getCurrentPositionAsync(OPTIONS)),
};
