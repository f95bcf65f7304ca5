import { randomBytes } from 'node:crypto';
import { unzipSync } from 'fflate';

import { deleteJob } from '@/src/services/jobs/jobs';
import { deletePhoto, setCaption } from '@/src/services/photos/editPhoto';
import { shareJobPhotos, shareOnePhoto } from '@/src/services/photos/sharePhotos';
import { shareArchive } from '@/src/services/sharing/shareFiles';
import { openStore } from '@/src/services/store/launch';
import { CancelledError, errorMessage } from '@/src/utils/errors';
import { findJob } from '../support/jobs';
import { sha256 } from '../support/sha256';
import { disk } from './fakes/fileSystem';
import { phone } from './fakes/phone';
import { sheet } from './fakes/sharing';
import { factsOf, launchWithPhoto, namedJob, shoot, whenIdle } from './support/pipeline';
import { copyOf } from './support/pixels';

const shareAll = async (store, jobId, options) => shareJobPhotos(store, await findJob(store, jobId), options);

async function expectNothingShared(store, jobId) {
  expect([sheet.shared, await store.files.list('scratch'), disk.openHandles]).toEqual([[], [], 0]);
  expect((await findJob(store, jobId))?.status ?? 'draft').toBe('draft');
}

test('the photos go out as one ZIP, in strip order with their originals and two lists', async () => {
  const { store, jobId } = await launchWithPhoto();
  await shoot(store, jobId, factsOf(1), 'after');
  await shoot(store, jobId, factsOf(2), 'before');
  const rows = await whenIdle(store);
  await setCaption(store, rows[0].id, '=SUM(A1), "Küche"\nleft');
  await shareAll(store, jobId);

  const [{ name, mimeType, bytes }] = sheet.shared;
  expect([name, mimeType]).toEqual([
    expect.stringMatching(/^Harbour Cafe [\d-]{10} photos\.zip$/),
    'application/zip',
  ]);
  const { SHA256SUMS: sums, 'photos.csv': csv, ...images } = unzipSync(bytes);
  const entries = Object.entries(images).map(([entry, data]) => [
    entry,
    Buffer.from(data).toString('base64'),
  ]);
  expect(entries).toEqual(
    ['before-01.jpg', 'after-01.jpg', 'before-02.jpg'].flatMap((entry, index) => [
      [entry, copyOf(rows[index], 'stamped').toString('base64')],
      [`originals/${entry}`, copyOf(rows[index], 'original').toString('base64')],
    ]),
  );
  const [first, after, second] = rows.map((photo) => sha256(copyOf(photo, 'stamped')));
  expect(String(Buffer.from(sums))).toBe(
    `${first}  before-01.jpg\n${second}  before-02.jpg\n${after}  after-01.jpg\n`,
  );
  expect(String(Buffer.from(csv)).split('\r\n').slice(0, 2)).toEqual([
    '\ufeffFile,Phase,Caption,Time,Phone’s clock,Latitude,Longitude,Accuracy,Why no GPS,Job line,Source,SHA-256',
    `before-01.jpg,Before,"'=SUM(A1), ""Küche""\nleft",2027-01-06 14:03:27 UTC+05:45,,-33.86882,151.2093,±8 m,,,Taken in the app,${first}`,
  ]);
  expect(await findJob(store, jobId)).toMatchObject({ status: 'shared' });
});

test('an archive is written as it is read, with at most eight files in memory', async () => {
  const { store, photo } = await launchWithPhoto();
  const entries = Array.from({ length: 20 }, (_, at) => ({ name: `${at}.jpg`, path: photo.localUri }));
  phone.steps = [];
  await shareArchive(store, entries, { subject: 'Many', date: 0, suffix: 'photos' });

  expect(Object.keys(unzipSync(sheet.shared[0].bytes))).toEqual(entries.map(({ name }) => name));
  const traffic = phone.steps
    .map((step) => step.split(' ')[0])
    .filter((verb) => verb === 'read' || verb === 'write');
  expect(traffic.join(' ')).toMatch(/^((read ){8}(write ){16,}){2}(read ){4}(write ?)+$/);
});

test('a large archive is whole, and lets other work run while it is written', async () => {
  const { store } = await launchWithPhoto();
  const bytes = randomBytes(3_000_001);
  await store.files.write('photos/large.jpg', bytes);
  // The clock of a phone that checksums and writes 20 MB a second.
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => disk.bytesWritten / 20_000);
  const turns = [performance.now()];
  let next = setTimeout(function takeTurn() {
    turns.push(performance.now());
    next = setTimeout(takeTurn);
  });
  const entries = ['a.jpg', 'b.jpg'].map((name) => ({ name, path: 'photos/large.jpg' }));
  await shareArchive(store, entries, { subject: 'Large', date: 0, suffix: 'photos' });
  turns.push(performance.now());
  clearTimeout(next);
  clock.mockRestore();

  expect(turns.filter((time, at) => time - turns[at - 1] > 50)).toEqual([]);
  expect(Object.values(unzipSync(sheet.shared[0].bytes)).map((file) => bytes.equals(file))).toEqual([
    true,
    true,
  ]);
});

test.each([
  ['Café Zoë & Söhne', 'Café Zoë & Söhne'],
  ['مقهى الميناء 港 🔧', 'مقهى الميناء 港 🔧'],
  ['../Unit [4] #2: 100% "done"?', 'Unit 4 2 100 done'],
])('a photo for %s is shared under a name that survives as an address', async (clientName, start) => {
  const { store, jobId, photo } = await launchWithPhoto();
  const job = { id: jobId, clientName, createdAt: new Date(2027, 0, 6, 12).getTime() };
  // The second share replaces the first one's copy.
  for (let time = 0; time < 2; time += 1) await shareOnePhoto(store, job, photo, 0);
  expect(sheet.shared[1].name).toBe(`${start} 2027-01-06 Before photo 1.jpg`);
  expect(sheet.shared[1].bytes.equals(copyOf(photo, 'stamped'))).toBe(true);
  expect(await findJob(store, jobId)).toMatchObject({ status: 'draft' });
});

test('a disk that fills up mid-archive says so, and leaves no part behind', async () => {
  const { store, jobId } = await launchWithPhoto();
  let writes = 0;
  phone.fault = (name) => name.startsWith('write') && ++writes > 3 && 'full';
  expect(await shareAll(store, jobId).catch(errorMessage)).toMatch(/storage is full/);
  await expectNothingShared(store, jobId);
});

test.each([
  ['it is cancelled', ({ cancel }) => cancel(), CancelledError],
  ['its job is deleted', ({ store, jobId }) => deleteJob(store, jobId), CancelledError],
  ['its photo is deleted', ({ store, photo }) => deletePhoto(store, photo.id), 'A photo was deleted'],
])('a ZIP is not shared if %s while it is written', async (_, interrupt, error) => {
  const launched = await launchWithPhoto();
  const controller = new AbortController();
  const onProgress = () => interrupt({ ...launched, cancel: () => controller.abort() });
  const { store, jobId } = launched;
  await expect(shareAll(store, jobId, { onProgress, signal: controller.signal })).rejects.toThrow(error);
  await expectNothingShared(store, jobId);
});

test('a share that waits for a stamp can be cancelled, and sends no empty ZIP if that photo is deleted', async () => {
  const store = await openStore();
  const jobId = await namedJob(store);
  const id = await shoot(store, jobId);
  const controller = new AbortController();
  const cancelling = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(shareAll(store, jobId, cancelling)).rejects.toThrow(CancelledError);
  await expect(shareAll(store, jobId, { onProgress: () => deletePhoto(store, id) })).rejects.toThrow(
    'no photos',
  );
  await expectNothingShared(store, jobId);
});
