import UPNG from 'upng-js';

import type { Rect, Size } from '@/core/geometry';
import type { BandLayout } from '@/core/stamp/band';
import { looksAlike, SAMPLE_EDGE, showsTwoLines, toSample, type Sample } from '@/core/stamp/pixelChecks';
import { UserError } from '@/src/utils/errors';
import type { Picture } from '../device/pictures.types';
import { withPicture } from './bitmaps';

// A view capture can succeed and still be blank, halved or empty of text, so none is trusted unseen.

/** Points are rounded to whole pixels on their way to a capture. */
const ROUNDING_PX = 4;
/** A photo this thin is mostly edge, which rounding blends with the canvas. */
const MIN_COMPARED_PX = 16;
/** Wide enough for the shortest line, narrow enough that strokes survive in the sample. */
const INSPECTED_EMS = 5;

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

export async function checkPhoto(capture: Picture, area: Rect, expected: Sample): Promise<void> {
  if (Math.min(area.width, area.height) < MIN_COMPARED_PX) return;
  if (!looksAlike(expected, await sampleOf(capture, area))) throw new UserError('The copy came out blank.');
}

export async function checkBand(capture: Picture, { band, fontSize }: BandLayout): Promise<void> {
  const sample = await sampleOf(capture, { ...band, width: fontSize * INSPECTED_EMS });
  if (!showsTwoLines(sample)) throw new UserError('The copy came out without its stamp.');
}
