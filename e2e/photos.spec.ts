import { unzipSync } from 'fflate';

import { scene, sceneFile } from '@/tests/support/scenes';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';

test('the viewer shows the stamp’s details, and captions, moves, shares and deletes the photo', async ({
  app,
  readers,
}) => {
  await app.tap('Settings');
  await app.choice('Feet').click();
  await app.choice('DD/MM/YYYY').click();
  await app.back();
  await app.newJob('Harbour Cafe');
  await app.openCamera('Before');
  await expect(app.text('GPS ±27 ft')).toBeVisible();
  await app.shoot();
  await app.tap('Done');

  await app.thumbnails('Before').click();
  for (const text of [
    /^\d\d\/\d\d\/\d{4} .* UTC\+05:45/,
    '+05:45',
    '±27 ft',
    'Age of the fix',
    'Taken in the app',
  ])
    await expect(app.text(text)).toBeVisible();
  await app.fill({ Caption: 'Leaking trap' });
  await app.choice('After').click();
  await expect(app.text('After photo 1')).toBeVisible();
  const { name, bytes } = await app.download('Share photo');
  expect(name).toMatch(/^Harbour Cafe \d{4}-\d\d-\d\d After photo 1\.jpg$/);
  expect((await readers.band(bytes))[1]).toBe('-33.86882,151.20930');

  await app.back();
  await app.thumbnails('After').click();
  await expect(app.field('Caption')).toHaveValue('Leaking trap');
  await app.tap('Delete photo');
  await app.answer('Delete');
  await expect(app.text('0 photos')).toHaveCount(2);
});

test('a later date format leaves a stamp as it was', async ({ app }) => {
  await app.newJob('Harbour Cafe');
  await app.takePhotos('Before');
  await app.back();
  await app.tap('Settings');
  await app.choice('MM/DD/YYYY').click();
  await app.back();
  await expect(app.card('Harbour Cafe')).toContainText(/\d\d\/\d\d\/\d{4}/);
  expect((await app.exportAll()).jobs[0].photos[0].stamp[0]).toMatch(/^\d{4}-\d\d-\d\d /);
});

test('Share photos waits for the stamps and sends one ZIP in strip order', async ({ app }) => {
  await app.newJob('Café: "Quay"/2');
  await app.importPhotos(
    'After',
    await Promise.all([900, 800, 700].map((width, seed) => sceneFile({ width, seed }))),
  );
  await app.stamped();
  await app.tap('Delete After photo 1');
  await app.answer('Delete');
  await app.takePhotos('Before');
  const { name, bytes } = await app.download('Share photos');

  expect(name).toMatch(/^Café Quay 2 \d{4}-\d\d-\d\d photos\.zip$/);
  const files = unzipSync(bytes);
  const names = ['after-01.jpg', 'after-02.jpg', 'before-01.jpg'];
  expect(Object.keys(files).sort()).toEqual([
    'SHA256SUMS',
    ...names,
    ...names.map((each) => `originals/${each}`),
    'photos.csv',
  ]);
  await expect(app.text('Shared')).toBeVisible();
  const [first] = await app.savedPhotos();
  expect(first.width).toBe(800);
  expect(
    first.stamped.equals(files['after-01.jpg']) && first.original.equals(files['originals/after-01.jpg']),
  ).toBe(true);
});

test('the editor names weak spots, and the report does not', async ({ app }) => {
  const exif = {
    IFD2: { DateTimeOriginal: '2024:04:14 02:20:31' },
    IFD3: {
      GPSLatitude: '32/1 42/1 0/1',
      GPSLatitudeRef: 'S',
      GPSLongitude: '151/1 12/1 33/1',
      GPSLongitudeRef: 'E',
    },
  };
  const hints = [
    'After photo 1 was taken before the first Before photo.',
    'After photo 1 was taken 130 km from the others.',
  ];
  await app.newJob('Harbour Cafe');
  await app.takePhotos('Before');
  await app.importPhotos('After', {
    ...(await sceneFile()),
    buffer: await scene().withExif(exif).jpeg().toBuffer(),
  });
  await app.takePhotos('After');
  for (const hint of hints) await expect(app.text(hint)).toBeVisible();
  await expectAccessible(app.page, 'weak spots');

  await app.generateReport();
  expect((await readPdf((await app.download('Share PDF')).bytes)).text).not.toMatch(/wastaken|130km/);
  await app.back();
  await app.tap('Delete After photo 1');
  await app.answer('Delete');
  await expect(app.text(/was taken/)).toHaveCount(0);
});

test('a capture that comes out blank keeps the photo and offers Retry', async ({ app, page, readers }) => {
  await app.newJob('Harbour Cafe');
  const hider = await page.addStyleTag({ content: '[aria-hidden] > img { visibility: hidden }' });
  await app.importPhotos('Before', [await sceneFile()]);
  await expect(app.button('Retry Before photo 1')).toBeVisible();
  await app.tap('Share photos');
  await expect(app.dialog()).toContainText('Not stamped: Before photo 1');
  await app.answer('OK');

  await hider.evaluate((style) => style.remove());
  await app.tap('Retry Before photo 1');
  const [photo] = await app.savedPhotos();
  expect((await readers.band(photo.stamped))[1]).toBe('NoGPSImported');
});

test('a missing file shows a placeholder and is named', async ({ app }) => {
  await app.newJob('Harbour Cafe');
  await app.importPhotos('Before', [await sceneFile()]);
  await app.stamped();
  for (const path of await app.storedPaths('photos')) await app.loseFile(path);
  await app.open();
  await app.card('Harbour Cafe').click();
  await expect(app.thumbnails('Before')).toContainText('Missing');
  await app.tap('Share photos');
  await expect(app.dialog()).toContainText('Missing from this device: Before photo 1');
});

test('a long strip shows its newest photo, also after being left while it scrolled, and all at once', async ({
  app,
  page,
}) => {
  await app.newJob('Harbour Cafe');
  await app.takePhotos('Before', 30);
  const last = app.button(/^Before photo 30/);
  await expect(last).toBeInViewport();

  await last.evaluate((thumbnail) => {
    for (let parent = thumbnail; parent; parent = parent.parentElement) parent.scrollLeft -= 1;
    document.querySelector('[aria-label="Take After photo"]').click();
  });
  await app.shoot();
  await app.tap('Done');
  await expect(app.thumbnails('After')).toHaveCount(1);
  await app.stamped();
  await expect(last).toBeInViewport();

  await app.tap('See all Before photos');
  await expect(app.thumbnails('Before')).toHaveCount(30);
  await last.click();
  await expect(app.text('Before photo 30')).toBeVisible();
});

test('a thumbnail has its photo’s shape, a new import comes into view, and no button covers one', async ({
  app,
}) => {
  const shapes = [
    [1200, 900],
    [900, 1200],
    [1600, 900],
    [1200, 900],
  ];
  await app.newJob('Harbour Cafe');
  await app.importPhotos(
    'Before',
    await Promise.all(shapes.map(([width, height]) => sceneFile({ width, height }))),
  );
  await app.expectStrip(
    'Before',
    shapes.map(() => 'Imported'),
  );
  await expect(app.thumbnails('Before').last()).toBeInViewport({ ratio: 1 });
  for (const [at, [width, height]] of shapes.entries()) {
    const box = await app.thumbnails('Before').nth(at).boundingBox();
    expect(box.width / box.height).toBeCloseTo(width / height, 1);
    expect((await app.button(`Delete Before photo ${at + 1}`).boundingBox()).y).toBeGreaterThanOrEqual(
      box.y + box.height,
    );
  }
});

/** Runs in the page: a share sheet that is always dismissed, and files that are read only once `window.slowDisk` resolves. */
function addShareSheet() {
  window.sheets = 0;
  navigator.canShare = () => true;
  navigator.share = async () => {
    window.sheets += 1;
    throw new DOMException('Share canceled', 'AbortError');
  };
  const { arrayBuffer } = Blob.prototype;
  Blob.prototype.arrayBuffer = async function () {
    await window.slowDisk?.promise;
    return arrayBuffer.call(this);
  };
}

test('Cancel or leaving stops Share photos, and a dismissed sheet shares nothing', async ({ app, page }) => {
  await app.newJob('Harbour Cafe');
  await app.importPhotos('Before', [await sceneFile()]);
  await app.stamped();
  await page.evaluate(addShareSheet);
  const leaveAndReturn = () => app.thumbnails('Before').click().then(app.back);
  for (const [interrupt, sheets] of [
    [() => app.tap('Cancel'), 0],
    [leaveAndReturn, 0],
    [() => {}, 1],
  ]) {
    await page.evaluate(() => void (window.slowDisk = Promise.withResolvers()));
    await app.tap('Share photos');
    await interrupt();
    await page.evaluate(() => window.slowDisk.resolve());
    await expect(app.button('Share photos')).toBeEnabled();
    expect(await page.evaluate(() => window.sheets)).toBe(sheets);
  }
  await app.back();
  await expect(app.card('Harbour Cafe')).toContainText('Draft');
});
