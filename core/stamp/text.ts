import type { DateFormat, StampFacts } from './facts';

export type StampLines = [time: string, place: string];

export const IMPORTED_MARK = 'Imported';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `+05:45`, `-03:00`. */
export function offsetText(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

function dateText(localTime: string, format: DateFormat): string {
  return format
    .replace('yyyy', localTime.slice(0, 4))
    .replace('MM', localTime.slice(5, 7))
    .replace('dd', localTime.slice(8, 10));
}

function timeLine({ localTime, offsetMinutes, dateFormat }: StampFacts): string {
  if (localTime === null) return 'No time';
  const clock = `${dateText(localTime, dateFormat)} ${localTime.slice(11)}`;
  return offsetMinutes === null ? clock : `${clock} UTC${offsetText(offsetMinutes)}`;
}

const degreesText = (degrees: number) => degrees.toFixed(5).replace(/^-(?=0\.0+$)/, '');

function placeLine({ lat, lng, source }: StampFacts): string {
  const place = lat === null || lng === null ? 'No GPS' : `${degreesText(lat)}, ${degreesText(lng)}`;
  return source === 'library' ? `${place} · ${IMPORTED_MARK}` : place;
}

/** The stamp's words, for the band, the viewer, the report and the portal. Independent of locale and zone. */
export const stampLines = (facts: StampFacts): StampLines => [timeLine(facts), placeLine(facts)];
