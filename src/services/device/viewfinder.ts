import { SHOT_QUALITY, type MeasureFrame, type CaptureJpeg } from './viewfinder.types';

export const measureFrame: MeasureFrame = async () => null;

// `exif` keeps the camera's own tags in the file, and spares Android a rotation of the full bitmap.
export const captureJpeg: CaptureJpeg = (camera) =>
  camera.takePictureAsync({ quality: SHOT_QUALITY, exif: true });
