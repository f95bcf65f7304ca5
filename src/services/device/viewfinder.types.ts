import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

import type { Size } from '@/core/geometry';

export interface CameraAbilities {
  /** The shape of its photos. Null for a phone's 3:4. */
  frame: Size | null;
  hasTorch: boolean;
  hasZoom: boolean;
  /** Whether the live view is a mirror image of what is saved. */
  isMirrored: boolean;
}

/** Resolves once the camera inside `viewfinder` can take a photo. */
export type InspectCamera = (viewfinder: View) => Promise<CameraAbilities>;

/** expo-camera's `zoom` for a level from 0 to 1, such that equal steps look about equal. */
export type ZoomSetting = (level: number) => number;

export const SHOT_QUALITY = 0.92;

/** A temporary JPEG. */
export interface Shot extends Size {
  uri: string;
}

/** Takes what `camera`, inside `viewfinder`, sees now. A camera that has stopped may give nothing. */
export type CaptureJpeg = (camera: CameraView, viewfinder: View) => Promise<Shot | undefined>;
