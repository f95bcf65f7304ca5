import { Platform } from 'react-native';

import { wholeOf, type Size } from '@/core/geometry';
import type { StampFacts } from '@/core/stamp/facts';
import { isPureBlack } from '@/core/stamp/pixelChecks';
import { TimeoutError, withTimeout } from '@/src/utils/async';
import { UserError } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import { openPicture } from '../device/pictures';
import { captureJpeg } from '../device/viewfinder';
import type { Shot } from '../device/viewfinder.types';
import { incomingPath } from '../store/paths';
import type { Store } from '../store/store';
import { withPicture } from './bitmaps';
import { sampleOf } from './captureChecks';
import { requireUri } from './drawing';
import { deletePhoto } from './editPhoto';
import { savePhoto, type NewPhoto } from './savePhoto';

const CAMERA_TIMEOUT_MS = 15_000;
/** A JPEG of one colour is smaller than this, and a usual photo several times larger. */
const FLAT_JPEG = { bytesPerPixel: 0.03, metadataBytes: 70_000 };

/** Whoever catches this restarts the camera. */
export class CameraStoppedError extends UserError {
  constructor() {
    super('The camera stopped, and has been restarted. Take the photo again.');
  }
}

type Camera = Parameters<typeof captureJpeg>;

async function capture(camera: Camera): Promise<Shot> {
  const shot = await withTimeout(captureJpeg(...camera), CAMERA_TIMEOUT_MS, 'No photo came.').catch(
    (error: unknown) => (error instanceof TimeoutError ? undefined : Promise.reject(error)),
  );
  if (!shot?.uri) throw new CameraStoppedError();
  return shot;
}

/** Only a small file is decoded, so a usual shot does not wait. */
async function isBlackFrame({ files }: Store, id: string, { width, height }: Size): Promise<boolean> {
  const uri = await requireUri(files, incomingPath(id));
  const flatBytes = FLAT_JPEG.metadataBytes + FLAT_JPEG.bytesPerPixel * width * height;
  if ((await files.sizeOfTemporary(uri)) > flatBytes) return false;
  return withPicture(openPicture(uri), async (picture) =>
    isPureBlack(await sampleOf(picture, wholeOf(picture))),
  );
}

/** Takes one picture and saves it. The caller starts one at a time, and keeps stamping paused meanwhile. */
export async function takePhoto(
  store: Store,
  photo: NewPhoto,
  facts: StampFacts,
  ...camera: Camera
): Promise<string> {
  const shot = capture(camera);
  const id = await savePhoto(
    store,
    photo,
    facts,
    shot.then(({ uri }) => uri),
  );
  // A browser says when its feed has died. On a phone only the picture shows it, and in doubt that is kept.
  if (
    Platform.OS !== 'web' &&
    (await isBlackFrame(store, id, await shot).catch(logAs('Looking at a shot')))
  ) {
    await deletePhoto(store, id);
    throw new CameraStoppedError();
  }
  return id;
}
