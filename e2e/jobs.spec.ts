import { sceneFile } from '@/tests/support/scenes';
import { App } from './support/app';
import { expect, test } from './support/fixtures';

test('check 7: Generate report is disabled until there is a name and a photo', async ({ app }) => {
  await app.newJob('Harbour Cafe');
  await expect(app.button('Generate report')).toBeDisabled();
  await app.importPhotos('Before', [await sceneFile()]);
  await expect(app.button('Generate report')).toBeEnabled();
  await app.fill({ 'Client name': '   ' });
  await expect(app.button('Generate report')).toBeDisabled();
});

test('a job is deleted only after confirming, and stays gone', async ({ app }) => {
  await app.newJob('Harbour Cafe');
  await app.tap('Delete job');
  await app.answer('Cancel');
  await app.tap('Delete job');
  await app.answer('Delete');
  await expect(app.text('No jobs yet')).toBeVisible();
  await app.open();
  await expect(app.text('No jobs yet')).toBeVisible();
});

test('a deleted job’s files are purged after 30 days, and not before', async ({ app, page }) => {
  await app.newJob('Harbour Cafe');
  await app.importPhotos('Before', [await sceneFile()]);
  await app.stamped();
  await app.tap('Delete job');
  await app.answer('Delete');
  await expect(app.text('No jobs yet')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 29 * 86_400_000);
  await app.open();
  expect((await app.exportAll()).jobs).toEqual([]);
  expect(await app.storedPaths('photos')).toHaveLength(5);
  await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await app.open();
  await expect.poll(() => app.storedPaths('photos')).toEqual([]);
  expect(await app.storedPaths('scratch')).toEqual([]);
});

test('a new job is discarded only if it was given nothing', async ({ app }) => {
  await app.newJob('  ');
  await app.back();
  await expect(app.text('No jobs yet')).toBeVisible();
  await app.newJob('', { Notes: 'x' });
  await app.back();
  await expect(app.card('No client name')).toBeVisible();
});

test('no keystroke is lost on leaving or on going to the background', async ({ app, page }) => {
  const typed = {
    'Job address': '12 Quay Street\nSydney',
    Phone: '+61 2 5550 0100',
    Email: 'office@example.com',
    Notes: 'Gate code <4> & "7"',
  };
  await app.newJob('Harbour Cafe', typed);
  await app.back();
  await app.card('Harbour Cafe').click();
  for (const [name, value] of Object.entries(typed)) await expect(app.field(name)).toHaveValue(value);

  // With timers stopped, only the move to the background can save.
  await page.evaluate(() => (window.setTimeout = () => 0));
  await app.fill({ 'Client name': 'Harbour Cafe East' });
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  // The question is worded after a read, which waits behind the save.
  await app.tap('Delete job');
  await expect(app.dialog()).toBeVisible();
  await app.open();
  await expect(app.card('Harbour Cafe East')).toBeVisible();
});

test('amounts are read as typed, and one that is unclear stays with its message', async ({ app }) => {
  await app.newJob('Harbour Cafe', { 'Amount due': '1.250' });
  await app.importPhotos('Before', [await sceneFile()]);
  await app.back();
  await app.card('Harbour Cafe').click();
  await expect(app.field('Amount due')).toHaveValue('1.250');
  await expect(app.text(/^Is that 1250/)).toBeVisible();
  await expect(app.button('Generate report')).toBeDisabled();

  await app.fill({ 'Amount due': '1 250,5' });
  await app.tap('Currency, USD');
  await app.fill({ 'Search currencies': 'euro' });
  await app.tap('EUR · Euro');
  await expect(app.text('€1,250.50')).toBeVisible();
  await expect(app.button('Generate report')).toBeEnabled();
  await app.back();
  expect((await app.exportAll()).jobs).toMatchObject([{ amountDue: 125050, currency: 'EUR' }]);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('a point groups thousands', async ({ app }) => {
    await app.newJob('Hafen Café', { 'Amount due': '1.250' });
    await app.back();
    await app.card('Hafen Café').click();
    await expect(app.field('Amount due')).toHaveValue('1250,00');
    await expect(app.text('€1,250.00')).toBeVisible();
  });
});

test('each field has its limit, its counter and its keyboard', async ({ app }) => {
  await app.tap('New job');
  for (const [name, limit] of Object.entries({ 'Client name': 120, 'Job address': 300, Notes: 5000 })) {
    await app.field(name).fill('x'.repeat(limit));
    await app.field(name).press('y');
    await expect(app.text(`${limit} / ${limit}`)).toBeVisible();
  }
  for (const [name, mode] of Object.entries({ Phone: 'tel', Email: 'email', 'Amount due': 'decimal' }))
    await expect(app.field(name)).toHaveAttribute('inputmode', mode);
  await expect(app.text('Shown to your client')).toBeVisible();
});

test('search ignores case, accents and spaces, and takes % and _ as text', async ({ app }) => {
  const jobs = { 'Café Müller': '4 Rue de l’Église', '100% Clean': '9 Mill Lane', Unit_B: '77 Dock Road' };
  for (const [name, address] of Object.entries(jobs)) {
    await app.newJob(name, { 'Job address': address });
    await app.back();
  }
  const cards = app.card(/\d before/);
  for (const [search, name] of [
    ['  cafe   MULLER ', 'Café Müller'],
    ["l'eglise", 'Café Müller'],
    ['%', '100% Clean'],
    ['_', 'Unit_B'],
    ['dock unit', 'Unit_B'],
  ]) {
    await app.fill({ 'Search jobs': search });
    await expect(cards).toHaveText([new RegExp(name)]);
  }
  await app.fill({ 'Search jobs': "' or 1=1 --" });
  await expect(app.text('No matching jobs')).toBeVisible();
  await app.tap('Show all jobs');
  await expect(cards).toHaveCount(3);
  await app.choice('Paid').click();
  await expect(app.text('No matching jobs')).toBeVisible();
  await app.choice('Draft').click();
  await expect(cards).toHaveCount(3);
});

test('a second tab says that the app is open, and opens once the first is closed', async ({
  app,
  context,
}) => {
  await app.newJob('Harbour Cafe');
  await app.back();
  await expect(app.card('Harbour Cafe')).toBeVisible();
  const second = new App(await context.newPage(), app.url);
  await second.page.goto(app.url);
  await expect(second.text(/open in another tab/)).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.card('Harbour Cafe')).toBeVisible();
});
