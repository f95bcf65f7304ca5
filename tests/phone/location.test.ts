import { placeAt } from '@/core/stamp/fix';
import { readClocks } from '@/src/services/clocks/readClocks';
import { createTracker } from '@/src/services/location/tracker';
import { setAppState } from './fakes/appState';
import { failWatches, gps, HARBOUR, moveTo } from './fakes/location';
import { isIos, phone } from './fakes/phone';
import { holdTime, pass } from './support/waiting';

const NEXT_JOB = { latitude: -33.79, longitude: 151.28, accuracy: 12 };
const at = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude, noGpsReason: null });
const without = (noGpsReason) => ({ lat: null, lng: null, noGpsReason });

let tracker, release;
const place = () => placeAt(tracker.state(), readClocks({ server: null, gps: tracker.clockOrigin() }));

async function hold() {
  release = tracker.hold();
  await phone.rest();
}

beforeEach(() => {
  holdTime();
  tracker = createTracker();
});

test('warms up without a prompt, and stops when its last holder lets go', async () => {
  const releaseEditor = tracker.hold();
  await hold();
  expect(place()).toMatchObject(at(HARBOUR));
  release();
  expect(gps).toMatchObject({ prompts: 0, watches: { size: 1 } });
  releaseEditor();
  expect(gps.watches.size).toBe(0);
});

test('stays fresh on a phone that stands still for ten minutes', async () => {
  await hold();
  for (let second = 0; second < 600; second += 5) {
    await pass(5000);
    expect(place().fixAgeMs).toBeLessThanOrEqual(isIos ? 32_000 : 1000);
  }
});

test('a fix counts for 60 s after the signal is lost, and the next one is taken up', async () => {
  await hold();
  moveTo(null);
  await pass(60_000);
  expect(place()).toMatchObject(at(HARBOUR));
  await pass(1);
  expect(place()).toMatchObject(without('tooOld'));
  moveTo(NEXT_JOB);
  expect(place()).toMatchObject(at(NEXT_JOB));
});

test('setting the clock back does not revive an old fix', async () => {
  const start = Date.now();
  await hold();
  moveTo(null);
  await pass(600_000);
  jest.setSystemTime(start);
  expect(place()).toMatchObject(without('tooOld'));
});

test.each([
  ['permissionDenied', { permission: 'denied' }],
  ['approximateOnly', { permission: 'approximate' }],
  ['servicesOff', { servicesOn: false }],
])('gives the reason %s at once, and recovers when the setting is put right', async (reason, setting) => {
  await hold();
  Object.assign(gps, setting);
  await pass(1500);
  expect(place()).toMatchObject(without(reason));
  Object.assign(gps, { permission: 'precise', servicesOn: true, position: NEXT_JOB });
  await pass(2500);
  expect(place()).toMatchObject(at(NEXT_JOB));
});

test('recovers from a watch that ends, whether or not the system says so', async () => {
  await hold();
  failWatches();
  moveTo(NEXT_JOB);
  await pass(2500);
  expect(gps.watches.size).toBe(isIos ? 1 : 0);
  await pass(31_000);
  expect(place()).toMatchObject(at(NEXT_JOB));
});

test('stops in the background, and never carries the last job’s position to the next', async () => {
  await hold();
  setAppState('background');
  expect(gps.watches.size).toBe(0);
  moveTo(null);
  await pass(20_000);
  setAppState('active');
  await phone.rest();
  expect(place()).toMatchObject(without('searching'));
  moveTo(NEXT_JOB);
  expect(place()).toMatchObject(at(NEXT_JOB));
});

test('forgets the position between two jobs', async () => {
  await hold();
  release();
  moveTo(null);
  await hold();
  expect(place()).toMatchObject(without('searching'));
});

test('leaves no watch running when it is let go while one is starting', async () => {
  for (let turns = 0; turns < 30; turns += 1) {
    const letGo = tracker.hold();
    for (let turn = 0; turn < turns; turn += 1) await null;
    letGo();
    await phone.rest();
    expect(gps.watches.size).toBe(0);
  }
});

test('refuses a mocked fix on Android, the only platform that flags one', async () => {
  gps.mocked = true;
  await hold();
  expect(place()).toMatchObject(isIos ? at(HARBOUR) : without('mocked'));
});

test.each([-1, 0, 101])('refuses a fix with an accuracy of %d', async (accuracy) => {
  gps.position = { ...HARBOUR, accuracy };
  await hold();
  expect(place()).toMatchObject(without('tooWeak'));
});
