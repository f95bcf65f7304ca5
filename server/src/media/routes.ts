import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { MAX_MEDIA_BYTES } from '@/core/limits';
import { MEDIA_KEY, mediaTypeOf } from '@/core/wire/media';
import { requirePro } from '../accounts/accounts';
import type { Backend } from '../backend';
import { parseInput, HttpError } from '../http/httpError';
import { withReceived } from './disk';
import { missingMedia, requireRoom, sendMedia, storeMedia } from './media';

const paramsSchema = z.object({ remoteKey: z.string().regex(MEDIA_KEY, 'Not a media key') });

/** All that can be refused from the headers alone, before any of the file is read. */
async function checkUpload(
  { config, db, now }: Backend,
  { caller: { account }, headers }: FastifyRequest,
  key: string,
): Promise<void> {
  const bytes = Number(headers['content-length']);
  requirePro(account, now());
  if (headers['content-type'] !== mediaTypeOf(key))
    throw new HttpError(415, `This key takes ${mediaTypeOf(key)}.`);
  if (Number.isNaN(bytes)) throw new HttpError(411, 'An upload needs a Content-Length.');
  if (bytes > MAX_MEDIA_BYTES)
    throw new HttpError(413, `The file is over the limit of ${MAX_MEDIA_BYTES / 1e6} MB.`);
  if ((await missingMedia(db, account.id, [key])).length > 0) requireRoom(config, account, bytes);
}

export function mediaRoutes(api: FastifyInstance, backend: Backend): void {
  // The body is left unread, for the route to stream.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _payload, done) => done(null));

  api.put('/media/:remoteKey', async (request, reply) => {
    const { remoteKey } = parseInput(paramsSchema, request.params);
    await checkUpload(backend, request, remoteKey);
    await withReceived(backend.config, request.raw, (received) =>
      storeMedia(backend, request.caller.account.id, remoteKey, received),
    );
    return reply.code(204).send();
  });

  api.get('/media/:remoteKey', ({ caller, params }, reply) =>
    sendMedia(backend.config, reply, caller.account.id, parseInput(paramsSchema, params).remoteKey),
  );
}
