import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page: doubles all text, as the largest system setting does, or puts it back. Icons and the band keep their size. */
function doubleText(on) {
  const texts = [...document.querySelectorAll('body *')].filter(
    (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  const styles = texts
    .map((element) => getComputedStyle(element))
    .map(({ fontFamily, fontSize }) => ({ fontFamily, fontSize }));
  texts.forEach((element, at) => {
    if (/ionicons|InterStamp/i.test(styles[at].fontFamily)) return;
    element.dataset.ownSize ??= element.style.fontSize;
    element.style.fontSize = on ? `${parseFloat(styles[at].fontSize) * 2}px` : element.dataset.ownSize;
  });
}

/** Runs in the page: the controls that are too small, or that cannot be scrolled to and tapped. */
function unreachableControls() {
  const scope = document.querySelector('[role=dialog]') ?? document.body;
  return [
    ...scope.querySelectorAll(
      'button, input:not([type=hidden], [type=radio]), textarea, [role=radio], [role=switch]',
    ),
  ]
    .filter((control) => control.checkVisibility() && !control.matches('[aria-disabled=true]'))
    .filter((control) => {
      control.scrollIntoView({ block: 'center', inline: 'center' });
      const { left, right, top, width, height } = control.getBoundingClientRect();
      const onTop = document.elementFromPoint(left + width / 2, top + height / 2);
      return (
        Math.min(width, height) < 43.5 || left < -1 || right > innerWidth + 1 || !control.contains(onTop)
      );
    })
    .map((control) => control.getAttribute('aria-label') ?? control.textContent);
}

/** No serious fault by axe, and every control usable, at the page's present width with normal and doubled text. */
export async function expectAccessible(page, name) {
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
  for (const doubled of [false, true]) {
    if (doubled) await page.evaluate(doubleText, true);
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}${doubled ? ' doubled' : ''}.png` });
    expect.soft(await page.evaluate(unreachableControls), `${name}, text doubled: ${doubled}`).toEqual([]);
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth), name)
      .toBe(true);
  }
  await page.evaluate(doubleText, false);
}
