import { sceneFile } from '@/tests/support/scenes';
import { pointCameraAt } from './support/camera';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';
import { colourAt, unspaced } from './support/readers';

const ROOMS = ['Kitchen', 'Living room', 'Main bedroom', 'Second bedroom', 'Bathroom', 'Balcony'];

async function shootRooms(app, rooms) {
  await app.openCamera('Before');
  for (const room of rooms) {
    await app.nameShots(room);
    await app.shoot();
  }
}

const inset = (app) => app.button(/^Overlay /);

test('a job of six rooms is repeated, matched and shared in under 30 taps and no keystroke', async ({
  app,
  page,
}) => {
  const details = { 'Job address': '12 Quay Street', 'Amount due': '80.00', Phone: '555 0100' };
  await app.newJob('Harbour Flat', { ...details, Notes: 'Oven was burnt' });
  await shootRooms(app, ROOMS);
  await app.tap('Done');
  await app.generateReport();
  await app.open();
  await page.evaluate(() => {
    window.inputs = { pointerdown: 0, keydown: 0, input: 0 };
    for (const type in window.inputs) addEventListener(type, () => window.inputs[type]++, true);
  });

  await app.card('Harbour Flat').click();
  await app.tap('Repeat job');
  await expect(app.text('Draft')).toBeVisible();
  for (const [name, value] of Object.entries({ ...details, Notes: '' }))
    await expect(app.field(name)).toHaveValue(value);
  await app.openCamera('Before');
  for (const room of ROOMS) {
    // Nor does it take any scrolling.
    await expect(app.button(room)).toBeInViewport({ ratio: 0.95 });
    await app.tap(room);
    await app.shoot();
  }
  await app.choice('After').click();
  await app.tap('Match Before');
  await app.shoot(6);
  await expect(app.text('6 of 6 matched')).toBeVisible();
  await app.tap('Done');
  await app.generateReport();
  const { text } = await readPdf((await app.download('Share PDF')).bytes);
  expect(await page.evaluate(() => window.inputs)).toEqual({ pointerdown: 26, keydown: 0, input: 0 });

  expect(text).toMatch(new RegExp([...ROOMS, ...ROOMS].map(unspaced).join('.*')));
  expect(text).not.toContain('Oven');
  await app.open();
  const [first, { photos, status }] = (await app.exportAll()).jobs;
  expect([first.status, first.photos.length, status]).toEqual(['reported', 6, 'shared']);
  expect(photos).toMatchObject([
    ...ROOMS.map((caption) => ({ phase: 'before', caption, beforeId: null })),
    ...ROOMS.map((caption, at) => ({ phase: 'after', caption, beforeId: photos[at].id })),
  ]);
});

test('Match Before is off until chosen, then remembered, and any photo can be skipped or taken again', async ({
  app,
}) => {
  await app.newJob('Harbour Flat');
  await shootRooms(app, ['Hall', '', 'Oven']);
  await expect(app.button('Match Before')).toBeHidden();
  await app.choice('After').click();
  await expect(app.button('Match Before')).toHaveAttribute('aria-pressed', 'false');
  await app.tap('Match Before');
  await expect(inset(app)).toContainText('Hall');
  await app.tap('Next photo');
  await app.shoot();
  await expect(inset(app)).toContainText('Oven');

  await app.open();
  await app.card('Harbour Flat').click();
  await app.openCamera('After');
  await expect(app.text('1 of 3 matched')).toBeVisible();
  await expect(inset(app)).toContainText('Hall');
  await app.nameShots('Hall, mopped');
  await app.shoot(3);
  await expect(inset(app)).toBeHidden();
  await app.tap('Previous photo');
  await app.shoot();
  await app.tap('Done');
  await app.tap('See all After photos');
  await app.expectStrip('After', [
    'matched with Before 2',
    'Hall, mopped, matched with Before 1',
    'Oven',
    '',
    'Oven, matched with Before 3',
  ]);
});

test('a caption names every shot until it is changed, and suggestions come in their order', async ({
  app,
  page,
}) => {
  const suggested = async () => {
    await app.tap('Caption');
    await expect(app.choice('Porch')).toBeVisible();
    const all = await app.dialog().getByRole('radio').allTextContents();
    await app.answer('OK');
    return all;
  };
  await app.newJob('Other Client');
  await shootRooms(app, ['Attic', 'Porch']);
  await app.shoot(2);
  await app.open();
  await app.newJob('Harbour Flat');
  await shootRooms(app, [' <b>Küche</b> ']);
  await expect(app.button('Caption')).toContainText('<b>Küche</b>');
  await app.choice('After').click();
  await app.shoot();
  await app.tap('Caption');
  await app.answer('No caption');
  await app.shoot();
  await app.tap('Done');
  await app.expectStrip('After', ['<b>Küche</b>', '']);

  await app.tap('Repeat job');
  await expect(app.text('0 photos')).toHaveCount(2);
  await shootRooms(app, ['Stairs', 'attic']);
  await expect(app.thumbnails('Before')).toHaveCount(2);
  expect(await suggested()).toEqual(['<b>Küche</b>', 'Stairs', 'attic', 'Porch']);
  await app.tap('Caption');
  await page.keyboard.type('kuc');
  await expect(app.dialog().getByRole('radio')).toHaveText(['<b>Küche</b>']);
});

test('the overlay lines up with what is saved, and is in no file', async ({ app, page }) => {
  const corners = (picture) =>
    Promise.all(
      [
        [0.45, 0.4],
        [0.55, 0.4],
        [0.45, 0.6],
        [0.55, 0.6],
      ].map((at) => colourAt(picture, ...at)),
    );
  const size = { width: 600, height: 800 };
  const video = page.locator('video');
  await app.newJob('Harbour Flat');
  await app.importPhotos('Before', [await sceneFile({ kind: 'quarters', ...size })]);
  await app.openCamera('After');
  await app.tap('Match Before');

  // Against grey, the overlay's colours show through.
  await page.evaluate(pointCameraAt, { colour: '#787878', ...size });
  await inset(app).click();
  await expect
    .poll(async () => corners(await video.screenshot()))
    .toEqual(['red', 'green', 'blue', 'yellow']);
  await page.evaluate(pointCameraAt, { colour: 'white', leftColour: '#787878', ...size });
  await app.shoot();
  const live = await corners(await video.screenshot());
  await app.tap('Done');

  const [, shot] = await app.savedPhotos();
  expect(live).toEqual(['black', 'white', 'black', 'white']);
  for (const file of [shot.original, shot.stamped]) expect(await corners(file)).toEqual(live);
});
