import type { PagedDocument, Placed } from './pagedFrame';

export interface Piece extends Placed {
  text: string;
}

/** Neighbouring characters on one line, which the embedded font either all has or all lacks. */
export interface Run extends Piece {
  inFont: boolean;
  /** Its characters as a reader counts them, in the order typed. */
  pieces: Piece[];
}

const TOLERANCE = 0.5;
/** A font of the kind that `hiddenText` writes holds at most 255 characters. */
const LONGEST_RUN = 255;

const graphemes = new Intl.Segmenter();
const near = (a: number, b: number) => Math.abs(a - b) < TOLERANCE;

function continues(run: Run, piece: Piece, inFont: boolean): boolean {
  if (run.inFont !== inFont || run.page !== piece.page || !near(run.y, piece.y)) return false;
  const follows = near(run.x + run.width, piece.x);
  const precedes = !inFont && near(piece.x + piece.width, run.x);
  return run.pieces.length < LONGEST_RUN && (follows || precedes);
}

/** Asks the browser where it put each character of a text node, and joins the characters into runs. */
export function runsOf(node: Text, paged: PagedDocument, fontHas: (character: string) => boolean): Run[] {
  const range = paged.document.createRange();
  const runs: Run[] = [];
  for (const { segment, index } of graphemes.segment(node.data)) {
    range.setStart(node, index);
    range.setEnd(node, index + segment.length);
    // Line breaks and collapsed spaces have no width, and a tab is left as a gap between two runs.
    const rect = Array.from(range.getClientRects()).find(({ width }) => width > 0);
    if (!rect || segment === '\t') continue;

    const piece = { ...paged.place(rect), text: segment.replace('\n', ' ') };
    const inFont = fontHas(piece.text);
    const run = runs.at(-1);
    if (run && continues(run, piece, inFont)) {
      const right = Math.max(run.x + run.width, piece.x + piece.width);
      run.x = Math.min(run.x, piece.x);
      run.width = right - run.x;
      run.text += piece.text;
      run.pieces.push(piece);
    } else {
      runs.push({ ...piece, inFont, pieces: [piece] });
    }
  }
  return runs;
}
