import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { after, before, test } from 'node:test';

import { sql } from 'drizzle-orm';

import { DAY_MS, MAX_MEDIA_BYTES, MAX_PUSH_BYTES, MAX_PUSH_RECORDS, PULL_PAGE_RECORDS } from '@/core/limits';
import { photoKey, reportKey } from '@/core/wire/media';
import { mediaPath } from '../src/media/disk';
import { purge } from '../src/purge';
import { bytesFor, deleted, edited, jobChange, photoChange, profileChange } from './support/changes';
import { clientFor, signIn, signInAsPro } from './support/client';
import { startStandIn, TEST_DATABASE_URL } from './support/standIn';

const OPEN_ROUTES =
  /^\/(health$|privacy$|delete-account|auth\/|assets\/|p\/|sandbox\/|payments\/(callback|onboarded)$)/;
const routes = [];
let server;
before(async () => {
  server = await startStandIn({
    env: { STORAGE_GB: '0.001' },
    prepare: (app) => app.addHook('onRoute', (route) => void routes.push(route)),
  });
});
after(() => server.close());

const guarded = () => routes.filter(({ method, url }) => method !== 'HEAD' && !OPEN_ROUTES.test(url));
const outcomes = (results) => results.map(({ outcome }) => outcome);
const isOnDisk = ({ account }, key) => existsSync(mediaPath(server.backend.config, account.userId, key));
const publish = (client, { job, report }) =>
  client.succeed('POST', '/portal-links', { jobId: job.id, reportId: report.id, expiresInDays: null });

test('every route that is not public needs a session', async () => {
  assert.ok(guarded().length >= 12);
  for (const { method, url } of guarded())
    for (const token of [undefined, 'unknown'])
      assert.equal((await clientFor(server.url, token).call(method, url)).status, 401, `${method} ${url}`);
});

test('no route lets another account read or change anything', async () => {
  const owner = await signInAsPro(server);
  const seeded = await owner.seedReport();
  const link = await publish(owner, seeded);
  const key = reportKey(seeded.report.id);
  const records = await owner.pullAll();
  const other = await signInAsPro(server);
  const calls = {
    'GET /sync/pull': async () => assert.deepEqual(await other.pullAll(), []),
    'GET /media/:remoteKey': () => assert.rejects(other.succeed('GET', `/media/${key}`), /404/),
    'PUT /media/:remoteKey': async () =>
      assert.equal((await other.upload(key, bytesFor('other.pdf'))).status, 204),
    'POST /portal-links': () => assert.rejects(publish(other, seeded), /: 40\d/),
    'DELETE /portal-links/:id': () =>
      assert.rejects(other.succeed('DELETE', `/portal-links/${link.id}`), /404/),
    'POST /sync/push': () => other.push(edited(seeded.job, { notes: 'Other' }), deleted(seeded.photos[0])),
    'POST /account/purchase': async () => {
      const purchase = ['POST', '/account/purchase', { receipt: `test:monthly:${randomUUID()}` }];
      await owner.succeed(...purchase);
      await assert.rejects(other.succeed(...purchase), /409/);
    },
    'POST /payments/onboarding': () => other.succeed('POST', '/payments/onboarding'),
    'PUT /payments/tips': () => other.succeed('PUT', '/payments/tips', { tipsEnabled: false }),
    'GET /payments/status': async () =>
      assert.equal((await other.succeed('GET', '/payments/status')).status, 'pending'),
    'DELETE /account/session': async () =>
      (await signIn(server, other.email)).succeed('DELETE', '/account/session'),
    'DELETE /account': () => other.succeed('DELETE', '/account'),
  };
  const names = guarded().map(({ method, url }) => `${method} ${url}`);
  assert.deepEqual(Object.keys(calls).sort(), names.sort());
  for (const call of Object.values(calls)) await call();
  assert.deepEqual(await owner.pullAll(), records);
  assert.deepEqual(await owner.succeed('GET', `/media/${key}`), bytesFor(key));
  const { status, tipsEnabled } = await owner.succeed('GET', '/payments/status');
  assert.deepEqual([status, tipsEnabled], ['none', true]);
});

test('pulls are paged, and a repeated push changes nothing', async () => {
  const client = await signInAsPro(server);
  const jobs = Array.from({ length: PULL_PAGE_RECORDS + 1 }, () => jobChange());
  for (let at = 0; at < jobs.length; at += MAX_PUSH_RECORDS)
    await client.push(...jobs.slice(at, at + MAX_PUSH_RECORDS));
  assert.equal((await client.succeed('GET', '/sync/pull')).records.length, PULL_PAGE_RECORDS);
  const records = await client.pullAll();
  assert.deepEqual(
    records.map(({ id }) => id),
    jobs.map(({ id }) => id),
  );
  await client.push(...jobs.slice(0, 5));
  assert.deepEqual(await client.pullAll(), records);
});

test('changes within five seconds conflict, and otherwise the later wins', async () => {
  const first = await signInAsPro(server);
  const second = await signIn(server, first.email);
  const job = { ...jobChange(), updatedAt: Date.now() - 60_000 };
  await first.push(job);
  const rivals = [-5001, -5000, 5000, 5001].map((lead) =>
    edited(job, { notes: 'Rival' }, { updatedAt: job.updatedAt + lead }),
  );
  assert.deepEqual(outcomes(await second.push(...rivals)), [
    'superseded',
    'conflict',
    'conflict',
    'accepted',
  ]);
});

test('invalid records block nothing, awkward text survives, and the server keeps what it decides', async () => {
  const client = await signInAsPro(server);
  const notes = 'a\0b \ud83d \u2028 🧹';
  const job = jobChange({ notes, status: 'paid', localUri: 'file:///job' });
  const shouted = { ...edited(job, { notes: '' }), id: job.id.toUpperCase() };
  const results = await client.push(
    null,
    job,
    shouted,
    jobChange({ amountDue: -1 }),
    { ...job, kind: 'payment' },
    photoChange(job),
  );
  assert.deepEqual(outcomes(results), ['invalid', 'accepted', 'invalid', 'invalid', 'invalid', 'needsMedia']);
  const [{ data }] = await client.pullAll();
  assert.deepEqual([data.notes, data.status, data.localUri], [notes, 'draft', undefined]);
  await client.push(profileChange({ name: 'Harbour Cafe' }));
  assert.deepEqual(outcomes(await client.push({ ...profileChange(), edit: 2 })), ['superseded']);
});

test('each limit is refused with its cause', async () => {
  const client = await signInAsPro(server);
  const key = `${randomUUID()}.jpg`;
  const push = (changes) => client.call('POST', '/sync/push', { changes });
  for (const status of [204, 204]) assert.equal((await client.upload(key)).status, status);
  for (const [send, status, cause] of [
    [() => push(['x'.repeat(4 * MAX_PUSH_BYTES)]), 413, /limit of \d+ bytes/],
    [() => push(Array(MAX_PUSH_RECORDS + 1).fill(0)), 400, /at most/],
    [() => client.upload(key, Buffer.alloc(MAX_MEDIA_BYTES + 1)), 413, /limit of \d+ MB/],
    [() => client.upload(`${randomUUID()}.jpg`, Buffer.alloc(8e6)), 413, /storage is full/],
    [() => client.upload(key, bytesFor('a.pdf')), 415, /not image\/jpeg/],
    [() => client.upload(key, bytesFor('a.jpg')), 409, /already stored/],
    [() => client.upload('..%2Fa.jpg'), 400, /Not a media key/],
  ]) {
    const answer = await send();
    assert.equal(answer.status, status);
    assert.match(answer.body.message, cause);
  }
});

test('a body that is too large is refused before it is sent, on a connection that stays open', async () => {
  const { token } = await signInAsPro(server);
  for (const [method, path, type] of [
    ['POST', '/sync/push', 'application/json'],
    ['PUT', `/media/${randomUUID()}.jpg`, 'image/jpeg'],
  ]) {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': type,
      'content-length': MAX_MEDIA_BYTES + 1,
    };
    const sending = request(server.url + path, { method, headers });
    sending.write('{');
    const [response] = await once(sending, 'response');
    assert.equal(response.statusCode, 413);
    assert.notEqual(response.headers.connection, 'close');
    await new Promise((sent) => sending.end(Buffer.alloc(MAX_MEDIA_BYTES), sent));
    response.resume();
  }
});

test('a database connection that breaks in use is replaced', { skip: !TEST_DATABASE_URL }, async () => {
  const endOwnConnection = sql`select pg_terminate_backend(pg_backend_pid())`;
  await assert.rejects(server.backend.db.transaction((tx) => tx.execute(endOwnConnection)));
  assert.deepEqual(await clientFor(server.url).succeed('GET', '/health'), { status: 'ok' });
});

test('the request rate counts calls that have no session', async (t) => {
  const limited = await startStandIn({ env: { REQUESTS_PER_MINUTE: '2' } });
  t.after(limited.close);
  for (const status of [401, 401, 429])
    assert.equal((await clientFor(limited.url).call('GET', '/sync/pull')).status, status);
});

test('erasing an account removes its records, files and links', async () => {
  const client = await signInAsPro(server);
  const seeded = await client.seedReport();
  const link = await publish(client, seeded);
  await client.succeed('DELETE', '/account');
  assert.equal((await client.call('GET', '/sync/pull')).status, 401);
  assert.equal(isOnDisk(client, reportKey(seeded.report.id)), false);
  assert.match(await (await fetch(link.url)).text(), /no longer available/);
  assert.deepEqual(await (await signIn(server, client.email)).pullAll(), []);
});

test('after a lapse, reading and deleting work, and editing and uploading do not', async () => {
  const client = await signInAsPro(server);
  const { job, report } = await client.seedReport();
  server.switches.clockAhead += 32 * DAY_MS;
  await assert.rejects(client.push(edited(job, { notes: 'Late' })), /402/);
  assert.equal((await client.upload(`${randomUUID()}.jpg`)).status, 402);
  await client.succeed('GET', `/media/${reportKey(report.id)}`);
  assert.equal((await client.push(deleted(job)))[0].record.deleted, true);
});

test('the purge waits 30 days, leaves tombstones, and spares what a live link shows', async () => {
  const client = await signIn(server);
  await client.buy('yearly');
  const [gone, shown, kept] = [
    await client.seedReport(),
    await client.seedReport(),
    await client.seedReport(),
  ];
  await publish(client, shown);
  await client.push(deleted(gone.job), deleted(shown.report), deleted(shown.photos[0]));
  for (const [days, expected] of [
    [29, [true, true, true]],
    [2, [false, true, true]],
  ]) {
    server.switches.clockAhead += days * DAY_MS;
    await purge(server.backend);
    assert.deepEqual(
      [gone, shown, kept].map(({ photos }) => isOnDisk(client, photoKey(photos[0].id, 'stamped'))),
      expected,
    );
  }
  assert.ok(
    isOnDisk(client, reportKey(shown.report.id)) && isOnDisk(client, photoKey(kept.photos[0].id, 'original')),
  );
  assert.deepEqual(
    outcomes(await client.push(edited(gone.job, { notes: 'Back' }), edited(gone.photos[0], {}))),
    ['gone', 'gone'],
  );
});
