import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PGlite } from '@electric-sql/pglite';
import { Client } from 'pg';

import { buildApp } from '@/server/src/app';
import { assembleBackend } from '@/server/src/assemble';
import { readConfig } from '@/server/src/config';
import { openDatabase, openEmbedded } from '@/server/src/database/database';
import { fixtureJson, fixturePath } from '@/tests/support/fixtures';

/** When set, the tests run on this PostgreSQL server, each in a database of its own. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function runSql(url, script) {
  const client = new Client(url);
  await client.connect();
  await client.query(script).finally(() => client.end());
}

export async function createPostgresDatabase(dump) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(TEST_DATABASE_URL, `create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  if (dump) await runSql(url, dump);
  return url;
}

const migrated = new Map();

async function migrate(dump) {
  const client = new PGlite();
  if (dump) await client.exec(dump);
  await openEmbedded(client);
  return client.dumpDataDir('none').finally(() => client.close());
}

/** Loading a copy of a database is several times quicker than creating one. */
async function openInMemory(dump) {
  if (!migrated.has(dump)) migrated.set(dump, migrate(dump));
  return openEmbedded(new PGlite({ loadDataDir: await migrated.get(dump) }));
}

/**
 * The real server as a sandbox on an in-memory database, listening on loopback.
 * `switches` makes it slow, offline or answer 401, and moves its clock. `codes` holds each address's last sign-in code.
 * `adjust` may replace parts of the backend before it starts, and `prepare` sees Fastify before its routes.
 * With `fixture`, it begins with that frozen server's data, at the time that this was saved.
 */
export async function startStandIn({ env = {}, adjust = () => {}, prepare = () => {}, fixture } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'stand-in-'));
  const dump = fixture && (await readFile(fixturePath(fixture, 'database.sql'), 'utf8'));
  if (fixture) await cp(fixturePath(fixture, 'media'), join(folder, 'media'), { recursive: true });
  const clockAhead = fixture ? fixtureJson(fixture, 'about.json').savedAt - Date.now() : 0;
  const DATABASE_URL = env.DATABASE_URL ?? (TEST_DATABASE_URL && (await createPostgresDatabase(dump)));
  const config = readConfig({
    SANDBOX: 'true',
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: folder,
    DATABASE_URL,
    ...env,
  });
  const database = await (DATABASE_URL ? openDatabase(config) : openInMemory(dump));
  const switches = { slowMs: 0, offline: false, unauthorized: false, clockAhead };
  const codes = new Map();

  const backend = assembleBackend(config, database.db, () => Date.now() + switches.clockAhead);
  if (!config.smtp) backend.mailer = async (email, code) => void codes.set(email, code);
  adjust(backend);
  const app = await buildApp(backend, (server) => {
    prepare(server);
    server.addHook('onRequest', async (request, reply) => {
      if (switches.slowMs > 0) await sleep(switches.slowMs);
      if (switches.offline) return reply.hijack().raw.destroy();
      if (switches.unauthorized && request.headers.authorization && !request.url.startsWith('/auth/')) {
        return reply.code(401).send({ message: 'Sign in again.' });
      }
    });
  });
  const url = await app.listen({ host: '127.0.0.1', port: config.port });

  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await database.close();
    await rm(folder, { recursive: true, force: true });
  }
  return { url, app, backend, switches, codes, close };
}
