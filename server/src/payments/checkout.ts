import { randomUUID } from 'node:crypto';

import { withAccount } from '../accounts/accounts';
import type { Backend } from '../backend';
import { payments } from '../database/schema';
import { HttpError } from '../http/httpError';
import { payableAmount, createPortalLoader, type PortalData } from '../portal/portalData';
import { closeCheckout } from './closeCheckouts';
import { firstPayment } from './payments';
import type { CheckoutRequest } from './provider';
import { tipFor, type PayForm } from './tips';

/** One attempt to close the old checkout, one to open the new, and one more if another tab got in between. */
const MAX_ATTEMPTS = 3;

const cannotPay = () => new HttpError(409, 'This job cannot be paid by card now.');

/** The job's one open payment, made now if there is none, and whether it is the one that the form asks for. */
function reserve({ db, now }: Backend, { link: { accountId, token } }: PortalData, form: PayForm) {
  return withAccount(db, accountId, async (tx) => {
    const portal = await createPortalLoader(tx)(token, now());
    const { link, account, job } = portal;
    const amount = payableAmount(portal);
    if (amount === null || account.payoutAccountId === null) throw cannotPay();
    if (form.shown !== `${amount} ${job.currency}`)
      throw new HttpError(409, 'The amount has changed. Check it, then pay.');
    const tipAmount = tipFor(form, amount, job.currency);
    if (tipAmount > 0 && !account.tipsEnabled)
      throw new HttpError(409, 'Tips are turned off, so nothing was charged. Pay again without one.');

    const wanted = { linkId: link.id, amount, tipAmount, currency: job.currency };
    const open = await firstPayment(tx, accountId, link.jobId, 'pending');
    const paymentId = open?.id ?? randomUUID();
    if (!open)
      await tx.insert(payments).values({
        ...wanted,
        id: paymentId,
        accountId,
        jobId: link.jobId,
        status: 'pending',
        createdAt: now(),
      });
    const isWanted =
      !open || Object.entries(wanted).every(([key, value]) => open[key as keyof typeof wanted] === value);
    return {
      isWanted,
      paymentId,
      payoutAccountId: account.payoutAccountId,
      total: amount + tipAmount,
      currency: job.currency,
    };
  });
}

/**
 * The address of the provider's checkout for this form. A job has one checkout open at a time: a repeat
 * gets the same one, and a different one opens only once the provider has cancelled the last.
 */
export async function startCheckout(
  backend: Backend,
  portal: PortalData,
  form: PayForm,
  urls: Pick<CheckoutRequest, 'baseUrl' | 'returnUrl'>,
): Promise<string> {
  if (!backend.provider) throw cannotPay();
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const { isWanted, ...payment } = await reserve(backend, portal, form);
    const checkout = isWanted ? await backend.provider.openCheckout({ ...payment, ...urls }) : null;
    if (checkout?.isOpen) return checkout.url;
    if (!(await closeCheckout(backend, payment.paymentId))) break;
  }
  throw new HttpError(409, 'A payment for this job is already on its way. Reload this page in a minute.');
}
