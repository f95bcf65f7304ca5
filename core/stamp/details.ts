import type { NoGpsReason, StampFacts } from './facts';
import { MAX_FIX_ACCURACY_M, MAX_FIX_AGE_MS } from './fix';
import { offsetText } from './text';

export type Units = 'metres' | 'feet';

const METRES_PER_FOOT = 0.3048;

/** Rounded up, so that a fix never looks better than it was. */
export function accuracyText(metres: number, units: Units): string {
  return units === 'feet' ? `±${Math.ceil(metres / METRES_PER_FOOT)} ft` : `±${Math.ceil(metres)} m`;
}

function whyNoGps(reason: NoGpsReason | null, units: Units): string {
  if (reason === null) return 'The file carries no position.';
  return {
    permissionDenied: 'The app was not allowed to use location.',
    servicesOff: 'Location services were off.',
    approximateOnly: 'Precise location was off.',
    searching: 'The phone was still searching for its position.',
    tooOld: `The phone had no position from the last ${MAX_FIX_AGE_MS / 1000} seconds.`,
    tooWeak: `The position was not accurate to ${accuracyText(MAX_FIX_ACCURACY_M, units)}.`,
    mocked: 'The position came from a mock location app.',
  }[reason];
}

/** What stands behind a stamp, as label and value. */
export function stampDetails(facts: StampFacts, units: Units): [label: string, value: string][] {
  const { source, offsetMinutes, lat, accuracyM, fixAgeMs, noGpsReason } = facts;
  const rows: [string, string][] = [
    ['Source', source === 'camera' ? 'Taken in the app' : 'Imported from the library'],
    ['UTC offset', offsetMinutes === null ? 'Not in the file' : offsetText(offsetMinutes)],
  ];
  if (lat === null) return [...rows, ['Why no GPS', whyNoGps(noGpsReason, units)]];
  rows.push(['Accuracy', accuracyM === null ? 'Not in the file' : accuracyText(accuracyM, units)]);
  if (fixAgeMs !== null) rows.push(['Age of the fix', `${(fixAgeMs / 1000).toFixed(1)} s`]);
  return rows;
}
