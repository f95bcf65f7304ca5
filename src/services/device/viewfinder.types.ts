import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

import type { Size } from '@/core/geometry';

/** The shape of the photos that the camera inside `viewfinder` takes, once it can take one. Null for a phone's 3:4. */
export type MeasureFrame = (viewfinder: View) => Promise<Size | null>;

export const SHOT_QUALITY = 0.92;

/** A temporary JPEG. */
export interface Shot extends Size {
  uri: string;
}

/** Takes what `camera`, inside `viewfinder`, sees now. A camera that has stopped may give nothing. */
export type CaptureJpeg = (camera: CameraView, viewfinder: View) => Promise<Shot | undefined>;
