import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { authorizeQuerySchema, tokenRequestSchema, type SignInOptions } from '@/core/wire/account';
import type { Backend } from '../backend';
import { publicUrl } from '../http/addresses';
import { parsed, Refusal } from '../http/refusal';
import { randomToken } from '../http/secrets';
import { refuseWithPages, sendPage } from '../pages/page';
import { checkCode, normalEmail, sendCode } from './emailCodes';
import { codePage, emailPage } from './pages';
import { isAllowedRedirect } from './redirects';
import { startSession } from './sessions';
import { beginSignIn, findSignIn, grantSignIn, redeemGrant, signInExpired } from './signIns';
import { createSocialSignIn } from './social';

const SLOWLY = { config: { rateLimit: { max: 30, timeWindow: 60_000 } } };

const signInId = z.string().regex(/^[\w-]{32}$/);
const formSchema = z.object({
  id: signInId,
  email: z.string().max(500).default(''),
  code: z.string().max(100).default(''),
});

function browserRoutes(pages: FastifyInstance, backend: Backend): void {
  const { config } = backend;
  const social = config.oidc && createSocialSignIn(config.oidc);
  const isPrinted = config.smtp === null;
  const callbackUrl = (request: FastifyRequest) => `${publicUrl(config, request)}/auth/social/callback`;
  refuseWithPages(pages, config, 'Close this page and sign in again from the app.');

  async function readForm(request: FastifyRequest) {
    const { id, ...typed } = parsed(formSchema, request.body);
    return { ...typed, baseUrl: publicUrl(config, request), signIn: await findSignIn(backend, id) };
  }

  pages.get('/auth/authorize', SLOWLY, async (request, reply) => {
    const {
      redirect_uri: redirectUri,
      state,
      code_challenge: challenge,
      method,
    } = parsed(authorizeQuerySchema, request.query);
    if (!isAllowedRedirect(config, redirectUri))
      throw new Refusal(400, 'This app’s address is not in the server’s APP_URLS');
    if (method === 'email') {
      const signIn = await beginSignIn(backend, { redirectUri, state, challenge, socialVerifier: null });
      return sendPage(config, reply, emailPage({ baseUrl: publicUrl(config, request), signIn, email: '' }));
    }
    if (!social) throw new Refusal(404, 'This server has no social sign-in');
    const socialVerifier = randomToken(256);
    const { id } = await beginSignIn(backend, { redirectUri, state, challenge, socialVerifier });
    return reply.redirect(await social.addressFor(callbackUrl(request), id, socialVerifier));
  });

  pages.post('/auth/email', SLOWLY, async (request, reply) => {
    const step = await readForm(request);
    const email = normalEmail(step.email);
    if (email === null)
      return sendPage(
        config,
        reply.code(400),
        emailPage({ ...step, error: 'This is not an email address.' }),
      );
    await sendCode(backend, step.signIn.id, email);
    return sendPage(config, reply, codePage({ ...step, email }, isPrinted));
  });

  pages.post('/auth/code', SLOWLY, async (request, reply) => {
    const step = await readForm(request);
    const { email, isRight } = await checkCode(backend, step.signIn.id, step.code);
    if (isRight) return reply.redirect(await grantSignIn(backend, step.signIn, email), 303);
    return sendPage(
      config,
      reply.code(400),
      codePage({ ...step, email, error: 'That is not the code.' }, isPrinted),
    );
  });

  pages.get('/auth/social/callback', SLOWLY, async (request, reply) => {
    const signIn = await findSignIn(backend, parsed(z.object({ state: signInId }), request.query).state);
    if (!social || signIn.socialVerifier === null) throw signInExpired();
    const callback = new URL(callbackUrl(request));
    callback.search = new URL(request.url, callback).search;
    const email = await social.provenEmail(callback, signIn.id, signIn.socialVerifier);
    return reply.redirect(await grantSignIn(backend, signIn, email));
  });
}

export function authRoutes(app: FastifyInstance, backend: Backend): void {
  const { config, mailer } = backend;
  app.get('/auth/options', (): SignInOptions => ({
    email: mailer !== null,
    social: config.oidc?.name ?? null,
    isTest: config.sandbox,
  }));
  app.post('/auth/token', SLOWLY, async ({ body }) =>
    startSession(backend, await redeemGrant(backend, parsed(tokenRequestSchema, body))),
  );
  void app.register(async (pages) => browserRoutes(pages, backend));
}
