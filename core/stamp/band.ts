import { longEdge, type Rect, type Size } from '../geometry';
import type { StampLines } from './text';

/** About 7 pt when a photo is printed two to a row. */
const FONT_SHARE_OF_LONG_EDGE = 0.028;
const MIN_FONT_PX = 24;
/** In the stamp's font the usual lines are under 18 ems, and a time with its mark is under 24. The rest is margin. */
const BAND_WIDTH_EMS = { usual: 20, wide: 27 };
const USUAL_TIME = '2027-01-06 14:03:27 UTC+05:45';
/** A band that would hide more of the photo than this goes beneath it instead. */
export const MAX_COVERED_SHARE = 0.2;

export const BAND_EMS = { line: 1.25, above: 0.3, side: 0.7 } as const;

/** The size of each line's type, as a share of the first's. */
export const LINE_SIZES = [1, 1, 0.75] as const;

/** The room for the job line, in its own ems. */
export const JOB_LINE_EMS = (BAND_WIDTH_EMS.wide - 2 * BAND_EMS.side) / LINE_SIZES[2];

export interface BandLayout {
  lines: StampLines;
  /** The stamped copy. Larger than the photo only where the photo cannot hold the band. */
  canvas: Size;
  photo: Rect;
  band: Rect;
  fontSize: number;
}

/** Where the band goes on an upright photo, in that photo's pixels. */
export function layOutBand(photo: Size, lines: StampLines): BandLayout {
  const widthEms = BAND_WIDTH_EMS[lines.length > 2 || lines[0].length > USUAL_TIME.length ? 'wide' : 'usual'];
  const textEms = LINE_SIZES.slice(0, lines.length).reduce((sum, size) => sum + size * BAND_EMS.line, 0);
  const wanted = Math.min(longEdge(photo) * FONT_SHARE_OF_LONG_EDGE, photo.width / widthEms);
  const fontSize = Math.max(MIN_FONT_PX, Math.floor(wanted));
  const bandHeight = Math.round(fontSize * (textEms + 2 * BAND_EMS.above));
  const width = Math.max(photo.width, fontSize * widthEms);
  const height = bandHeight > photo.height * MAX_COVERED_SHARE ? photo.height + bandHeight : photo.height;
  return {
    lines,
    canvas: { width, height },
    photo: { x: Math.floor((width - photo.width) / 2), y: 0, width: photo.width, height: photo.height },
    band: { x: 0, y: height - bandHeight, width, height: bandHeight },
    fontSize,
  };
}
