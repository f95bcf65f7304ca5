import { JOB_LINE_EMS } from './band';

const OPENING = 'Job: ';
const BETWEEN = ' · ';
const ELLIPSIS = '…';

/** The most that a character takes in Inter SemiBold, in ems. The first row that it matches counts. */
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\u200c\u200d]/u, 0],
  [/[ Iijl]/, 0.28],
  [/[·!',.:;()/frt]/, 0.39],
  [/[…@%mwMWæœÆŒДЖМФШЩЪЫЮжмфшщыю]/, 1.04],
  [/[1-9a-zß-ÿ-]/, 0.64],
  [/[!-\u04ff\u1e00-\u1eff\u2010-\u2013\u2018-\u201f]/, 0.77],
  [/[\u0590-\u06ff\u0e00-\u0e7f]/, 0.7],
  [/[\u2e80-\ud7ff\uff00-\uffef]/u, 1],
];
/** An emoji, or a script that the system's own fonts draw. */
const OTHER_WIDTH = 1.3;

const widthOf = (text: string) =>
  [...text].reduce(
    (sum, character) => sum + (WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? OTHER_WIDTH),
    0,
  );

function shorten(text: string, room: number): string {
  if (widthOf(text) <= room) return text;
  let used = widthOf(ELLIPSIS);
  const kept = [...text].filter((character) => (used += widthOf(character)) <= room);
  return kept.join('').replace(/[ ,\u200d]+$/, '') + ELLIPSIS;
}

/** Without the characters that would break the line or reverse its order. */
const onOneLine = (text: string) =>
  text
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
    .replace(/[\s,]*[\r\n][\s,]*/g, ', ')
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();

/**
 * The band's third line, or null if there is nothing to say. It is shortened here, and not where it is drawn,
 * so that the photo, the viewer, the report and the portal all have the same words.
 */
export function jobLineFor(businessName: string, jobAddress: string): string | null {
  const [name, address] = [onOneLine(businessName), onOneLine(jobAddress)];
  if (!name && !address) return null;
  const room = JOB_LINE_EMS - widthOf(OPENING + BETWEEN);
  // Where both are long, the address gets more of the room.
  const shortName = shorten(name, Math.max(room * 0.4, room - widthOf(address)));
  return OPENING + [shortName, shorten(address, room - widthOf(shortName))].filter(Boolean).join(BETWEEN);
}
