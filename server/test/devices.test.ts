import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { DAY_MS } from '@/core/limits';
import { createJob, deleteJob, markShared, updateJob } from '@/src/services/jobs/jobs';
import { listPhotos } from '@/src/services/photos/photos';
import { loadProfile, saveBusinessProfile } from '@/src/services/settings/profile';
import { photoPath } from '@/src/services/store/paths';
import { purge as purgeDevice } from '@/src/services/store/purge';
import { uploadLocalJobs } from '@/src/services/sync/addToAccount';
import { loadSyncSummary } from '@/src/services/sync/summary';
import { listVersions, restoreVersion } from '@/src/services/sync/versions';
import { findJob } from '@/tests/support/jobs';
import { purge as purgeServer } from '../src/purge';
import { signIn, signInAsPro } from './support/client';
import { deviceOn, pairOn, syncAll } from './support/pair';
import { startStandIn } from './support/standIn';

let server;
before(async () => (server = await startStandIn()));
after(() => server.close());

const pass = (ms) => (server.switches.clockAhead += ms);
const newDevice = () => deviceOn(server);
const pair = () => pairOn(server);
const notesOn = async ({ store }, jobId) => (await findJob(store, jobId))?.notes;
const keptOn = async ({ store }) =>
  (await listVersions(store)).map(({ reason, content }) => [reason, content.data.notes ?? content.data.name]);

test('the later edit wins by the true time, whatever the clocks say, and the loser stays on its device', async () => {
  const { a, b, jobId } = await pair();
  a.clockSkewMs = DAY_MS;
  await updateJob(a.store, jobId, { notes: 'earlier' });
  pass(20_000);
  await updateJob(b.store, jobId, { notes: 'later' });
  pass(20_000);
  await syncAll(b, a);
  assert.deepEqual([await notesOn(a, jobId), await notesOn(b, jobId)], ['later', 'later']);
  assert.deepEqual([await keptOn(a), await keptOn(b)], [[['replaced', 'earlier']], []]);
});

test('a device whose clock is slow does not lose its later edit', async () => {
  const { a, b, jobId } = await pair();
  await updateJob(a.store, jobId, { notes: 'earlier' });
  await a.sync();
  pass(20_000);
  b.clockSkewMs = -DAY_MS;
  await updateJob(b.store, jobId, { notes: 'later' });
  await syncAll(b, a);
  assert.deepEqual([await notesOn(a, jobId), await keptOn(a)], ['later', [['replaced', 'earlier']]]);
});

test('sharing a job on one device does not undo an edit on another', async () => {
  const { a, b, jobId } = await pair();
  await updateJob(a.store, jobId, { notes: 'edited' });
  pass(20_000);
  await markShared(b.store, jobId);
  await syncAll(a, b, a);
  for (const device of [a, b]) {
    const { notes, status } = await findJob(device.store, jobId);
    assert.deepEqual([notes, status, await keptOn(device)], ['edited', 'shared', []]);
  }
});

test('an edit made during a push stays pending, and a lost reply makes no conflict', async () => {
  const { a, b, jobId } = await pair();
  await updateJob(a.store, jobId, { notes: 'one' });
  a.onReply = async ({ config }) =>
    config.url === '/sync/push' && updateJob(a.store, jobId, { notes: 'two' });
  await a.sync();
  assert.equal((await findJob(a.store, jobId)).syncState, 'pending');
  a.onReply = async ({ config }) => assert.notEqual(config.url, '/sync/push');
  await assert.rejects(a.sync());
  a.onReply = async () => {};
  await updateJob(a.store, jobId, { notes: 'three' });
  await syncAll(a, b);
  assert.deepEqual([await notesOn(b, jobId), await keptOn(a)], ['three', []]);
});

test('text that arrives under a field while the user types in it is kept', async () => {
  const { a, b, jobId } = await pair();
  await updateJob(b.store, jobId, { notes: 'from the other device' });
  await syncAll(b, a);
  await updateJob(a.store, jobId, { address: '12 Quay Street' }, { address: '' });
  assert.deepEqual(await keptOn(a), []);
  await updateJob(a.store, jobId, { notes: 'start, and more' }, { notes: 'start' });
  assert.deepEqual(await keptOn(a), [['replaced', 'from the other device']]);
});

test('photos taken for a job that another device deleted come back with it', async () => {
  const { a, b, jobId } = await pair();
  await deleteJob(a.store, jobId);
  await b.addPhoto(jobId);
  await syncAll(a, b);
  assert.deepEqual([await notesOn(b, jobId), await keptOn(b)], [undefined, [['deleted', 'start']]]);
  await restoreVersion(b.store, (await listVersions(b.store))[0].id);
  await syncAll(b, a);
  assert.deepEqual([await notesOn(a, jobId), (await listPhotos(a.store, jobId)).length], ['start', 1]);
});

test('a job that a new device first pulls as deleted is synced there once it is restored', async () => {
  const { a, b, jobId, client } = await pair();
  await deleteJob(a.store, jobId);
  const late = await newDevice();
  await late.signIn(await signIn(server, client.email));
  await syncAll(a, b, late);
  await restoreVersion(b.store, (await listVersions(b.store))[0].id);
  await syncAll(b, late);
  assert.equal((await findJob(late.store, jobId)).syncState, 'synced');
});

test('a device that was long offline cannot bring a purged job back, but keeps its own edit', async () => {
  const { a, b, jobId, client } = await pair();
  await deleteJob(a.store, jobId);
  await a.sync();
  pass(31 * DAY_MS);
  await purgeServer(server.backend);
  await updateJob(b.store, jobId, { notes: 'late' });
  await b.sync();
  assert.deepEqual([await notesOn(b, jobId), await keptOn(b)], [undefined, [['replaced', 'late']]]);

  await restoreVersion(b.store, (await listVersions(b.store))[0].id);
  await b.sync();
  const { notes, syncState } = await findJob(b.store, jobId);
  assert.deepEqual([notes, syncState], ['late', 'localOnly']);
  assert.deepEqual(
    (await client.pullAll()).map(({ data }) => data),
    [null],
  );
});

test('a deletion still reaches the server after the device has purged the job', async () => {
  const { a, b, jobId } = await pair();
  await deleteJob(a.store, jobId);
  pass(31 * DAY_MS);
  await purgeDevice(a.store);
  assert.deepEqual(a.rows('select id from jobs'), []);
  await syncAll(a, b);
  assert.equal(await notesOn(b, jobId), undefined);
});

test('sync drops no photo to meet the cap, and one with a lost file holds up no other', async () => {
  const { a, b, jobId } = await pair();
  for (let count = 0; count < 51; count++) for (const device of [a, b]) await device.addPhoto(jobId);
  a.stored.delete(photoPath(await a.addPhoto(jobId), 'original'));
  await syncAll(a, b, a);
  assert.deepEqual(
    [(await listPhotos(a.store, jobId)).length, (await listPhotos(b.store, jobId)).length],
    [103, 102],
  );
  assert.match((await loadSyncSummary(a.store)).failure, /missing from this device/);
});

test('records are never pushed to another account', async () => {
  const { a, jobId, client } = await pair();
  await saveBusinessProfile(a.store, { name: 'Quay Plumbing' });
  await a.sync();
  const other = await signInAsPro(server);
  await a.signIn(other);
  await updateJob(a.store, jobId, { notes: 'for the first account' });
  await a.addPhoto(jobId);
  await uploadLocalJobs(a.store, other.account.userId);
  await a.sync();
  assert.deepEqual(await other.pullAll(), []);

  await a.signIn(client);
  await a.sync();
  assert.deepEqual((await client.pullAll()).map(({ kind }) => kind).sort(), ['job', 'photo', 'profile']);
});

test('a blank profile never overwrites a filled one', async () => {
  const { a, b } = await pair();
  await saveBusinessProfile(a.store, { name: 'Quay Plumbing' });
  await a.sync();
  pass(20_000);
  await saveBusinessProfile(b.store, { name: ' ' });
  await syncAll(b, a);
  assert.deepEqual(
    [(await loadProfile(a.store)).name, (await loadProfile(b.store)).name],
    ['Quay Plumbing', 'Quay Plumbing'],
  );
});

test('after a lapse a device still reads and deletes, and its edits wait for the renewal', async () => {
  const { a, b, jobId, client } = await pair();
  const second = await createJob(a.store, 'USD');
  await updateJob(a.store, second, { notes: 'second' });
  await a.sync();
  await server.backend.db.execute(
    `update accounts set pro_expires_at = 1 where id = '${client.account.userId}'`,
  );

  await updateJob(b.store, jobId, { notes: 'waiting' });
  await b.sync();
  assert.equal(await notesOn(b, second), 'second');
  await deleteJob(b.store, second);
  await syncAll(b, a);
  assert.deepEqual([await notesOn(a, jobId), await notesOn(a, second)], ['start', undefined]);
  await client.buy();
  await syncAll(b, a);
  assert.equal(await notesOn(a, jobId), 'waiting');
});
