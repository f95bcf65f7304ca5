import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

/** Flatter than this, Android keeps its last orientation. */
const MIN_SLOPE = 0.5;

/**
 * Reports where up is, in quarter turns clockwise from the screen's top, until the returned function is called.
 * Android's camera follows this sensor without saying so. iOS's camera reports its own orientation.
 */
export function watchTilt(onChange: (quarterTurns: number) => void): () => void {
  if (Platform.OS !== 'android') return () => {};
  const subscription = Accelerometer.addListener(({ x, y, z }) => {
    if (Math.hypot(x, y) >= MIN_SLOPE * Math.abs(z))
      onChange((Math.round(Math.atan2(x, y) / (Math.PI / 2)) + 4) % 4);
  });
  return () => subscription.remove();
}
