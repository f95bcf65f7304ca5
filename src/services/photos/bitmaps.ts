import type { ImageHeader } from '@/core/exif/read';
import { fitWithin, longEdge } from '@/core/geometry';
import type { Bytes } from '../device/files.types';
import { openPicture, openReduced } from '../device/pictures';
import type { Picture, PictureFormat } from '../device/pictures.types';

/** Tried in turn until a copy fits its byte budget. Below the last, fewer pixels look better. */
const JPEG_QUALITIES = [0.72, 0.55, 0.4, 0.28, 0.18, 0.12];
const SHRINK_STEP = 0.8;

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

/** The formats of cameras. Neither has transparency, and both can be scaled while they are decoded. */
export const isCameraFormat = (format: string): boolean => format === 'jpeg' || format === 'heic';

/** A file's picture, upright and with a long edge of at most `edge`. */
export async function openWithin(
  uri: string,
  { format, size }: Pick<ImageHeader, 'format' | 'size'>,
  edge: number,
): Promise<Picture> {
  const source = await (size && isCameraFormat(format) ? openReduced(uri, size, edge) : openPicture(uri));
  if (longEdge(source) <= edge) return source;
  return source.scaled(fitWithin(source, edge)).finally(source.release);
}

/**
 * The picture in at most `maxBytes`: quality gives way first, then size. `bytesPerPixel` holds what each quality
 * cost for larger copies of it. A smaller copy costs more for each pixel, so some need not be tried.
 */
export async function encodeWithin(
  picture: Picture,
  format: PictureFormat,
  maxBytes: number,
  bytesPerPixel = new Map<number, number>(),
): Promise<Bytes> {
  const pixels = picture.width * picture.height;
  for (const quality of format === 'png' ? [1] : JPEG_QUALITIES) {
    if ((bytesPerPixel.get(quality) ?? 0) * pixels > maxBytes) continue;
    const bytes = await picture.encode(format, quality);
    bytesPerPixel.set(quality, bytes.length / pixels);
    if (bytes.length <= maxBytes) return bytes;
  }
  const smaller = fitWithin(picture, Math.floor(longEdge(picture) * SHRINK_STEP));
  return withPicture(picture.scaled(smaller), (next) => encodeWithin(next, format, maxBytes));
}
