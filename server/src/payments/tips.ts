import { z } from 'zod';

import { formatMoney } from '@/core/money/format';
import { parseAmount } from '@/core/money/parse';
import { percentOf, TIP_PERCENTS } from '@/core/money/tips';
import { HttpError } from '../http/httpError';

const field = z.string().max(100).default('');

/** `shown` is the amount that the client's page showed. It is only compared, never charged. */
export const payFormSchema = z.object({ shown: field, tip: field, customTip: field });
export type PayForm = z.infer<typeof payFormSchema>;
export type TipChoice = Omit<PayForm, 'shown'>;

function customTipFor(typed: string, amount: number, currency: string): number {
  // The client's locale is not known, so a lone separator before three digits is asked about.
  const custom = parseAmount(typed, { currency, groupingMark: null });
  if (!custom.ok) throw new HttpError(400, `Custom tip: ${custom.message}`);
  const tip = custom.minorUnits ?? 0;
  if (tip > amount) throw new HttpError(400, `A tip can be at most ${formatMoney(amount, currency)}.`);
  return tip;
}

/** Text left in the custom field counts for nothing once another tip is chosen, since the page then hides it. */
export function tipFor({ tip, customTip }: TipChoice, amount: number, currency: string): number {
  if (tip === 'none') return 0;
  if (tip === '' || tip === 'custom') return customTipFor(customTip, amount, currency);
  const percent = TIP_PERCENTS.find((each) => String(each) === tip);
  if (percent === undefined) throw new HttpError(400, 'Choose one of the tips shown.');
  return percentOf(amount, percent);
}
