import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { startSession } from '@/server/src/auth/sessions';
import { createCallbacks } from '@/server/src/payments/sandbox/callbacks';
import { createSandboxProvider } from '@/server/src/payments/sandbox/provider';
import { clientFor, postForm } from './client';
import { startStandIn } from './standIn';

export async function visit(url, options) {
  const response = await fetch(url, { redirect: 'manual', ...options });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

export const publish = (client, { job, report }, options = {}) =>
  client.succeed('POST', '/portal-links', { jobId: job.id, reportId: report.id, ...options });

/** A Pro account with one published job. `seed` is as for `seedReport`. */
export async function publishedJob(server, seed, options) {
  // The sign-in pages would soon refuse this many accounts from one address.
  const { token, account } = await startSession(server.backend, `${randomUUID()}@example.com`);
  const client = { ...clientFor(server.url, token), email: account.email, account };
  await client.buy();
  const seeded = await client.seedReport(seed);
  return { client, ...seeded, link: await publish(client, seeded, options) };
}

async function activatePayouts(client) {
  const { url } = await client.succeed('POST', '/payments/onboarding', {});
  assert.equal((await postForm(url, {})).status, 303);
}

export async function payableJob(server, seed) {
  const published = await publishedJob(server, seed);
  await activatePayouts(published.client);
  return published;
}

/** The data of the account's records of one kind, oldest change first. */
export const pulled = async (client, kind) =>
  (await client.pullAll()).filter((record) => record.kind === kind).map(({ data }) => data);

/**
 * The stand-in with a hand on its provider's callbacks. `hold` gives the events that the provider tried to send
 * during `work`, none of which arrive, and `deliver` sends one with a good signature.
 */
export async function startWithCallbacks() {
  const callbacks = createCallbacks();
  let held = null;
  const send = async (url, event) => (held ? void held.push(event) : callbacks.send(url, event));
  const server = await startStandIn({
    env: { REQUESTS_PER_MINUTE: '100000' },
    adjust(backend) {
      backend.provider = createSandboxProvider(backend.config, backend.db, { ...callbacks, send });
    },
  });
  return {
    ...server,
    signed: callbacks.signed,
    deliver: (event) => callbacks.send(`${server.url}/payments/callback`, event),
    async hold(work) {
      const events = (held = []);
      await work().finally(() => (held = null));
      return events;
    },
  };
}
