import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { photoKeys } from '@/core/wire/media';
import { bytesFor, jobChange } from './support/changes';
import { authorizeUrl, clientFor, signInAsPro } from './support/client';
import { startProcess } from './support/process';
import { createPostgresDatabase, TEST_DATABASE_URL } from './support/standIn';

const folder = mkdtempSync(join(tmpdir(), 'process-'));
const started = [];
after(async () => {
  for (const server of started) await server.stop('SIGKILL');
  rmSync(folder, { recursive: true });
});

async function start(env) {
  started.push(await startProcess(env));
  return started.at(-1);
}

async function emptyStorage() {
  const DATA_DIR = join(folder, randomUUID());
  mkdirSync(DATA_DIR);
  return { DATA_DIR, DATABASE_URL: TEST_DATABASE_URL && (await createPostgresDatabase()) };
}

test('serves a portal, logs no token, stops cleanly, and its backup restores whole', async () => {
  const [from, to] = [await emptyStorage(), await emptyStorage()];
  const first = await start(from);
  const owner = await signInAsPro(first);
  const { job, report, photos } = await owner.seedReport();
  const link = await owner.succeed('POST', '/portal-links', { jobId: job.id, reportId: report.id });
  assert.match(await (await fetch(link.url)).text(), /Harbour Cafe/);
  const records = await owner.pullAll();
  assert.equal(await first.stop(), 0);
  const log = first.log.join('\n');
  assert.match(log, /"url":"\/p\/:token"[^]*"msg":"stopped"/);
  for (const secret of [owner.token, link.token]) assert.ok(!log.includes(secret));

  const [archive, dump] = [join(folder, 'backup.tar'), join(folder, 'backup.dump')];
  if (TEST_DATABASE_URL) execFileSync('pg_dump', ['--format=custom', '--file', dump, from.DATABASE_URL]);
  execFileSync('tar', ['-cf', archive, '-C', from.DATA_DIR, '.']);
  execFileSync('tar', ['-xf', archive, '-C', to.DATA_DIR]);
  if (TEST_DATABASE_URL) execFileSync('pg_restore', ['--no-owner', '--dbname', to.DATABASE_URL, dump]);

  const second = await start(to);
  const restored = clientFor(second.url, owner.token);
  assert.deepEqual(await restored.pullAll(), records);
  for (const key of photos.flatMap(({ id }) => photoKeys(id)))
    assert.deepEqual(await restored.succeed('GET', `/media/${key}`), bytesFor(key));
  assert.match(await (await fetch(`${second.url}/p/${link.token}`)).text(), /Harbour Cafe/);
  await second.stop();
  await assert.rejects(start({ ...to, SANDBOX: 'false' }), /belongs to a sandbox/);
});

test('being killed during pushes and uploads loses nothing acknowledged', async () => {
  const storage = await emptyStorage();
  const server = await start(storage);
  const owner = await signInAsPro(server);
  const [jobs, files] = [[], new Map()];
  async function work() {
    for (let round = 0; round < 100; round++) {
      const [job, key] = [jobChange(), `${randomUUID()}.jpg`];
      const bytes = Buffer.concat([bytesFor(key), randomBytes(200_000)]);
      if ((await owner.upload(key, bytes)).status === 204) files.set(key, bytes);
      await owner.push(job);
      if (jobs.push(job.id) === 25) await server.stop('SIGKILL');
    }
  }
  await Promise.allSettled([work(), work(), work(), work()]);
  assert.ok(jobs.length >= 25 && jobs.length < 400 && files.size >= 25);

  const again = clientFor((await start(storage)).url, owner.token);
  const held = (await again.pullAll()).map(({ id }) => id);
  assert.deepEqual(
    jobs.filter((id) => !held.includes(id)),
    [],
  );
  for (const [key, bytes] of files) assert.ok(bytes.equals(await again.succeed('GET', `/media/${key}`)));
});

test('production builds addresses from PUBLIC_URL, path included', async () => {
  const PUBLIC_URL = 'https://example.com/jobs/';
  const { url } = await start({ ...(await emptyStorage()), SANDBOX: '', PUBLIC_URL });
  assert.deepEqual(await clientFor(url).succeed('GET', '/health'), { status: 'ok' });
  assert.equal((await clientFor(url).succeed('GET', '/auth/options')).isTest, false);
  assert.match(
    await (await fetch(authorizeUrl(url))).text(),
    /action="https:\/\/example.com\/jobs\/auth\/email"/,
  );
});

test(
  'a pull misses nothing while two instances push to one account',
  { skip: !TEST_DATABASE_URL },
  async () => {
    const storage = await emptyStorage();
    const servers = await Promise.all([start(storage), start(storage)]);
    const owner = await signInAsPro(servers[0]);
    const seen = new Set();
    let cursor = '';
    async function work({ url }) {
      const client = clientFor(url, owner.token);
      for (let round = 0; round < 20; round++) {
        await client.push(jobChange(), jobChange());
        const page = await client.succeed('GET', `/sync/pull?since=${cursor}`);
        cursor = page.cursor;
        for (const { revision } of page.records) seen.add(revision);
      }
    }
    await Promise.all([...servers, ...servers].map(work));
    assert.equal(seen.size, 160);
  },
);
