import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { inReportOrder } from '@/core/jobs';
import { DAY_MS } from '@/core/limits';
import { markShared, updateJob } from '@/src/services/jobs/jobs';
import { repeatJob } from '@/src/services/jobs/repeatJob';
import { deletePhoto, movePhoto, setMatch, setPhase } from '@/src/services/photos/editPhoto';
import { listPhotos } from '@/src/services/photos/photos';
import { describeVersion } from '@/src/services/sync/describeVersion';
import { listVersions, resolveConflict } from '@/src/services/sync/versions';
import { findJob } from '@/tests/support/jobs';
import { pairOn, syncAll } from './support/pair';
import { startStandIn } from './support/standIn';

let server;
before(async () => (server = await startStandIn()));
after(() => server.close());

const pass = (ms) => (server.switches.clockAhead += ms);

/** A pair whose job has the Before photos A, B and C and the After photos x and y, all with one order number. */
async function pairWithPhotos() {
  const { a, b, jobId } = await pairOn(server);
  const photos = {};
  for (const caption of 'ABCxy') {
    photos[caption] = { jobId, id: await a.addPhoto(jobId, { caption, createdAt: caption.charCodeAt(0) }) };
    if (caption > 'Z') await setPhase(a.store, photos[caption], 'after');
  }
  await syncAll(a, b);
  pass(20_000);
  /** Both strips, with each match after its After photo. */
  async function stripsOn({ store }) {
    const all = await listPhotos(store, jobId);
    const matchOf = ({ beforeId }) => (beforeId ? `=${all.find(({ id }) => id === beforeId).caption}` : '');
    return inReportOrder(all)
      .map((photo) => photo.caption + matchOf(photo))
      .join(' ');
  }
  const expectBoth = async (strips) =>
    assert.deepEqual([await stripsOn(a), await stripsOn(b)], [strips, strips]);
  return { a, b, ...photos, expectBoth };
}

test('two devices that match one Before photo show the same single match, and clearing it leaves none', async () => {
  const { a, b, A, x, y, expectBoth } = await pairWithPhotos();
  await setMatch(a.store, y, A.id);
  await setMatch(b.store, x, A.id);
  await syncAll(a, b, a);
  await expectBoth('A B C x y=A');
  await setMatch(b.store, y, null);
  await syncAll(b, a);
  await expectBoth('A B C x y');
});

test('a match to a photo that was deleted or changed phase elsewhere does not count', async () => {
  const { a, b, A, C, x, y, expectBoth } = await pairWithPhotos();
  await setMatch(a.store, x, A.id);
  await setMatch(a.store, y, C.id);
  await deletePhoto(b.store, A.id);
  await setPhase(b.store, C, 'after');
  await syncAll(a, b, a);
  await expectBoth('B C x y');
  await setPhase(a.store, C, 'before');
  await syncAll(a, b);
  await expectBoth('B C x y');
});

test('two devices that reorder the same photos end up equal', async () => {
  const { a, b, A, C, expectBoth } = await pairWithPhotos();
  await movePhoto(a.store, A, 1);
  pass(20_000);
  for (const step of [-1, -1]) await movePhoto(b.store, C, step);
  await syncAll(a, b, a);
  await expectBoth('C A B x y');
});

test('a conflict over a photo’s place and match says what each side has', async () => {
  const { a, b, A, B, x, y, expectBoth } = await pairWithPhotos();
  await movePhoto(a.store, y, -1);
  await setMatch(a.store, x, A.id);
  await setMatch(b.store, x, B.id);
  await syncAll(a, b);
  const [{ id, content, current, photos }] = await listVersions(b.store);
  assert.deepEqual(
    [describeVersion(content, current, photos), describeVersion(current, content, photos)].map(
      Object.fromEntries,
    ),
    [
      { Place: 'After photo 2', 'Matched with': 'Before photo 1' },
      { Place: 'After photo 1', 'Matched with': 'Before photo 2' },
    ],
  );
  await resolveConflict(b.store, id, 'theirs');
  await expectBoth('A B C y x=A');
});

test('a repeated job reaches the other device with its captions, and nothing of the visit itself', async () => {
  const { a, b, jobId } = await pairOn(server);
  const kept = { clientName: 'Flat 4', clientEmail: 'flat@example.com', amountDue: 8000, currency: 'EUR' };
  await updateJob(a.store, jobId, kept);
  for (const [order, caption] of ['Hall ', '', 'Küche', 'hall'].entries())
    await a.addPhoto(jobId, { order, caption });
  await markShared(a.store, jobId);
  pass(DAY_MS);
  // A draft that has no photos yet passes on what it was given.
  const id = await repeatJob(a.store, await repeatJob(a.store, jobId));
  await syncAll(a, b);
  const job = await findJob(b.store, id);
  assert.deepEqual(job, { ...job, ...kept, notes: '', status: 'draft', repeatedCaptions: ['Hall', 'Küche'] });
  assert.ok(job.createdAt - (await findJob(b.store, jobId)).createdAt >= DAY_MS);
  assert.deepEqual(await listPhotos(b.store, id), []);
});
