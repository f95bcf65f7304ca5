import compress from '@fastify/compress';
import contentDisposition from 'content-disposition';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { safeFileName } from '@/core/fileNames';
import { portalMedia, reportKey } from '@/core/wire/media';
import { publishRequestSchema } from '@/core/wire/portal';
import type { Backend } from '../backend';
import { publicUrl } from '../http/addresses';
import { toErrorResponse } from '../http/errors';
import { parseInput } from '../http/httpError';
import { sendMedia } from '../media/media';
import { sendErrorsAsPages, sendPage } from '../pages/page';
import { startCheckout } from '../payments/checkout';
import { receiptOf } from '../payments/payments';
import { payFormSchema } from '../payments/tips';
import { publish, revoke } from './links';
import type { PaymentState } from './paymentCard';
import { linkIsGone, payableAmount, createPortalLoader, type PortalData } from './portalData';
import { portalPage } from './portalPage';
import { createSnapshotCache, createUploadCache } from './snapshotCache';
import { createViewCounter } from './viewCounter';

type PortalRoute = { Params: { token: string; key?: string } };

/** Each form sent calls the provider, so it has this share of the limit on requests. */
const PAY_SHARE = 0.01;

/** The plain name is always ASCII, since browsers disagree on how to read any other byte in a header. */
function pdfDisposition(clientName: string): string {
  const name = `${safeFileName(clientName)} report.pdf`;
  return contentDisposition(name, { fallback: name.replace(/[^ -~]/gu, '_') });
}

/** For the tradesperson's app. */
export function linkRoutes(api: FastifyInstance, backend: Backend): void {
  api.post('/portal-links', (request) =>
    publish(
      backend,
      request.caller.account.id,
      parseInput(publishRequestSchema, request.body),
      publicUrl(backend.config, request),
    ),
  );
  api.delete('/portal-links/:id', ({ caller, params }) =>
    revoke(backend, caller.account.id, parseInput(z.object({ id: z.uuid() }), params).id),
  );
}

/** For the client's browser. */
export async function portalRoutes(pages: FastifyInstance, backend: Backend): Promise<void> {
  await pages.register(compress, { encodings: ['gzip'], globalDecompression: false });
  const { config, db, now, provider } = backend;
  const countView = createViewCounter(backend);
  const loadPortal = createPortalLoader(db, createSnapshotCache());
  const uploadsOf = createUploadCache(db);
  const portalOf = ({ params }: FastifyRequest<PortalRoute>) => loadPortal(params.token, now());
  const addressOf = (request: FastifyRequest, { link }: PortalData) =>
    `${publicUrl(config, request)}/p/${link.token}`;
  sendErrorsAsPages(pages, config, 'If you need help, contact the business that sent you the link.');

  async function show(reply: FastifyReply, portal: PortalData, refused?: PaymentState['refused']) {
    const receipt =
      portal.job.status === 'paid' ? await receiptOf(db, portal.account.id, portal.link.jobId) : null;
    const payment = { payable: provider && payableAmount(portal), receipt, refused };
    const page = portalPage(portal, addressOf(reply.request, portal), payment, await uploadsOf(portal));
    return sendPage(config, reply, { ...page, leadsTo: [provider?.checkoutOrigin] });
  }

  pages.get<PortalRoute>('/p/:token', async (request, reply) => {
    const portal = await portalOf(request);
    if (request.method === 'GET') await countView(portal.link);
    return show(reply, portal);
  });

  pages.get<PortalRoute>('/p/:token/files/:key', async (request, reply) => {
    const { link, snapshot } = await portalOf(request);
    const key = portalMedia(link.reportId, snapshot).find((each) => each === request.params.key);
    if (key === undefined) throw linkIsGone();
    if (key === reportKey(link.reportId))
      reply.header('content-disposition', pdfDisposition(snapshot.job.clientName));
    return sendMedia(config, reply, link.accountId, key);
  });

  pages.post<PortalRoute>(
    '/p/:token/pay',
    { config: { rateLimit: { max: Math.ceil(config.requestsPerMinute * PAY_SHARE), timeWindow: 60_000 } } },
    async (request, reply) => {
      const portal = await portalOf(request);
      const form = parseInput(payFormSchema, request.body ?? {});
      try {
        const urls = { baseUrl: publicUrl(config, request), returnUrl: addressOf(request, portal) };
        return reply.redirect(await startCheckout(backend, portal, form, urls), 303);
      } catch (error) {
        // Whatever went wrong, the client gets the page back with the form as they filled it in.
        const { status, message } = toErrorResponse(error as FastifyError, request);
        return show(reply.code(status), await portalOf(request), { message, choice: form });
      }
    },
  );

  // A refused form is shown at this address, and a browser may come back to it.
  pages.get<PortalRoute>('/p/:token/pay', async (request, reply) =>
    reply.redirect(addressOf(request, await portalOf(request)), 303),
  );

  pages.all('/p/*', () => Promise.reject(linkIsGone()));
}
