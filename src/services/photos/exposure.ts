import { withTimeout } from '@/src/utils/async';
import { Problem } from '@/src/utils/problem';
import { snap } from '../device/viewfinder';

const EXPOSURE_TIMEOUT_MS = 15_000;
const NO_PHOTO = 'The camera gave no photo. Take it again.';

/** Takes one picture and gives its temporary file. The caller starts one at a time. */
export async function expose(...camera: Parameters<typeof snap>): Promise<string> {
  const uri = await withTimeout(snap(...camera), EXPOSURE_TIMEOUT_MS, NO_PHOTO);
  if (!uri) throw new Problem(NO_PHOTO);
  return uri;
}
