import type { Rect } from '@/core/geometry';
import type { Paper } from '@/src/services/device/print.types';

export const POINTS_PER_PIXEL = 0.75;

/** A rectangle in points on a page, counted from 1. */
export interface Placed extends Rect {
  page: number;
}

export interface PagedDocument {
  document: Document;
  place(rect: DOMRect): Placed;
}

/**
 * Lays HTML out in a hidden frame for as long as `read` runs. The body is set in columns the size of a
 * page's content, a page's width apart, so the browser breaks it by the rules that it prints with.
 */
export async function withPagedFrame<T>(
  html: string,
  { width, height, margin }: Paper,
  read: (paged: PagedDocument) => Promise<T>,
): Promise<T> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin');
  frame.ariaHidden = 'true';
  frame.style.cssText = `position: fixed; top: 0; right: 100%; width: ${width}pt; visibility: hidden`;
  frame.srcdoc = html;
  try {
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    const content = frame.contentDocument;
    if (!content) throw new Error('The report could not be laid out.');
    content.body.style.cssText = `width: ${width - 2 * margin}pt; height: ${height - 2 * margin}pt;
      column-width: ${width - 2 * margin}pt; column-gap: ${2 * margin}pt; column-fill: auto`;
    await Promise.all(Array.from(content.fonts, (font) => font.load()));

    return await read({
      document: content,
      place(rect) {
        const x = rect.x * POINTS_PER_PIXEL + margin;
        return {
          page: Math.floor(x / width) + 1,
          x: x % width,
          y: rect.y * POINTS_PER_PIXEL + margin,
          width: rect.width * POINTS_PER_PIXEL,
          height: rect.height * POINTS_PER_PIXEL,
        };
      },
    });
  } finally {
    frame.remove();
  }
}
