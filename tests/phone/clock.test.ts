import { freezeFacts } from '@/core/stamp/freeze';
import { stampLines } from '@/core/stamp/text';
import { createHttp } from '@/src/services/backend/http';
import { fetchChanges } from '@/src/services/backend/records';
import { readClocks } from '@/src/services/clocks/readClocks';
import { listenToServerClock } from '@/src/services/clocks/serverClock';
import { createTracker } from '@/src/services/location/tracker';
import { setAppState } from './fakes/appState';
import { backend } from './fakes/backend';
import { gps, HARBOUR, moveTo } from './fakes/location';
import { isIos, phone } from './fakes/phone';
import { atCamera, see, stampedPhotos, tap } from './support/app';
import { expectWhole } from './support/pixels';
import { holdTime, pass } from './support/waiting';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const YEAR = 365 * 24 * HOUR;
const GPS_ROLLOVER = 1024 * 7 * 24 * HOUR;

let tracker, release, http, serverOrigin, trueTime;

const setPhoneClock = (errorMs) => jest.setSystemTime(trueTime() + errorMs);

function facts() {
  const clocks = readClocks({ server: serverOrigin(), gps: tracker.clockOrigin() });
  return freezeFacts(clocks, tracker.state(), { dateFormat: 'yyyy-MM-dd', jobLine: null });
}

const truly = (rest) => ({ takenAt: trueTime(), lat: HARBOUR.latitude, ...rest });
const byReference = (timeReference) => truly({ timeReference, wrongClockAt: Date.now() });
const byPhone = (rest) => ({ takenAt: Date.now(), wrongClockAt: null, ...rest });

async function listenFor(ms) {
  release = tracker.hold();
  await phone.rest();
  await pass(ms);
}

beforeEach(() => {
  holdTime();
  const origin = Date.now() - performance.now();
  trueTime = () => origin + performance.now();
  gps.clock = backend.clock = trueTime;
  tracker = createTracker();
  http = createHttp({ baseURL: 'https://jobs.test', token: async () => 'token', signal: () => undefined });
  serverOrigin = listenToServerClock(http);
});

describe('with good reception', () => {
  test.each([
    ['two hours slow', -2 * HOUR],
    ['three minutes fast', 3 * MINUTE],
    ['a year fast', YEAR],
    ['reset to years ago', -12 * YEAR],
  ])('a clock that is %s gives way to the receiver’s', async (_, errorMs) => {
    setPhoneClock(errorMs);
    await listenFor(3500);
    expect(facts()).toMatchObject(byReference('gps'));
  });

  test.each([-2 * MINUTE, -5000, 2 * MINUTE])(
    'a clock %d ms out is kept, and costs no position',
    async (errorMs) => {
      setPhoneClock(errorMs);
      await listenFor(3500);
      expect(facts()).toMatchObject(byPhone({ lat: HARBOUR.latitude }));
    },
  );

  test('a clock that is changed during a job is caught at once, and trusted again once it is right', async () => {
    await listenFor(3500);
    for (const errorMs of [-2 * HOUR, 5 * HOUR]) {
      setPhoneClock(errorMs);
      expect(facts()).toMatchObject(byReference('gps'));
      await pass(5 * MINUTE);
      expect(facts()).toMatchObject(byReference('gps'));
    }
    setPhoneClock(0);
    expect(facts()).toMatchObject(truly({ wrongClockAt: null }));
  });

  test('the true time outlasts late fixes, a lost signal and the job, but not the background', async () => {
    setPhoneClock(-2 * HOUR);
    await listenFor(3500);
    for (const delayMs of [900, 0, 4000, 0]) {
      gps.clock = () => trueTime() - delayMs;
      await pass(1000);
      expect(facts()).toMatchObject(byReference('gps'));
    }
    moveTo(null);
    release();
    await listenFor(10 * MINUTE);
    expect(facts()).toMatchObject({ ...byReference('gps'), lat: null });

    setAppState('background');
    setAppState('active');
    expect(facts()).toMatchObject(byPhone({ timeReference: null }));
  });
});

describe('a right clock is not overruled by a receiver that', () => {
  async function expectPhoneTimeThroughout() {
    await listenFor(0);
    for (let step = 0; step < 120; step += 1) {
      await pass(500);
      expect(facts()).toMatchObject(byPhone());
    }
  }

  test.each([
    ['repeats one cached fix', () => 0],
    ['replays a few cached fixes in a loop', (count) => (count % 3) * 10_000],
    ['replays a cached track too fast', (count) => count * 3000],
    ['replays a cached track too slowly', (count) => count * 100],
  ])('%s', async (_, sinceCached) => {
    const cachedAt = trueTime() - 3 * HOUR;
    let count = 0;
    gps.clock = () => cachedAt + sinceCached(count++);
    await expectPhoneTimeThroughout();
    expect(facts()).toMatchObject({ lat: null, noGpsReason: 'tooOld' });
  });

  test('is 19 years slow, whose position still counts', async () => {
    gps.clock = () => trueTime() - GPS_ROLLOVER;
    await expectPhoneTimeThroughout();
    expect(facts()).toMatchObject(truly({ timeReference: null }));
  });

  (isIos ? test.skip : test)('is mocked', async () => {
    Object.assign(gps, { mocked: true, clock: () => trueTime() + HOUR });
    await expectPhoneTimeThroughout();
  });

  test('repeated it while it was still wrong', async () => {
    gps.clock = () => Date.now();
    setPhoneClock(-2 * HOUR);
    await listenFor(3500);
    setPhoneClock(0);
    await pass(1500);
    expect(facts()).toMatchObject(truly({ wrongClockAt: null }));

    setPhoneClock(-2 * HOUR);
    await pass(6000);
    release();
    setPhoneClock(0);
    expect(facts()).toMatchObject(byPhone());
  });
});

describe('once the server was heard', () => {
  test('its clock stands above the receiver’s', async () => {
    gps.clock = () => Date.now();
    await fetchChanges(http, '');
    await listenFor(0);
    expect(facts()).toMatchObject(byPhone({ timeReference: 'server' }));
    setPhoneClock(-2 * HOUR);
    await pass(2 * MINUTE);
    expect(facts()).toMatchObject(byReference('server'));
  });

  test('the first fix counts under a wrong clock', async () => {
    setPhoneClock(2 * HOUR);
    await fetchChanges(http, '');
    await listenFor(0);
    expect(facts()).toMatchObject(byReference('server'));
  });

  const leaveAndReturn = () => ['background', 'active'].forEach(setAppState);

  test('it is forgotten in the background', async () => {
    await fetchChanges(http, '');
    leaveAndReturn();
    expect(facts().timeReference).toBeNull();
  });

  test.each([
    ['waited while the app was away', leaveAndReturn],
    ['took too long', () => jest.advanceTimersByTime(11_000)],
  ])('an answer that %s is not used', async (_, meanwhile) => {
    backend.clock = () => [trueTime(), meanwhile()][0];
    await fetchChanges(http, '');
    expect(facts().timeReference).toBeNull();
  });
});

test('the camera says how wrong the clock is, and the shot has the true time', async () => {
  setPhoneClock(-2 * HOUR);
  await atCamera();
  await pass(5000);
  await see('Clock is 2 h slow — using GPS time');
  await see('GPS ±8 m');
  const expected = byReference('gps');
  await tap('Shutter');
  const [photo] = await stampedPhotos(1);
  expect(photo).toMatchObject(expected);
  expect(stampLines(photo)[0]).toBe('2027-01-06 14:03:32 UTC+05:45 · GPS time');
  await expectWhole(photo, photo);
  expect(backend.requests).toEqual([]);
});

test('with no reference, a clock earlier than the build stamps no time', async () => {
  gps.position = null;
  setPhoneClock(-12 * YEAR);
  await atCamera();
  await see('Clock is at least 9 years slow — correct it to stamp a time');
  const wrongClockAt = Date.now();
  await tap('Shutter');
  const [photo] = await stampedPhotos(1);
  expect(stampLines(photo)).toEqual(['No time', 'No GPS']);
  await expectWhole(photo, { ...photo, takenAt: null, wrongClockAt });
});
