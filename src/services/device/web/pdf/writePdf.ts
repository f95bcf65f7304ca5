import { jsPDF } from 'jspdf';

import type { Paper } from '@/src/services/device/print.types';
import { drawBox, drawPicture } from './boxes';
import { withPagedFrame } from './pagedFrame';
import { createTextWriter } from './text';

// Nodes of another frame are no instances of this one's classes.
const isText = (node: Node): node is Text => node.nodeType === Node.TEXT_NODE;
const isPicture = (element: Element): element is HTMLImageElement => element.tagName === 'IMG';

/** Has the browser lay the HTML out in pages, then copies its boxes, pictures and text into a PDF. */
export function writePdf(html: string, paper: Paper): Promise<Blob> {
  return withPagedFrame(html, paper, async (paged) => {
    const pdf = new jsPDF({
      unit: 'pt',
      format: [paper.width, paper.height],
      compress: true,
      putOnlyUsedFonts: true,
      floatPrecision: 3,
    });
    const writeText = createTextWriter(pdf, paged);

    function copy(element: Element): void {
      const style = getComputedStyle(element);
      for (const place of Array.from(element.getClientRects(), paged.place)) {
        drawBox(pdf, place, style);
        if (isPicture(element)) drawPicture(pdf, place, element.getAttribute('src') ?? '');
      }
      for (const child of Array.from(element.childNodes)) {
        if (isText(child)) writeText(child, style);
        else copy(child as Element);
      }
    }

    copy(paged.document.body);
    return pdf.output('blob');
  });
}
