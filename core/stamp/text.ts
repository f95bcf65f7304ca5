import type { DateFormat, StampFacts, StampTime, TimeReference } from './facts';

export type StampLines = [time: string, place: string] | [time: string, place: string, job: string];

export const IMPORTED_MARK = 'Imported';
const REFERENCE_MARKS: Record<TimeReference, string> = { server: 'Server time', gps: 'GPS time' };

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

export function timeText({ localTime, offsetMinutes }: StampTime, dateFormat: DateFormat): string {
  if (localTime === null) return 'No time';
  const clock = `${dateText(localTime, dateFormat)} ${localTime.slice(11)}`;
  return offsetMinutes === null ? clock : `${clock} UTC${offsetText(offsetMinutes)}`;
}

/** `Server time` or `GPS time`, where the phone's clock was overruled. */
export const timeMark = ({ wrongClockAt, timeReference }: StampFacts): string | null =>
  wrongClockAt === null || timeReference === null ? null : REFERENCE_MARKS[timeReference];

const timeLine = (facts: StampFacts) =>
  [timeText(facts, facts.dateFormat), timeMark(facts)].filter(Boolean).join(' · ');

const degreesText = (degrees: number) => degrees.toFixed(5).replace(/^-(?=0\.0+$)/, '');

function placeLine({ lat, lng, source }: StampFacts): string {
  const place = lat === null || lng === null ? 'No GPS' : `${degreesText(lat)}, ${degreesText(lng)}`;
  return source === 'library' ? `${place} · ${IMPORTED_MARK}` : place;
}

/** The stamp's words, for the band, the viewer, the report and the portal. Independent of locale and zone. */
export function stampLines(facts: StampFacts): StampLines {
  const [time, place] = [timeLine(facts), placeLine(facts)];
  return facts.jobLine ? [time, place, facts.jobLine] : [time, place];
}
