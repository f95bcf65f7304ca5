// Cameras and editors write dates in many forms, some in their user's locale. Each is read whole or not at all.

export interface FileDate {
  /** `2027-01-06T14:03:27`. */
  localTime: string;
  offsetMinutes: number | null;
}

const MAX_OFFSET_MINUTES = 14 * 60;
const MAX_TEXT_LENGTH = 80;
/** A year outside these is one of another calendar, such as the Buddhist or the Persian. */
const YEARS = { first: 1826, last: 2199 };

const MONTHS = 'january february march april may june july august september october november december';
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday';
/** Arabic, Persian, Devanagari, Bengali, Thai and Burmese. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

const MORNING = 'a\\.? ?m\\.?|上午|午前|오전';
const HALF_DAY = `${MORNING}|p\\.? ?m\\.?|下午|午後|오후`;
const OFFSET = /^(?:utc|gmt)? ?([+-]) ?(\d\d?)(?::?([0-5]\d)(?::00)?)?$/;
/** The clock, with the half of the day before or after it, then the offset. */
const TIME = new RegExp(`^(${HALF_DAY})? ?(\\d[\\d:., ]*\\d) ?(${HALF_DAY})? ?([a-z+-].*)?$`);
/** Hour, minute and second. Only a second may have a fraction. */
const CLOCKS = [
  /^(\d\d?): ?(\d\d?): ?(\d\d?)(?:[.,]\d+)?$/,
  /^(\d\d?):(\d\d)$/,
  /^(\d\d?)\.(\d\d)\.(\d\d)(?:[.,]\d+)?$/,
  /^(\d\d)(\d\d)(\d\d)(?:[.,]\d+)?$/,
];

/** Each has three parts in the order named, then the time. `either` is day and month, or month and day. */
const DATES = [
  { order: 'ymd', pattern: /^(\d{4})[:/.-] ?(\d\d?)[:/.-] ?(\d\d?)(?:,? |[t_:])(.+)$/ },
  { order: 'ymd', pattern: /^(\d{4})(\d\d)(\d\d)[ t_]?(.+)$/ },
  { order: 'either', pattern: /^(\d\d?)[:/.-](\d\d?)[:/.-](\d{4}),? (.+)$/ },
  { order: 'dmy', pattern: /^(\d\d?)[ -]([a-z]{3,})\.?[ -](\d{4}),? (?:at )?(.+)$/ },
  { order: 'mdy', pattern: /^([a-z]{3,})\.? (\d\d?),? (\d{4}),? (?:at )?(.+)$/ },
];
/** C and Java print the year last: `Jan 20 15:46:00 GMT 2026`. */
const YEAR_AFTER_TIME = /^([a-z]+ \d\d?) (\d\d?:.+) (\d{4})$/;

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

/** From 1, or 0 if no name in the list begins with `word`. */
const numberIn = (names: string, word: string) =>
  names.split(' ').findIndex((name) => name.startsWith(word)) + 1;

function asciiDigit(character: string): string {
  const values = ZEROS.map((zero) => character.charCodeAt(0) - zero);
  return String(values.find((value) => value >= 0 && value <= 9) ?? character);
}

const tidy = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u061c\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/[^ -~]/g, asciiDigit)
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Minutes east of UTC, from `+05:45`, `-5:00`, `+0530`, `GMT+2` or `Z`. */
export function parseOffset(written: string): number | null {
  const text = tidy(written);
  if (['z', 'utc', 'gmt'].includes(text)) return 0;
  const [, sign, hours, minutes = 0] = OFFSET.exec(text) ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  if (!(size <= MAX_OFFSET_MINUTES)) return null;
  return sign === '-' ? 0 - size : size;
}

/** The date as `2027-01-06`, and the text after it. Null where day and month could be each other. */
function readDay(text: string): [day: string, rest: string] | null {
  for (const { order, pattern } of DATES) {
    const [whole, first = '', second = '', third = '', rest = ''] = pattern.exec(text) ?? [];
    if (whole === undefined) continue;
    const [a = 0, b = 0, c = 0] = [first, second, third].map(
      (part) => Number(part) || numberIn(MONTHS, part),
    );
    if (order === 'either' && a !== b && Math.max(a, b) <= 12) return null;
    const dayFirst = order === 'dmy' || (order === 'either' && a > 12);
    const parts = order === 'ymd' ? [a, b, c] : dayFirst ? [c, b, a] : [c, a, b];
    return [parts.map(twoDigits).join('-'), rest];
  }
  return null;
}

/** From 0 to 23, or NaN if the text contradicts itself or could mean either of two days. */
function hourOfDay(hour: number, halfDay: string | undefined, isOnTheHour: boolean): number {
  // Android's `kk` writes a day's first hour as 24, but to ISO 8601 `24:00:00` is that day's end.
  if (halfDay === undefined) return hour === 24 ? (isOnTheHour ? NaN : 0) : hour;
  if (new RegExp(MORNING).test(halfDay)) return hour <= 12 ? hour % 12 : NaN;
  return hour >= 1 && hour <= 23 ? (hour % 12) + 12 : NaN;
}

/** Null for the blank, zeroed, impossible and ambiguous dates that files hold, and for one without a time. */
export function parseDate(written: string): FileDate | null {
  if (written.length > MAX_TEXT_LENGTH) return null;
  const text = tidy(written);
  const [opening = '', firstWord = '-'] = /^([a-z]{3,})[.,]? /.exec(text) ?? [];
  const weekday = numberIn(WEEKDAYS, firstWord);
  const dated = text.slice(weekday ? opening.length : 0).replace(YEAR_AFTER_TIME, '$1 $3 $2');
  const [day, rest = ''] = readDay(dated) ?? [];
  const [, halfBefore, clock = '', halfAfter, offset] = TIME.exec(rest) ?? [];
  const [, hour, minute = '', second = ''] = CLOCKS.map((form) => form.exec(clock)).find(Boolean) ?? [];
  if (hour === undefined || (halfBefore && halfAfter)) return null;

  const hours = hourOfDay(Number(hour), halfBefore ?? halfAfter, Number(minute + second) === 0);
  const localTime = `${day}T${[hours, minute, second].map(twoDigits).join(':')}`;
  const offsetMinutes = offset === undefined ? null : parseOffset(offset);
  const date = new Date(`${localTime}Z`);
  const isWhole =
    date.getUTCFullYear() >= YEARS.first &&
    date.getUTCFullYear() <= YEARS.last &&
    date.toISOString().startsWith(localTime) &&
    (!weekday || weekday === date.getUTCDay() + 1) &&
    (offset === undefined || offsetMinutes !== null);
  return isWhole ? { localTime, offsetMinutes } : null;
}

/** `2027:01:06 14:03:27`, the one form that EXIF allows. */
export const exifDateText = (localTime: string): string => localTime.replace(/-/g, ':').replace('T', ' ');
