import type { jsPDF } from 'jspdf';

import { POINTS_PER_PIXEL, type Placed } from './pagedFrame';

/** Makes the page of `place` the one that is drawn on. A page exists only once something lands on it. */
export function goToPage(pdf: jsPDF, { page }: Placed): jsPDF {
  while (pdf.getNumberOfPages() < page) pdf.addPage();
  return pdf.setPage(page);
}

/** A computed CSS length. */
export const pointsOf = (length: string): number => parseFloat(length) * POINTS_PER_PIXEL;

/** A computed CSS colour. Null if it is transparent. */
export function rgbOf(color: string): [red: number, green: number, blue: number] | null {
  const [red = 0, green = 0, blue = 0, alpha = 1] = color.match(/[\d.]+/g)?.map(Number) ?? [];
  return alpha === 0 ? null : [red, green, blue];
}
