import { clockErrorText, stampDetails } from './details';
import { NO_PLACE, NO_TIME } from './facts';
import { stampLines } from './text';

const shot = {
  source: 'camera',
  dateFormat: 'yyyy-MM-dd',
  takenAt: 0,
  localTime: '2027-01-06T14:03:27',
  offsetMinutes: 345,
  ...NO_PLACE,
  timeReference: null,
  wrongClockAt: null,
  jobLine: null,
};

test.each([
  [-33.86882, 151.2093, '-33.86882, 151.20930'],
  [40.712776, -74.005974, '40.71278, -74.00597'],
  [-34.603722, -58.381592, '-34.60372, -58.38159'],
  [35.6895, 139.69171, '35.68950, 139.69171'],
  [0, 0, '0.00000, 0.00000'],
  [-0, -0.000004, '0.00000, 0.00000'],
  [-0.000006, 1e-9, '-0.00001, 0.00000'],
  [89.999996, 179.999996, '90.00000, 180.00000'],
  [-9.999999, -180, '-10.00000, -180.00000'],
])('%d, %d is stamped %s', (lat, lng, line) => {
  expect(stampLines({ ...shot, lat, lng })[1]).toBe(line);
});

test.each([
  ['yyyy-MM-dd', '2027-01-06 14:03:27 UTC+05:45'],
  ['dd/MM/yyyy', '06/01/2027 14:03:27 UTC+05:45'],
  ['MM/dd/yyyy', '01/06/2027 14:03:27 UTC+05:45'],
])('the date follows the format %s', (dateFormat, line) => {
  expect(stampLines({ ...shot, dateFormat })).toEqual([line, 'No GPS']);
});

test('an import shows what its file says and nothing more', () => {
  expect(stampLines({ ...shot, source: 'library', offsetMinutes: null, lat: 1, lng: 2 })).toEqual([
    '2027-01-06 14:03:27',
    '1.00000, 2.00000 · Imported',
  ]);
  expect(stampLines({ ...shot, source: 'library', ...NO_TIME })).toEqual(['No time', 'No GPS · Imported']);
});

test('the details give accuracy in the chosen units, or why there is no position', () => {
  const placed = { ...shot, lat: 1, lng: 2, accuracyM: 7.2, fixAgeMs: 1250 };
  expect(Object.fromEntries(stampDetails(placed, 'metres'))).toEqual({
    Source: 'Taken in the app',
    'UTC offset': '+05:45',
    Accuracy: '±8 m',
    'Age of the fix': '1.3 s',
  });
  expect(stampDetails(placed, 'feet')).toContainEqual(['Accuracy', '±24 ft']);
  expect(stampDetails({ ...shot, noGpsReason: 'servicesOff' }, 'feet')).toContainEqual([
    'Why no GPS',
    'Location services were off.',
  ]);
});

test.each([
  ['server', null, '', 'Agreed with the server'],
  ['gps', null, '', undefined],
  ['server', -7_200_000, ' · Server time', '1970-01-01 03:45:00 UTC+05:45 (2 h slow)'],
  ['gps', 180_000, ' · GPS time', '1970-01-01 05:48:00 UTC+05:45 (3 min fast)'],
])('checked against the %s, a reading of %s is marked "%s"', (timeReference, wrongClockAt, mark, detail) => {
  const facts = { ...shot, timeReference, wrongClockAt };
  expect(stampLines(facts)[0]).toBe(`2027-01-06 14:03:27 UTC+05:45${mark}`);
  expect(Object.fromEntries(stampDetails(facts, 'metres'))['Phone’s clock']).toBe(detail);
});

test.each([
  [-119.99, '2 h slow'],
  [95, '1 h 35 min fast'],
  [3 * 1440 - 0.01, '3 days fast'],
  [-11.9 * 365 * 1440, '11 years slow'],
])('a clock that is %d minutes out is %s', (minutes, text) => {
  expect(clockErrorText(minutes * 60_000, 0)).toBe(text);
});
