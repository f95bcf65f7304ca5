/**
 * The small copies of a stamped photo, largest first. The byte budget wins over the edge.
 * 20 medium or 100 small copies keep a report under 7.5 MB, and its HTML under the 12 MB that Android prints.
 */
export const SMALL_COPIES = {
  medium: { edge: 1280, bytes: 330_000 },
  small: { edge: 800, bytes: 69_000 },
  thumb: { edge: 360, bytes: 18_000 },
} as const;

export const PHOTO_COPIES = ['original', 'stamped', 'medium', 'small', 'thumb'] as const;
export type PhotoCopy = (typeof PHOTO_COPIES)[number];

export const LOGO_BUDGET = { edge: 600, bytes: 120_000 } as const;

/** JPEG quality of the original and the stamped copy. With one quality for both, the second encoding loses next to nothing. */
export const FULL_SIZE_QUALITY = 0.8;
