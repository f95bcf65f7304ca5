import { longEdge, type Rect, type Size } from '../geometry';

/** About 7 pt when a photo is printed two to a row. */
const FONT_SHARE_OF_LONG_EDGE = 0.028;
const MIN_FONT_PX = 24;
/** The longest line is under 18 ems in the stamp's font; the rest is margin. */
const BAND_WIDTH_EMS = 20;
/** A band that would hide more of the photo than this goes beneath it instead. */
const MAX_COVERED_SHARE = 0.2;

export const BAND_EMS = { line: 1.25, above: 0.3, side: 0.7 } as const;

export interface BandLayout {
  /** The stamped copy. Larger than the photo only where the photo cannot hold the band. */
  canvas: Size;
  photo: Rect;
  band: Rect;
  fontSize: number;
}

/** Where the band goes on an upright photo, in that photo's pixels. */
export function layOutBand(photo: Size): BandLayout {
  const wanted = Math.min(longEdge(photo) * FONT_SHARE_OF_LONG_EDGE, photo.width / BAND_WIDTH_EMS);
  const fontSize = Math.max(MIN_FONT_PX, Math.floor(wanted));
  const bandHeight = Math.round(fontSize * 2 * (BAND_EMS.line + BAND_EMS.above));
  const width = Math.max(photo.width, fontSize * BAND_WIDTH_EMS);
  const height = bandHeight > photo.height * MAX_COVERED_SHARE ? photo.height + bandHeight : photo.height;
  return {
    canvas: { width, height },
    photo: { x: Math.floor((width - photo.width) / 2), y: 0, width: photo.width, height: photo.height },
    band: { x: 0, y: height - bandHeight, width, height: bandHeight },
    fontSize,
  };
}
