import { PHONE_FRAME, SHOT_QUALITY, type FrameOf, type Snap } from './viewfinder.types';

export const frameOf: FrameOf = async () => PHONE_FRAME;

// `exif` keeps the camera's own tags in the file, and spares Android a rotation of the full bitmap.
export const snap: Snap = async (camera) =>
  (await camera.takePictureAsync({ quality: SHOT_QUALITY, exif: true }))?.uri;
