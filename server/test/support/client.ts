import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { PHONE_REDIRECT } from '@/core/wire/account';
import { mediaTypeOf, photoKeys, reportKey } from '@/core/wire/media';
import { hashOf } from '@/server/src/http/secrets';
import { bytesFor, jobChange, photoChange, reportChange } from './changes';

const VERIFIER = 'v'.repeat(43);

export const postForm = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

/** A page's form: where it posts, and its hidden fields. */
export const formIn = (html) => ({
  action: /<form[^>]* action="(.+?)"/.exec(html)[1],
  fields: Object.fromEntries(
    [...html.matchAll(/type="hidden" name="(.+?)" value="(.*?)"/g)].map((match) => match.slice(1)),
  ),
});

export function authorizeUrl(url, changes = {}) {
  const query = {
    redirect_uri: PHONE_REDIRECT,
    state: 'state',
    code_challenge: hashOf(VERIFIER),
    code_challenge_method: 'S256',
    method: 'email',
    ...changes,
  };
  return `${url}/auth/authorize?${new URLSearchParams(query)}`;
}

/** Opens the email sign-in page, and gives the id in its form. */
export async function openSignIn(url) {
  const page = await (await fetch(authorizeUrl(url))).text();
  return formIn(page).fields.id;
}

export const grantIn = (response) => new URL(response.headers.get('location')).searchParams.get('code');

/** The API as one signed-in device, or as nobody. Each call gives `{ status, body }`. */
export function clientFor(url, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes,
    };
  }

  async function succeed(...request) {
    const { status, body } = await call(...request);
    assert.ok(status < 300, `${request[0]} ${request[1]}: ${status} ${body.message}`);
    return body;
  }

  const client = {
    token,
    call,
    succeed,
    upload: (key, bytes = bytesFor(key)) =>
      call('PUT', `/media/${key}`, bytes, { 'content-type': mediaTypeOf(key) }),
    push: async (...changes) => (await succeed('POST', '/sync/push', { changes })).results,
    buy: (plan = 'monthly') =>
      succeed('POST', '/account/purchase', { receipt: `test:${plan}:${randomUUID()}` }),

    /** Every record of the account. */
    async pullAll() {
      const records = [];
      for (let page = { cursor: '', more: true }; page.more;) {
        page = await succeed('GET', `/sync/pull?since=${page.cursor}`);
        records.push(...page.records);
      }
      return records;
    },

    /** Puts a job with photos and a report on the server, and gives the changes that did so. */
    async seedReport({ job: details = {}, profile = {}, photoCount = 2, photo = {} } = {}) {
      const job = jobChange(details);
      const photos = Array.from({ length: photoCount }, (_, index) =>
        photoChange(job, { order: index, phase: index % 2 ? 'after' : 'before', ...photo }),
      );
      const report = reportChange(job, photos, profile);
      const keys = [
        reportKey(report.id),
        ...photos.flatMap(({ id }) => photoKeys(id)),
        profile.logoName,
      ].filter(Boolean);
      for (const key of keys) assert.equal((await client.upload(key)).status, 204);
      const results = await client.push(job, ...photos, report);
      assert.deepEqual([...new Set(results.map(({ outcome }) => outcome))], ['accepted']);
      return { job: { ...job, baseVersion: results[0].record.version }, photos, report };
    },
  };
  return client;
}

export const exchange = (url, code, changes = {}) =>
  clientFor(url).call('POST', '/auth/token', {
    code,
    codeVerifier: VERIFIER,
    redirectUri: PHONE_REDIRECT,
    ...changes,
  });

/** Signs in by emailed code. `server` has a `url` and the `codes` that it sent. */
export async function signIn({ url, codes }, email = `${randomUUID()}@example.com`) {
  const id = await openSignIn(url);
  await postForm(`${url}/auth/email`, { id, email });
  const { body } = await exchange(
    url,
    grantIn(await postForm(`${url}/auth/code`, { id, code: await codes.get(email) })),
  );
  return { ...clientFor(url, body.token), email, account: body.account };
}

export async function signInAsPro(server, email) {
  const client = await signIn(server, email);
  return { ...client, account: await client.buy() };
}
