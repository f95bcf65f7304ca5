import { sceneFile } from '@/tests/support/scenes';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';

const STALE = /out of date/;
const sharedText = async (app) => (await readPdf((await app.download('Share PDF')).bytes)).text;

async function reportedJob(app) {
  await app.newJob('Harbour Cafe', { Notes: 'First visit' });
  await app.importPhotos('Before', [await sceneFile()]);
  await app.generateReport();
}

test('check 6: generating shows the PDF and makes the job Reported, and sharing makes it Shared', async ({
  app,
}) => {
  await reportedJob(app);
  const colours = await app
    .reportPage(1)
    .locator('canvas')
    .evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return new Set(new Uint32Array(data.buffer)).size;
    });
  expect(colours).toBeGreaterThan(1000);
  await app.back();
  await expect(app.text('Reported')).toBeVisible();

  await app.tap('View report');
  await app.download('Share PDF');
  await app.back();
  await expect(app.text('Shared')).toBeVisible();
});

test('an edit makes the report stale until it is regenerated', async ({ app }) => {
  await reportedJob(app);
  await app.back();
  await app.fill({ Notes: 'Second visit' });
  await app.tap('View report');
  await expect(app.text(STALE)).toBeVisible();
  await expect(app.button('Share PDF')).toBeDisabled();
  await expect(app.button('Publish portal link')).toBeDisabled();

  await app.generateReport('Regenerate');
  await expect(app.text(STALE)).toBeHidden();
  expect(await sharedText(app)).toContain('Secondvisit');
  expect(await app.storedPaths('reports')).toHaveLength(1);
});

test('an empty profile prompts, and filling it makes the report stale', async ({ app }) => {
  await reportedJob(app);
  await app.tap('Add details');
  await app.fill({ 'Business name': 'Greenline Garden Care' });
  await app.back();
  await expect(app.text(STALE)).toBeVisible();

  await app.generateReport('Regenerate');
  await expect(app.button('Add details')).toBeHidden();
  expect(await sharedText(app)).toContain('GreenlineGardenCare');
});

test('a failed generation keeps the previous report, and can be tried again', async ({ app, page }) => {
  await reportedJob(app);
  const before = await app.storedPaths('reports');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The quota was exceeded.', 'QuotaExceededError');
    };
  });
  await app.tap('Regenerate');
  await expect(app.text(/storage is full/)).toBeVisible();
  expect(await app.storedPaths('reports')).toEqual(before);
  expect(await sharedText(app)).toContain('Firstvisit');

  await app.generateReport('Try again');
  await expect(app.text(/storage is full/)).toBeHidden();
  expect(await app.storedPaths('reports')).not.toEqual(before);
});

test('a photo whose file is missing is named, and no report is made', async ({ app }) => {
  await app.newJob('Harbour Cafe');
  await app.importPhotos('After', [await sceneFile()]);
  await app.stamped();
  for (const path of await app.storedPaths('photos')) await app.loseFile(path);

  await app.tap('Generate report');
  await expect(app.text(/Missing from this device: After photo 1/)).toBeVisible();
  await expect(app.button('Share PDF')).toBeDisabled();
  await app.back();
  await expect(app.text('Draft')).toBeVisible();
});

test('a report whose file is missing says so, and Regenerate replaces it', async ({ app }) => {
  await reportedJob(app);
  await app.back();
  await app.loseFile((await app.storedPaths('reports'))[0]);
  await app.tap('View report');
  await expect(app.text(/file is missing/)).toBeVisible();
  await app.generateReport('Regenerate');
});

test('a job is shot, reported, previewed and shared with the network off', async ({ app, page, context }) => {
  // These load after the first screen, and the network can be idle before they start.
  const fetched = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  for (const part of ['writePdf', 'PdfPages', 'InterReport-Regular', 'InterReport-SemiBold'])
    await expect.poll(fetched).toContain(part);
  await context.setOffline(true);
  await app.newJob('Harbour Cafe 東京');
  await app.takePhotos('Before');
  await app.generateReport();
  expect(await sharedText(app)).toContain('HarbourCafe東京');
});

for (const part of ['InterReport', 'writePdf', 'PdfPages']) {
  test(`a report says when the network went before ${part} had loaded, and is made once it is back`, async ({
    app,
    page,
  }) => {
    await page.route(new RegExp(part), (route) => route.abort());
    await app.open();
    await app.newJob('Harbour Cafe');
    await app.takePhotos('Before');
    await app.tap('Generate report');
    await expect(app.text('Part of the app has not loaded. Check your connection.')).toBeVisible();
    await page.unrouteAll();
    await app.generateReport('Try again');
  });
}

test('the pages can be zoomed, and Publish portal link opens Upgrade', async ({ app, page }) => {
  await reportedJob(app);
  const canvasWidth = () =>
    app
      .reportPage(1)
      .locator('canvas')
      .evaluate(({ width }) => width);
  const fitted = await canvasWidth();
  await app.tap('Zoom in');
  await expect.poll(canvasWidth).toBeGreaterThan(fitted * 1.9);

  await app.tap('Publish portal link');
  await expect(page.getByRole('heading', { name: 'Upgrade', exact: true })).toBeVisible();
});
