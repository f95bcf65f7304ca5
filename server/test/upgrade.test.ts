// What release 1.0.0 stored and sent, against today's server and app.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';

import { loadPortal } from '@/src/services/portal/portal';
import { listVersions, resolveConflict } from '@/src/services/sync/versions';
import { filesIn, fixtureJson, fixturePath } from '@/tests/support/fixtures';
import { sha256 } from '@/tests/support/sha256';
import { clientFor, signInAsPro } from './support/client';
import { openDevice } from './support/device';
import { pulled, visit } from './support/portal';
import { startStandIn, TEST_DATABASE_URL } from './support/standIn';

const FIXTURE = 'server-database-0000_first';
const { sessionToken: token, embeddedPostgresMajor } = fixtureJson(FIXTURE, 'about.json');
const frozenPull = fixtureJson('records-1.0.0/pull.json');
const frozenLinks = frozenPull.records.filter(({ kind }) => kind === 'link').map(({ data }) => data);
const frozenMedia = filesIn(fixturePath(FIXTURE, 'media')).map((path) => [
  basename(path),
  fs.readFileSync(fixturePath(FIXTURE, 'media', path)),
]);

const stampedSums = frozenMedia.filter(([key]) => key.includes('stamped')).map(([, bytes]) => sha256(bytes));

async function startFrozenServer(t) {
  const server = await startStandIn({ fixture: FIXTURE });
  t.after(server.close);
  return { server, client: clientFor(server.url, token) };
}

async function signedInDevice(t, server, documents) {
  const device = await openDevice(server.url, { now: server.backend.now, documents });
  t.after(device.close);
  await device.signIn({ token, account: frozenPull.account });
  return device;
}

const portalOf = (server, link) => visit(`${server.url}/p/${link.token}`);
const syncStates = (device) =>
  Object.fromEntries(device.rows('select clientName, syncState from jobs').map(Object.values));

/** `actual` without the fields that were added since `frozen` was saved. */
function releasedFields(actual, frozen) {
  if (!(actual instanceof Object && frozen instanceof Object)) return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => releasedFields(item, frozen[index]));
  return Object.fromEntries(
    Object.keys(frozen).map((name) => [name, releasedFields(actual[name], frozen[name])]),
  );
}
const assertHolds = (actual, frozen) => assert.deepEqual(releasedFields(actual, frozen), frozen);

test('the server gives every record and file that it stored, to the session that it had', async (t) => {
  const { client } = await startFrozenServer(t);
  const { records, cursor, account } = await client.succeed('GET', '/sync/pull');
  assert.equal(new Set(records.map(({ kind }) => kind)).size, 6);
  assertHolds([records, cursor, account], [frozenPull.records, frozenPull.cursor, frozenPull.account]);
  assert.equal(frozenMedia.length, 18);
  for (const [key, bytes] of frozenMedia)
    assert.deepEqual(await client.succeed('GET', `/media/${key}`), bytes);
});

test('its links still open, and the paid one shows its receipt', async (t) => {
  const { server } = await startFrozenServer(t);
  const [unpaid, paid] = await Promise.all(frozenLinks.map((link) => portalOf(server, link)));
  assert.match(unpaid.html, /Meadow Motors/);
  assert.match(paid.html, /Total paid.*88\.00.*Harbour Cafe/s);
  const files = [...paid.html.matchAll(/"(http[^"]+\/files\/[^"]+)"/g)];
  assert.equal(files.length, 6);
  const shown = [...paid.html.matchAll(/SHA-256 (\w{64})\nReceived by the server/g)];
  assert.deepEqual(
    shown.map(([, sum]) => stampedSums.includes(sum)),
    [true, true],
  );
  for (const [, url] of files) assert.equal((await visit(url)).status, 200, url);
});

test(
  'the embedded database is of the major version that wrote released data folders, as no other opens them',
  { skip: Boolean(TEST_DATABASE_URL) },
  async (t) => {
    const { server } = await startFrozenServer(t);
    const { rows } = await server.backend.db.execute('show server_version');
    assert.equal(parseInt(rows[0].server_version), embeddedPostgresMajor);
  },
);

test('the server takes every kind of record as it was pushed', async (t) => {
  const { server } = await startFrozenServer(t);
  const client = await signInAsPro(server);
  for (const [key, bytes] of frozenMedia) await client.upload(key, bytes);
  const changes = fixtureJson('records-1.0.0/pushes.json').flatMap((push) => push.changes);
  assert.equal(new Set(changes.map(({ kind }) => kind)).size, 4);
  for (const change of changes) {
    const [{ outcome, record }] = await client.push(change);
    assert.deepEqual([outcome, record.deleted], ['accepted', change.deleted]);
    if (!change.deleted) assertHolds(record.data, change.data);
  }
});

test('the app takes every kind of record as it was pulled', async (t) => {
  const { server } = await startFrozenServer(t);
  const device = await signedInDevice(t, server);
  device.onReply = async (reply) => reply.config.url === '/sync/pull' && (reply.data = frozenPull);
  await device.sync();
  const counts = ['profiles', 'jobs', 'photos', 'reports', 'links', 'payments'].map(
    (table) => device.rows(`select id from ${table}`).length,
  );
  assert.deepEqual([counts, device.stored.size], [[1, 3, 3, 2, 2, 1], frozenMedia.length]);
});

test('the app carries out all that was queued on it', async (t) => {
  const { server, client } = await startFrozenServer(t);
  const device = await signedInDevice(t, server, fixturePath('app-database-2/documents'));
  assert.equal(device.rows(`select id from syncRecords where state = 'pending'`).length, 5);
  await device.sync();

  const [queued] = device.rows(`select id from jobs where clientName = 'Orchard Lettings'`);
  const { link } = await loadPortal(device.store, queued.id);
  assert.equal(link.expiresInDays, 7);
  assert.match((await portalOf(server, link)).html, /Orchard Lettings/);
  assert.equal((await portalOf(server, frozenLinks[0])).status, 404);
  assert.deepEqual(device.rows('select 1 from revocations union select 1 from publishes'), []);
  assert.ok((await pulled(client, 'photo')).some(({ caption }) => caption === 'New trap fitted'));
  const noted = device.rows(`select upload ->> 'sha256' as sum from syncRecords where upload is not null`);
  assert.ok(stampedSums.every((stamped) => noted.some(({ sum }) => sum === stamped)));
  assert.deepEqual(syncStates(device), {
    'Café Zoë': 'localOnly',
    'Harbour Cafe': 'synced',
    'Meadow Motors': 'synced',
    'Northgate Bakery': 'localOnly',
    'Orchard Lettings': 'synced',
    'Summit Dental': 'conflict',
  });

  await resolveConflict(device.store, (await listVersions(device.store))[0].id, 'mine');
  await device.sync();
  assert.equal((await pulled(client, 'job')).at(-1).notes, 'Quote declined.');
});
