import type { FastifyInstance } from 'fastify';

import { MAX_PUSH_BYTES } from '@/core/limits';
import { pullQuerySchema, pushRequestSchema } from '@/core/wire/sync';
import type { Backend } from '../backend';
import { parseInput } from '../http/httpError';
import { pullChanges } from './pull';
import { pushChanges } from './push';

export function syncRoutes(api: FastifyInstance, backend: Backend): void {
  api.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async ({ caller, body }) => ({
    results: await pushChanges(backend, caller, parseInput(pushRequestSchema, body).changes),
  }));

  api.get('/sync/pull', async ({ caller, query }) =>
    pullChanges(backend, caller.account, parseInput(pullQuerySchema, query).since),
  );
}
