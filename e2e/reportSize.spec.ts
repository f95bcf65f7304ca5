import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { sceneFile } from '@/tests/support/scenes';
import { expect, test } from './support/fixtures';
import { checkBothPdfs } from './support/pdf';

const MB = 1_000_000;
/** A folder of real JPEGs to crop from. Without one the pictures are made up. */
const PHOTOS = process.env.REPORT_PHOTOS;

async function photo(seed, width, height) {
  if (!PHOTOS) return sceneFile({ seed, width, height });
  const names = readdirSync(PHOTOS).filter((name) => name.endsWith('.jpg'));
  const buffer = await sharp(join(PHOTOS, names[seed % names.length]))
    .autoOrient()
    .resize(width + 100, height + 100)
    .extract({ left: seed, top: seed, width, height })
    .jpeg({ quality: 88 })
    .toBuffer();
  return { name: `crop-${seed}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function checkSize(app, count, fileAt, leastEdge) {
  await app.newJob('Harbour Cafe');
  for (let first = 0; first < count; first += 20) {
    const files = await Promise.all(Array.from({ length: 20 }, (_, at) => fileAt(first + at)));
    await app.importPhotos(first % 40 === 0 ? 'Before' : 'After', files);
  }
  const { html } = await checkBothPdfs(app, ({ bytes, pages }) => {
    const edges = pages.flatMap(({ pictures }) => pictures.map(({ pixels }) => pixels.width));
    expect(edges).toHaveLength(count);
    expect(Math.min(...edges)).toBeGreaterThanOrEqual(leastEdge);
    expect(bytes).toBeLessThanOrEqual(7.5 * MB);
  });
  expect(Buffer.byteLength(html)).toBeLessThanOrEqual(12 * MB);
}

test.describe.configure({ timeout: 900_000 });

test('20 photos print at 1,280 px', async ({ app }) => {
  await checkSize(app, 20, (seed) => photo(seed, 1320, 990), 1280);
});

test('100 photos print at 800 px within the limits, and the preview draws few pages', async ({
  app,
  page,
}) => {
  await checkSize(app, 100, (seed) => photo(seed, 840, 630), 800);

  const pages = page.getByRole('img', { name: /^Page \d+ of/ });
  expect(await pages.count()).toBeGreaterThan(15);
  await pages.last().scrollIntoViewIfNeeded();
  await expect(pages.last().locator('canvas')).toBeVisible();
  await expect(app.reportPage(1).locator('canvas')).toHaveCount(0);
  expect(await pages.locator('canvas').count()).toBeLessThanOrEqual(3);
});

test('photos of pure noise give up pixels to stay within the limits', async ({ app }) => {
  await checkSize(app, 20, (seed) => sceneFile({ kind: 'noise', seed, width: 1280, height: 1280 }), 400);
});
