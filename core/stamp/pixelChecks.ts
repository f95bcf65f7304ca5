/** Brightness from 0 to 255, row by row, of a picture scaled to `SAMPLE_EDGE` square and laid over white. */
export type Sample = number[];

export const SAMPLE_EDGE = 64;
const BLOCK_EDGE = 16;
/** Well above what JPEG and resampling do to a block's mean. */
const BLOCK_TOLERANCE = 28;
/** Under the band, even a white scene is darker than this. */
const BAND_BACKGROUND_MAX = 90;
const BAND_TEXT_MIN = 110;

export function toSample(rgba: Uint8Array): Sample {
  return Array.from({ length: rgba.length / 4 }, (_, pixel) => {
    const [red = 0, green = 0, blue = 0, alpha = 0] = rgba.subarray(pixel * 4, pixel * 4 + 4);
    return 255 - ((255 - (0.299 * red + 0.587 * green + 0.114 * blue)) * alpha) / 255;
  });
}

/** Whether two samples show the same scene. A capture made before its image was drawn does not. */
export function looksAlike(a: Sample, b: Sample): boolean {
  const blocksPerRow = SAMPLE_EDGE / BLOCK_EDGE;
  const gaps = new Array<number>(blocksPerRow ** 2).fill(0);
  a.forEach((value, pixel) => {
    const block =
      Math.floor(pixel / SAMPLE_EDGE / BLOCK_EDGE) * blocksPerRow +
      Math.floor((pixel % SAMPLE_EDGE) / BLOCK_EDGE);
    gaps[block] = (gaps[block] ?? 0) + value - (b[pixel] ?? NaN);
  });
  return gaps.every((gap) => Math.abs(gap) / BLOCK_EDGE ** 2 <= BLOCK_TOLERANCE);
}

/** Whether a sample of the band's first characters has a dark background, and light text on each line. */
export function showsLines(band: Sample, lineCount: number): boolean {
  const rowsPerLine = SAMPLE_EDGE / lineCount;
  // Only the middle half of each, since the lines differ in height and none may pass for its neighbour.
  const middleOf = (line: number) =>
    band.slice(...[0.25, 0.75].map((down) => Math.round((line + down) * rowsPerLine) * SAMPLE_EDGE));
  return Array.from({ length: lineCount }, (_, line) => middleOf(line)).every(
    (line) =>
      line.filter((value) => value <= BAND_BACKGROUND_MAX).length > line.length / 4 &&
      line.some((value) => value >= BAND_TEXT_MIN),
  );
}

/** A working sensor has noise even in the dark. */
export const isPureBlack = (sample: Sample): boolean => sample.every((value) => value < 1);
