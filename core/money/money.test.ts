import * as fc from 'fast-check';

import { isCurrency } from './currencies';
import { defaultCurrency } from './defaultCurrency';
import { formatMoney, plainAmount } from './format';
import { parseAmount } from './parse';

const parse = (text, groupingMark = ',', currency = 'USD') => parseAmount(text, { currency, groupingMark });

test.each([
  ['', null],
  ['  ', null],
  ['0', 0],
  ['80', 8000],
  ['80.', 8000],
  ['80.5', 8050],
  ['80,50', 8050],
  ['.5', 50],
  ['0.07', 7],
  ['19.99', 1999],
  ['$1,250.00', 125000],
  ['1.250,00', 125000],
  ['1 250,00', 125000],
  ['1\u202f250,00', 125000],
  ['1\u00a0250', 125000],
  ["1'250.00", 125000],
  ['1’250.–', 125000],
  ['1,250', 125000],
  ['1,000,000', 100000000],
  ['1.000.000', 100000000],
  ['1,25,000.50', 12500050],
  ['80,-', 8000],
  [' $ 80 ', 8000],
  ['80 usd', 8000],
  ['US$80', 8000],
  ['kr. 80', 8000],
  ['８０．５０', 8050],
  ['٨٠٫٥٠', 8050],
  ['\u200f80\u200e', 8000],
  ['080', 8000],
])('"%s" is %s minor units', (text, minorUnits) => {
  expect(parse(text)).toEqual({ ok: true, minorUnits });
});

test.each([
  ['1.250', /Is that 1250, or 1 and a fraction/],
  ['0.500', /two decimals/],
  ['80.505', /Is that/],
  ['1,250.005', /two decimals/],
  ['-80', /negative/],
  ['(80)', /negative/],
  ['80-', /negative/],
  ['1000000.01', /at most 1,000,000/],
  ['9'.repeat(30), /at most 1,000,000/],
  ['9'.repeat(400), /Enter an amount/],
  ['€80', /currency is USD. Choose EUR/],
  ['80 GBP', /Choose GBP/],
  ['80k', /Enter an amount/],
  ['1e3', /Enter an amount/],
  ['eighty', /Enter an amount/],
  ['8 0', /Enter an amount/],
  ['80 50', /Enter an amount/],
  ['1,2,3', /Enter an amount/],
  ['12,34.56', /Enter an amount/],
  ['80%', /Enter an amount/],
  ['$', /Enter an amount/],
  ['80½', /Enter an amount/],
  ['80²', /Enter an amount/],
])('"%s" is refused', (text, message) => {
  expect(parse(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
});

test('a lone separator before three digits groups only where the locale groups with it', () => {
  expect(parse('1.250', '.', 'EUR')).toEqual({ ok: true, minorUnits: 125000 });
  expect(parse('1,250', '.', 'EUR').ok).toBe(false);
  expect(parse('1,250', '\u202f', 'EUR').ok).toBe(false);
});

test('whatever a locale or the app prints is read back exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e8 }),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'pt-BR'),
      (minorUnits, locale) => {
        const local = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(
          minorUnits / 100,
        );
        for (const text of [
          local,
          plainAmount(minorUnits),
          plainAmount(minorUnits, ','),
          formatMoney(minorUnits, 'EUR'),
        ]) {
          expect(parse(text, null, 'EUR')).toEqual({ ok: true, minorUnits });
        }
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});

test('only currencies with two decimals are offered', () => {
  expect(['AUD', 'EUR', 'JPY', 'KWD'].map(isCurrency)).toEqual([true, true, false, false]);
  const locales = [
    ['NZD', 'AU'],
    [null, 'GB'],
    ['JPY', 'JP'],
    [null, null],
  ];
  expect(locales.map(([currencyCode, regionCode]) => defaultCurrency({ currencyCode, regionCode }))).toEqual([
    'NZD',
    'GBP',
    'USD',
    'USD',
  ]);
});
