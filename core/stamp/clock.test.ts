import * as fc from 'fast-check';

import { offsetAt, timeAt, timeFromClock } from './clock';
import { NO_PLACE } from './facts';
import { stampLines } from './text';

const lineAt = (iso, zone) =>
  stampLines({
    source: 'camera',
    dateFormat: 'yyyy-MM-dd',
    ...timeAt(Date.parse(iso), zone),
    ...NO_PLACE,
  })[0];

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Asia/Kathmandu', '2027-01-06T08:18:27.999Z', '2027-01-06 14:03:27 UTC+05:45'],
  ['Asia/Kolkata', '2027-01-06T18:29:59Z', '2027-01-06 23:59:59 UTC+05:30'],
  ['Asia/Kolkata', '2027-01-06T18:30:00Z', '2027-01-07 00:00:00 UTC+05:30'],
  ['America/St_Johns', '2027-01-01T03:00:00Z', '2026-12-31 23:30:00 UTC-03:30'],
  ['Pacific/Chatham', '2027-01-06T00:00:00Z', '2027-01-06 13:45:00 UTC+13:45'],
  ['Pacific/Kiritimati', '2027-01-06T22:00:00Z', '2027-01-07 12:00:00 UTC+14:00'],
  ['Pacific/Marquesas', '2027-01-06T09:30:00Z', '2027-01-06 00:00:00 UTC-09:30'],
  ['Europe/London', '2027-01-06T00:00:00Z', '2027-01-06 00:00:00 UTC+00:00'],
  ['America/New_York', '2027-03-14T06:59:59Z', '2027-03-14 01:59:59 UTC-05:00'],
  ['America/New_York', '2027-03-14T07:00:00Z', '2027-03-14 03:00:00 UTC-04:00'],
  ['America/New_York', '2027-11-07T05:30:00Z', '2027-11-07 01:30:00 UTC-04:00'],
  ['America/New_York', '2027-11-07T06:30:00Z', '2027-11-07 01:30:00 UTC-05:00'],
  ['Australia/Lord_Howe', '2027-04-03T14:59:59Z', '2027-04-04 01:59:59 UTC+11:00'],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00Z', '2027-04-04 01:30:00 UTC+10:30'],
])('in %s, %s is stamped %s', (zone, instant, line) => {
  expect(lineAt(instant, zone)).toBe(line);
});

test.each([
  ['1/6/2027, 12:15:00\u202fAM', '2027-01-05T18:30:00Z'],
  ['1/6/2027, 12:15:00 PM', '2027-01-06T06:30:00Z'],
  ['01/06/2027 at 2:15:00 PM', '2027-01-06T08:30:00Z'],
  ['1/6/2027, 24:15:00', '2027-01-05T18:30:00Z'],
])('a system that writes its clock as "%s" still gives the right offset', (text, instant) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => text });
  expect(offsetAt(Date.parse(instant))).toBe(345);
});

test('clock time and offset always lead back to the instant, and agree with the zone database', () => {
  const instants = fc
    .integer({ min: Date.UTC(2020, 0) / 1000, max: Date.UTC(2036, 0) / 1000 })
    .map((seconds) => seconds * 1000);
  fc.assert(
    fc.property(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), instants, (timeZone, instant) => {
      const { localTime, offsetMinutes } = timeAt(instant, timeZone);
      expect(localTime).toBe(new Date(instant).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T'));
      expect(timeFromClock(localTime, offsetMinutes).takenAt).toBe(instant);
    }),
    { seed: 1, numRuns: 300 },
  );
});
