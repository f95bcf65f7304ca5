import type { jsPDF } from 'jspdf';

import type { Placed } from './pagedFrame';
import { pointsOf, rgbOf, goToPage } from './pages';

function fill(pdf: jsPDF, place: Placed, color: string, radius = 0): void {
  const rgb = rgbOf(color);
  if (!rgb || place.height === 0) return;
  goToPage(pdf, place)
    .setFillColor(...rgb)
    .roundedRect(place.x, place.y, place.width, place.height, radius, radius, 'F');
}

/** An element's background and its top and bottom borders. */
export function drawBox(pdf: jsPDF, place: Placed, style: CSSStyleDeclaration): void {
  const top = pointsOf(style.borderTopWidth);
  const bottom = pointsOf(style.borderBottomWidth);
  fill(pdf, place, style.backgroundColor, pointsOf(style.borderTopLeftRadius));
  fill(pdf, { ...place, height: top }, style.borderTopColor);
  fill(pdf, { ...place, y: place.y + place.height - bottom, height: bottom }, style.borderBottomColor);
}

/** A JPEG's bytes go into the file as they are. */
export function drawPicture(pdf: jsPDF, place: Placed, dataUri: string): void {
  const { x, y, width, height } = place;
  // Without an alias jsPDF hashes part of the picture, and takes two with one hash for the same.
  const alias = `${place.page} ${x} ${y}`;
  const format = dataUri.startsWith('data:image/png') ? 'PNG' : 'JPEG';
  goToPage(pdf, place).addImage(dataUri, format, x, y, width, height, alias, 'FAST');
}
