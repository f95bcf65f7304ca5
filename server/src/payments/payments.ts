import { and, asc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { paymentSchema, type Payment } from '@/core/wire/portal';
import type { Backend } from '../backend';
import type { Db } from '../database/database';
import { payments } from '../database/schema';
import { withAccountRecords, type AccountRecords } from '../sync/accountRecords';
import type { PaymentEvent } from './provider';

export type PaymentRow = typeof payments.$inferSelect;

/** A payment only moves along this list, so callbacks may come in any order and any number of times. */
const STATUS_ORDER: Payment['status'][] = ['pending', 'failed', 'succeeded', 'refunded'];

export async function firstPayment(
  db: Db,
  accountId: string,
  jobId: string,
  status: Payment['status'],
): Promise<PaymentRow | null> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.accountId, accountId), eq(payments.jobId, jobId), eq(payments.status, status)))
    .orderBy(sql`${payments.flag} is not distinct from 'paidTwice'`, asc(payments.paidAt))
    .limit(1);
  return payment ?? null;
}

export const receiptOf = (db: Db, accountId: string, jobId: string): Promise<PaymentRow | null> =>
  firstPayment(db, accountId, jobId, 'succeeded');

/** Devices get only payments that took money. */
async function updatePayment(
  accountRecords: AccountRecords,
  payment: PaymentRow,
  changes: Partial<PaymentRow>,
  now: number,
): Promise<void> {
  await accountRecords.tx.update(payments).set(changes).where(eq(payments.id, payment.id));
  const data = paymentSchema.parse({ ...payment, ...changes });
  if (data.paidAt !== null)
    accountRecords.put({ kind: 'payment', id: data.id, updatedAt: now, deleted: false, data });
}

/** A job is paid exactly while a payment of it stands, and then shows the amount that was paid. */
async function updateJobPayment(accountRecords: AccountRecords, jobId: string, now: number): Promise<void> {
  const receipt = await receiptOf(accountRecords.tx, accountRecords.account.id, jobId);
  // The first payment was refunded, so this one is no longer one too many.
  if (receipt?.flag === 'paidTwice') await updatePayment(accountRecords, receipt, { flag: null }, now);

  const job = accountRecords.get('job', jobId);
  if (!job?.data) return;
  if (receipt)
    accountRecords.put({
      ...job,
      data: { ...job.data, amountDue: receipt.amount, currency: receipt.currency, status: 'paid' },
    });
  else if (job.data.status === 'paid')
    accountRecords.put({ ...job, data: { ...job.data, status: 'shared' } });
}

async function flagFor(
  accountRecords: AccountRecords,
  { jobId, amount, currency }: PaymentRow,
): Promise<Payment['flag']> {
  if (await receiptOf(accountRecords.tx, accountRecords.account.id, jobId)) return 'paidTwice';
  const job = accountRecords.get('job', jobId)?.data;
  return job && (job.amountDue !== amount || job.currency !== currency) ? 'amountChanged' : null;
}

/** Records what became of a payment, whatever has happened to its job or link since. Gives its account, if it is known. */
export async function recordOutcome(
  backend: Backend,
  paymentId: string,
  status: PaymentEvent['type'],
  ref?: string,
): Promise<string | null> {
  // A provider's account may also carry payments that this server never made.
  if (!z.uuid().safeParse(paymentId).success) return null;
  const find = async (db: Db) => (await db.select().from(payments).where(eq(payments.id, paymentId)))[0];
  const accountId = (await find(backend.db))?.accountId;
  if (accountId === undefined) return null;

  await withAccountRecords(backend, accountId, async (accountRecords) => {
    const payment = await find(accountRecords.tx);
    if (!payment || STATUS_ORDER.indexOf(status) <= STATUS_ORDER.indexOf(payment.status)) return;
    await accountRecords.load([payment.jobId]);
    const now = backend.now();
    const changes = {
      status,
      providerRef: ref ?? payment.providerRef,
      paidAt: status === 'failed' ? null : (payment.paidAt ?? now),
      flag: status === 'succeeded' ? await flagFor(accountRecords, payment) : null,
    };
    await updatePayment(accountRecords, payment, changes, now);
    if (status !== 'failed') await updateJobPayment(accountRecords, payment.jobId, now);
  });
  return accountId;
}
