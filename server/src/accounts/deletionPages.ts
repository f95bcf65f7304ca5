import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { markup } from '@/core/markup';
import { DELETE_ACCOUNT_PATH, PRIVACY_PATH, type SignInMethod } from '@/core/wire/account';
import { confirmDeletionUrl } from '../auth/redirects';
import { readGrant, redeemGrant } from '../auth/signIns';
import type { Backend } from '../backend';
import { accounts } from '../database/schema';
import { publicUrl } from '../http/addresses';
import { parseInput } from '../http/httpError';
import { hashOf, randomToken } from '../http/secrets';
import { messagePage, notice, sendErrorsAsPages, sendPage, type Page } from '../pages/page';
import { eraseAccount } from './erase';

// Deleting an account without the app. These pages sign in as the app does, with the state as the PKCE verifier.

const returnSchema = z.object({ code: z.string().max(200), state: z.string().max(200) });

const WHAT_GOES = markup`<p>This erases the account at once, with its jobs, photos, reports, business profile and payment records on this server. Its client links stop working. It cannot be undone.</p>
<p class="hint">Jobs on your own devices stay there. A plan bought in an app store must be cancelled in that store.</p>`;

function startPage({ config, mailer }: Backend, baseUrl: string): Page {
  const state = randomToken(256);
  function signInLink(method: SignInMethod, name: string) {
    const query = new URLSearchParams({
      method,
      state,
      redirect_uri: confirmDeletionUrl(baseUrl),
      code_challenge: hashOf(state),
      code_challenge_method: 'S256',
    });
    return markup`<a class="button" href="${baseUrl}/auth/authorize?${query.toString()}">Continue with ${name}</a>`;
  }
  return {
    title: 'Delete your account',
    body: markup`<div class="card"><h1>Delete your Job Documentation account</h1>
${WHAT_GOES}
<p>Sign in to show that the account is yours. You are asked once more before anything is erased.</p>
${mailer !== null && signInLink('email', 'email')}
${config.oidc !== null && signInLink('social', config.oidc.name)}
${mailer === null && config.oidc === null && notice('warning', 'This server has no sign-in method set up.')}
<a class="button secondary" href="${baseUrl}${PRIVACY_PATH}">Privacy policy</a>
</div>`,
  };
}

const confirmPage = (
  baseUrl: string,
  email: string,
  { code, state }: z.infer<typeof returnSchema>,
): Page => ({
  title: 'Delete this account?',
  body: markup`<form class="card" method="post" action="${confirmDeletionUrl(baseUrl)}">
<h1>Delete this account?</h1>
<p><strong>${email}</strong></p>
${WHAT_GOES}
<input type="hidden" name="code" value="${code}">
<input type="hidden" name="state" value="${state}">
<button class="danger">Delete account</button>
</form>`,
});

export function deletionRoutes(pages: FastifyInstance, backend: Backend): void {
  const { config, db } = backend;
  sendErrorsAsPages(pages, config, 'Open the page for deleting an account, and start again.');

  pages.get(DELETE_ACCOUNT_PATH, (request, reply) =>
    sendPage(config, reply, startPage(backend, publicUrl(config, request))),
  );

  pages.route({
    method: ['GET', 'POST'],
    url: confirmDeletionUrl(''),
    async handler(request, reply) {
      const baseUrl = publicUrl(config, request);
      const isConfirmed = request.method === 'POST';
      const returned = parseInput(returnSchema, isConfirmed ? request.body : request.query);
      const grant = {
        code: returned.code,
        codeVerifier: returned.state,
        redirectUri: confirmDeletionUrl(baseUrl),
      };
      const email = await (isConfirmed ? redeemGrant : readGrant)(backend, grant);
      const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
      if (!account)
        return sendPage(
          config,
          reply,
          messagePage('There is no such account', `This server holds none for ${email}.`),
        );
      if (!isConfirmed) return sendPage(config, reply, confirmPage(baseUrl, email, returned));
      await eraseAccount(backend, account.id);
      return sendPage(
        config,
        reply,
        messagePage(
          'The account is deleted',
          'To remove the jobs from a device too, use Delete all data in its Settings.',
        ),
      );
    },
  });
}
