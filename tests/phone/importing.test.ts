import { withExif } from '@/core/exif/write';
import { importFromLibrary } from '@/src/services/photos/importPhotos';
import { listPhotos } from '@/src/services/photos/photos';
import { eraseDevice } from '@/src/services/settings/erase';
import { finishLaunch, openStore } from '@/src/services/store/launch';
import { scene } from '../support/scenes';
import { container } from './fakes/container';
import { memory } from './fakes/manipulator';
import { isIos, phone } from './fakes/phone';
import { library } from './fakes/picker';
import { captures } from './fakes/viewShot';
import { factsOf, launch, namedJob, quit, whenIdle } from './support/pipeline';
import { copyOf, decode, expectWhole, quartersOf, UPRIGHT } from './support/pixels';

const SIZE = { width: 640, height: 480 };
const picture = (size = SIZE) => scene({ kind: 'quarters', ...size });

async function takenAt(place) {
  const bytes = withExif(await picture().jpeg().toBuffer(), { ...factsOf(), ...place }, SIZE);
  return { name: 'site.jpg', bytes, place };
}

async function importing(selection) {
  library.selection = selection;
  const store = await launch();
  const outcome = await importFromLibrary(store, { jobId: await namedJob(store), phase: 'after' });
  return { ...outcome, store, rows: await whenIdle(store) };
}

test('the position comes from the file in every hemisphere, however the picker signs it', async () => {
  const places = [1, -1].flatMap((north) =>
    [1, -1].map((east) => ({ lat: north * 33.5, lng: east * 70.25 })),
  );
  const { rows } = await importing(await Promise.all(places.map(takenAt)));
  for (const [index, place] of places.entries())
    await expectWhole(rows[index], {
      ...place,
      source: 'library',
      localTime: '2027-01-06T14:03:27',
      offsetMinutes: 345,
    });
  expect(captures.texts[3][1]).toBe('-33.50000, -70.25000 · Imported');
});

test('a position that the picker blanked is no position', async () => {
  const { rows } = await importing([await takenAt({ lat: 0, lng: 0 })]);
  expect(rows).toMatchObject([{ state: 'ready', lat: null, lng: null }]);
});

test('a transparent PNG under a JPEG’s name turns white', async () => {
  const bytes = await picture().ensureAlpha(0).png().toBuffer();
  const { rows } = await importing([{ name: 'plan.jpeg', bytes }]);
  expect(quartersOf(await decode(copyOf(rows[0], 'original')))).toEqual(Array(4).fill('white'));
});

test('metadata in encodings that the phone’s TextDecoder lacks does not stop an import', async () => {
  expect(() => new TextDecoder('utf-16')).toThrow();
  const exif = { IFD0: { XPTitle: 'Küche' }, IFD2: { DateTimeOriginal: '2026:05:04 03:02:01' } };
  const selection = await Promise.all(
    ['jpeg', 'png', 'webp'].map(async (format) => ({
      name: format,
      bytes: await picture().withExif(exif).toFormat(format).toBuffer(),
    })),
  );
  const { rows } = await importing(selection);
  expect(rows).toMatchObject(
    Array(3).fill({ state: 'ready', localTime: '2026-05-04T03:02:01', offsetMinutes: null }),
  );
  for (const photo of rows) expect(quartersOf(await decode(copyOf(photo, 'stamped')))).toEqual(UPRIGHT);
});

test('unreadable files are named and skipped, and no temporary file stays', async () => {
  const { added, skipped } = await importing([
    { name: 'empty.jpg', bytes: '' },
    await takenAt({ lat: 1, lng: 2 }),
    { name: 'notes.jpg', bytes: 'Not a picture at all' },
  ]);
  expect(added).toBe(1);
  expect(skipped).toEqual([
    'empty.jpg: The file is empty.',
    expect.stringMatching(/^notes.jpg: The file is not a/),
  ]);
  expect(container.filesIn(container.cache())).toEqual([]);
});

const callsOf = (name) => phone.steps.filter((step) => step === name).length;

test('a photo is decoded once, and its stamped copy once', async () => {
  await importing([
    { name: 'site.jpg', bytes: await picture({ width: 600, height: 480 }).jpeg().toBuffer() },
  ]);
  // The original, three small copies and three samples for the checks.
  expect(['decode', 'capture', 'encode'].map(callsOf)).toEqual([2, 1, 7]);
});

test('a 108-megapixel photo is never held whole, and no copy of it outlasts Delete all data', async () => {
  const bytes = await picture({ width: 12_000, height: 9000 }).jpeg({ optimiseCoding: false }).toBuffer();
  const { rows, store } = await importing([{ name: 'large.jpg', bytes }]);
  expect(rows).toMatchObject([{ state: 'ready', width: 2560, height: 1920 }]);
  expect(quartersOf(await decode(copyOf(rows[0], 'stamped')))).toEqual(UPRIGHT);
  expect(memory).toMatchObject({ mostFullSize: 0, held: { size: 0 } });
  await eraseDevice(store);
  expect(container.filesIn(container.cache())).toEqual([]);
});

test('an import that a restart interrupts keeps its facts and its source’s tags', async () => {
  const exif = { IFD0: { Make: 'Lens & Co' }, IFD2: { DateTimeOriginal: '2026:05:04 03:02:01' } };
  library.selection = [{ name: 'site.jpg', bytes: await picture().withExif(exif).jpeg().toBuffer() }];
  const first = await openStore();
  await importFromLibrary(first, { jobId: await namedJob(first), phase: 'after' });
  await quit();
  const [photo] = await whenIdle(await launch());
  await expectWhole(photo, { localTime: '2026-05-04T03:02:01', offsetMinutes: null, lat: null, lng: null });
  expect(copyOf(photo, 'original').includes('Lens & Co')).toBe(true);
});

test('wherever the app ends in an import, the next launch names each photo that did not arrive, once', async () => {
  const bytes = await picture({ width: 80, height: 60 }).jpeg().toBuffer();
  const names = ['a.jpg', 'b.jpg', 'c.jpg'];
  library.selection = names.map((name) => ({ name, bytes }));
  const counts = new Set();
  for (let commits = 1; !counts.has(names.length); commits++) {
    const first = await openStore();
    const jobId = await namedJob(first);
    let left = commits;
    let isReading = false;
    phone.fault = (step) => {
      isReading ||= step.startsWith('read');
      return isReading && /commit/i.test(step) && --left === 0 && 'crash';
    };
    await importFromLibrary(first, { jobId, phase: 'after' });
    await quit();

    const store = await openStore();
    const added = (await listPhotos(store, jobId)).length;
    const lost = names.slice(added);
    const message = new RegExp(
      `^${lost.length} After photos? did not reach Harbour Cafe.*: ${lost.join(', ')}.$`,
    );
    expect(await finishLaunch(store)).toEqual(
      lost.length > 0 ? [{ added, skipped: [expect.stringMatching(message)] }] : [],
    );
    expect(await finishLaunch(store)).toEqual([]);
    counts.add(added);
    await quit();
  }
  expect([...counts]).toEqual([0, 1, 2, 3]);
});

test('a batch that the picker rejects says so', async () => {
  await expect(importing(new Error('Cannot load representation'))).rejects.toThrow(/none was added/);
});

test('a selection that outlived the app on Android joins its strip, once', async () => {
  library.selection = new Promise(() => {});
  const first = await launch();
  const jobId = await namedJob(first);
  void importFromLibrary(first, { jobId, phase: 'after' });
  await phone.rest();
  await quit();

  library.pending = [await takenAt({ lat: 1, lng: 2 })];
  const store = await launch();
  await finishLaunch(store);
  expect(await finishLaunch(store)).toEqual([]);
  expect(await whenIdle(store)).toMatchObject(
    isIos ? [] : [{ jobId, phase: 'after', state: 'ready', lat: 1 }],
  );
});

test('the tidying after launch leaves alone what a picker has just handed over', async () => {
  const store = await launch();
  container.temporary('ImagePicker', 'jpeg', 'picked');
  await finishLaunch(store);
  expect(container.filesIn(container.cache())).toHaveLength(1);
});
