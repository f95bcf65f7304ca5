import UPNG from 'upng-js';

import { fitWithin, sameSize, wholeOf, type Rect, type Size } from '@/core/geometry';
import { SMALL_COPIES } from '@/core/photoCopies';
import { MAX_COVERED_SHARE, type BandLayout } from '@/core/stamp/band';
import { looksAlike, SAMPLE_EDGE, showsLines, toSample, type Sample } from '@/core/stamp/pixelChecks';
import { UserError } from '@/src/utils/errors';
import type { Picture } from '../device/pictures.types';
import { withPicture } from './bitmaps';

// A view capture can succeed and still be blank, halved or empty of text, so none is trusted unseen.

/** A capture is looked at in the size of the medium copy, which is needed anyway. */
export const CHECKED_EDGE = SMALL_COPIES.medium.edge;
/** Points are rounded to whole pixels on their way to a capture. */
const ROUNDING_PX = 4;
/** A photo this thin is mostly edge, which rounding and scaling blend with the canvas. */
const MIN_COMPARED_PX = { fullSize: 16, scaled: 40 };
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

/** The pixels of a smaller picture that lie within an area of the canvas, and at least one. */
function areaIn(picture: Size, canvas: Size, area: Rect): Rect {
  const [across, down] = [picture.width / canvas.width, picture.height / canvas.height];
  const [x, y] = [Math.ceil(area.x * across), Math.ceil(area.y * down)];
  const [right, bottom] = [(area.x + area.width) * across, (area.y + area.height) * down];
  return { x, y, width: Math.max(1, Math.floor(right) - x), height: Math.max(1, Math.floor(bottom) - y) };
}

/**
 * A sample by which `checkPhoto` knows this picture in a capture. Android's scaler skips pixels, so this takes
 * the same steps down as the capture will.
 */
export function samplePhoto(picture: Picture): Promise<Sample> {
  return withPicture(picture.scaled(fitWithin(picture, CHECKED_EDGE)), (small) =>
    sampleOf(small, areaIn(small, picture, aboveBand(wholeOf(picture)))),
  );
}

export async function checkPhoto(
  capture: Picture,
  { canvas, photo }: Pick<BandLayout, 'canvas' | 'photo'>,
  expected: Sample,
): Promise<void> {
  const area = areaIn(capture, canvas, aboveBand(photo));
  if (Math.min(area.width, area.height) < MIN_COMPARED_PX[sameSize(capture, canvas) ? 'fullSize' : 'scaled'])
    return;
  const sample = await sampleOf(capture, area);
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
