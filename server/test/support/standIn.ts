import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PGlite } from '@electric-sql/pglite';
import { Client } from 'pg';

import { buildApp } from '../../src/app';
import { assembleBackend } from '../../src/assemble';
import { readConfig } from '../../src/config';
import { openDatabase, openEmbedded } from '../../src/database/database';

/** When set, the tests run on this PostgreSQL server, each in a database of its own. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new Client(TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
}

let migrated;

/** Loading a copy of an empty database is several times quicker than creating one. */
async function openInMemory() {
  migrated ??= (async () => {
    const client = new PGlite();
    await openEmbedded(client);
    return client.dumpDataDir('none').finally(() => client.close());
  })();
  return openEmbedded(new PGlite({ loadDataDir: await migrated }));
}

/**
 * The real server as a sandbox on an in-memory database, listening on loopback.
 * `switches` makes it slow, offline or answer 401, and moves its clock. `codes` holds each address's last sign-in code.
 * `adjust` may replace parts of the backend before it starts, and `prepare` sees Fastify before its routes.
 */
export async function startStandIn({ env = {}, adjust = () => {}, prepare = () => {} } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'stand-in-'));
  const DATABASE_URL = env.DATABASE_URL ?? (TEST_DATABASE_URL && (await createPostgresDatabase()));
  const config = readConfig({
    SANDBOX: 'true',
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: folder,
    DATABASE_URL,
    ...env,
  });
  const database = await (DATABASE_URL ? openDatabase(config) : openInMemory());
  const switches = { slowMs: 0, offline: false, unauthorized: false, clockAhead: 0 };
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
