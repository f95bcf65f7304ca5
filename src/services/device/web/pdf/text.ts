import type { jsPDF } from 'jspdf';

import { drawPicture } from './boxes';
import { createHiddenText } from './hiddenText';
import type { PagedDocument } from './pagedFrame';
import { pointsOf, rgbOf, goToPage } from './pages';
import { runsOf, type Run } from './runs';

/** 216 dots to the inch. */
const PIXELS_PER_POINT = 3;
/** Inter's ascent, as a share of its ascent and descent together. */
const BASELINE_SHARE = 0.8;

const fontName = (weight: string) => `Inter-${weight}`;

/** Embeds the fonts that the page itself inlines, one for each weight. */
function embedFonts(pdf: jsPDF, { styleSheets }: Document): void {
  for (const { cssText } of Array.from(styleSheets).flatMap((sheet) => Array.from(sheet.cssRules))) {
    const weight = /font-weight: (\d+)/.exec(cssText)?.[1];
    const base64 = /base64,([^")]+)/.exec(cssText)?.[1];
    if (!weight || !base64) continue;
    pdf.addFileToVFS(fontName(weight), base64);
    pdf.addFont(fontName(weight), fontName(weight), 'normal', undefined, 'Identity-H');
  }
}

/** Draws characters that the embedded font lacks, such as CJK and emoji, in the device's own fonts. */
function drawAsPicture(pdf: jsPDF, { document }: PagedDocument, run: Run, style: CSSStyleDeclaration): void {
  const size = pointsOf(style.fontSize);
  // Accents and emoji reach beyond their line.
  const bleed = size / 4;
  const width = run.width + 2 * bleed;
  const height = run.height + 2 * bleed;
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(width * PIXELS_PER_POINT);
  canvas.height = Math.ceil(height * PIXELS_PER_POINT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The report’s text could not be drawn.');
  context.font = `${style.fontWeight} ${size * PIXELS_PER_POINT}px ${style.fontFamily}`;
  context.fillStyle = style.color;
  context.fillText(
    run.text,
    bleed * PIXELS_PER_POINT,
    (bleed + run.height * BASELINE_SHARE) * PIXELS_PER_POINT,
    run.width * PIXELS_PER_POINT,
  );
  drawPicture(pdf, { page: run.page, x: run.x - bleed, y: run.y - bleed, width, height }, canvas.toDataURL());
}

/** Gives a function that copies a text node into the PDF, where the browser put it. */
export function createTextWriter(
  pdf: jsPDF,
  paged: PagedDocument,
): (node: Text, style: CSSStyleDeclaration) => void {
  embedFonts(pdf, paged.document);
  const writeHidden = createHiddenText(pdf);

  return (node, style) => {
    const size = pointsOf(style.fontSize);
    pdf.setFont(fontName(style.fontWeight)).setFontSize(size);
    pdf.setTextColor(...(rgbOf(style.color) ?? [0, 0, 0]));
    const font: { characterToGlyph(code: number): number } = pdf.getFont().metadata;
    const fontHas = (text: string) => text.length === 1 && font.characterToGlyph(text.charCodeAt(0)) !== 0;

    for (const run of runsOf(node, paged, fontHas)) {
      const baseline = run.y + run.height * BASELINE_SHARE;
      if (run.inFont) {
        goToPage(pdf, run).text(run.text, run.x, baseline);
      } else {
        drawAsPicture(pdf, paged, run, style);
        writeHidden(run, baseline, size);
      }
    }
  };
}
