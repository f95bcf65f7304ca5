import * as fc from 'fast-check';

import { BAND_EMS, JOB_LINE_EMS, layOutBand, LINE_SIZES } from './band';
import { looksAlike, SAMPLE_EDGE, showsLines, toSample } from './pixelChecks';

const TIME = '2027-01-06 14:03:27 UTC+05:45';
const USUAL = [TIME, 'No GPS'];
/** Lines, with the width of the longest in the stamp's font. */
const STAMPS = [
  [[TIME, '-33.86882, -151.20930 · Imported'], 17.41],
  [[`${TIME} · Server time`, 'No GPS'], 23.58],
  [[...USUAL, 'Job: Harbour'], JOB_LINE_EMS * LINE_SIZES[2] - 0.001],
];

test('for any photo the band holds its longest line, hides at most a fifth, and nothing is enlarged', () => {
  const side = fc.integer({ min: 1, max: 2560 });
  fc.assert(
    fc.property(side, side, fc.constantFrom(...STAMPS), (width, height, [lines, longestEms]) => {
      const { canvas, photo, band, fontSize } = layOutBand({ width, height }, lines);
      expect(photo).toMatchObject({ width, height, y: 0 });
      expect(Math.max(canvas.width, canvas.height)).toBeLessThanOrEqual(2560);
      expect(photo.x + width).toBeLessThanOrEqual(canvas.width);
      expect(band).toMatchObject({ x: 0, width: canvas.width, y: canvas.height - band.height });
      expect(fontSize).toBeGreaterThanOrEqual(24);
      expect(fontSize * (longestEms + 2 * BAND_EMS.side)).toBeLessThanOrEqual(band.width);
      expect(height - band.y).toBeLessThanOrEqual(height / 5);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('a usual photo keeps its size, and a panorama or a tiny image is padded', () => {
  expect(layOutBand({ width: 1920, height: 2560 }, USUAL)).toMatchObject({
    canvas: { width: 1920, height: 2560 },
    fontSize: 71,
  });
  expect(layOutBand({ width: 2560, height: 400 }, USUAL)).toMatchObject({
    canvas: { width: 2560, height: 620 },
    band: { y: 400 },
  });
  expect(layOutBand({ width: 1, height: 1 }, USUAL).canvas).toEqual({ width: 480, height: 75 });
});

describe('looking at a capture', () => {
  const sample = (valueAt) =>
    Array.from({ length: SAMPLE_EDGE ** 2 }, (_, pixel) =>
      valueAt(pixel % SAMPLE_EDGE, Math.floor(pixel / SAMPLE_EDGE)),
    );

  test('a white wall passes, and a blank or half-drawn copy of a scene does not', () => {
    const scene = sample((x) => x * 3);
    expect(
      looksAlike(
        sample(() => 255),
        sample(() => 253),
      ),
    ).toBe(true);
    expect(
      looksAlike(
        scene,
        sample(() => 255),
      ),
    ).toBe(false);
    expect(
      looksAlike(
        scene,
        sample((x, y) => (y < 48 ? x * 3 : 255)),
      ),
    ).toBe(false);
    expect(looksAlike(scene, [])).toBe(false);
  });

  test('a band needs its background and text on both lines', () => {
    expect(
      showsLines(
        sample((x) => (x % 4 ? 40 : 240)),
        2,
      ),
    ).toBe(true);
    expect(
      showsLines(
        sample((x, y) => (x % 4 || y > 31 ? 40 : 240)),
        2,
      ),
    ).toBe(false);
    expect(
      showsLines(
        sample(() => 255),
        2,
      ),
    ).toBe(false);
  });

  test('a band of three lines needs text on the third', () => {
    expect(
      showsLines(
        sample((x, y) => (x % 4 || y > 44 ? 40 : 240)),
        3,
      ),
    ).toBe(false);
  });

  test('transparency counts as white', () => {
    expect(toSample(Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 255))).toEqual([255, 0]);
  });
});
