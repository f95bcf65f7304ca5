import type { CameraOrientation } from 'expo-camera';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { turned, type Size } from '@/core/geometry';
import { watchTilt } from '@/src/services/device/tilt';

const SENSOR: Size = { width: 1920, height: 2560 };
const MIN_TABLET_SIDE = 600;
const QUARTER_TURNS: Record<CameraOrientation, number> = {
  portrait: 0,
  landscapeLeft: 1,
  portraitUpsideDown: 2,
  landscapeRight: 3,
};

function onScreenChange(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** How the next shot lies on the screen. */
export function useShotOrientation() {
  // Not the window, which in Split View has a shape of its own.
  const { width, height } = useSyncExternalStore(onScreenChange, () => Dimensions.get('screen'));
  const [quarterTurns, setQuarterTurns] = useState(0);
  useEffect(() => watchTilt(setQuarterTurns), []);
  return {
    /** iOS crops each shot to the live view, so that must have the shape of the sensor. */
    sensorFrame: turned(SENSOR, width > height ? 1 : 0),
    /** Where the photo's top is, clockwise from the screen's. A tablet turns its whole screen instead. */
    quarterTurns: Math.min(width, height) < MIN_TABLET_SIDE ? quarterTurns : 0,
    onCameraTurned: ({ orientation }: { orientation: CameraOrientation }) =>
      setQuarterTurns(QUARTER_TURNS[orientation]),
  };
}
