import fs from 'node:fs';
import { join } from 'node:path';

import { stampFactsSchema } from '../../core/records';
import { listJobs } from '../../src/services/jobs/list';
import { openStore, tidyAfterLaunch } from '../../src/services/launch';
import { shareReport } from '../../src/services/reports/reports';
import { container } from './fakes/container';
import { sheet } from './fakes/sharing';
import { readEverything } from './support/contents';
import { startStamping, whenIdle } from './support/pipeline';
import { expectWhole, stored } from './support/pixels';

const FIXTURE = join(__dirname, '../fixtures/v1');
const DOCUMENTS = join(FIXTURE, 'documents');
const saved = JSON.parse(fs.readFileSync(join(FIXTURE, 'contents.json'), 'utf8'));
const savedPhotos = saved.jobs.flatMap(({ photos }) => photos);

let store;

beforeEach(async () => {
  fs.cpSync(DOCUMENTS, container.document(), { recursive: true });
  store = await openStore();
  await tidyAfterLaunch(store);
});

test('every record and file saved at schema version 1 is still there', async () => {
  // A launch gives a failed stamp another try.
  const requeued = (photo) =>
    photo.state === 'failed' ? { ...photo, state: 'queued', failure: null } : photo;
  const jobs = saved.jobs.map((job) => ({ ...job, photos: job.photos.map(requeued) }));
  expect(await readEverything(store)).toMatchObject({ ...saved, jobs });
  expect(await listJobs(store, { search: 'zoe', status: null }, 10)).toMatchObject([
    { clientName: 'Café Zoë' },
  ]);
  for (const path of container.filesIn(DOCUMENTS))
    expect([path, stored(path).equals(fs.readFileSync(join(DOCUMENTS, path)))]).toEqual([path, true]);
});

test('its waiting and failed photos are stamped with the facts that they were saved with', async () => {
  expect(savedPhotos.map(({ state }) => state).sort()).toEqual(['failed', 'queued', 'ready', 'ready']);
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
  expect(sheet.shared[0].bytes.equals(fs.readFileSync(join(DOCUMENTS, report.pdfUri)))).toBe(true);
});
