import { withTimeout } from '@/src/utils/async';
import { UserError } from '@/src/utils/errors';
import { captureJpeg } from '../device/viewfinder';

const CAMERA_TIMEOUT_MS = 15_000;
const NO_PHOTO = 'The camera gave no photo. Take it again.';

/** Takes one picture and gives its temporary file. The caller starts one at a time. */
export async function takePhoto(...camera: Parameters<typeof captureJpeg>): Promise<string> {
  const uri = await withTimeout(captureJpeg(...camera), CAMERA_TIMEOUT_MS, NO_PHOTO);
  if (!uri) throw new UserError(NO_PHOTO);
  return uri;
}
