import { and, eq } from 'drizzle-orm';

import { jobSchema } from '@/core/records';
import type { Backend } from '../backend';
import { payments, records } from '../database/schema';
import { logAs } from '../log';
import { recordOutcome } from './payments';

/** Cancels a checkout, and gives whether the provider confirmed that. */
export async function closeCheckout(backend: Backend, paymentId: string): Promise<boolean> {
  const cancelled = (await backend.provider?.cancelCheckout(paymentId)) ?? false;
  if (cancelled) await recordOutcome(backend, paymentId, 'failed');
  return cancelled;
}

/** Tries to cancel an account's open checkouts: all, or those whose job is deleted, paid or for another amount. */
export async function closeCheckouts(
  backend: Backend,
  accountId: string,
  which: 'all' | 'outdated',
): Promise<void> {
  const open = await backend.db
    .select({ payment: payments, data: records.data, deletedAt: records.deletedAt })
    .from(payments)
    .innerJoin(
      records,
      and(eq(records.accountId, accountId), eq(records.id, payments.jobId), eq(records.kind, 'job')),
    )
    .where(and(eq(payments.accountId, accountId), eq(payments.status, 'pending')));

  for (const { payment, data, deletedAt } of open) {
    const job = deletedAt === null ? jobSchema.parse(data) : null;
    const matchesJob =
      job?.amountDue === payment.amount && job.currency === payment.currency && job.status !== 'paid';
    // If the provider cannot be reached and the client pays after all, the callback records it.
    if (which === 'all' || !matchesJob)
      await closeCheckout(backend, payment.id).catch(logAs('cancelling a checkout'));
  }
}
