import type { FastifyRequest } from 'fastify';

import type { Config } from '../config';

/**
 * The address that every link and redirect begins with. Only a sandbox takes it from the request,
 * so that a phone and a browser each get one that they can reach.
 */
export function publicUrl({ publicUrl: configured, sandbox }: Config, request: FastifyRequest): string {
  return configured ?? `http://${sandbox ? request.host : `localhost:${request.socket.localPort}`}`;
}
