import { timeFromClock } from '../stamp/clock';
import { NO_TIME, type StampTime } from '../stamp/facts';

const CLOCK = /^(\d{4})[:/.-](\d\d)[:/.-](\d\d)[ T](\d\d):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s*(.*)$/;
const OFFSET = /^([+-])(\d\d):?([0-5]\d)$/;
const MAX_OFFSET_MINUTES = 14 * 60;

function parseOffset(text: string): number | null {
  if (text === 'Z') return 0;
  const parts = OFFSET.exec(text);
  if (!parts) return null;
  const minutes = Number(parts[2]) * 60 + Number(parts[3]);
  if (minutes > MAX_OFFSET_MINUTES) return null;
  return parts[1] === '-' ? 0 - minutes : minutes;
}

/** An EXIF or XMP date. Null for the blank, zeroed and impossible ones that cameras write. */
export function parseClock(text: string): { localTime: string; offsetMinutes: number | null } | null {
  const parts = CLOCK.exec(text);
  if (!parts) return null;
  const [, year, month, day, hour, minute, second = '00', rest = ''] = parts;
  const localTime = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const instant = Date.parse(`${localTime}Z`);
  const exists = !Number.isNaN(instant) && new Date(instant).toISOString().startsWith(localTime);
  return exists && year !== '0000' ? { localTime, offsetMinutes: parseOffset(rest) } : null;
}

export interface FileDates {
  exifOriginal: string;
  exifOriginalOffset: string;
  exifCreated: string;
  xmpOriginal: string;
  xmpCreated: string;
  /** photoshop:DateCreated, which is where XMP mirrors the original date. It can only lend its offset. */
  xmpMirrored: string;
}

/** When the file says that it was taken. An offset is borrowed only from a date with the same clock time. */
export function captureTime(dates: FileDates): StampTime {
  const exifOriginal = parseClock(dates.exifOriginal);
  const xmpOriginal = parseClock(dates.xmpOriginal);
  const xmpCreated = parseClock(dates.xmpCreated);
  const clock = exifOriginal ?? xmpOriginal ?? parseClock(dates.exifCreated) ?? xmpCreated;
  if (!clock) return NO_TIME;

  const fromExif =
    clock === xmpOriginal || clock === xmpCreated ? null : parseOffset(dates.exifOriginalOffset);
  const fromXmp = [xmpOriginal, parseClock(dates.xmpMirrored), xmpCreated].find(
    (other) => other?.localTime === clock.localTime && other.offsetMinutes !== null,
  );
  return timeFromClock(clock.localTime, fromExif ?? fromXmp?.offsetMinutes ?? null);
}
