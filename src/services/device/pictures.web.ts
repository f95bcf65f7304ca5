import { wrap, type Remote } from 'comlink';

import { readMetadata, withBlankExif } from '@/core/exif/read';
import type { OpenPicture, OpenReduced, Picture } from './pictures.types';
import { blobOf } from './web/blobs';
import type { HeldPicture, PictureWorker, Turn } from './web/pictureWorker';

// expo-image-manipulator's browser version resamples in JavaScript, and encodes a PNG on every render
// that it never frees, so the canvas is used directly.

/** Started with the app, while there is still a network to fetch them from. */
const startWorker = () =>
  wrap<PictureWorker>(new Worker(new URL('./web/pictureWorker', window.location.href)));
let workers = [startWorker(), startWorker()] as const;

/** For EXIF orientations 2 to 8. */
const TURNS: Record<number, Turn> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

function pictureOf(worker: Remote<PictureWorker>, { id, ...size }: HeldPicture): Picture {
  return {
    ...size,
    scaled: async ({ width, height }, area) =>
      pictureOf(worker, await worker.scale(id, { width, height }, area)),
    encode: async (format, quality) => new Uint8Array(await worker.encode(id, format, quality)),
    release: () => void worker.release(id),
  };
}

/** The workers take turns. A picture and all that is made from it stay with one. */
async function openIn(open: (worker: Remote<PictureWorker>) => Promise<HeldPicture>): Promise<Picture> {
  const [worker, other] = workers;
  workers = [other, worker];
  return pictureOf(worker, await open(worker));
}

const JPEG_FIRST_BYTE = 0xff;

export const openPicture: OpenPicture = async (uri) => {
  const file = await blobOf(uri);
  const [first] = new Uint8Array(await file.slice(0, 1).arrayBuffer());
  if (first === JPEG_FIRST_BYTE) return openIn((worker) => worker.open(file));

  const bytes = new Uint8Array(await file.arrayBuffer());
  const metadata = readMetadata(bytes);
  // Browsers differ on whether these two formats are turned, so the tag is hidden and applied here.
  const turn =
    metadata && ['webp', 'png'].includes(metadata.format) ? TURNS[metadata.orientation] : undefined;
  const stored = metadata && turn ? new Blob([withBlankExif(bytes, metadata)]) : file;
  return openIn((worker) => worker.open(stored, turn));
};

export const openReduced: OpenReduced = (uri, size, edge) =>
  openIn(async (worker) => worker.openReduced(await blobOf(uri), size, edge));
