import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { safeFileName } from '../../../core/fileNames';
import { portalMedia, reportKey } from '../../../core/wire/media';
import { publishRequestSchema } from '../../../core/wire/portal';
import type { Backend } from '../backend';
import { publicUrl } from '../http/addresses';
import { parsed, Refusal } from '../http/refusal';
import { sendMedia } from '../media/media';
import { refuseWithPages, sendPage } from '../pages/page';
import { startCheckout } from '../payments/checkout';
import { receiptOf } from '../payments/payments';
import { payFormSchema } from '../payments/tips';
import { publish, revoke } from './links';
import type { PaymentState } from './paymentCard';
import { portalPage } from './portalPage';
import { createViewCounter } from './viewCounter';
import { linkIsGone, openVisit, payableAmount, type Visit } from './visit';

type PortalRoute = { Params: { token: string; key?: string } };

/** For the tradesperson's app. */
export function linkRoutes(api: FastifyInstance, backend: Backend): void {
  api.post('/portal-links', (request) =>
    publish(
      backend,
      request.caller.account.id,
      parsed(publishRequestSchema, request.body),
      publicUrl(backend.config, request),
    ),
  );
  api.delete('/portal-links/:id', ({ caller, params }) =>
    revoke(backend, caller.account.id, parsed(z.object({ id: z.uuid() }), params).id),
  );
}

/** For the client's browser. */
export function portalRoutes(pages: FastifyInstance, backend: Backend): void {
  const { config, db, now, provider } = backend;
  const countView = createViewCounter(backend);
  const visitOf = ({ params }: FastifyRequest<PortalRoute>) => openVisit(db, params.token, now());
  const addressOf = (request: FastifyRequest, { link }: Visit) =>
    `${publicUrl(config, request)}/p/${link.token}`;
  refuseWithPages(pages, config, 'If you need help, contact the business that sent you the link.');

  async function show(reply: FastifyReply, visit: Visit, refused?: PaymentState['refused']) {
    const receipt =
      visit.job.status === 'paid' ? await receiptOf(db, visit.account.id, visit.link.jobId) : null;
    const payment = { payable: provider && payableAmount(visit), receipt, refused };
    const page = portalPage(visit, addressOf(reply.request, visit), payment);
    return sendPage(config, reply, { ...page, leadsTo: [provider?.checkoutOrigin] });
  }

  pages.get<PortalRoute>('/p/:token', async (request, reply) => {
    const visit = await visitOf(request);
    if (request.method === 'GET') await countView(visit.link);
    return show(reply, visit);
  });

  pages.get<PortalRoute>('/p/:token/files/:key', async (request, reply) => {
    const { link, snapshot } = await visitOf(request);
    const key = portalMedia(link.reportId, snapshot).find((each) => each === request.params.key);
    if (key === undefined) throw linkIsGone();
    if (key === reportKey(link.reportId)) {
      reply.header(
        'content-disposition',
        contentDisposition(`${safeFileName(snapshot.job.clientName)} report.pdf`),
      );
    }
    return sendMedia(config, reply, link.accountId, key);
  });

  pages.post<PortalRoute>(
    '/p/:token/pay',
    { config: { rateLimit: { max: 60, timeWindow: 60_000 } } },
    async (request, reply) => {
      const visit = await visitOf(request);
      const form = parsed(payFormSchema, request.body ?? {});
      try {
        const urls = { baseUrl: publicUrl(config, request), returnUrl: addressOf(request, visit) };
        return reply.redirect(await startCheckout(backend, visit, form, urls), 303);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return show(reply.code(error.statusCode), await visitOf(request), {
          message: error.message,
          choice: form,
        });
      }
    },
  );

  pages.all('/p/*', () => Promise.reject(linkIsGone()));
}
