import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { deleteJob, updateJob } from '@/src/services/jobs/jobs';
import { loadPortal, queuePublish } from '@/src/services/portal/portal';
import { queueRevocation } from '@/src/services/portal/revocations';
import { photoPath } from '@/src/services/store/paths';
import { listVersions } from '@/src/services/sync/versions';
import { findJob } from '@/tests/support/jobs';
import { startSession } from '../src/auth/sessions';
import { backUp } from './support/backup';
import { postForm } from './support/client';
import { openDevice } from './support/device';
import { payableJob, pulled, visit } from './support/portal';
import { startStandIn } from './support/standIn';

let server;
before(async () => (server = await startStandIn()));
after(() => server.close());

const pass = (ms) => (server.switches.clockAhead += ms);
const statusOf = async ({ url }) => (await visit(url)).status;

async function syncAll(...devices) {
  for (const device of devices) await device.sync();
}

/** Two devices that hold one published job, and a backup of that moment. `restore` goes back to it. */
async function backedUp(t) {
  const published = await payableJob(server);
  const [a, b] = await Promise.all([1, 2].map(() => openDevice(server.url, { now: server.backend.now })));
  for (const device of [a, b]) {
    t.after(device.close);
    await device.signIn(await startSession(server.backend, published.client.email));
    await device.sync();
  }
  const putBack = await backUp(server);
  pass(60_000);
  const restore = () => (pass(60_000), putBack());
  return { ...published, jobId: published.job.id, a, b, restore };
}

test('a restored server gets back the jobs, edits and photos that came after its backup', async (t) => {
  const { client, jobId, a, restore } = await backedUp(t);
  const later = await client.seedReport({ job: { clientName: 'Later' } });
  await updateJob(a.store, jobId, { notes: 'after the backup' });
  await a.addPhoto(jobId);
  await a.sync();
  const contents = async () =>
    (await client.pullAll()).map(({ id, data }) => JSON.stringify([id, data])).sort();
  const whole = await contents();

  await restore();
  assert.notDeepEqual(await contents(), whole);
  await a.sync();
  assert.deepEqual(await contents(), whole);
  assert.equal((await findJob(a.store, later.job.id)).syncState, 'synced');
  assert.deepEqual(await listVersions(a.store), []);
});

test('a lost edit is kept when another device has changed the job since the restore', async (t) => {
  const { jobId, a, b, restore } = await backedUp(t);
  await updateJob(a.store, jobId, { notes: 'lost' });
  await a.sync();
  await restore();
  await updateJob(b.store, jobId, { notes: 'since' });
  await syncAll(b, a);
  assert.equal((await findJob(a.store, jobId)).notes, 'since');
  assert.deepEqual(
    (await listVersions(a.store)).map(({ content }) => content.data.notes),
    ['lost'],
  );
});

test('a device that never fetched a lost photo gets it once its author has sent it again', async (t) => {
  const { jobId, a, b, restore } = await backedUp(t);
  const photoId = await a.addPhoto(jobId);
  await syncAll(a, b);
  b.stored.delete(photoPath(photoId, 'stamped'));
  await restore();
  await syncAll(b, a, b);
  assert.ok(b.stored.has(photoPath(photoId, 'stamped')));
  assert.equal((await findJob(b.store, jobId)).syncState, 'synced');
});

for (const [cause, end] of [
  ['was revoked', ({ a, jobId }) => queueRevocation(a.store, jobId)],
  ['lost its job', ({ a, jobId }) => deleteJob(a.store, jobId)],
  [
    'was paid through',
    async ({ link }) => {
      const { headers } = await postForm(`${link.url}/pay`, { shown: '8000 USD' });
      await postForm(headers.get('location'), { action: 'pay' });
    },
  ],
]) {
  test(`a link that ${cause} after the backup is ended at the next sync`, async (t) => {
    const setting = await backedUp(t);
    const { a, link, restore } = setting;
    await end(setting);
    await syncAll(a, a);
    await restore();
    assert.equal(await statusOf(link), 200);
    await a.sync();
    assert.equal(await statusOf(link), 404);
  });
}

test('a link that was only viewed stays, and one made after the backup is no longer shown', async (t) => {
  const { client, jobId, link, a, restore } = await backedUp(t);
  const later = await client.seedReport();
  await visit(link.url);
  await a.sync();
  await queuePublish(a.store, a.accountId, later.job.id, later.report.id);
  await a.sync();
  await restore();
  await a.sync();
  assert.equal((await loadPortal(a.store, later.job.id)).link, null);
  assert.deepEqual([(await loadPortal(a.store, jobId)).link], await pulled(client, 'link'));
  assert.equal(await statusOf(link), 200);
});

test('a mere restart makes no device send anything', async (t) => {
  const { jobId, a, b } = await backedUp(t);
  server.backend.startedAt = server.backend.now();
  await updateJob(a.store, jobId, { notes: 'after the restart' });
  await a.sync();
  const calls = [];
  b.onReply = async ({ config }) => calls.push(config.url);
  await syncAll(b, b);
  assert.deepEqual(calls, ['/sync/pull', '/sync/pull']);
});
