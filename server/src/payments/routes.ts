import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { tipsRequestSchema, type PaymentsStatus } from '@/core/wire/portal';
import {
  describeAccount,
  requirePro,
  updateAccount,
  withAccount,
  type AccountRow,
} from '../accounts/accounts';
import type { Backend } from '../backend';
import { accounts } from '../database/schema';
import { publicUrl } from '../http/addresses';
import { parseInput, HttpError } from '../http/httpError';
import { messagePage, sendPage } from '../pages/page';
import { closeCheckouts } from './closeCheckouts';
import { recordOutcome } from './payments';
import type { PaymentProvider, ProviderEvent } from './provider';

async function payoutAccountOf(
  { db }: Backend,
  provider: PaymentProvider,
  account: AccountRow,
): Promise<string> {
  if (account.payoutAccountId !== null) return account.payoutAccountId;
  const created = await provider.createPayoutAccount(account.email);
  return withAccount(db, account.id, async (tx, current) => {
    if (current.payoutAccountId === null)
      await updateAccount(tx, current, { payoutAccountId: created, payoutStatus: 'pending' });
    return current.payoutAccountId ?? created;
  });
}

/** For the tradesperson's app. */
export function paymentRoutes(api: FastifyInstance, backend: Backend): void {
  const { config, db, now, provider } = backend;
  const statusOf = (account: AccountRow): PaymentsStatus => ({
    status: describeAccount(backend, account).payoutStatus,
    tipsEnabled: account.tipsEnabled,
    available: provider !== null,
  });

  api.get('/payments/status', ({ caller }) => statusOf(caller.account));

  api.put('/payments/tips', async ({ caller, body }) =>
    statusOf(await updateAccount(db, caller.account, parseInput(tipsRequestSchema, body))),
  );

  api.post('/payments/onboarding', async (request) => {
    const { account } = request.caller;
    requirePro(account, now());
    if (!provider) throw new HttpError(409, 'This server has no payment provider.');
    const baseUrl = publicUrl(config, request);
    const urls = { baseUrl, returnUrl: `${baseUrl}/payments/onboarded` };
    return { url: await provider.onboardingUrl(await payoutAccountOf(backend, provider, account), urls) };
  });
}

async function handleProviderEvent(backend: Backend, event: ProviderEvent): Promise<void> {
  if (event.type === 'other') return;
  if (event.type === 'payout') {
    await backend.db
      .update(accounts)
      .set({ payoutStatus: event.status })
      .where(eq(accounts.payoutAccountId, event.payoutAccountId));
    return;
  }
  const accountId = await recordOutcome(backend, event.paymentId, event.type, event.ref);
  if (accountId !== null && event.type === 'succeeded') await closeCheckouts(backend, accountId, 'outdated');
}

/** For the provider. */
export function providerRoutes(app: FastifyInstance, backend: Backend): void {
  const { config, provider } = backend;
  if (!provider) return;
  void app.register(async (scope) => provider.routes?.(scope));

  app.get('/payments/onboarded', (_request, reply) =>
    sendPage(config, reply, messagePage('Return to the app', 'Payments setup shows how far you are.')),
  );

  void app.register(async (scope) => {
    // A signature covers the body exactly as it was sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
    scope.post<{ Body: string | undefined }>('/payments/callback', async ({ body = '', headers }, reply) => {
      const event = await provider.readCallback(body, headers);
      if (!event) throw new HttpError(400, 'The signature is wrong.');
      await handleProviderEvent(backend, event);
      return reply.code(204).send();
    });
  });
}
