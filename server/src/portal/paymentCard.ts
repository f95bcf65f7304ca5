import { markup, cleanText, type Markup } from '@/core/markup';
import { formatMoney } from '@/core/money/format';
import { percentOf, TIP_PERCENTS } from '@/core/money/tips';
import type { Payment } from '@/core/wire/portal';
import { notice } from '../pages/page';
import type { TipChoice } from '../payments/tips';
import type { PortalData } from './portalData';

export interface PaymentState {
  /** What can be paid by card now, if anything. */
  payable: number | null;
  receipt: Payment | null;
  /** A form that was refused, to be shown again as it was filled in. */
  refused?: { message: string; choice: TipChoice };
}

function receiptCard({ amount, tipAmount, currency, paidAt, providerRef }: Payment): Markup {
  const money = (minorUnits: number) => formatMoney(minorUnits, currency);
  return markup`<section class="card"><h2>Receipt</h2>
${notice('success', 'Paid. Thank you.')}
<dl><dt>Amount</dt><dd>${money(amount)}</dd>
${tipAmount > 0 && markup`<dt>Tip</dt><dd>${money(tipAmount)}</dd>`}
<dt><strong>Total paid</strong></dt><dd><strong>${money(amount + tipAmount)}</strong></dd></dl>
<p class="hint">${paidAt !== null && `${new Date(paidAt).toISOString().slice(0, 16).replace('T', ' ')} UTC · `}Reference ${providerRef}</p>
</section>`;
}

function tipFields(amount: number, currency: string, { tip, customTip }: TipChoice): Markup {
  const choice = (value: string, label: Markup) =>
    markup`<label><input type="radio" name="tip" value="${value}" ${tip === value && 'checked'}><span>${label}</span></label>`;
  return markup`<fieldset><legend>Add Tip (optional)</legend>
<div class="choices">
${TIP_PERCENTS.map((percent) => choice(String(percent), markup`<strong>${percent}&nbsp;%</strong><br>${formatMoney(percentOf(amount, percent), currency)}`))}
${choice('custom', markup`<strong>Custom</strong>`)}
${choice('none', markup`<strong>No tip</strong>`)}
</div>
<label class="label custom">Custom tip in ${currency}<input name="customTip" value="${customTip}" inputmode="decimal" autocomplete="off" maxlength="20"></label>
</fieldset>`;
}

/** The amount due with the ways to pay it, or the receipt once it is paid. */
export function paymentCard(
  { snapshot, account }: PortalData,
  portalUrl: string,
  { payable, receipt, refused }: PaymentState,
): Markup | null {
  if (receipt) return receiptCard(receipt);
  const { amountDue, currency } = snapshot.job;
  const instructions = cleanText(snapshot.profile.paymentInstructions);
  if (amountDue === null && instructions === '') return null;

  return markup`<section class="card" id="pay">
${amountDue !== null && markup`<h2>Amount due</h2><p class="amount">${formatMoney(amountDue, currency)}</p>`}
${refused !== undefined && notice('error', refused.message)}
${
  payable !== null &&
  markup`<form method="post" action="${portalUrl}/pay#pay">
<input type="hidden" name="shown" value="${payable} ${currency}">
${account.tipsEnabled && tipFields(payable, currency, refused?.choice ?? { tip: '', customTip: '' })}
<button>Pay by Card</button>
</form>`
}
${instructions !== '' && markup`<h2>Payment instructions</h2><p class="typed" dir="auto">${instructions}</p>`}
</section>`;
}
