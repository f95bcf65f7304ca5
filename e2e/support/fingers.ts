export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps on the place where `control` is, whatever has come there by the second. */
export async function doubleTap(control) {
  await control.click({ trial: true });
  const { x, y } = await centreOf(control);
  await control.page().mouse.dblclick(x, y, { delay: 40 });
}

/** Moves each finger in a straight line, given as `[from, to]`. */
export async function slide(page, ...fingers) {
  const steps = 12;
  const screen = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  await touch('touchStart', at(0));
  for (let step = 1; step <= steps; step++) await touch('touchMove', at(step / steps));
  await touch('touchEnd', []);
  await screen.detach();
}
