import byRegion from 'country-to-currency';

import { isCurrency } from './currencies';

/** The locale's currency, if it is on offer. A browser names only the region. */
export function defaultCurrency({
  currencyCode,
  regionCode,
}: Record<'currencyCode' | 'regionCode', string | null>): string {
  const code = currencyCode ?? (byRegion as Record<string, string | undefined>)[regionCode ?? ''];
  return code !== undefined && isCurrency(code) ? code : 'USD';
}
