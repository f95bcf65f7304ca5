import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, before, beforeEach, test } from 'node:test';

import { SMTPServer } from 'smtp-server';

import { normalEmail } from '../src/auth/emailCodes';
import { readConfig } from '../src/config';
import { sessions } from '../src/database/schema';
import { hashOf } from '../src/http/secrets';
import { authorizeUrl, exchange, formIn, grantIn, openSignIn, postForm, signIn } from './support/client';
import { startStandIn } from './support/standIn';

const codes = new Map();
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    codes.set(envelope.rcptTo[0].address, /code is (\d{6})/.exec(await text(stream))[1]);
    done();
  },
});
const issuer = createServer();
let server, formPostServer, url, person;

before(async () => {
  await Promise.all([smtp, issuer].map((each) => once(each.listen(0, '127.0.0.1'), 'listening')));
  const OIDC_ISSUER = `http://127.0.0.1:${issuer.address().port}`;
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const env = {
    SANDBOX: 'false',
    PUBLIC_URL: 'https://example.com',
    TRUSTED_PROXIES: '127.0.0.1',
    SMTP_URL,
    MAIL_FROM: 'codes@example.com',
    OIDC_ISSUER,
    OIDC_CLIENT_ID: 'app',
    OIDC_CLIENT_SECRET: 'secret',
  };
  formPostServer = await startStandIn({ env: { ...env, OIDC_RESPONSE_MODE: 'form_post' } });
  server = await startStandIn({
    env,
    // Each test comes from an address of its own, and so has its own rate limit.
    prepare: (app) =>
      app.server.prependListener(
        'request',
        ({ headers }) => (headers['x-forwarded-for'] = `192.0.2.${caller}`),
      ),
  });
  ({ url } = server);
  const { Provider } = await import('oidc-provider');
  const provider = new Provider(OIDC_ISSUER, {
    clients: [
      {
        client_id: 'app',
        client_secret: 'secret',
        redirect_uris: ['https://example.com/auth/social/callback'],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub, ...person }) }),
  });
  issuer.on('request', provider.callback());
});
let caller = 0;
beforeEach(() => void caller++);
after(() => Promise.all([server.close(), formPostServer.close(), smtp.close(), issuer.close()]));

const newEmail = () => `${randomUUID()}@example.com`;
const enter = (id, code) => postForm(`${url}/auth/code`, { id, code });
async function askForCode(email = newEmail()) {
  const id = await openSignIn(url);
  const { status } = await postForm(`${url}/auth/email`, { id, email });
  return { id, status, code: codes.get(email) };
}
async function newGrant() {
  const { id, code } = await askForCode();
  return grantIn(await enter(id, code));
}

/** Goes through the provider's login and consent forms, and gives the callback's address on the server, or the form that posts to it. */
async function visitProvider(claims, from = url) {
  person = claims;
  const cookies = new Map();
  let address = authorizeUrl(from, { method: 'social' });
  const prompts = ['login', 'consent'];
  for (let step = 0; step < 10 && !address.startsWith('https:'); step++) {
    const form = address.includes('/interaction/') && {
      method: 'POST',
      body: new URLSearchParams({ prompt: prompts.shift(), login: 'owner' }),
    };
    const response = await fetch(address, {
      ...form,
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
    });
    const { headers } = response;
    if (!headers.has('location')) return formIn(await response.text());
    for (const cookie of headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    address = new URL(headers.get('location'), address).href;
  }
  return address.replace('https://example.com', url);
}

test('a mailed code gives a session that is stored hashed and ends on sign-out', async () => {
  const client = await signIn({ url, codes });
  const stored = JSON.stringify(await server.backend.db.select().from(sessions));
  assert.ok(stored.includes(hashOf(client.token)) && !stored.includes(client.token));
  await client.succeed('DELETE', '/account/session');
  assert.equal((await client.call('GET', '/sync/pull')).status, 401);
});

test('with the sandbox off, a local purchase is refused', async () => {
  await assert.rejects((await signIn({ url, codes })).buy(), /403 .*test purchases/);
});

test('a code and its grant each work once', async () => {
  const { id, code } = await askForCode();
  const grant = grantIn(await enter(id, ` ${code.slice(0, 3)} ${code.slice(3)}`));
  assert.equal((await enter(id, code)).status, 400);
  assert.equal((await exchange(url, grant)).status, 200);
  assert.equal((await exchange(url, grant)).status, 400);
});

test('codes, grants and sessions expire', async () => {
  const [{ id, code }, grant, client] = [await askForCode(), await newGrant(), await signIn({ url, codes })];
  server.switches.clockAhead += 120_000;
  assert.equal((await exchange(url, grant)).status, 400);
  server.switches.clockAhead += 480_000;
  assert.equal((await enter(id, code)).status, 400);
  server.switches.clockAhead += 180 * 86_400_000;
  assert.equal((await client.call('GET', '/sync/pull')).status, 401);
});

test('five wrong guesses spend a code, and an address gets five codes an hour', async () => {
  const email = newEmail();
  const { id, code } = await askForCode(email);
  for (let guess = 0; guess < 5; guess++) assert.equal((await enter(id, 'none')).status, 400);
  assert.equal((await enter(id, code)).status, 429);
  for (const status of [200, 200, 200, 200, 429]) assert.equal((await askForCode(email)).status, status);
  server.switches.clockAhead += 3_600_000;
  assert.equal((await askForCode(email)).status, 200);
});

test('a caller gets thirty tries a minute', async () => {
  for (let tries = 0; tries < 30; tries++) assert.equal((await exchange(url, 'none')).status, 400);
  assert.equal((await exchange(url, 'none')).status, 429);
});

test('sign-in needs PKCE and a listed redirect', async () => {
  for (const wrong of [{ codeVerifier: 'w'.repeat(43) }, { redirectUri: 'other://signed-in' }])
    assert.equal((await exchange(url, await newGrant(), wrong)).status, 400);
  for (const wrong of [
    { code_challenge_method: 'plain' },
    { redirect_uri: 'http://localhost:8081' },
    { redirect_uri: 'jobdocumentation://signed-in.example.com' },
    { state: '\0' },
  ])
    assert.equal((await fetch(authorizeUrl(url, wrong), { redirect: 'manual' })).status, 400);
});

test('an address is understood as people type it', () => {
  for (const typed of [
    ' Office@Example.COM ',
    'mailto:office@example.com',
    'Harbour Cafe <office@example.com>',
    'office＠example.com',
  ])
    assert.equal(normalEmail(typed), 'office@example.com');
  for (const typed of ['', 'office', 'a@example.com, b@example.com']) assert.equal(normalEmail(typed), null);
});

test('social sign-in reaches the account of the same address, once', async () => {
  const { email, account } = await signIn({ url, codes });
  const callback = await visitProvider({ email: email.toUpperCase(), email_verified: true });
  const { body } = await exchange(url, grantIn(await fetch(callback, { redirect: 'manual' })));
  assert.equal(body.account.userId, account.userId);
  assert.equal((await fetch(callback, { redirect: 'manual' })).status, 400);
});

test('social sign-in trusts only the exact address that was verified', async () => {
  for (const claims of [
    { email: newEmail(), email_verified: false },
    { email: newEmail() },
    { email: `x<${newEmail()}`, email_verified: true },
  ])
    assert.equal((await fetch(await visitProvider(claims), { redirect: 'manual' })).status, 403);
});

test('social sign-in by form_post, with the verified flag as text, reaches the account once', async () => {
  const email = newEmail();
  const { action, fields } = await visitProvider({ email, email_verified: 'true' }, formPostServer.url);
  assert.equal(action, 'https://example.com/auth/social/callback');
  const post = () =>
    postForm(`${formPostServer.url}/auth/social/callback`, {
      ...fields,
      user: '{"email":"other@example.com"}',
    });
  const { body } = await exchange(formPostServer.url, grantIn(await post()));
  assert.equal(body.account.email, email);
  assert.equal((await post()).status, 400);
});

test('a form_post that was cancelled, unverified or empty signs nobody in', async () => {
  const { fields } = await visitProvider({ email: newEmail(), email_verified: 'false' }, formPostServer.url);
  const statusOf = async (form) =>
    (await postForm(`${formPostServer.url}/auth/social/callback`, form)).status;
  const cancelled = { state: fields.state, error: 'user_cancelled_authorize' };
  assert.deepEqual([await statusOf(cancelled), await statusOf(fields), await statusOf({})], [403, 403, 400]);
});

test('Apple is asked for form_post by default, and other providers are not', () => {
  const modeOf = (OIDC_ISSUER) =>
    readConfig({ OIDC_ISSUER, OIDC_CLIENT_ID: 'app', OIDC_CLIENT_SECRET: 'secret' }).oidc.responseMode;
  assert.deepEqual(['https://appleid.apple.com', 'https://example.com'].map(modeOf), ['form_post', 'query']);
});

test('a repeated request resumes at its code, which can still be used or sent elsewhere', async () => {
  const state = randomUUID();
  const address = authorizeUrl(url, { state, resume: true });
  const open = async (at) => (await fetch(at)).text();
  const email = newEmail();
  await postForm(`${url}/auth/email`, { ...formIn(await open(address)).fields, email });
  for (const other of [{ state }, { state: 'other', resume: true }])
    assert.doesNotMatch(await open(authorizeUrl(url, other)), /Enter your code/);

  const { fields } = formIn(await open(address));
  assert.match(await (await postForm(`${url}/auth/change-email`, fields)).text(), /Send code/);
  assert.equal((await exchange(url, grantIn(await enter(fields.id, codes.get(email))))).status, 200);
  assert.doesNotMatch(await open(address), /Enter your code/);
});
