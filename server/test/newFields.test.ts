// A release that adds a field, beside the data, clients and servers that lack it.
import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { PROFILE_ID } from '@/core/wire/sync';
import { fixtureJson, fixturePath } from '@/tests/support/fixtures';
import { edited, jobChange, profileChange } from './support/changes';
import { signIn, signInAsPro } from './support/client';
import { buildNextRelease } from './support/nextRelease';
import { visit } from './support/portal';
import { editAsReleasedClient } from './support/releasedClient';
import { startStandIn } from './support/standIn';

const fixture = 'server-database-0000_first';
const documents = fixturePath('app-database-2/documents');
const { account } = fixtureJson('records-1.0.0/pull.json');
const saved = Object.fromEntries(
  fixtureJson('app-database-2/contents.json').jobs.map((view) => [view.job.clientName, view]),
);
const paid = saved['Harbour Cafe'];
/** The second has a caption that waits to be pushed. */
const [syncedPhoto, pendingPhoto] = paid.photos;

let next;
before(async () => (next = await buildNextRelease()));

/** The released phone, updated to the next release, with its server and another client of its account. */
async function setUp(t, startServer = next.startStandIn) {
  const server = await startServer({ fixture });
  const phone = await next.openDevice(server.url, { now: server.backend.now, documents });
  t.after(() => (phone.close(), server.close()));
  await phone.signIn({ token: fixtureJson(fixture, 'about.json').sessionToken, account });
  const client = await signIn(server, account.email);
  const onServer = async (id) => (await client.pullAll()).find((record) => record.id === id).data;
  return { server, phone, client, onServer };
}

const remarkOn = (phone, table, id) => phone.rows(`select remark from ${table} where id = ?`, id)[0].remark;
const isStale = async ({ store }, jobId) => (await next.loadReportState(store, jobId)).stale;
const pendingOn = (phone) => phone.rows(`select id from syncRecords where state = 'pending'`).length;

test('a missing field reads as its default, and makes no report stale and no record pending', async (t) => {
  const { server, phone } = await setUp(t);
  const { job } = saved['Orchard Lettings'];
  const { snapshot } = (await next.loadReportState(phone.store, job.id)).report;
  assert.deepEqual([snapshot.job.remark, snapshot.profile.remark, snapshot.photos[0].remark], ['', '', '']);
  assert.deepEqual([await isStale(phone, job.id), pendingOn(phone)], [false, 5]);
  await phone.sync();
  assert.deepEqual([await isStale(phone, job.id), pendingOn(phone)], [false, 0]);
  assert.match((await visit(`${server.url}/p/${paid.portal.link.token}`)).html, /Harbour Cafe/);

  await next.updateJob(phone.store, job.id, { remark: 'Side gate' });
  assert.deepEqual([await isStale(phone, job.id), pendingOn(phone)], [true, 1]);
});

test('a released client pulls, edits and pushes a record, and both its edit and the new field survive', async (t) => {
  const { phone, client, onServer } = await setUp(t);
  await next.updateJob(phone.store, paid.job.id, { remark: 'Side gate' });
  await next.saveBusinessProfile(phone.store, { remark: 'Side gate' });
  phone.rows(
    `update photos set remark = 'Side gate', updatedAt = updatedAt + 1 where id = ?`,
    syncedPhoto.id,
  );
  await phone.sync();

  for (const [table, id, field] of [
    ['jobs', paid.job.id, 'notes'],
    ['photos', syncedPhoto.id, 'caption'],
    ['profiles', PROFILE_ID, 'name'],
  ]) {
    assert.equal((await editAsReleasedClient(client, id, { [field]: 'Edited' })).outcome, 'accepted');
    await phone.sync();
    for (const record of [await onServer(id), ...phone.rows(`select * from ${table} where id = ?`, id)])
      assert.deepEqual([record[field], record.remark], ['Edited', 'Side gate'], table);
  }
});

test('a client that knows the field can clear it, and sending its default makes no new version', async (t) => {
  const { client } = await setUp(t);
  const first = jobChange();
  const second = edited(first, { remark: '' });
  const third = edited(second, { remark: 'Side gate' });
  const results = await client.push(first, second, third, edited(third, { remark: '' }));
  const [created, defaulted, filled, cleared] = results.map(({ record }) => record);
  assert.deepEqual(defaulted, created);
  assert.deepEqual([filled.data.remark, cleared.data.remark], ['Side gate', '']);
  assert.match((await client.push(jobChange({ remark: 'x'.repeat(41) })))[0].message, /^data\.remark/);
});

test('a released client’s blank profile does not replace one that has the new field', async (t) => {
  const { client } = await setUp(t);
  await editAsReleasedClient(client, PROFILE_ID, { remark: 'Since 1998' });
  assert.equal((await editAsReleasedClient(client, PROFILE_ID, profileChange().data)).outcome, 'superseded');
});

test('an updated app fetches the values that it pulled past, before it pushes over them', async (t) => {
  const { phone, client, onServer } = await setUp(t);
  for (const id of [paid.job.id, pendingPhoto.id, PROFILE_ID]) {
    const { revision, version } = (await editAsReleasedClient(client, id, { remark: 'Missed' })).record;
    // All that a pull by release 1.0.0 keeps of that change.
    phone.rows('update syncRecords set revision = ?, version = ? where id = ?', revision, version, id);
    phone.rows(
      `update settings set value = json_set(value, '$.cursor', ?) where key = 'session'`,
      revision.toString(36),
    );
  }
  await next.saveBusinessProfile(phone.store, { remark: 'Typed since the update' });

  phone.onReply = async ({ config }) => assert.notEqual(config.params?.since, '');
  await assert.rejects(phone.sync());
  phone.onReply = async () => {};
  await phone.sync();

  const { caption, remark } = await onServer(pendingPhoto.id);
  assert.deepEqual(
    [caption, remark, remarkOn(phone, 'jobs', paid.job.id)],
    ['New trap fitted', 'Missed', 'Missed'],
  );
  assert.equal((await onServer(PROFILE_ID)).remark, 'Typed since the update');

  // It does so once, and from then on a default is the user's own choice.
  await next.updateJob(phone.store, paid.job.id, { remark: '' });
  await phone.sync();
  assert.equal((await onServer(paid.job.id)).remark, '');
});

test('a server that lacks the field erases it from no record or report on the phone', async (t) => {
  const { phone, client, onServer } = await setUp(t, startStandIn);
  const { job, report } = saved['Orchard Lettings'];
  await next.updateJob(phone.store, job.id, { remark: 'Side gate' });
  phone.rows(
    `update reports set snapshot = json_set(snapshot, '$.job.remark', 'Side gate') where id = ?`,
    report.id,
  );
  await phone.sync();
  assert.deepEqual([(await onServer(job.id)).remark, await isStale(phone, job.id)], [undefined, false]);

  await editAsReleasedClient(client, job.id, { notes: 'Edited' });
  await phone.sync();
  assert.deepEqual(phone.rows('select notes, remark from jobs where id = ?', job.id), [
    { notes: 'Edited', remark: 'Side gate' },
  ]);
});

test('one account’s value does not fill a gap in another account’s profile', async (t) => {
  const { server, phone } = await setUp(t);
  await next.saveBusinessProfile(phone.store, { remark: 'Since 1998' });
  const other = await signInAsPro(server);
  await other.push(profileChange({ name: 'Summit Cleaning' }));
  await phone.signIn(other);
  await phone.sync();
  assert.deepEqual(phone.rows('select name, remark from profiles'), [
    { name: 'Summit Cleaning', remark: '' },
  ]);
});

test('the field’s one definition reaches the blank checks and Other versions', async (t) => {
  const phone = await next.openDevice('');
  t.after(phone.close);
  const { store } = phone;
  const [jobId] = [await next.createJob(store, 'USD'), await next.createJob(store, 'USD')];
  await next.updateJob(store, jobId, { remark: 'Side gate' });
  await next.discardBlankNewJobs(store);
  assert.deepEqual(phone.rows('select id from jobs where deletedAt is null'), [{ id: jobId }]);

  const profileIsBlank = async () => (await next.loadReportState(store, jobId)).profileIsBlank;
  assert.deepEqual([(await next.loadProfile(store)).remark, await profileIsBlank()], ['', true]);
  await next.saveBusinessProfile(store, { remark: 'Since 1998' });
  assert.equal(await profileIsBlank(), false);
  assert.deepEqual(next.differingFields(jobChange({ remark: 'Side gate' }), jobChange()), [
    ['Remark', 'Side gate'],
  ]);
});
