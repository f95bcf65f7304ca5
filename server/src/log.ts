import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino } from 'pino';

import { errorTrace } from '@/core/errorTrace';

export const log: FastifyBaseLogger = pino({
  serializers: {
    // The route's pattern stands for the address, which can hold a token.
    req: ({ method, routeOptions, ip }: FastifyRequest) => ({
      method,
      url: routeOptions.url,
      remoteAddress: ip,
    }),
  },
});

/** For `catch`, where the server goes on without the result. */
export const logAs =
  (action: string) =>
  (error: unknown): undefined =>
    void log.warn({ error: errorTrace(error) }, `${action} failed`);
