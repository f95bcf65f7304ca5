export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export const longEdge = ({ width, height }: Size): number => Math.max(width, height);

export const megapixels = ({ width, height }: Size): number => (width * height) / 1e6;

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const turned = ({ width, height }: Size, quarterTurns: number): Size =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };

export const sameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** The whole-pixel size of the same shape whose long edge is at most `edge`. Never enlarges. */
export function fitWithin(size: Size, edge: number): Size {
  const scale = Math.min(1, edge / longEdge(size));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(size.width), height: scaled(size.height) };
}

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));
