import { readHeader } from '@/core/exif/read';
import { fitWithin, sameSize, wholeOf, type Rect, type Size } from '@/core/geometry';
import { FULL_SIZE_QUALITY } from '@/core/photoCopies';
import type { BandLayout } from '@/core/stamp/band';
import { UserError } from '@/src/utils/errors';
import { requireCompleteImage } from '../device/completeImage';
import type { Bytes, FileStore } from '../device/files.types';
import { openPicture } from '../device/pictures';
import type { Picture } from '../device/pictures.types';
import { openWithin, withPicture } from './bitmaps';
import { CHECKED_EDGE, checkSize } from './captureChecks';

/** An image on a white canvas, with or without the band. Measures are in pixels. */
export interface Drawing {
  uri: string;
  canvas: Size;
  photo: Rect;
  stamp?: BandLayout;
}

/** Renders a drawing and gives a temporary JPEG of it. */
export type CaptureDrawing = (drawing: Drawing) => Promise<string>;

export interface StampTools {
  files: FileStore;
  capture: CaptureDrawing;
}

export async function requireUri(files: FileStore, path: string): Promise<string> {
  const uri = await files.uriOf(path);
  if (uri === null) throw new UserError('The photo’s file is missing.');
  return uri;
}

/** Points are rounded on their way to a capture, which can add or lose a row of pixels. */
function withExactSize<T>(
  uri: string,
  size: Size,
  canvas: Size,
  work: (exact: Picture) => Promise<T>,
): Promise<T> {
  checkSize(size, canvas);
  const drawn = wholeOf({
    width: Math.min(size.width, canvas.width),
    height: Math.min(size.height, canvas.height),
  });
  return withPicture(
    withPicture(openPicture(uri), (captured) => captured.scaled(canvas, drawn)),
    work,
  );
}

/** Captures a drawing, and hands `work` a JPEG of exactly the canvas's size and a picture of it in the medium copy's. */
export async function withCapture<T>(
  { files, capture }: StampTools,
  drawing: Drawing,
  work: (picture: Picture, jpeg: Bytes) => Promise<T>,
): Promise<T> {
  const uri = await capture(drawing);
  try {
    const jpeg = requireCompleteImage(await files.readTemporary(uri), 'jpeg');
    const size = readHeader(jpeg)?.size ?? { width: 0, height: 0 };
    if (sameSize(size, drawing.canvas))
      return await withPicture(openWithin(uri, { format: 'jpeg', size }, CHECKED_EDGE), (picture) =>
        work(picture, jpeg),
      );
    return await withExactSize(uri, size, drawing.canvas, async (exact) => {
      const exactJpeg = await exact.encode('jpeg', FULL_SIZE_QUALITY);
      return withPicture(exact.scaled(fitWithin(exact, CHECKED_EDGE)), (picture) => work(picture, exactJpeg));
    });
  } finally {
    files.discardTemporary(uri);
  }
}
