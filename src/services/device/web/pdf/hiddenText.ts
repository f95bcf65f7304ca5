import type { jsPDF } from 'jspdf';

import { goToPage } from './pages';
import type { Run } from './runs';

/** The part of jsPDF's plug-in interface that its types leave out. */
interface PluginApi {
  newObject(): number;
  write(line: string): void;
}

const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
const utf16 = (text: string) => text.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0), 4));
const stream = (entries: string, content: string) =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;

/** Says which text each character code, from 1, stands for. */
const unicodeMap = (texts: string[]) =>
  [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Hidden def /CMapType 2 def',
    '1 begincodespacerange <00> <ff> endcodespacerange',
    ...texts.map((text, at) => `1 beginbfchar <${hex(at + 1, 2)}> <${utf16(text)}> endbfchar`),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');

/**
 * Gives a function that lays text, which can be selected and searched but not seen, over a run that was
 * drawn as a picture. jsPDF drops characters that its font lacks, so each run gets a font of blank glyphs.
 */
export function createHiddenText(pdf: jsPDF): (run: Run, baseline: number, size: number) => void {
  const api = pdf.internal as unknown as PluginApi;
  const waiting: { run: Run; size: number }[] = [];
  let forms: number[] = [];

  function addObject(body: string): number {
    const id = api.newObject();
    api.write(`${body}\nendobj`);
    return id;
  }

  function addForm({ pieces, width }: Run, size: number, blank: number): number {
    const leftToRight = [...pieces].sort((a, b) => a.x - b.x);
    const map = addObject(stream('', unicodeMap(leftToRight.map(({ text }) => text))));
    const widths = leftToRight.map((piece) => Math.round((piece.width / size) * 1000));
    // Code 0 is never shown. Poppler judges such a font's size by the width of its `m`.
    const font = addObject(
      `<< /Type /Font /Subtype /Type3 /FontBBox [0 -200 1000 800] /FontMatrix [0.001 0 0 0.001 0 0]
      /CharProcs << /m ${blank} 0 R /blank ${blank} 0 R >>
      /Encoding << /Differences [0 /m${' /blank'.repeat(widths.length)}] >>
      /FirstChar 0 /LastChar ${widths.length} /Widths [600 ${widths.join(' ')}] /ToUnicode ${map} 0 R >>`,
    );
    const codes = widths.map((_, at) => hex(at + 1, 2)).join('');
    return addObject(
      stream(
        `/Type /XObject /Subtype /Form /BBox [0 ${-size} ${width} ${size}] /Resources << /Font << /F ${font} 0 R >> >>`,
        `BT /F ${size} Tf <${codes}> Tj ET`,
      ),
    );
  }

  pdf.internal.events.subscribe('putResources', () => {
    if (waiting.length === 0) return;
    const blank = addObject(stream('', '1000 0 d0'));
    forms = waiting.map(({ run, size }) => addForm(run, size, blank));
  });
  pdf.internal.events.subscribe('putXobjectDict', () =>
    forms.forEach((form, at) => api.write(`/Hidden${at} ${form} 0 R`)),
  );

  return (run, baseline, size) => {
    const y = goToPage(pdf, run).internal.pageSize.getHeight() - baseline;
    api.write(`q 1 0 0 1 ${run.x.toFixed(2)} ${y.toFixed(2)} cm /Hidden${waiting.length} Do Q`);
    waiting.push({ run, size });
  };
}
