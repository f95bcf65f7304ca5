import { retryStamp } from '@/src/services/photos/stampQueue';
import { setAppState } from './fakes/appState';
import { lens } from './fakes/camera';
import { container } from './fakes/container';
import { memory } from './fakes/manipulator';
import { phone } from './fakes/phone';
import { captures } from './fakes/viewShot';
import {
  factsOf,
  launch,
  launchWithPhoto,
  namedJob,
  photoRows,
  quit,
  shoot,
  whenIdle,
} from './support/pipeline';
import { decode, expectWhole, pathsOf, stored } from './support/pixels';
import { holdTime, pass, until } from './support/waiting';

async function shootOne() {
  const store = await launch();
  await shoot(store, await namedJob(store));
  return store;
}

const captureHasBegun = (count = 1) => until(() => expect(captures.texts).toHaveLength(count));

beforeEach(() => holdTime());

test.each([
  ['everything', 'The copy came out blank.'],
  ['photo', 'The copy came out blank.'],
  ['text', 'The copy came out without its stamp.'],
  ['halved', expect.stringMatching(/^The copy came out at 240 × 32\d, not 480 × 640\.$/)],
  ['hang', 'Drawing the stamp took too long.'],
])('a flawed capture (%s) is rejected, the shot is kept, and a retry stamps it', async (flaw, failure) => {
  captures.flaws = [flaw];
  const store = await shootOne();
  await captureHasBegun();
  if (flaw === 'hang') await pass(30_000);
  const [photo] = await whenIdle(store);
  expect(photo).toMatchObject({ state: 'failed', failure });
  expect(await decode(stored(photo.localUri))).toMatchObject({ width: 640, height: 480 });
  expect(memory.held.size).toBe(0);
  expect(container.filesIn(container.cache())).toEqual([]);

  await retryStamp(store, photo.id);
  await expectWhole((await whenIdle(store))[0], factsOf());
});

test.each([
  [1001, 751, { width: 1001, height: 751 }],
  [2560, 500, { width: 2560, height: 720 }],
  [200, 150, { width: 480, height: 224 }],
])(
  'a %d × %d photo is stamped at its exact size, whatever the screen’s density',
  async (width, height, size) => {
    lens.view = { kind: 'quarters', width, height };
    const [photo] = await whenIdle(await shootOne());
    expect(photo).toMatchObject({ state: 'ready', ...size });
    expect(await decode(stored(photo.localUri))).toMatchObject(size);
  },
);

test.each([
  ['white', 700, 500],
  ['dark', 700, 500],
  ['noise', 700, 500],
  ['stripes', 2560, 1200],
  ['dark', 22, 2560],
  ['dark', 130, 2560],
  ['dark', 2560, 21],
])('a %s scene of %d × %d is not taken for a blank capture', async (kind, width, height) => {
  lens.view = { kind, width, height };
  expect(await whenIdle(await shootOne())).toMatchObject([{ state: 'ready' }]);
});

test.each([
  ['as the queue picks the photo', 'sql select "id", "jobId"'],
  ['while the photo is decoded', 'decode'],
])('going to the background %s only puts the stamp off', async (_when, step) => {
  const store = await launch();
  const jobId = await namedJob(store);
  await phone.rest();
  phone.fault = (name) => {
    const isQueued = phone.steps.some((earlier) => earlier.startsWith('sql update "photos"'));
    if (!isQueued || !name.startsWith(step)) return;
    phone.fault = null;
    setAppState('background');
  };
  await shoot(store, jobId);
  await phone.rest();
  await pass(600_000);
  await phone.rest();
  expect(captures.texts).toEqual([]);
  expect(await photoRows(store)).toMatchObject([{ state: 'queued', attempts: 0 }]);

  setAppState('active');
  await expectWhole((await whenIdle(store))[0], factsOf());
});

test('a burst holds one full-size bitmap at a time, and each shot keeps its own facts', async () => {
  lens.view = { kind: 'quarters', width: 700, height: 2700 };
  const store = await launch();
  const jobId = await namedJob(store);
  setAppState('background');
  for (const index of [0, 1, 2]) await shoot(store, jobId, factsOf(index));
  setAppState('active');

  const rows = await whenIdle(store);
  for (const index of [0, 1, 2]) await expectWhole(rows[index], factsOf(index));
  expect(memory).toMatchObject({ mostFullSize: 1, held: { size: 0 } });
  expect(container.filesIn(container.document())).toEqual(pathsOf(rows));
  expect(container.filesIn(container.cache())).toEqual([]);
});

test('a photo that ends the app three times is set aside, with its file', async () => {
  const crashOnCapture = (name) => name === 'capture' && 'crash';
  phone.fault = crashOnCapture;
  await shootOne();
  for (let run = 1; run <= 3; run += 1) {
    await until(() => expect(phone.crashed).toBe(true));
    await quit();
    phone.fault = crashOnCapture;
    if (run < 3) await launch();
  }
  const [photo] = await whenIdle(await launch());
  expect(photo).toMatchObject({ state: 'failed', failure: 'The app closed each time that it tried.' });
  expect(container.filesIn(container.document())).toContain(photo.localUri);
});

test('a photo that ends the app takes none of those beside it', async () => {
  const store = await launch();
  const jobId = await namedJob(store);
  setAppState('background');
  const ids = [];
  for (const index of [0, 1, 2]) ids.push(await shoot(store, jobId, factsOf(index)));
  for (let run = 1; run <= 3; run += 1) {
    await quit();
    setAppState('active');
    phone.fault = (name) => name.includes(`${ids[1]}-original`) && 'crash';
    await launch();
    await until(() => expect(phone.crashed).toBe(true));
  }
  await quit();
  expect((await whenIdle(await launch())).map(({ state }) => state)).toEqual(['ready', 'failed', 'ready']);
});

test('a band with a job line and a time mark is checked line by line', async () => {
  captures.flaws = ['text'];
  const store = await launch();
  const facts = { ...factsOf(), timeReference: 'server', wrongClockAt: 0, jobLine: 'Job: Café Zoë' };
  await shoot(store, await namedJob(store), facts);
  const [{ id, failure }] = await whenIdle(store);
  expect(failure).toBe('The copy came out without its stamp.');
  await retryStamp(store, id);
  await expectWhole((await whenIdle(store))[0], facts);
  expect(captures.texts[1]).toEqual([
    '2027-01-06 14:03:27 UTC+05:45 · Server time',
    '-33.86882, 151.20930',
    'Job: Café Zoë',
  ]);
});

test('finished and waiting photos survive a move of the app’s folder', async () => {
  const { store, jobId } = await launchWithPhoto();
  setAppState('background');
  await shoot(store, jobId, factsOf(1));
  await quit();
  container.move();
  setAppState('active');

  const rows = await whenIdle(await launch());
  for (const index of [0, 1]) await expectWhole(rows[index], factsOf(index));
});
