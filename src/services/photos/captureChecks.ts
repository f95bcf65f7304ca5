import UPNG from 'upng-js';

import { wholeOf, type Rect, type Size } from '@/core/geometry';
import { MAX_COVERED_SHARE, type BandLayout } from '@/core/stamp/band';
import { looksAlike, SAMPLE_EDGE, showsLines, toSample, type Sample } from '@/core/stamp/pixelChecks';
import { UserError } from '@/src/utils/errors';
import type { Picture } from '../device/pictures.types';
import { withPicture } from './bitmaps';

// A view capture can succeed and still be blank, halved or empty of text, so none is trusted unseen.

/** Points are rounded to whole pixels on their way to a capture. */
const ROUNDING_PX = 4;
/** A photo this thin is mostly edge, which rounding blends with the canvas. */
const MIN_COMPARED_PX = 16;
/** The margin and each line's first characters, which stop short of anything that the user typed. */
const INSPECTED_EMS = 2.4;

/** The manipulator gives no pixels, so a tiny PNG of the area is decoded here. */
export async function sampleOf(picture: Picture, area: Rect): Promise<Sample> {
  const size = { width: SAMPLE_EDGE, height: SAMPLE_EDGE };
  const png = await withPicture(picture.scaled(size, area), (small) => small.encode('png', 1));
  const [rgba = new ArrayBuffer(0)] = UPNG.toRGBA8(UPNG.decode(png.slice().buffer));
  return toSample(new Uint8Array(rgba));
}

export function checkSize(capture: Size, canvas: Size): void {
  if (
    Math.abs(capture.width - canvas.width) > ROUNDING_PX ||
    Math.abs(capture.height - canvas.height) > ROUNDING_PX
  ) {
    throw new UserError(
      `The copy came out at ${capture.width} × ${capture.height}, not ${canvas.width} × ${canvas.height}.`,
    );
  }
}

/** The part of a photo that no band covers. */
const aboveBand = (photo: Rect): Rect => ({
  ...photo,
  height: Math.ceil(photo.height * (1 - MAX_COVERED_SHARE)),
});

/** A sample by which `checkPhoto` knows this picture in a capture. */
export const samplePhoto = (picture: Picture): Promise<Sample> =>
  sampleOf(picture, aboveBand(wholeOf(picture)));

/** An area of the canvas, in the pixels of a smaller picture of it. */
function areaIn(picture: Size, canvas: Size, { x, y, width, height }: Rect): Rect {
  const across = (pixels: number) => Math.floor((pixels * picture.width) / canvas.width);
  const down = (pixels: number) => Math.floor((pixels * picture.height) / canvas.height);
  return { x: across(x), y: down(y), width: across(width), height: down(height) };
}

export async function checkPhoto(
  capture: Picture,
  { canvas, photo }: Pick<BandLayout, 'canvas' | 'photo'>,
  expected: Sample,
): Promise<void> {
  if (Math.min(photo.width, photo.height) < MIN_COMPARED_PX) return;
  const sample = await sampleOf(capture, areaIn(capture, canvas, aboveBand(photo)));
  if (!looksAlike(expected, sample)) throw new UserError('The copy came out blank.');
}

export async function checkBand(
  capture: Picture,
  { canvas, band, fontSize, lines }: BandLayout,
): Promise<void> {
  const sample = await sampleOf(
    capture,
    areaIn(capture, canvas, { ...band, width: fontSize * INSPECTED_EMS }),
  );
  if (!showsLines(sample, lines.length)) throw new UserError('The copy came out without its stamp.');
}
