import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { purchaseRequestSchema } from '@/core/wire/account';
import { endSession } from '../auth/sessions';
import type { Backend } from '../backend';
import { purchases } from '../database/schema';
import { parseInput, HttpError } from '../http/httpError';
import { describeAccount, updateAccount, withAccount, type AccountRow } from './accounts';
import { eraseAccount } from './erase';

async function redeem({ db, verifier }: Backend, accountId: string, receipt: string): Promise<AccountRow> {
  if (!verifier)
    throw new HttpError(
      403,
      'This server does not accept test purchases, and no app store is connected to it.',
    );
  const purchase = await verifier(receipt);
  if (!purchase) throw new HttpError(403, 'The store does not know this purchase.');

  return withAccount(db, accountId, async (tx, account) => {
    // A receipt that is sent again keeps its first expiry and its first account.
    await tx
      .insert(purchases)
      .values({ ...purchase, accountId })
      .onConflictDoNothing();
    const [known] = await tx.select().from(purchases).where(eq(purchases.id, purchase.id));
    if (known?.accountId !== accountId) throw new HttpError(409, 'This purchase belongs to another account.');
    return updateAccount(tx, account, { proExpiresAt: Math.max(account.proExpiresAt ?? 0, known.expiresAt) });
  });
}

export function accountRoutes(api: FastifyInstance, backend: Backend): void {
  api.post('/account/purchase', async ({ caller, body }) => {
    const { receipt } = parseInput(purchaseRequestSchema, body);
    return describeAccount(backend, await redeem(backend, caller.account.id, receipt));
  });

  api.delete('/account/session', async ({ caller }, reply) => {
    await endSession(backend.db, caller.sessionId);
    return reply.code(204).send();
  });

  api.delete('/account', async ({ caller: { account } }, reply) => {
    await eraseAccount(backend, account.id);
    return reply.code(204).send();
  });
}
