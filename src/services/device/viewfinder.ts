import { Platform } from 'react-native';

import { SHOT_QUALITY, type CaptureJpeg, type InspectCamera, type ZoomSetting } from './viewfinder.types';

/** expo-camera does not say what a phone's camera has, and passes over a torch that is not there. */
export const inspectCamera: InspectCamera = async () => ({
  frame: null,
  hasTorch: true,
  hasZoom: true,
  isMirrored: false,
});

/** iOS raises the camera's greatest factor, often over 100, to this power. Android multiplies its own, often 8, by it. */
export const zoomSetting: ZoomSetting = (level) =>
  Platform.OS === 'ios' ? 0.4 * level : level && 6 ** level / 8;

// `exif` keeps the camera's own tags in the file, and spares Android a rotation of the full bitmap.
export const captureJpeg: CaptureJpeg = (camera) =>
  camera.takePictureAsync({ quality: SHOT_QUALITY, exif: true });
