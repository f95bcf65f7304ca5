import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { pickFields } from '@/core/fields';
import { photoEditsSchema } from '@/core/records';
import { mediaOf, photoKeys } from '@/core/wire/media';
import { createJob, deleteJob, markShared, updateJob } from '@/src/services/jobs/jobs';
import { deletePhoto, movePhoto, setCaption, setMatch, setPhase } from '@/src/services/photos/editPhoto';
import { saveBusinessProfile } from '@/src/services/settings/profile';
import { mediaPath } from '@/src/services/store/paths';
import { listVersions, resolveConflict, restoreVersion } from '@/src/services/sync/versions';
import { seededRandom } from '@/tests/support/random';
import { startSession } from '../src/auth/sessions';
import { missingMedia } from '../src/media/media';
import { backUp } from './support/backup';
import { clientFor } from './support/client';
import { openDevice } from './support/device';
import { startStandIn } from './support/standIn';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 8);
const STEPS = 90;

let server;
let time;
before(
  async () =>
    (server = await startStandIn({
      env: { REQUESTS_PER_MINUTE: '1000000' },
      adjust: (backend) => Object.assign(backend, { now: () => time, startedAt: 0 }),
    })),
);
after(() => server.close());

class LostReply extends Error {}

const LIVE_JOBS = 'select * from jobs where deletedAt is null order by id';
const LIVE_PHOTOS =
  'select photos.* from photos join jobs on jobs.id = jobId where photos.deletedAt is null and jobs.deletedAt is null order by id';

const shown = (device) => ({
  jobs: device.rows(LIVE_JOBS).map(({ id, notes, status, syncState }) => ({ id, notes, status, syncState })),
  photos: device
    .rows(LIVE_PHOTOS)
    .map((row) => ({ id: row.id, jobId: row.jobId, ...pickFields(photoEditsSchema, row) })),
  profile: device.rows('select paymentInstructions from profiles'),
});

/** After a restore, a deleted photo's files may be on neither this device nor the server, so it cannot come back here. */
async function isOutOfReach({ stored, accountId }, content) {
  const absent = mediaOf(content).filter((key) => !stored.has(mediaPath(key)));
  return (await missingMedia(server.backend.db, accountId, absent)).length > 0;
}

/**
 * Each edit appends a word of its own to the text that its device shows, so a word can only vanish by being
 * overwritten. Only a user who deletes a record gives up the words that they could see in it.
 */
function createUsers(random) {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const owed = new Set();
  let words = 0;
  const extended = (text = '') => {
    owed.add(`<${++words}>`);
    return `${text}<${words}>`;
  };
  const giveUp = (text) => text.match(/<\d+>/g)?.forEach((word) => owed.delete(word));
  const withOne = (query, act) => async (device) => {
    // Ids are random, so rows are picked in the order that they arrived.
    const row = pick(
      device.rows(
        query.replace('order by id', query === LIVE_JOBS ? 'order by rowid' : 'order by photos.rowid'),
      ),
    );
    if (row) await act(device, row);
  };

  const editJob = withOne(LIVE_JOBS, ({ store }, { id, notes }) =>
    updateJob(store, id, { notes: extended(notes) }),
  );
  const edits = [
    async ({ store }) => updateJob(store, await createJob(store, 'USD'), { notes: extended() }),
    editJob,
    editJob,
    editJob,
    editJob,
    withOne(LIVE_JOBS, ({ store }, { id }) => markShared(store, id)),
    withOne(LIVE_JOBS, (device, { id }) => device.addPhoto(id)),
    withOne(LIVE_PHOTOS, ({ store }, { id, caption }) => setCaption(store, id, extended(caption))),
    withOne(LIVE_PHOTOS, ({ store }, { id, caption }) => setCaption(store, id, extended(caption))),
    withOne(LIVE_PHOTOS, ({ store }, photo) => movePhoto(store, photo, pick([-1, 1]))),
    withOne(LIVE_PHOTOS, async ({ store, rows }, photo) => {
      await setPhase(store, photo, 'after');
      await setMatch(
        store,
        photo,
        pick(rows('select id from photos where jobId = ? order by rowid', photo.jobId)).id,
      );
    }),
    (device) =>
      saveBusinessProfile(device.store, {
        paymentInstructions: extended(shown(device).profile[0]?.paymentInstructions),
      }),
  ];
  const removals = [
    withOne(LIVE_JOBS, (device, { id, notes }) => {
      giveUp(notes);
      for (const { caption } of device.rows('select caption from photos where jobId = ?', id))
        giveUp(caption);
      return deleteJob(device.store, id);
    }),
    withOne(LIVE_PHOTOS, ({ store }, { id, caption }) => {
      giveUp(caption);
      return deletePhoto(store, id);
    }),
  ];
  const choose = ({ store }, { id, reason }) =>
    reason === 'conflict' ? resolveConflict(store, id, pick(['mine', 'theirs'])) : restoreVersion(store, id);

  return {
    owed,
    pick,
    choose,
    async act(device) {
      const chance = random();
      const version = chance < 0.15 && pick(await listVersions(device.store));
      if (version && (await isOutOfReach(device, version.content))) return;
      await (version ? choose(device, version) : pick(chance > 0.93 ? removals : edits)(device));
    },
  };
}

/** One sync in which replies get lost, pushes arrive twice and the user goes on typing. */
async function roughSync(device, users, random, echoes) {
  device.onReply = async ({ config }) => {
    // Files go in parallel, in no fixed order, so only the calls that are made in turn draw on the seed.
    if (config.url.startsWith('/media')) return;
    if (config.url === '/sync/push' && random() < 0.3)
      echoes.push(() =>
        fetch(server.url + config.url, {
          method: 'POST',
          body: config.data,
          headers: { authorization: config.headers.Authorization, 'content-type': 'application/json' },
        }),
      );
    if (random() < 0.15) await users.act(device);
    if (random() < 0.2) throw new LostReply();
  };
  await device.sync().catch((error) => assert.ok(error instanceof LostReply, error));
  device.onReply = async () => {};
}

async function settle(devices, users) {
  for (let round = 0; round < 8; round++) {
    time += 60_000;
    for (const device of devices) {
      await device.sync();
      for (const version of await listVersions(device.store))
        if (version.reason === 'conflict') await users.choose(device, version);
    }
    // Hearing that a job is back releases its photos, which can conflict, and which the others have to pull.
    for (const device of [...devices, ...devices]) await device.sync();
    const unsettled = devices.flatMap((device) =>
      device.rows(
        `select 1 from syncRecords where state = 'conflict' or state = 'pending' and (jobId is null or kind = 'job' or jobId in (select id from jobs where deletedAt is null))`,
      ),
    );
    if (unsettled.length === 0) break;
  }
}

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`three devices converge and lose no text or photo, seed ${seed}`, async () => {
    time = Date.UTC(2027, 0);
    const random = seededRandom(seed);
    const users = createUsers(random);
    const devices = [];
    while (devices.length < 3) {
      const { token } = await startSession(server.backend, `seed-${seed}@example.com`);
      const device = await openDevice(server.url, { now: () => time });
      await device.signIn({ token, account: await clientFor(server.url, token).buy() });
      devices.push(device);
    }

    const echoes = [];
    // In every second run, the server loses a third of the steps to a restore.
    let restore;
    for (let step = 0; step < STEPS; step++) {
      if (seed % 2 === 0 && step === STEPS / 3) restore = await backUp(server);
      if (step === (2 * STEPS) / 3) await restore?.();
      time += users.pick([200, 1500, 1500, 20_000]);
      const device = users.pick(devices);
      const chance = random();
      if (chance < 0.5) await users.act(device);
      else if (chance < 0.85) await roughSync(device, users, random, echoes);
      else if (chance < 0.92) await (await echoes.shift()?.())?.arrayBuffer();
      else if (chance < 0.96) device.clockSkewMs = users.pick([0, 3000, -3_600_000, 86_400_000]);
      else await device.restart();
    }
    await settle(devices, users);

    const [outcome, ...others] = devices.map(shown);
    for (const other of others) assert.deepEqual(other, outcome);
    assert.deepEqual(
      outcome.jobs.filter(({ syncState }) => syncState !== 'synced'),
      [],
    );
    for (const device of devices) {
      for (const key of outcome.photos.flatMap(({ id }) => photoKeys(id)))
        assert.ok(device.stored.has(mediaPath(key)), `${key} is missing`);
    }

    // Restoring a deleted job brings back its photos with it.
    const restorable = devices.map((device) => [
      device.rows('select content from versions'),
      device.rows(
        `select caption from photos where deletedAt is null and jobId in (select recordId from versions)`,
      ),
    ]);
    const reachable = JSON.stringify([outcome, restorable]);
    assert.deepEqual(
      [...users.owed].filter((word) => !reachable.includes(word)),
      [],
    );
    assert.ok(users.owed.size > 0);
    for (const device of devices) device.close();
  });
}
