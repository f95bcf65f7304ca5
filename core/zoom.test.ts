import { keptInFrame, MAX_SCALE, scaledAround, WHOLE } from './zoom';

const FRAME = { width: 400, height: 400 };

test('zooming keeps the point under the fingers still, within the limits', () => {
  const corner = { x: 0, y: 400 };
  const doubled = scaledAround(WHOLE, 2, corner, FRAME);
  expect(doubled).toEqual({ scale: 2, x: 200, y: -200 });
  expect(scaledAround(doubled, 0.5, corner, FRAME)).toEqual(WHOLE);
  expect(scaledAround(doubled, 100, corner, FRAME).scale).toBe(MAX_SCALE);
});

test('a picture cannot be dragged out of its frame, and stays centred where it is the smaller', () => {
  const dragged = { scale: 2, x: -999, y: 999 };
  expect(keptInFrame(dragged, { width: 400, height: 100 }, FRAME)).toEqual({ scale: 2, x: -200, y: 0 });
});
