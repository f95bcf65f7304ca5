import { data } from 'currency-codes';

/** Accounting units, which nobody is paid in. */
const FUNDS = ['BOV', 'CHE', 'CHW', 'COU', 'MXV', 'USN'];

/** The ISO 4217 currencies with two decimals. */
export const CURRENCIES = data
  .filter(({ code, digits }) => digits === 2 && !FUNDS.includes(code))
  .map(({ code, currency }) => ({ code, name: currency }));

export const isCurrency = (code: string): boolean => CURRENCIES.some((currency) => currency.code === code);
