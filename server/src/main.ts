#!/usr/bin/env node
import { errorTrace } from '@/core/errorTrace';
import { buildApp } from './app';
import { assembleBackend } from './assemble';
import { readConfig } from './config';
import { openDatabase } from './database/database';
import { log } from './log';
import { purge } from './purge';

const PURGE_EVERY_MS = 3_600_000;
/** How long requests get to finish when the server is asked to stop. */
const GRACE_MS = 8000;

async function main(): Promise<void> {
  const config = readConfig(process.env);
  log.level = config.logLevel;
  const database = await openDatabase(config);
  const backend = assembleBackend(config, database.db);
  const app = await buildApp(backend);
  await app.listen({ host: config.host, port: config.port });
  if (!config.sandbox && config.publicUrl === null)
    app.log.warn('PUBLIC_URL is not set, so links work only on this machine');
  if (!backend.mailer && !config.oidc)
    app.log.warn('Neither SMTP_URL nor OIDC_ISSUER is set, so nobody can sign in');

  const purgeNow = () =>
    purge(backend).catch((error: Error) => app.log.error({ error: errorTrace(error) }, 'purge failed'));
  let purging = purgeNow();
  const timer = setInterval(() => (purging = purgeNow()), PURGE_EVERY_MS);

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    clearInterval(timer);
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await Promise.all([app.close(), purging]);
    await database.close();
    app.log.info('stopped');
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}

main().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
