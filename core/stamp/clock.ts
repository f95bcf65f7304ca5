import type { StampTime } from './facts';

const MINUTE_MS = 60_000;
const CLOCK_TEXT = /(\d+)\/(\d+)\/(\d+)\D+(\d+)\D(\d+)\D(\d+)\s*([AP])?/;

/**
 * The UTC offset at an instant, in the device's present zone unless one is named.
 *
 * Hermes' `Date` keeps the zone that the app started in, and so would a cached formatter,
 * so every call asks a new one.
 */
export function offsetAt(instant: number, timeZone?: string): number {
  const wholeSecond = Math.floor(instant / 1000) * 1000;
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  }).format(wholeSecond);
  const parts = CLOCK_TEXT.exec(text);
  if (!parts) throw new Error(`The device's clock could not be read: ${text}`);

  const field = (index: number) => Number(parts[index]);
  // Midnight may be written as 24, and iOS may impose the user's 12-hour clock.
  const hour = parts[7] ? (field(4) % 12) + (parts[7] === 'P' ? 12 : 0) : field(4) % 24;
  const wallClock = Date.UTC(field(3), field(1) - 1, field(2), hour, field(5), field(6));
  return Math.round((wallClock - wholeSecond) / MINUTE_MS);
}

export function timeAtOffset(instant: number, offsetMinutes: number): StampTime {
  const localTime = new Date(instant + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  return { takenAt: instant, localTime, offsetMinutes };
}

export const timeAt = (instant: number, timeZone?: string): StampTime =>
  timeAtOffset(instant, offsetAt(instant, timeZone));

/** A clock reading from a file. Without an offset it names no instant. */
export function timeFromClock(localTime: string, offsetMinutes: number | null): StampTime {
  const takenAt = offsetMinutes === null ? null : Date.parse(`${localTime}Z`) - offsetMinutes * MINUTE_MS;
  return { takenAt, localTime, offsetMinutes };
}
