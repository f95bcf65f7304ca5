import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

import type { Size } from '@/core/geometry';

/** iOS crops each shot to the live view, so on a phone that has the sensor's own 3:4. */
export const PHONE_FRAME: Size = { width: 1920, height: 2560 };

/** The shape of the photos that the camera inside `viewfinder` takes, once it can take one. */
export type MeasureFrame = (viewfinder: View) => Promise<Size>;

export const SHOT_QUALITY = 0.92;

/** Gives a temporary JPEG of what `camera`, inside `viewfinder`, sees now. A failed camera may give nothing. */
export type CaptureJpeg = (camera: CameraView, viewfinder: View) => Promise<string | undefined>;
