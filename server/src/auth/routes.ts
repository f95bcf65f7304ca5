import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { authorizeQuerySchema, tokenRequestSchema, type SignInOptions } from '@/core/wire/account';
import type { Backend } from '../backend';
import { publicUrl } from '../http/addresses';
import { parseInput, HttpError } from '../http/httpError';
import { randomToken } from '../http/secrets';
import { sendErrorsAsPages, sendPage } from '../pages/page';
import { checkCode, normalEmail, sendCode } from './emailCodes';
import { codePage, emailPage } from './pages';
import { isAllowedRedirect } from './redirects';
import { startSession } from './sessions';
import {
  beginSignIn,
  findSignIn,
  findSignInAwaitingCode,
  grantSignIn,
  redeemGrant,
  signInExpired,
} from './signIns';
import { createSocialSignIn } from './social';

const RATE_LIMITED = { config: { rateLimit: { max: 30, timeWindow: 60_000 } } };

const signInId = z.string().regex(/^[\w-]{32}$/);
const callbackSchema = z.object({ state: signInId }).catchall(z.string());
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
  sendErrorsAsPages(pages, config, 'Close this page and sign in again from the app.');

  async function readForm(request: FastifyRequest) {
    const { id, ...typed } = parseInput(formSchema, request.body);
    return { ...typed, baseUrl: publicUrl(config, request), signIn: await findSignIn(backend, id) };
  }

  pages.get('/auth/authorize', RATE_LIMITED, async (request, reply) => {
    const {
      redirect_uri: redirectUri,
      state,
      code_challenge: challenge,
      method,
      resume,
    } = parseInput(authorizeQuerySchema, request.query);
    const baseUrl = publicUrl(config, request);
    if (!isAllowedRedirect(config, baseUrl, redirectUri))
      throw new HttpError(400, 'This app’s address is not in the server’s APP_URLS');
    if (method === 'email') {
      const asked = { redirectUri, state, challenge };
      const waiting = resume ? await findSignInAwaitingCode(backend, asked) : undefined;
      const signIn = waiting ?? (await beginSignIn(backend, { ...asked, socialVerifier: null }));
      const step = { baseUrl, signIn, email: signIn.email ?? '' };
      return sendPage(config, reply, waiting ? codePage(step, isPrinted) : emailPage(step));
    }
    if (!social) throw new HttpError(404, 'This server has no social sign-in');
    const socialVerifier = randomToken(256);
    const { id } = await beginSignIn(backend, { redirectUri, state, challenge, socialVerifier });
    return reply.redirect(await social.addressFor(callbackUrl(request), id, socialVerifier));
  });

  pages.post('/auth/change-email', RATE_LIMITED, async (request, reply) =>
    sendPage(config, reply, emailPage(await readForm(request))),
  );

  pages.post('/auth/email', RATE_LIMITED, async (request, reply) => {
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

  pages.post('/auth/code', RATE_LIMITED, async (request, reply) => {
    const step = await readForm(request);
    const { email, isRight } = await checkCode(backend, step.signIn.id, step.code);
    if (isRight) return reply.redirect(await grantSignIn(backend, step.signIn, email), 303);
    return sendPage(
      config,
      reply.code(400),
      codePage({ ...step, email, error: 'That is not the code.' }, isPrinted),
    );
  });

  pages.route({
    ...RATE_LIMITED,
    method: ['GET', 'POST'],
    url: '/auth/social/callback',
    async handler(request, reply) {
      const answer = parseInput(callbackSchema, request.method === 'POST' ? request.body : request.query);
      const signIn = await findSignIn(backend, answer.state);
      if (!social || signIn.socialVerifier === null) throw signInExpired();
      const callback = new URL(`${callbackUrl(request)}?${new URLSearchParams(answer)}`);
      const email = await social.verifiedEmail(callback, signIn.id, signIn.socialVerifier);
      return reply.redirect(await grantSignIn(backend, signIn, email), 303);
    },
  });
}

export function authRoutes(app: FastifyInstance, backend: Backend): void {
  const { config, mailer } = backend;
  app.get('/auth/options', (): SignInOptions => ({
    email: mailer !== null,
    social: config.oidc?.name ?? null,
    isTest: config.sandbox,
  }));
  app.post('/auth/token', RATE_LIMITED, async ({ body }) =>
    startSession(backend, await redeemGrant(backend, parseInput(tokenRequestSchema, body))),
  );
  void app.register(async (pages) => browserRoutes(pages, backend));
}
