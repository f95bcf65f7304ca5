/** Letters that Unicode does not split into a base and an accent, and the quotes that phone keyboards curl. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text without its case, accents and stray spaces. SQLite folds only ASCII, so both sides are folded here. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f]/g, '')
    .replace(UNPLAIN, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** A match holds every one of these, in any order. */
export const searchWords = (query: string): string[] =>
  [...new Set(foldForSearch(query).split(' '))].filter(Boolean);
