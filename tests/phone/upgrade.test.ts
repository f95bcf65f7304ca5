import fs from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';

import { stampFactsSchema } from '@/core/stamp/facts';
import { loadSession } from '@/src/services/account/session';
import { listJobs } from '@/src/services/jobs/list';
import { loadPhotoCheck } from '@/src/services/photos/photoCheck';
import { shareReport } from '@/src/services/reports/pdfFile';
import { exportEverything } from '@/src/services/settings/exportData';
import { openStore, finishLaunch } from '@/src/services/store/launch';
import { listVersions } from '@/src/services/sync/versions';
import { fixtureJson, fixturePath } from '../support/fixtures';
import { container } from './fakes/container';
import { phone } from './fakes/phone';
import { sheet } from './fakes/sharing';
import { readEverything } from './support/contents';
import { startStamping, whenIdle } from './support/pipeline';
import { expectWhole, stored } from './support/pixels';
import { holdTime } from './support/waiting';

let store;

async function openFixture(name) {
  holdTime(fixtureJson(name, 'contents.json').savedAt);
  fs.cpSync(fixturePath(name, 'documents'), container.document(), { recursive: true });
  store = await openStore();
  const imports = await finishLaunch(store);
  await phone.rest();
  return imports;
}

describe.each([
  ['app-database-1', ['failed', 'queued', 'ready', 'ready']],
  // One of its queued photos is a shot that a crash left pending.
  ['app-database-2', ['queued', 'queued', 'ready', 'ready', 'ready', 'ready', 'ready']],
  ['app-database-3', ['queued', 'queued', 'ready', 'ready', 'ready']],
  ['app-database-4', ['queued', 'ready', 'ready', 'ready', 'ready']],
])('%s', (name, photoStates) => {
  const documents = fixturePath(name, 'documents');
  const { jobs: savedJobs, profile, preferences } = fixtureJson(name, 'contents.json');
  const saved = { jobs: savedJobs, profile, preferences };
  const savedPhotos = saved.jobs.flatMap(({ photos }) => photos);

  beforeEach(() => openFixture(name));

  test('every record and file is still there', async () => {
    // A launch gives a failed stamp another try.
    const requeued = (photo) =>
      photo.state === 'failed' ? { ...photo, state: 'queued', failure: null } : photo;
    const jobs = saved.jobs.map((job) => ({ ...job, photos: job.photos.map(requeued) }));
    expect(await readEverything(store)).toMatchObject({ ...saved, jobs });
    expect(await listJobs(store, { search: 'zoe', status: null }, 10)).toMatchObject(
      jobs.filter(({ job }) => job.clientName === 'Café Zoë').map(({ job: { id } }) => ({ id })),
    );
    for (const path of container.filesIn(documents))
      expect([path, stored(path).equals(fs.readFileSync(join(documents, path)))]).toEqual([path, true]);
  });

  test('its waiting and failed photos are stamped with the facts that they were saved with, and all have fingerprints', async () => {
    expect(savedPhotos.map(({ state }) => state).sort()).toEqual(photoStates);
    const rows = await whenIdle(startStamping(store));
    for (const photo of savedPhotos)
      await expectWhole(
        rows.find(({ id }) => id === photo.id),
        stampFactsSchema.parse(photo),
      );
  });

  test('its report is still current, and can be shared', async () => {
    const { job, report } = saved.jobs.find(({ hasReport }) => hasReport);
    await shareReport(store, job.id);
    expect(sheet.shared[0].bytes.equals(fs.readFileSync(join(documents, report.pdfUri)))).toBe(true);
  });
});

test('app-database-3 keeps the time at which the server received each photo', async () => {
  await openFixture('app-database-3');
  const { savedAt, jobs } = fixtureJson('app-database-3', 'contents.json');
  const { photos } = jobs.find(({ hasReport }) => hasReport);
  expect(await Promise.all(photos.map(({ id }) => loadPhotoCheck(store, id)))).toEqual(
    photos.map(({ fingerprint }) => ({
      fingerprint,
      isAltered: false,
      receivedAt: expect.closeTo(savedAt, -5),
    })),
  );
});

test('app-database-4 tells of the import that was cut short', async () => {
  expect(await openFixture('app-database-4')).toEqual([
    { added: 0, skipped: [expect.stringContaining('meter.jpg')] },
  ]);
});

describe('the data of release 1.0.0', () => {
  beforeEach(() => openFixture('app-database-2'));

  test('keeps its session and its conflict', async () => {
    const { session, versions } = fixtureJson('app-database-2', 'contents.json');
    expect(versions.map(({ reason }) => reason)).toEqual(['conflict']);
    expect([await loadSession(store), await listVersions(store)]).toMatchObject([session, versions]);
  });

  test('is exported with every record and file of export 1', async () => {
    // A job's folder is named by its date where the test runs.
    const undated = (text) => text.replace(/jobs\/[\d-]{10}/g, 'jobs/');
    function read(zip) {
      const { 'data.json': data, ...files } = unzipSync(zip);
      return {
        data: JSON.parse(undated(Buffer.from(data).toString())),
        files: Object.fromEntries(
          Object.entries(files).map(([name, bytes]) => [
            undated(name),
            Buffer.from(bytes).toString('base64'),
          ]),
        ),
      };
    }
    const frozen = read(fs.readFileSync(fixturePath('export-1/export.zip')));
    expect([frozen.data.jobs.length, Object.keys(frozen.files).length]).toEqual([5, 16]);

    await exportEverything(store);
    expect(read(sheet.shared[0].bytes)).toMatchObject({
      files: frozen.files,
      data: { ...frozen.data, exportedAt: expect.any(String) },
    });
  });
});
