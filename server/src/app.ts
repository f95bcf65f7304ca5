import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';

import { deletionRoutes } from './accounts/deletionPages';
import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { requireSession } from './auth/sessions';
import type { Backend } from './backend';
import { toErrorResponse } from './http/errors';
import { log } from './log';
import { mediaRoutes } from './media/routes';
import { assetRoutes } from './pages/page';
import { privacyRoutes } from './pages/privacyPage';
import { paymentRoutes, providerRoutes } from './payments/routes';
import { linkRoutes, portalRoutes } from './portal/routes';
import { syncRoutes } from './sync/routes';

const BODY_LIMIT = 64_000;
/** Long enough for the largest upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 600_000;

const PRIVATE_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
  'x-content-type-options': 'nosniff',
};

export async function buildApp(
  backend: Backend,
  prepare?: (app: FastifyInstance) => void,
): Promise<FastifyInstance> {
  const { config, db } = backend;
  const app = fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    loggerInstance: log.child({}, { level: config.logLevel }),
  });

  app.addHook('onRequest', async (_request, reply) => void reply.headers(PRIVATE_HEADERS));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, message } = toErrorResponse(error, request);
    // Closing on a caller that is still sending would reset the connection and hide the error's cause.
    return reply.removeHeader('connection').code(status).send({ message });
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ message: 'There is nothing at this address.' }),
  );
  // Sessions are bearer tokens and never cookies, so any origin may call.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  await app.register(formBody);
  await app.register(rateLimit, { max: config.requestsPerMinute, timeWindow: 60_000 });
  prepare?.(app);

  app.get('/health', { logLevel: 'warn' }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  assetRoutes(app);
  authRoutes(app, backend);
  for (const routes of [portalRoutes, providerRoutes, privacyRoutes, deletionRoutes])
    await app.register(async (scope) => routes(scope, backend));
  for (const routes of [accountRoutes, syncRoutes, mediaRoutes, linkRoutes, paymentRoutes]) {
    await app.register(async (scope) => {
      requireSession(scope, backend);
      routes(scope, backend);
    });
  }
  return app;
}
