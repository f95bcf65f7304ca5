import { fitWithin, longEdge } from '@/core/geometry';
import { createQueue } from '@/src/utils/async';
import type { Bytes } from '../device/files.types';
import type { Picture, PictureFormat } from '../device/pictures.types';

/** Tried in turn until a copy fits its byte budget. Below the last, fewer pixels look better. */
const JPEG_QUALITIES = [0.72, 0.55, 0.4, 0.28, 0.18, 0.12];
const SHRINK_STEP = 0.8;

/** A 48-megapixel bitmap takes 190 MB, so whatever decodes a photo waits in this queue. */
export const runInImageQueue = createQueue();

/** Runs `work` on a picture and releases it, whatever happens. */
export async function withPicture<T>(
  opening: Promise<Picture>,
  work: (picture: Picture) => Promise<T>,
): Promise<T> {
  const picture = await opening;
  try {
    return await work(picture);
  } finally {
    picture.release();
  }
}

/** The picture in at most `maxBytes`: quality gives way first, then size. */
export async function encodeWithin(
  picture: Picture,
  format: PictureFormat,
  maxBytes: number,
): Promise<Bytes> {
  for (const quality of format === 'png' ? [1] : JPEG_QUALITIES) {
    const bytes = await picture.encode(format, quality);
    if (bytes.length <= maxBytes) return bytes;
  }
  const smaller = fitWithin(picture, Math.floor(longEdge(picture) * SHRINK_STEP));
  return withPicture(picture.scaled(smaller), (next) => encodeWithin(next, format, maxBytes));
}

/** JPEG has no transparency, and phones write none into their HEIC photos. */
export const mayBeTransparent = (format: string): boolean => format !== 'jpeg' && format !== 'heic';
