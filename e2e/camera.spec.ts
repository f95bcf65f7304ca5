import sharp from 'sharp';

import { sceneFile } from '@/tests/support/scenes';
import { expectAccessible } from './support/access';
import { SYDNEY } from './support/app';
import { pointCameraAt } from './support/camera';
import { expect, test } from './support/fixtures';
import { colourAt, squeeze } from './support/readers';

const BANNER = 'Location off — photos will not carry GPS';

test('check 1: a new job with one Before photo is listed as a draft, and survives a reload', async ({
  app,
}) => {
  await expect(app.text('No jobs yet')).toBeVisible();
  await app.newJob('Harbour Cafe');
  await app.takePhotos('Before');
  await app.back();
  await expect(app.card('Harbour Cafe')).toContainText(/Draft.*1 before · 0 after/);
  await app.open();
  await app.card('Harbour Cafe').click();
  await expect(app.thumbnails('Before')).toHaveCount(1);
});

test('check 2: a shot carries its time and position in its pixels, its EXIF and its record', async ({
  app,
  context,
  readers,
}) => {
  await context.setOffline(true);
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await expect(app.text('GPS ±8 m')).toBeVisible();
  await expect(app.text('-33.86882, 151.20930')).toBeVisible();
  const before = Date.now();
  await app.shoot();
  const after = Date.now();
  await app.tap('Done');

  const [photo] = await app.savedPhotos();
  const takenAt = Date.parse(photo.takenAt);
  expect(takenAt).toBeGreaterThanOrEqual(before);
  expect(takenAt).toBeLessThanOrEqual(after);
  expect(photo).toMatchObject({
    lat: SYDNEY.latitude,
    lng: SYDNEY.longitude,
    accuracyM: 8,
    offsetMinutes: 345,
    source: 'camera',
  });

  const clock = new Date(takenAt).toLocaleString('sv-SE', { timeZone: 'Asia/Kathmandu' });
  expect(await readers.band(photo.stamped)).toEqual(
    [`${clock} UTC+05:45`, '-33.86882, 151.20930'].map(squeeze),
  );
  for (const file of [photo.stamped, photo.original]) {
    expect(await readers.tags(file)).toMatchObject({
      Validate: 'OK',
      DateTimeOriginal: clock.replaceAll('-', ':'),
      OffsetTimeOriginal: '+05:45',
      GPSLatitude: expect.closeTo(SYDNEY.latitude, 7),
      GPSLongitude: expect.closeTo(SYDNEY.longitude, 7),
      ImageWidth: 1200,
      ImageHeight: 1600,
    });
  }
});

for (const browserHas of ['video frames', 'no video frames']) {
  test(`each shot shows its own moment at its own size, in a browser with ${browserHas}`, async ({ app }) => {
    const views = [
      { colour: 'red', width: 600, height: 800 },
      { colour: 'blue', width: 600, height: 800 },
      { colour: 'yellow', width: 800, height: 600 },
    ];
    if (browserHas === 'no video frames') await app.page.evaluate(() => delete window.VideoFrame);
    await app.newJob('Harbour Cafe');
    await app.openCamera('Before');
    for (const view of views) {
      await app.page.evaluate(pointCameraAt, view);
      await app.shoot();
    }
    await app.tap('Done');
    const shown = async ({ stamped, width, height }) => ({
      colour: await colourAt(stamped, 0.5, 0.5),
      width,
      height,
    });
    expect(await Promise.all((await app.savedPhotos()).map(shown))).toEqual(views);
  });
}

test.describe('with location denied', () => {
  test.use({ permissions: ['camera'] });

  test('check 3: the banner shows and the stamp reads No GPS, until location is allowed', async ({
    app,
    context,
    readers,
  }) => {
    await app.newJob('Harbour Cafe');
    await app.openCamera('Before');
    await expect(app.text(BANNER)).toBeVisible();
    await app.shoot();
    await context.grantPermissions(['camera', 'geolocation']);
    await expect(app.text('GPS ±8 m')).toBeVisible();
    await expect(app.text(BANNER)).toBeHidden();
    await app.shoot();
    await app.tap('Done');

    const [without, placed] = await app.savedPhotos();
    expect(without).toMatchObject({ lat: null, lng: null, noGpsReason: 'permissionDenied' });
    expect((await readers.band(without.stamped))[1]).toBe('NoGPS');
    expect(Object.keys(await readers.tags(without.original)).filter((tag) => tag.startsWith('GPS'))).toEqual(
      [],
    );
    expect(placed.lat).toBe(SYDNEY.latitude);
  });
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('an explainer leads to the settings and back', async ({ app }) => {
    await app.newJob('Harbour Cafe');
    await app.tap('Take Before photo');
    await app.tap('Open settings');
    await expect(app.dialog()).toContainText('allow this site');
    await app.answer('OK');
    await app.tap('Done');
    await expect(app.field('Client name')).toHaveValue('Harbour Cafe');
  });
});

test('check 5: deleting from the tray leaves one photo in the strip', async ({ app }) => {
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await app.shoot(2);
  await app.choice('After').click();
  await expect(app.text('No After photos yet')).toBeVisible();
  await app.choice('Before').click();
  await app.thumbnails('Before').first().click();
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.thumbnails('Before')).toHaveCount(1);
  await app.tap('Done');
  await expect(app.button('Take Before photo')).toBeVisible();
  await expect(app.thumbnails('Before')).toHaveCount(1);
});

test('a weak or stale fix is named on the pill and never stamped', async ({ app, context, page }) => {
  await page.clock.install();
  await app.open();
  await context.setGeolocation({ ...SYDNEY, accuracy: 101 });
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await expect(app.text(/^Weak signal/)).toBeVisible();
  await app.shoot();
  await context.setGeolocation({ ...SYDNEY, accuracy: 100 });
  await expect(app.text('GPS ±100 m')).toBeVisible();
  await app.shoot();
  await page.clock.fastForward(600_000);
  await expect(app.text(/^GPS signal lost/)).toBeVisible();
  await app.shoot();
  await app.tap('Done');
  expect((await app.savedPhotos()).map(({ noGpsReason }) => noGpsReason)).toEqual([
    'tooWeak',
    null,
    'tooOld',
  ]);
});

test('a clock earlier than the build stamps no time', async ({ app, page, readers }) => {
  await page.clock.setSystemTime(Date.now() - 400 * 86_400_000);
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await expect(app.text(/^Clock is at least 39\d days slow/)).toBeVisible();
  await app.shoot();
  await page.setViewportSize({ width: 320, height: 568 });
  await expectAccessible(page, 'wrong clock');
  await app.tap('Done');
  const [photo] = await app.savedPhotos();
  expect((await readers.band(photo.stamped))[0]).toBe('Notime');
});

test('a place that the phone has left is not stamped', async ({ app, context }) => {
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await expect(app.text('GPS ±8 m')).toBeVisible();
  await context.setGeolocation({ ...SYDNEY, latitude: SYDNEY.latitude + 0.006, accuracy: 120 });
  await expect(app.text(/^Weak signal/)).toBeVisible();
  await app.shoot();
  await app.tap('Done');
  expect(await app.savedPhotos()).toMatchObject([{ lat: null, noGpsReason: 'tooWeak' }]);
});

test('the job line is frozen at the tap, fits the band in any script, and stays off imports', async ({
  app,
}) => {
  const addresses = ['W', 'Wharf Road ', 'Широкая улица ', '東京都', '🧹', 'شارع الشمس '];
  await app.switchOnJobLine();
  await app.newJob('Harbour Cafe');
  for (const address of addresses) {
    await app.fill({ 'Job address': address.repeat(120 / address.length) });
    await app.openCamera('Before');
    expect(await app.text(/^Job:/).evaluate((line) => line.scrollWidth - line.clientWidth), address).toBe(0);
    await app.shoot();
    await app.tap('Done');
    await app.stamped();
  }
  await app.importPhotos('After', [await sceneFile()]);
  expect((await app.savedPhotos()).map(({ stamp }) => stamp[2])).toEqual([
    ...addresses.map((address) => expect.stringMatching(new RegExp(`^Job: (${address}){2}.*…$`, 'u'))),
    undefined,
  ]);
});

test('a camera whose feed has died saves nothing, says so and starts again', async ({ app, page }) => {
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await page.evaluate(() => document.querySelector('video').srcObject.getTracks()[0].stop());
  await app.tap('Shutter');
  await expect(app.dialog()).toContainText('The camera stopped');
  await app.answer('OK');
  await app.shoot();
  await page.evaluate(pointCameraAt, { colour: '#020202', width: 600, height: 800 });
  await app.shoot();
  await app.tap('Done');
  const isLit = async ({ original }) => (await sharp(original).stats()).channels[0].mean > 20;
  expect(await Promise.all((await app.savedPhotos()).map(isLit))).toEqual([true, false]);
});

test('30 rapid shots on the move, with a reload midway, each keep their own time and fix', async ({
  app,
  context,
  readers,
}) => {
  const shots = [];
  await app.newJob('Harbour Cafe');
  for (let shot = 0; shot < 30; shot++) {
    if (shot === 15) {
      await app.open();
      await app.card('Harbour Cafe').click();
    }
    if (shot % 15 === 0) await app.openCamera('Before');
    const place = `${(10 + shot / 1000).toFixed(5)}, 20.00000`;
    await context.setGeolocation({ latitude: 10 + shot / 1000, longitude: 20, accuracy: 5 });
    await app.text(place).waitFor();
    const from = Date.now();
    await app.shoot();
    shots.push({ place, from, to: Date.now() });
  }
  await app.tap('Done');

  const photos = await app.savedPhotos();
  expect(photos.map(({ stamp }) => stamp[1])).toEqual(shots.map(({ place }) => place));
  for (const [index, photo] of photos.entries()) {
    expect(Date.parse(photo.takenAt)).toBeGreaterThanOrEqual(shots[index].from);
    expect(Date.parse(photo.takenAt)).toBeLessThanOrEqual(shots[index].to);
    expect(await readers.band(photo.stamped)).toEqual(photo.stamp.map(squeeze));
  }
});

test.describe('on a dense screen', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('the stamped copy is as sharp as the original', async ({ app }) => {
    await app.newJob('Harbour Cafe');
    await app.takePhotos('Before');
    const [{ stamped, original }] = await app.savedPhotos();
    const above = (jpeg) =>
      sharp(jpeg).extract({ left: 0, top: 0, width: 1200, height: 1400 }).greyscale().raw().toBuffer();
    const [a, b] = await Promise.all([above(stamped), above(original)]);
    expect(a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length).toBeLessThan(1);
  });
});
