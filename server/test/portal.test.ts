import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import contentDisposition from 'content-disposition';
import { symbols } from 'pino';

import { DAY_MS } from '@/core/limits';
import { photoKey, reportKey } from '@/core/wire/media';
import { loadPortal, queuePublish } from '@/src/services/portal/portal';
import { queueRevocation } from '@/src/services/portal/revocations';
import { purge } from '../src/purge';
import { bytesFor, deleted, edited, photoChange, reportChange } from './support/changes';
import { clientFor, postForm, signIn, signInAsPro } from './support/client';
import { openDevice } from './support/device';
import { payableJob, publish, publishedJob, pulled, visit } from './support/portal';
import { startStandIn } from './support/standIn';

let server;
before(async () => (server = await startStandIn()));
beforeEach(() => (server.switches.clockAhead = 0));
after(() => server.close());

const passDays = (days) => (server.switches.clockAhead += days * DAY_MS);
const newLogo = () => `${randomUUID()}.png`;
const fileOf = (link, key) => `${link.url}/files/${key}`;
const addressesIn = (html) =>
  [...html.matchAll(/(?:href|src|action)="(.*?)"/g)].map(([, address]) => address);
const filesIn = (html) => addressesIn(html).filter((address) => address.includes('/files/'));
const unknownLink = () => visit(`${server.url}/p/${'A'.repeat(22)}`);

async function assertGone(address, options) {
  const { status, html } = await visit(address, options);
  assert.deepEqual([status, html], [404, (await unknownLink()).html], address);
}

/** Pushes a new report of the job, and marks the last one as superseded. */
async function regenerate({ client, report: last }, job, photos) {
  const report = reportChange(job, photos);
  await client.upload(reportKey(report.id));
  await client.push(job, report, deleted(last));
  return { job, report };
}

test('a link has a 128-bit token, lasts 30 days by default and makes the job Shared', async () => {
  const { client, link } = await publishedJob(server);
  assert.equal(Buffer.from(link.token, 'base64url').length, 16);
  assert.equal(link.url, `${server.url}/p/${link.token}`);
  assert.equal(link.expiresAt - link.createdAt, 30 * DAY_MS);
  assert.equal((await pulled(client, 'job'))[0].status, 'shared');
  assert.deepEqual(await pulled(client, 'link'), [link]);
});

test('the page shows the report and its files, without the client’s phone and email', async () => {
  const { link } = await publishedJob(server, {
    job: {
      address: '12 Quay Street',
      notes: 'Replaced the trap',
      clientPhone: '555 0199',
      clientEmail: 'cafe@example.com',
    },
    profile: {
      name: 'Quay Plumbing',
      phone: '555 0100',
      paymentInstructions: 'Pay in 7 days',
      logoName: newLogo(),
    },
    photo: { caption: 'Under the sink' },
  });
  const { html, headers } = await visit(link.url);
  assert.equal(headers.get('content-encoding'), 'gzip');
  for (const text of [
    'Quay Plumbing',
    '555 0100',
    'Harbour Cafe',
    '12 Quay Street',
    'Replaced the trap',
    '$80.00',
    'Pay in 7 days',
    'Under the sink',
    '2027-01-06 14:03:27 UTC+05:45',
    '-33.86882, 151.20930',
    'Download PDF',
  ])
    assert.ok(html.includes(text), text);
  assert.doesNotMatch(html, /555 0199|cafe@example|<script/);
  assert.equal(html.match(/-thumb\.jpg" loading="lazy"/g).length, 2);
  for (const address of addressesIn(html)) assert.equal(new URL(address).origin, server.url);

  assert.equal(filesIn(html).length, 6);
  for (const address of filesIn(html))
    assert.deepEqual(
      Buffer.from(await (await fetch(address)).arrayBuffer()),
      bytesFor(address.split('/').at(-1)),
    );
});

test('empty sections are left out', async () => {
  const { link } = await publishedJob(server, { job: { amountDue: null }, photoCount: 1 });
  const headings = [...(await visit(link.url)).html.matchAll(/<h[12].*?>(.*?)</g)].map(([, text]) => text);
  assert.deepEqual(headings, ['Harbour Cafe', 'Before']);
});

test('pages and files are private, and pages have a strict policy', async () => {
  const { link, report } = await publishedJob(server);
  const pages = [await visit(link.url), await unknownLink()];
  for (const { headers } of [...pages, await visit(fileOf(link, reportKey(report.id)))]) {
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.match(headers.get('x-robots-tag'), /noindex/);
  }
  for (const { headers } of pages)
    assert.equal(
      headers.get('content-security-policy'),
      `default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'; form-action 'self'`,
    );
});

const ENDINGS = {
  'a revocation': ({ client, link }) => client.succeed('DELETE', `/portal-links/${link.id}`),
  'its expiry': () => passDays(7),
  'the job’s deletion': ({ client, job }) => client.push(deleted(job)),
  'the account’s deletion': ({ client }) => client.succeed('DELETE', '/account'),
  'a lapse': async (published) => {
    await publish(published.client, published, { expiresInDays: null });
    passDays(32);
  },
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`after ${ending}, the page, its files and its form answer as an unknown link does`, async () => {
    const published = await publishedJob(server, { profile: { logoName: newLogo() } }, { expiresInDays: 7 });
    const { url } = published.link;
    const addresses = [url, ...filesIn((await visit(url)).html)];
    for (const address of addresses) assert.equal((await visit(address)).status, 200);
    await end(published);
    for (const address of [...addresses, `${url}/pay`]) await assertGone(address);
    await assertGone(`${url}/pay`, { method: 'POST' });
  });
}

test('a mangled link gets the same page', async () => {
  assert.match((await unknownLink()).html, /<h1>This link is no longer available</);
  for (const path of ['', 'short', 'A'.repeat(300), '%00'.repeat(22), 'a/b/c'])
    await assertGone(`${server.url}/p/${path}`);
});

test('renewal revives only links that are neither expired nor revoked, and revoking works in a lapse', async () => {
  const { client, link: lasting } = await publishedJob(server, {}, { expiresInDays: 90 });
  const expired = await publish(client, await client.seedReport());
  const last = await client.seedReport();
  const revoked = await publish(client, last, { expiresInDays: null });
  passDays(32);
  await assert.rejects(publish(client, last), /402/);
  await client.succeed('DELETE', `/portal-links/${revoked.id}`);
  await client.buy();
  assert.equal((await visit(lasting.url)).status, 200);
  for (const { url } of [expired, revoked]) await assertGone(url);
});

test('a link reaches only the files of its own report', async () => {
  const { client, job, photos, link } = await publishedJob(server);
  const later = photoChange(job);
  await client.upload(photoKey(later.id, 'stamped'));
  const sibling = await client.seedReport();
  const stranger = await publishedJob(server);
  const keys = [
    photoKey(photos[0].id, 'original'),
    photoKey(later.id, 'stamped'),
    ...[sibling, stranger].flatMap((other) => [
      photoKey(other.photos[0].id, 'thumb'),
      reportKey(other.report.id),
    ]),
    encodeURIComponent(`../${stranger.client.account.userId}/${reportKey(stranger.report.id)}`),
  ];
  for (const key of keys) await assertGone(fileOf(link, key));
  assert.equal((await clientFor(server.url, link.token).call('GET', `/media/${keys[0]}`)).status, 401);
});

test('a report that names another account’s ids shows nothing of that account', async () => {
  const owner = await publishedJob(server);
  await visit(owner.link.url);
  const client = await signInAsPro(server);
  const job = edited(owner.job, { clientName: 'Corner Bakery' });
  await client.upload(reportKey(owner.report.id));
  await client.push(job, { ...reportChange(job, []), id: owner.report.id });
  const link = await publish(client, owner);
  assert.match((await visit(link.url)).html, /<h1 dir="auto">Corner Bakery</);
  await assertGone(fileOf(link, photoKey(owner.photos[0].id, 'thumb')));

  const borrowing = await regenerate({ client, report: owner.report }, job, owner.photos);
  await assert.rejects(publish(client, borrowing), /409 Upload/);
});

test('only the owner, with Pro, can publish or revoke, and only a report of that job', async () => {
  const published = await publishedJob(server);
  const { client, job, link } = published;
  const other = await signInAsPro(server);
  await assert.rejects(publish(clientFor(server.url), published), /401/);
  await assert.rejects(publish(await signIn(server), published), /402/);
  await assert.rejects(publish(other, published), /404/);
  await assert.rejects(publish(client, { job, report: (await client.seedReport()).report }), /404/);
  await assert.rejects(publish(client, published, { expiresInDays: 8 }), /400/);
  assert.equal((await other.call('DELETE', `/portal-links/${link.id}`)).status, 404);
  assert.equal((await visit(link.url)).status, 200);
});

test('later edits and deletions show only on publishing again, at the same address', async () => {
  const published = await publishedJob(server, { job: { notes: 'First visit' } }, { expiresInDays: null });
  const { client, link, photos } = published;
  await client.buy('yearly');
  await client.push(deleted(photos[0]));
  const next = await regenerate(published, edited(published.job, { notes: 'Second visit' }), [photos[1]]);
  passDays(31);
  await purge(server.backend);
  const oldFiles = [photoKey(photos[0].id, 'stamped'), reportKey(published.report.id)].map((key) =>
    fileOf(link, key),
  );
  assert.match((await visit(link.url)).html, /First visit/);
  for (const address of oldFiles) assert.equal((await visit(address)).status, 200);

  assert.equal((await publish(client, next)).url, link.url);
  assert.match((await visit(link.url)).html, /Second visit/);
  for (const address of oldFiles) await assertGone(address);
});

test('publishing at once from several devices makes one link, and after a revocation a new one', async () => {
  const client = await signInAsPro(server);
  const seeded = await client.seedReport();
  const [link, ...repeats] = await Promise.all([1, 2, 3].map(() => publish(client, seeded)));
  assert.deepEqual(
    repeats.map(({ id }) => id),
    [link.id, link.id],
  );
  await client.succeed('DELETE', `/portal-links/${link.id}`);
  assert.notEqual((await publish(client, seeded)).token, link.token);
  await assertGone(link.url);
});

for (const path of ['/sync/pull', '/portal-links']) {
  test(`revoking and publishing again while ${path} is out ends with a new link`, async (t) => {
    const { client, job, report, link } = await publishedJob(server);
    const device = await openDevice(server.url);
    t.after(device.close);
    await device.signIn(client);
    await device.sync();
    const queue = () => queuePublish(device.store, device.accountId, job.id, report.id);
    await queue();
    device.onReply = async ({ config }) => {
      if (!config.url.startsWith(path)) return;
      device.onReply = async () => {};
      await queueRevocation(device.store, job.id);
      await queue();
    };
    await device.sync();
    await device.sync();
    await assertGone(link.url);
    assert.equal((await visit((await loadPortal(device.store, job.id)).link.url)).status, 200);
  });
}

test('each view of the page is counted, and no file or HEAD request', async () => {
  const { client, link } = await publishedJob(server);
  const [{ html }] = await Promise.all(Array.from({ length: 25 }, () => visit(link.url)));
  await visit(filesIn(html)[0]);
  await visit(link.url, { method: 'HEAD' });
  assert.equal((await pulled(client, 'link'))[0].viewCount, 25);
});

test('markup in any field shows as text', async () => {
  const typed = `"'></title><u id=x>&amp;`;
  const fill = (...names) => Object.fromEntries(names.map((name) => [name, typed]));
  const { link } = await payableJob(server, {
    job: fill('clientName', 'address', 'notes'),
    profile: fill('name', 'phone', 'email', 'website', 'licenceNo', 'paymentInstructions'),
    photo: fill('caption'),
    photoCount: 1,
  });
  const html = await (
    await postForm(`${link.url}/pay`, { shown: '8000 USD', ...fill('tip', 'customTip') })
  ).text();
  assert.doesNotMatch(html, /<u /);
  // Ten fields, the title and the refused tip.
  assert.equal(html.split('&quot;&#39;&gt;&lt;/title&gt;&lt;u id=x&gt;&amp;amp;').length - 1, 12);
});

test('the PDF is named after the client, in a header of plain ASCII', async () => {
  const client = await signInAsPro(server);
  for (const [clientName, expected] of [
    ['Harbour Cafe', 'Harbour Cafe'],
    ['Café Müller', 'Café Müller'],
    ['海辺のカフェ 🌊', '海辺のカフェ 🌊'],
    ['../"Quay"\r\nSet-Cookie: a=b;', 'Quay Set-Cookie a=b;'],
    ['\ud800\u202e', 'Job'],
  ]) {
    const seeded = await client.seedReport({ job: { clientName }, photoCount: 0 });
    const { headers } = await visit(fileOf(await publish(client, seeded), reportKey(seeded.report.id)));
    const header = headers.get('content-disposition');
    assert.match(header, /^attachment; [ -~]+$/);
    assert.equal(contentDisposition.parse(header).parameters.filename, `${expected} report.pdf`);
    assert.equal(headers.get('content-type'), 'application/pdf');
  }
});

test('tokens stay out of the log, also when a request fails', async (t) => {
  const { link, report } = await payableJob(server);
  const { log } = server.app;
  const { level } = log;
  const write = t.mock.method(log[symbols.streamSym], 'write', () => true);
  log.level = 'trace';
  t.after(() => (log.level = level));

  for (const path of ['', '/', '/%zz', `/files/${reportKey(report.id)}`, '/files/none'])
    await visit(link.url + path);
  await visit(`${server.url}/elsewhere/${link.token}`);
  await visit(`${link.url}/pay`, { method: 'POST', headers: { 'content-type': 'text/xml' }, body: '<a/>' });
  const { provider } = server.backend;
  const { openCheckout } = provider;
  // A failed query's message lists its parameters, and here the link is among them.
  t.mock.method(provider, 'openCheckout', (request) => openCheckout({ ...request, total: 2 ** 40 }));
  assert.equal((await postForm(`${link.url}/pay`, { shown: '8000 USD' })).status, 500);

  const written = write.mock.calls.map((call) => call.arguments[0]).join('');
  assert.match(written, /\/p\/:token\/files\/:key[^]*request failed/);
  assert.ok(!written.includes(link.token));
});
