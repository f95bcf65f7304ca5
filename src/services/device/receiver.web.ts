import { toFix, type Receiver } from './receiver.types';

// expo-location's browser version mixes the browser's watch ids with its own, which silences a second
// watch, and answers a request for a fresh fix from the cache.
const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };

export const receiver: Receiver = {
  async watch(onFix, onEnded) {
    const id = navigator.geolocation.watchPosition(
      (position) => onFix(toFix(position)),
      (error) => error.code === error.PERMISSION_DENIED && onEnded(error),
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(id);
  },
  freshFix: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition((position) => resolve(toFix(position)), reject, OPTIONS),
    ),
};
