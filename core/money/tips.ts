export const TIP_PERCENTS = [10, 15, 20] as const;

/** Rounded half up, in whole minor units. */
export const percentOf = (minorUnits: number, percent: number): number =>
  Math.floor((minorUnits * percent + 50) / 100);
