import { timeAtOffset } from './clock';
import type { NoGpsReason, StampFacts } from './facts';
import { MAX_FIX_ACCURACY_M, MAX_FIX_AGE_MS } from './fix';
import { offsetText, timeText } from './text';
import { accuracyText, type Units } from './units';

export type Detail = [label: string, value: string];

const MINUTES_PER = { year: 525_600, day: 1440, hour: 60 };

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

/** Beside a photo in the report and the portal: how good its position is, or why it has none. */
export function placeNote({ lat, accuracyM, noGpsReason }: StampFacts, units: Units): string {
  if (lat === null) return whyNoGps(noGpsReason, units);
  return accuracyM === null ? 'The file gives no accuracy.' : `Accuracy ${accuracyText(accuracyM, units)}`;
}

function durationText(minutes: number): string {
  for (const unit of ['year', 'day'] as const)
    if (minutes >= 2 * MINUTES_PER[unit]) return `${Math.floor(minutes / MINUTES_PER[unit])} ${unit}s`;
  const [hours, rest] = [Math.floor(minutes / MINUTES_PER.hour), minutes % MINUTES_PER.hour];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

/** `2 h 5 min slow`, `3 days fast`. */
export function clockErrorText(reading: number, trueTime: number): string {
  const minutes = Math.round(Math.abs(reading - trueTime) / 60_000);
  return `${durationText(minutes)} ${reading < trueTime ? 'slow' : 'fast'}`;
}

/** Another instant in the stamp's own offset and format, so that the two can be compared at a glance. */
export const timeBeside = ({ offsetMinutes, dateFormat }: StampFacts, instant: number): string =>
  timeText(timeAtOffset(instant, offsetMinutes ?? 0), dateFormat);

function clockDetails(facts: StampFacts): Detail[] {
  const { timeReference, wrongClockAt, takenAt } = facts;
  // A receiver may merely repeat the phone's clock, so its agreement shows nothing.
  if (wrongClockAt === null)
    return timeReference === 'server' ? [['Phone’s clock', 'Agreed with the server']] : [];
  const error = takenAt === null ? 'earlier than this app' : clockErrorText(wrongClockAt, takenAt);
  return [['Phone’s clock', `${timeBeside(facts, wrongClockAt)} (${error})`]];
}

function placeDetails({ lat, accuracyM, fixAgeMs, noGpsReason }: StampFacts, units: Units): Detail[] {
  if (lat === null) return [['Why no GPS', whyNoGps(noGpsReason, units)]];
  const accuracy: Detail = [
    'Accuracy',
    accuracyM === null ? 'Not in the file' : accuracyText(accuracyM, units),
  ];
  return fixAgeMs === null ? [accuracy] : [accuracy, ['Age of the fix', `${(fixAgeMs / 1000).toFixed(1)} s`]];
}

/** What stands behind a stamp. */
export function stampDetails(facts: StampFacts, units: Units): Detail[] {
  const { source, offsetMinutes } = facts;
  const noOffset = source === 'camera' ? 'Not known' : 'Not in the file';
  return [
    ['Source', source === 'camera' ? 'Taken in the app' : 'Imported from the library'],
    ['UTC offset', offsetMinutes === null ? noOffset : offsetText(offsetMinutes)],
    ...clockDetails(facts),
    ...placeDetails(facts, units),
  ];
}
