import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { DAY_MS } from '@/core/limits';
import { photoKey } from '@/core/wire/media';
import { sha256 } from '@/tests/support/sha256';
import { bytesFor, edited, reportChange } from './support/changes';
import { publish, publishedJob, visit } from './support/portal';
import { startStandIn } from './support/standIn';

let server;
before(async () => (server = await startStandIn()));
after(() => server.close());

const OTHER = 'ab'.repeat(32);
const stampedKey = ({ id }) => photoKey(id, 'stamped');
const pulledPhoto = async (client) => (await client.pullAll()).find(({ kind }) => kind === 'photo');

test('the server notes a stamped copy’s hash and time once, and no device can change them', async () => {
  const from = server.backend.now();
  const {
    client,
    photos: [photo],
  } = await publishedJob(server, { photoCount: 1 });
  const { upload } = await pulledPhoto(client);
  assert.equal(upload.sha256, sha256(bytesFor(stampedKey(photo))));
  assert.ok(upload.receivedAt >= from && upload.receivedAt <= server.backend.now());

  server.switches.clockAhead += DAY_MS;
  const forged = { upload: { sha256: OTHER, receivedAt: 1 } };
  assert.equal((await client.upload(stampedKey(photo))).status, 204);
  const [{ record }] = await client.push(
    edited(photo, { caption: 'Sink', fingerprint: OTHER, ...forged }, forged),
  );
  for (const sent of [record, await pulledPhoto(client)])
    assert.deepEqual([sent.upload, sent.data], [upload, { ...photo.data, caption: 'Sink' }]);
});

test('the portal gives the server’s time only for the bytes that the fingerprint names', async () => {
  const {
    client,
    job,
    photos: [photo],
  } = await publishedJob(server, { photoCount: 1 });
  async function pageWith(details) {
    const report = reportChange(job, [edited(photo, details)]);
    await client.upload(`${report.id}.pdf`);
    await client.push(report);
    return (await visit((await publish(client, { job, report })).url)).html;
  }

  const fingerprint = sha256(bytesFor(stampedKey(photo)));
  const matching = await pageWith({ fingerprint, accuracyM: 7.2, jobLine: 'Job: <b>Quay</b>' });
  assert.match(matching, /Job: &lt;b&gt;Quay.*Accuracy ±8 m/s);
  assert.match(matching, new RegExp(`${fingerprint}\nReceived by the server\n[\\d: -]{19} UTC\\+05:45`));

  const differing = await pageWith({ fingerprint: OTHER, lat: null, lng: null, noGpsReason: 'servicesOff' });
  assert.match(differing, new RegExp(`Location services were off.*${OTHER}`));
  assert.doesNotMatch(differing, /Received by the server/);
});
