import { DELETED_RETENTION_MS } from '@/core/limits';
import { jobs, reports } from '@/src/services/database/schema';
import { deleteJob } from '@/src/services/jobs/jobs';
import { deletePhoto } from '@/src/services/photos/editPhoto';
import { eraseDevice } from '@/src/services/settings/erase';
import { loadProfile, saveBusinessProfile } from '@/src/services/settings/profile';
import { openStore, finishLaunch } from '@/src/services/store/launch';
import { incomingPath, logoPath, reportPath, scratchPath } from '@/src/services/store/paths';
import { purge } from '@/src/services/store/purge';
import { container } from './fakes/container';
import { phone } from './fakes/phone';
import { captures } from './fakes/viewShot';
import { factsOf, launchWithPhoto, photoRows, quit, shoot, whenIdle } from './support/pipeline';
import { pathsOf } from './support/pixels';
import { holdTime } from './support/waiting';

const BYTES = Uint8Array.of(1, 2, 3);
const files = () => container.filesIn(container.document());
const rowsOf = (store, table) => store.database.read((db) => db.select().from(table));

async function addReport(store, jobId, changes = {}) {
  const id = store.newId();
  const pdfUri = reportPath(id);
  const row = {
    id,
    jobId,
    pdfUri,
    generatedAt: 1,
    updatedAt: 1,
    photoIds: [],
    profileSnapshot: {},
    snapshot: {},
  };
  await store.files.write(pdfUri, BYTES);
  await store.database.write((db) => db.insert(reports).values({ ...row, ...changes }));
  return pdfUri;
}

beforeEach(() => holdTime());

test('a deleted job keeps its files for exactly 30 days', async () => {
  const { store, jobId } = await launchWithPhoto();
  await addReport(store, jobId);
  const before = files();
  await deleteJob(store, jobId);

  jest.setSystemTime(Date.now() + DELETED_RETENTION_MS);
  await purge(store);
  expect(files()).toEqual(before);
  jest.setSystemTime(Date.now() + 1);
  await purge(store);
  expect([files(), await rowsOf(store, jobs), await photoRows(store), await rowsOf(store, reports)]).toEqual([
    [],
    [],
    [],
    [],
  ]);
});

test('a deleted photo and a superseded report go, and the rest of their job stays', async () => {
  const { store, jobId, photo } = await launchWithPhoto();
  await deletePhoto(store, await shoot(store, jobId, factsOf(1)));
  await whenIdle(store);
  await addReport(store, jobId, { deletedAt: Date.now() + DELETED_RETENTION_MS });
  const current = await addReport(store, jobId);

  jest.setSystemTime(Date.now() + DELETED_RETENTION_MS + 1);
  await purge(store);
  expect(files()).toEqual([...pathsOf([photo]), current]);
  expect(await photoRows(store)).toEqual([photo]);
});

test('a launch removes temporary files and unused logos, and never a shot', async () => {
  const { store, jobId, photo } = await launchWithPhoto();
  captures.flaws = ['everything'];
  await shoot(store, jobId, factsOf(1));
  await whenIdle(store);
  await addReport(store, jobId, { profileSnapshot: { logoName: 'printed.png' } });
  await saveBusinessProfile(store, { logoUri: logoPath('current.png') });
  for (const path of [logoPath('current.png'), logoPath('printed.png'), incomingPath('unknown')])
    await store.files.write(path, BYTES);
  const needed = files();
  for (const path of [logoPath('former.png'), scratchPath('shared.zip'), incomingPath(photo.id)])
    await store.files.write(path, BYTES);
  for (const folder of ['Camera', 'ImageManipulator', 'ImagePicker', 'Print'])
    container.temporary(folder, 'jpg', BYTES);

  await quit();
  jest.setSystemTime(Date.now() + 12 * DELETED_RETENTION_MS);
  await finishLaunch(await openStore());
  expect(files()).toEqual(needed);
  expect(container.filesIn(container.cache())).toEqual([expect.stringMatching(/^Camera/)]);
});

test('an erase that is interrupted at any step has, after a restart, taken everything or nothing', async () => {
  const outcomes = [];
  for (let step = 0, finished = false; !finished; step += 1) {
    phone.reset();
    const { store, jobId } = await launchWithPhoto();
    await addReport(store, jobId);
    await saveBusinessProfile(store, { name: 'Northside Plumbing' });
    await phone.rest();
    const contents = async (from) => [
      files(),
      await rowsOf(from, jobs),
      await photoRows(from),
      (await loadProfile(from)).name,
    ];
    const before = await contents(store);

    phone.steps = [];
    phone.fault = (_name, index) => index === step && 'crash';
    finished = await eraseDevice(store).then(
      () => true,
      () => false,
    );
    await quit();
    const after = await contents(await openStore());
    const erased = after[1].length === 0;
    expect(after).toEqual(erased ? [[], [], [], ''] : before);
    outcomes.push(erased ? 'erased' : 'kept');
    await quit();
  }
  expect(outcomes.join(' ')).toMatch(/^(kept )+(erased ?){3,}$/);
});
