import { sceneFile } from '@/tests/support/scenes';
import { centreOf, doubleTap, slide } from './support/fingers';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

async function openViewer(app, befores, afters) {
  const files = (count) =>
    Promise.all(Array.from({ length: count }, (_, seed) => sceneFile({ seed, width: 1200, height: 1600 })));
  await app.newJob('Harbour Flat');
  await app.importPhotos('Before', await files(befores));
  await app.importPhotos('After', await files(afters));
  await app.stamped();
  await app.thumbnails('Before').first().click();
}

const picture = (app, name) => app.page.getByRole('img', { name, exact: true });
const heading = (app, name) => app.page.getByRole('heading', { name, exact: true });

test('captions are typed in a run, and order and place survive a change of phase and a restart', async ({
  app,
  page,
}) => {
  await openViewer(app, 3, 1);
  await expect(app.button('Previous photo')).toBeDisabled();
  await expect(app.button('Move earlier')).toBeDisabled();
  await app.field('Caption').click();
  for (const caption of ['Hall', 'Oven', 'Sink']) {
    await page.keyboard.type(caption);
    await app.tap('Next photo');
  }
  await page.keyboard.type('Done');
  await expect(app.button('Next photo')).toBeDisabled();

  await app.tap('Previous photo');
  await expect(app.field('Caption')).toHaveValue('Sink');
  await app.tap('Move earlier');
  await expect(heading(app, 'Before photo 2')).toBeVisible();
  await app.choice('After').click();
  await expect(heading(app, 'After photo 1')).toBeVisible();
  await app.choice('Before').click();
  await expect(heading(app, 'Before photo 2')).toBeVisible();

  await app.open();
  await app.card('Harbour Flat').click();
  await app.expectStrip('Before', ['Hall, Imported', 'Sink, Imported', 'Oven, Imported']);
  await app.expectStrip('After', ['Done, Imported']);
  expect((await app.savedPhotos()).map(({ caption }) => caption)).toEqual(['Hall', 'Sink', 'Oven', 'Done']);
});

test('an import is matched, seen beside its partner and unmatched', async ({ app }) => {
  const match = async (number) => {
    await app.tap('Match Before');
    await app
      .thumbnails('Before')
      .nth(number - 1)
      .click();
    await expect(app.text(`Matched with Before photo ${number}`)).toBeVisible();
  };
  await openViewer(app, 2, 1);
  await app.tap('Next photo');
  await app.tap('Next photo');
  await match(1);
  await app.tap('Match Before');
  await app.answer('Clear match');
  await expect(app.text('Not matched')).toBeVisible();
  await match(2);

  await app.tap('Side by side');
  const [left, right] = await Promise.all(
    ['Before photo 2', 'After photo 1'].map((name) => picture(app, name).boundingBox()),
  );
  expect([right.x, right.y]).toEqual([left.x + left.width, left.y]);

  await app.tap('Previous photo');
  await expect(app.text('Matched with After photo 1')).toBeVisible();
  await app.tap('Delete photo');
  await app.answer('Delete');
  await app.expectStrip('After', ['Imported']);
});

test('a swipe steps, and a pinch, a double tap or a button zooms into the full-size file', async ({
  app,
  page,
}) => {
  await openViewer(app, 4, 1);
  await picture(app, 'Before photo 1').click({ trial: true });
  const whole = await picture(app, 'Before photo 1').boundingBox();
  const centre = await centreOf(picture(app, 'Before photo 1'));
  const at = (x, y = 0) => ({ x: centre.x + x, y: centre.y + y });
  const shown = picture(app, 'Before photo 2');
  const scale = async () => (await shown.boundingBox()).width / whole.width;

  for (const [from, number] of [
    [100, 2],
    [100, 3],
    [-100, 2],
  ]) {
    await slide(page, [at(from), at(-from)]);
    await expect(heading(app, `Before photo ${number}`)).toBeVisible();
  }
  expect(await shown.boundingBox()).toEqual(whole);
  await expect(page.locator('img').filter({ visible: true })).toHaveCount(3);

  await slide(page, [at(50, 20), at(20, -120)], [at(70, 60), at(100, 200)]);
  await expect(app.button('Zoom out')).toBeVisible();
  await expect(shown).toHaveJSProperty('naturalHeight', 1600);
  const pinched = await scale();
  expect(pinched).toBeGreaterThan(2);
  // What was between the fingers has stayed there.
  expect((await centreOf(shown)).x).toBeCloseTo(at(60 - 60 * pinched).x, -1.5);

  const { x } = await centreOf(shown);
  await slide(page, [at(-50), at(50)]);
  await expect.poll(async () => (await centreOf(shown)).x).toBeGreaterThan(x + 70);
  for (let tap = 0; tap < 4; tap++) await app.tap('Look left');
  const leftEdge = async () => (await centreOf(shown)).x - (pinched * whole.height * 0.75) / 2;
  await expect.poll(leftEdge).toBeCloseTo(whole.x, -0.5);

  await app.tap('Zoom out');
  await expect.poll(scale).toBeCloseTo(1);
  await doubleTap(shown);
  await expect.poll(scale).toBeCloseTo(3);
  await app.tap('Next photo');
  await expect.poll(() => picture(app, 'Before photo 3').boundingBox()).toEqual(whole);
});
