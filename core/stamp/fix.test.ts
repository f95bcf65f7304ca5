import { placeAt } from './fix';

const TAP = 1_800_000_000_000;
const CLOCKS = { phone: TAP, monotonic: 0, server: null, gps: null, builtAt: 0 };
const fix = (changes = {}) => ({
  lat: 10,
  lng: 20,
  accuracyM: 5,
  timestamp: TAP - 1000,
  mocked: false,
  arrival: { phone: TAP, monotonic: 0 },
  ...changes,
});
const place = (...fixes) => placeAt({ block: null, fixes }, CLOCKS);

test.each([
  [{ timestamp: TAP - 60_000 }, null],
  [{ timestamp: TAP - 60_001 }, 'tooOld'],
  [{ timestamp: TAP + 2000 }, null],
  [{ timestamp: TAP + 2001 }, 'searching'],
  [{ timestamp: NaN }, 'tooOld'],
  [{ accuracyM: 100 }, null],
  [{ accuracyM: 100.001 }, 'tooWeak'],
  [{ accuracyM: 0 }, 'tooWeak'],
  [{ accuracyM: -1 }, 'tooWeak'],
  [{ accuracyM: null }, 'tooWeak'],
  [{ accuracyM: NaN }, 'tooWeak'],
  [{ accuracyM: Infinity }, 'tooWeak'],
  [{ lat: NaN }, 'tooWeak'],
  [{ lng: 180.1 }, 'tooWeak'],
  [{ mocked: true }, 'mocked'],
])('a fix with %o gives the reason %s', (changes, noGpsReason) => {
  expect(place(fix(changes))).toMatchObject({ noGpsReason, lat: noGpsReason ? null : 10 });
});

test('the newest fix that counts is taken, whatever the order of arrival', () => {
  const fixes = [
    fix({ lat: 2, timestamp: TAP - 2000 }),
    fix({ lat: 2.001, timestamp: TAP, accuracyM: 500 }),
    fix({ lat: 1, timestamp: TAP - 9000 }),
  ];
  expect(place(...fixes)).toEqual({ lat: 2, lng: 20, accuracyM: 5, fixAgeMs: 2000, noGpsReason: null });
});

test('after a drive, a weak fix at the new job does not fall back to the last job', () => {
  expect(place(fix({ timestamp: TAP - 600_000 }), fix({ lat: 11, accuracyM: 900 }))).toMatchObject({
    lat: null,
    noGpsReason: 'tooWeak',
  });
});

test.each([
  ['lies 667 m away', { lat: 10.006 }, 'tooWeak'],
  ['lies just beyond both accuracies', { lat: 10.00116 }, 'tooWeak'],
  ['lies just within them', { lat: 10.00114 }, null],
  ['is in fact older', { lat: 10.006, timestamp: TAP - 9000 }, null],
  ['is mocked', { lat: 10.006, mocked: true }, null],
  ['has no accuracy', { lat: 10.006, accuracyM: -1 }, null],
])('after a fix of ±8 m, one of ±120 m that %s', (_, changes, noGpsReason) => {
  const [good, weak] = [fix({ accuracyM: 8, timestamp: TAP - 5000 }), fix({ accuracyM: 120, ...changes })];
  // A fix too vague to tell does not bring the old place back.
  expect(place(good, weak, fix({ accuracyM: 3000, timestamp: TAP }))).toMatchObject({
    noGpsReason,
    lat: noGpsReason ? null : 10,
  });
});

test('the date line does not part two fixes', () => {
  const fixes = [fix({ lng: 179.9999, timestamp: TAP - 5000 }), fix({ lng: -179.9999, accuracyM: 120 })];
  expect(place(...fixes).lng).toBe(179.9999);
});

test('with no fix, the reason is the block, else searching', () => {
  expect(place().noGpsReason).toBe('searching');
  expect(placeAt({ block: 'approximateOnly', fixes: [fix({ accuracyM: 2000 })] }, CLOCKS).noGpsReason).toBe(
    'approximateOnly',
  );
});
