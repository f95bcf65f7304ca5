import { addTorchAndZoom } from './support/camera';
import { doubleTap } from './support/fingers';
import { expect, test } from './support/fixtures';

test('the torch and the zoom are offered where the camera has them, and reach it', async ({ app, page }) => {
  const lens = () => page.evaluate(() => window.lens);
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await expect(app.button(/^(Torch|Zoom)/)).toHaveCount(0);
  await app.tap('Done');

  await page.evaluate(addTorchAndZoom);
  await app.openCamera('Before');
  for (const name of ['Torch', 'Zoom in', 'Zoom in']) await app.tap(name);
  await expect.poll(lens).toEqual({ torch: true, zoom: 3 });
  for (const name of ['Torch', 'Zoom out', 'Zoom out']) await app.tap(name);
  await expect.poll(lens).toEqual({ torch: false, zoom: expect.closeTo(1) });
  await expect(app.button('Zoom out')).toBeDisabled();
});

test('the second half of a double tap reaches nothing that has just appeared', async ({ app, page }) => {
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await app.shoot(2);
  await app.stamped();

  await app.thumbnails('Before').first().click();
  await app.tap('Delete');
  await doubleTap(app.dialog().getByRole('button', { name: 'Delete' }));
  await expect(app.thumbnails('Before')).toHaveCount(1);

  await app.thumbnails('Before').click();
  await doubleTap(app.button('Close'));
  await app.shoot();
  await app.stamped();
  await app.tap('Done');
  await app.openCamera('After');
  await doubleTap(app.button('Done'));
  await app.field('Client name').click();
  await expect(app.text('Draft')).toBeVisible();

  await app.thumbnails('Before').first().click();
  await doubleTap(app.button('Back'));
  await app.field('Client name').click();
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
});

test.describe('with location denied and a wrong clock', () => {
  test.use({ permissions: ['camera'], viewport: { width: 360, height: 640 } });

  test('no notice covers the live view', async ({ app, page }) => {
    await page.clock.setSystemTime(Date.now() - 400 * 86_400_000);
    await app.newJob('Harbour Cafe');
    await app.openCamera('Before');
    for (const notice of [/^Location off/, /^Clock is/]) {
      const { y, height } = await app.text(notice).boundingBox();
      await expect
        .poll(async () => (await page.locator('video').boundingBox()).y)
        .toBeGreaterThanOrEqual(y + height);
    }
  });
});
