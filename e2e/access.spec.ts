import { sceneFile } from '@/tests/support/scenes';
import { expectAccessible } from './support/access';
import { addTorchAndZoom } from './support/camera';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 }, permissions: ['camera'] });

test('every free screen passes axe and is usable at 320 px with doubled text', async ({ app, page }) => {
  const check = (name) => expectAccessible(page, name);
  await check('empty list');

  await app.newJob('Harbourside Short-Stay Apartments', {
    'Job address': '12 Quay Street, Sydney',
    'Amount due': '1.250',
  });
  await app.importPhotos('After', [await sceneFile()]);
  await app.openCamera('Before');
  await app.shoot();
  await app.stamped();
  await check('camera');
  await app.thumbnails('Before').click();
  await check('tray preview');
  await app.tap('Delete');
  await check('dialog');
  await app.answer('Cancel');
  await app.tap('Close');
  await app.tap('Done');
  await check('editor');
  await app.tap(/^Currency/);
  await app.fill({ 'Search currencies': 'austral' });
  await check('currencies');
  await app.answer('Cancel');
  await app.thumbnails('After').click();
  await expect(app.field('Caption')).toBeVisible();
  await check('viewer');
  await app.back();

  await app.fill({ 'Amount due': '80' });
  await app.generateReport();
  await check('report');
  await app.back();
  await app.back();
  await check('list');

  await app.tap('Settings');
  await check('settings');
  for (const row of ['Business profile', 'Stamp style', 'Upgrade']) {
    await app.tap(new RegExp(`^${row}`));
    await check(row);
    await app.back();
  }
});

test('captions, matching and the viewer pass the same checks', async ({ app, context, page }) => {
  const check = (name) => expectAccessible(page, name);
  await page.evaluate(addTorchAndZoom);
  await app.newJob('Harbour Flat');
  await app.importPhotos('Before', [await sceneFile()]);
  await app.openCamera('Before');
  for (const caption of ['Kitchen', 'Cupboard under the stairs, behind the meter', 'Hall']) {
    await app.nameShots(caption);
    await app.shoot();
  }
  await app.stamped();
  await check('camera with captions');
  await app.tap('Caption');
  await check('caption sheet');
  await app.answer('OK');

  await app.choice('After').click();
  await app.tap('Match Before');
  await app.shoot(2);
  await app.stamped();
  await check('matching without location');
  await context.grantPermissions(['camera', 'geolocation']);
  await expect(app.text('GPS ±8 m')).toBeVisible();
  await app.tap(/^Overlay/);
  await check('overlay');
  await app.tap('Done');
  await check('editor with matches');
  await app.tap('See all Before photos');
  await check('all photos');
  await app.back();

  await app.thumbnails('After').first().click();
  await app.tap('Side by side');
  await check('side by side');
  await app.tap('Zoom in');
  await check('zoomed');
  await app.tap('Match Before');
  await check('choosing a match');
});
