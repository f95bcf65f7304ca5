import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

import type { Size } from '@/core/geometry';

/** The shape of the photos that the camera inside `viewfinder` takes, once it can take one. Null for a phone's 3:4. */
export type MeasureFrame = (viewfinder: View) => Promise<Size | null>;

export const SHOT_QUALITY = 0.92;

/** Gives a temporary JPEG of what `camera`, inside `viewfinder`, sees now. A failed camera may give nothing. */
export type CaptureJpeg = (camera: CameraView, viewfinder: View) => Promise<string | undefined>;
