import { clamp, type Size } from './geometry';

export interface Point {
  x: number;
  y: number;
}

/** How a picture lies in its frame: how much it is enlarged, and where its centre is from the frame's. */
export interface Zoom extends Point {
  scale: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

export const movedBy = ({ scale, x, y }: Zoom, by: Point): Zoom => ({ scale, x: x + by.x, y: y + by.y });

/** Changes the scale so that what lies under `point`, measured from the frame's top left corner, stays there. */
export function scaledAround(zoom: Zoom, wanted: number, point: Point, frame: Size): Zoom {
  const scale = clamp(wanted, 1, MAX_SCALE);
  const along = (centre: number, fixed: number) => fixed + ((centre - fixed) * scale) / zoom.scale;
  return { scale, x: along(zoom.x, point.x - frame.width / 2), y: along(zoom.y, point.y - frame.height / 2) };
}

/** Moves the picture back until no edge of it has come into the frame further than it must. */
export function keptInFrame({ scale, x, y }: Zoom, picture: Size, frame: Size): Zoom {
  const along = (centre: number, side: keyof Size) => {
    const spare = Math.max(0, picture[side] * scale - frame[side]) / 2;
    return clamp(centre, -spare, spare);
  };
  return { scale, x: along(x, 'width'), y: along(y, 'height') };
}
