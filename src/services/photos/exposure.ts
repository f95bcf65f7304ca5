import type { CameraView } from 'expo-camera';

import { withTimeout } from '../../utils/async';
import { Problem } from '../../utils/problem';

const EXPOSURE_TIMEOUT_MS = 15_000;
const NO_PHOTO = 'The camera gave no photo. Take it again.';

/** Takes one picture and gives its temporary file. The caller starts one at a time. */
export async function expose(camera: Pick<CameraView, 'takePictureAsync'>): Promise<string> {
  // `exif` keeps the camera's own tags in the file, and spares Android a rotation of the full bitmap.
  const taking = camera.takePictureAsync({ quality: 0.92, exif: true, imageType: 'jpg' });
  const picture: { uri?: string } | undefined = await withTimeout(taking, EXPOSURE_TIMEOUT_MS, NO_PHOTO);
  if (!picture?.uri) throw new Problem(NO_PHOTO);
  return picture.uri;
}
