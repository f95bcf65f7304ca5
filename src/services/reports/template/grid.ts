import type { Size } from '@/core/geometry';
import { PHASE_NAMES, type Phase } from '@/core/jobs';
import { markup, cleanText, type Markup } from '@/core/markup';
import type { ShownPhoto } from '@/core/records';
import { placeNote } from '@/core/stamp/details';
import { stampLines } from '@/core/stamp/text';
import type { Units } from '@/core/stamp/units';
import { pluralize } from '@/src/utils/pluralize';

// Lengths here are shares of a column's width.

/** Two rows of this height fit a page with their heading and captions. */
const TALLEST_ROW = 1.05;
const FINGERPRINT_DIGITS = 32;

const heightOf = ({ width, height }: Size) => height / width;
const percent = (share: number) => `${(share * 100).toFixed(2)}%`;

function stampText(photo: ShownPhoto, units: Units): Markup {
  const [time, place, jobLine = null] = stampLines(photo);
  const fingerprint = photo.fingerprint && `SHA-256 ${photo.fingerprint.slice(0, FINGERPRINT_DIGITS)}`;
  return markup`<p class="stamp quiet"><span>${time}</span> <span>${place}</span></p>
${jobLine && markup`<p class="stamp quiet">${jobLine}</p>`}
<p class="stamp check quiet"><span>${placeNote(photo, units)}</span> <span>${fingerprint}</span></p>`;
}

/** The photo is centred, whole, on a mount as high as its row, so that a row's captions line up. */
function figure(photo: ShownPhoto, source: string, rowHeight: number, units: Units): Markup {
  const height = Math.min(heightOf(photo), rowHeight);
  const padding = `${percent((rowHeight - height) / 2)} ${percent((1 - height / heightOf(photo)) / 2)}`;
  const caption = cleanText(photo.caption);
  return markup`<figure>
<div class="mount" style="padding: ${padding}"><img alt="" width="${photo.width}" height="${photo.height}" src="${source}"></div>
<figcaption>${caption && markup`<p>${caption}</p>`}${stampText(photo, units)}</figcaption>
</figure>`;
}

/** A phase's photos, two to a row. The heading shares the first row's box, so that no page ends with it. */
export function photoGrid(
  phase: Phase,
  photos: ShownPhoto[],
  sources: ReadonlyMap<string, string>,
  units: Units,
): Markup[] {
  const heading = markup`<h2>${PHASE_NAMES[phase]} <span class="quiet">${pluralize(photos.length, 'photo')}</span></h2>`;
  return Array.from({ length: Math.ceil(photos.length / 2) }, (_, row) => {
    const pair = photos.slice(row * 2, row * 2 + 2);
    const rowHeight = Math.min(TALLEST_ROW, Math.max(...pair.map(heightOf)));
    const figures = pair.map((photo) => {
      const source = sources.get(photo.id);
      if (source === undefined) throw new Error(`No picture was given for photo ${photo.id}.`);
      return figure(photo, source, rowHeight, units);
    });
    const content = markup`<div class="pair">${figures}</div>`;
    return row === 0
      ? markup`<section class="whole">${heading}${content}</section>`
      : markup`<div class="whole">${content}</div>`;
  });
}
