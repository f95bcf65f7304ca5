import type { FastifyError, FastifyRequest } from 'fastify';

import { errorTrace } from '@/core/errorTrace';
import { HttpError } from './httpError';

/** The status and message that a caller gets for an error. A fault of the server's own is logged and not described. */
export function toErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
): { status: number; message: string } {
  const { statusCode: status = 500, message, code } = error;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return { status, message: `The request is over the limit of ${request.routeOptions.bodyLimit} bytes.` };
  }
  if (error instanceof HttpError || status < 500) return { status, message };
  request.log.error({ error: errorTrace(error) }, 'request failed');
  return { status: 500, message: 'The server could not do that. Try again.' };
}
