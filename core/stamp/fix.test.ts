import { placeAt } from './fix';

const TAP = 1_800_000_000_000;
const fix = (changes = {}) => ({
  lat: 10,
  lng: 20,
  accuracyM: 5,
  timestamp: TAP - 1000,
  mocked: false,
  ...changes,
});
const place = (...fixes) => placeAt({ block: null, fixes }, TAP);

test.each([
  [{ timestamp: TAP - 60_000 }, null],
  [{ timestamp: TAP - 60_001 }, 'tooOld'],
  [{ timestamp: TAP + 2000 }, null],
  [{ timestamp: TAP + 2001 }, 'tooOld'],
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
    fix({ lat: 3, timestamp: TAP, accuracyM: 500 }),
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

test('with no fix, the reason is the block, else searching', () => {
  expect(place().noGpsReason).toBe('searching');
  expect(placeAt({ block: 'approximateOnly', fixes: [fix({ accuracyM: 2000 })] }, TAP).noGpsReason).toBe(
    'approximateOnly',
  );
});
