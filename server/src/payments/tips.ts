import { z } from 'zod';

import { formatMoney } from '../../../core/money/format';
import { parseAmount } from '../../../core/money/parse';
import { percentOf, TIP_PERCENTS } from '../../../core/money/tips';
import { Refusal } from '../http/refusal';

const field = z.string().max(100).default('');

/** `shown` is the amount that the client's page showed. It is only compared, never charged. */
export const payFormSchema = z.object({ shown: field, tip: field, customTip: field });
export type PayForm = z.infer<typeof payFormSchema>;
export type TipChoice = Omit<PayForm, 'shown'>;

export function tipFor({ tip, customTip }: TipChoice, amount: number, currency: string): number {
  // The client's locale is not known, so a lone separator before three digits is asked about.
  const custom = parseAmount(customTip, { currency, groupingMark: null });
  if (!custom.ok) throw new Refusal(400, `Custom tip: ${custom.message}`);
  if (tip === '' || tip === 'other') {
    if ((custom.minorUnits ?? 0) > amount)
      throw new Refusal(400, `A tip can be at most ${formatMoney(amount, currency)}.`);
    return custom.minorUnits ?? 0;
  }
  const percent = TIP_PERCENTS.find((each) => String(each) === tip);
  if (percent === undefined) throw new Refusal(400, 'Choose one of the tips shown.');
  if (custom.minorUnits !== null) throw new Refusal(400, 'Choose a percentage or a custom tip, not both.');
  return percentOf(amount, percent);
}
