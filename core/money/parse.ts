import { MAX_AMOUNT } from '../limits';
import { isCurrency } from './currencies';

/** `minorUnits` is null for a blank field. */
export type ParsedAmount = { ok: true; minorUnits: number | null } | { ok: false; message: string };

export interface AmountContext {
  currency: string;
  /** The separator that the device's locale groups thousands with, if known. */
  groupingMark: string | null;
}

/** The zero of each script that phone keypads type: Arabic, Persian, Devanagari, Bengali, Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
/** Only these are normalised: doing so to all would turn `80²` into 802. */
const FULL_WIDTH = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c\ufeff]/g;
/** Signs that several currencies share, and so say nothing against the job's own. */
const COMMON_SIGN = /^([A-Z]{0,3}\$|[¥元₱₺₪₦₴₽฿]|KR\.?|FR\.?|ZŁ|KČ|LEI|RS\.?|RM|RP|R|KSH)$/;
const SIGN_OWNERS: Record<string, string> = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };
/** Western thousands, or Indian lakhs, with one separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const MAX_TYPED_LENGTH = 40;

const refuse = (message: string): ParsedAmount => ({ ok: false, message });
const NOT_AN_AMOUNT = refuse('Enter an amount such as 80 or 1,250.00.');

function normalize(text: string): string {
  return text
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(OTHER_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (ZEROS.find((zero) => code >= zero && code < zero + 10) ?? code));
    })
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/(\d)[.,][-–]/, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

function checkSign(sign: string, currency: string): ParsedAmount | null {
  if (/[-−–(]/.test(sign)) return refuse('The amount cannot be negative.');
  const named = isCurrency(sign) ? sign : SIGN_OWNERS[sign];
  if (named === undefined) return sign === '' || COMMON_SIGN.test(sign) ? null : NOT_AN_AMOUNT;
  return named === currency
    ? null
    : refuse(`The currency is ${currency}. Choose ${named}, or remove “${sign}”.`);
}

function toMinorUnits(whole: string, cents: string): ParsedAmount {
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return NOT_AN_AMOUNT;
  if (cents.length > 2) return refuse('Use at most two decimals.');
  const minorUnits = Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return minorUnits > MAX_AMOUNT ? refuse('The amount can be at most 1,000,000.') : { ok: true, minorUnits };
}

/** Reads an amount as people type or paste it, from digits straight to whole minor units. */
export function parseAmount(typed: string, { currency, groupingMark }: AmountContext): ParsedAmount {
  if (typed.length > MAX_TYPED_LENGTH) return NOT_AN_AMOUNT;
  const text = normalize(typed);
  if (text === '') return { ok: true, minorUnits: null };

  // A point after letters ends an abbreviation ("kr. 80"); elsewhere it starts the number (".50").
  const parts = /^([^\d.,]*(?:[A-Z]\.)?) ?([.,]?\d[\d.,' ]*)(\D*)$/.exec(text);
  if (!parts) return NOT_AN_AMOUNT;
  const [before = '', number = '', after = ''] = parts.slice(1).map((part) => part.trim());
  const wrongSign = checkSign(before, currency) ?? checkSign(after, currency);
  if (wrongSign) return wrongSign;

  const [, whole = '', mark = '', tail = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (mark === '' || whole.includes(mark)) return toMinorUnits(number, '');
  if (!GROUPED.test(number)) return toMinorUnits(whole, tail);
  if (mark === groupingMark) return toMinorUnits(number, '');
  return refuse(
    `Is that ${whole}${tail}, or ${whole} and a fraction? Leave out the “${mark}” or use two decimals.`,
  );
}
