export const UNITS = ['metres', 'feet'] as const;
export type Units = (typeof UNITS)[number];

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

/** Rounded up, so that a fix never looks better than it was. */
export function accuracyText(metres: number, units: Units): string {
  return units === 'feet' ? `±${Math.ceil(metres / METRES_PER_FOOT)} ft` : `±${Math.ceil(metres)} m`;
}

/** `1.4 km`, `130 km` or `81 mi`. */
export function distanceText(metres: number, units: Units): string {
  const length = metres / (units === 'feet' ? METRES_PER_MILE : 1000);
  const digits = length.toLocaleString('en-US', { maximumFractionDigits: length < 10 ? 1 : 0 });
  return `${digits} ${units === 'feet' ? 'mi' : 'km'}`;
}
