import { timeFromClock } from '../stamp/clock';
import { NO_TIME, type StampTime } from '../stamp/facts';
import { parseDate, parseOffset, type FileDate } from './dateText';
import { rawText, type RawTags } from './rawTags';

/**
 * What is written where no clock was read: a constant in some Android camera drivers, the zero of Unix time
 * in any zone, and the zeros of other clocks.
 */
const PLACEHOLDER = /^(2002-12-08T12:00:00|1969-12-31|1970-01-01|(1900|1904|1980|2000|2001)-01-01T00:00:00)/;

/** The EXIF dates, each with the tag that holds its offset. */
const OFFSET_TAGS: Record<string, string> = {
  DateTimeOriginal: 'OffsetTimeOriginal',
  DateTimeDigitized: 'OffsetTimeDigitized',
  DateTime: 'OffsetTime',
};

/** The date in a tag, unless it is unreadable or a placeholder. */
export function dateIn(tags: RawTags, name: string): FileDate | null {
  const date = parseDate(rawText(tags[name]?.value));
  if (!date || PLACEHOLDER.test(date.localTime)) return null;
  const offsetTag = tags[OFFSET_TAGS[name] ?? ''];
  return { ...date, offsetMinutes: date.offsetMinutes ?? parseOffset(rawText(offsetTag?.value)) };
}

/** When the file says that it was taken. An offset is borrowed only from a date with the same clock time. */
export function captureTime(exif: RawTags, xmp: RawTags): StampTime {
  const captures = [
    dateIn(exif, 'DateTimeOriginal'),
    dateIn(xmp, 'DateTimeOriginal'),
    dateIn(exif, 'DateTimeDigitized'),
    dateIn(xmp, 'CreateDate'),
    dateIn(xmp, 'DateTimeDigitized'),
  ];
  const taken = captures.find(Boolean);
  if (!taken) return NO_TIME;

  const lenders = [
    ...captures,
    dateIn(xmp, 'DateCreated'),
    dateIn(exif, 'DateTime'),
    dateIn(xmp, 'ModifyDate'),
  ];
  const [lent = null, ...disagreeing] = new Set(
    lenders.flatMap((date) => (date?.localTime === taken.localTime ? (date.offsetMinutes ?? []) : [])),
  );
  return timeFromClock(taken.localTime, taken.offsetMinutes ?? (disagreeing.length > 0 ? null : lent));
}
