import type { Rect, Size } from '@/core/geometry';
import type { BandLayout } from '@/core/stamp/band';
import type { StampLines } from '@/core/stamp/text';

/** An image on a white canvas, with or without the band. Measures are in pixels. */
export interface Drawing {
  uri: string;
  canvas: Size;
  photo: Rect;
  stamp?: { layout: BandLayout; lines: StampLines };
}

/** Renders a drawing and gives a temporary JPEG of it. */
export type CaptureDrawing = (drawing: Drawing) => Promise<string>;
