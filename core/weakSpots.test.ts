import { timeFromClock } from './stamp/clock';
import { NO_PLACE, NO_TIME } from './stamp/facts';
import { findEarlyAfters, findFarPhotos } from './weakSpots';

const at = (phase, clock, offset = 0) => ({
  phase,
  ...(clock ? timeFromClock(`2027-01-06T${clock}:00`, offset) : NO_TIME),
});

test.each([
  ['in order', [at('before', '09:00'), at('after', '11:00')], []],
  ['between two Before photos', [at('before', '12:00'), at('before', '09:00'), at('after', '11:00')], []],
  ['too early', [at('before', '09:00'), at('after', '08:59'), at('after', '09:00')], [1]],
  ['earlier only on another zone’s clock', [at('before', '09:00', 60), at('after', '08:30')], []],
  ['too early, without an offset', [at('before', '09:00', 600), at('after', '08:30', null)], [1]],
  ['without a time to compare', [at('before', null), at('after', '08:30'), at('after', null)], []],
])('After photos that are %s', (_, photos, early) => {
  expect(findEarlyAfters(photos)).toEqual(early.map((index) => photos[index]));
});

const north = (km) => (km === null ? NO_PLACE : { lat: km / 111.195, lng: 0 });

test.each([
  [[0, 0.02, null, 0.99], {}],
  [[0, 1.6, 0.8, 2.4], {}],
  [[0, 1.1], { 1: 1.1 }],
  [[130, 0, 0.1], { 0: 129.9 }],
  [[0, 130, 0, 130.1, 0], { 1: 130, 3: 130.1 }],
])('of photos at %j km, the far ones are %j', (distances, far) => {
  const photos = distances.map(north);
  const found = findFarPhotos(photos).map(({ photo, metres }) => [
    photos.indexOf(photo),
    Math.round(metres / 100) / 10,
  ]);
  expect(Object.fromEntries(found)).toEqual(far);
});
