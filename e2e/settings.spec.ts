import { sceneFile } from '@/tests/support/scenes';
import { expectAccessible } from './support/access';
import { EMAIL, expect, refresh, signInOnPages, test } from './support/pro';

async function reportedJob(app, clientName) {
  await app.newJob(clientName);
  await app.importPhotos('Before', [await sceneFile()]);
  await app.generateReport();
}

test('check 8: Publish portal link opens Upgrade for a free user', async ({ app, server: _sandbox }) => {
  await reportedJob(app, 'Harbour Cafe');
  await app.tap('Publish portal link');
  await expect(app.button('Buy Yearly')).toBeVisible();
});

test('Pro rows lead to Upgrade, where a cancelled purchase changes nothing', async ({
  app,
  server: _sandbox,
}) => {
  await app.tap('Settings');
  await app.tap(/Payments setup/);
  await expect(app.text(/These are test purchases/)).toBeVisible();
  await app.tap('Buy Monthly');
  await app.answer('Cancel');
  await app.tap('Restore purchase');
  await expect(app.dialog()).toContainText('No purchase was found.');
  await app.answer('OK');
  await app.back();
  await expect(app.button(/^Upgrade/)).toBeVisible();
});

test('Stamp style shows a sample that follows its switch, and says where the stamp is kept', async ({
  app,
}) => {
  await app.tap('Settings');
  await app.tap(/Stamp style/);
  await expect(app.text('-33.86882, 151.20930')).toBeVisible();
  await expect(app.text(/burned into each photo and kept in its metadata/)).toBeVisible();
  await expect(app.text(/^Job:/)).toBeHidden();
  await app.page.getByRole('switch', { checked: false }).click();
  await expect(app.text('Job: Business name · Job address')).toBeVisible();
});

test('an export holds every job, photo and report, and deleting all data leaves nothing', async ({ app }) => {
  await app.fillProfile({ 'Business name': 'Quay Plumbing' }, await sceneFile({ seed: 9 }));
  for (const clientName of ['Café 東京', 'Café 東京']) {
    await reportedJob(app, clientName);
    await app.back();
    await app.back();
  }

  const { businessProfile, jobs, files, missingFiles } = await app.exportAll();
  expect(businessProfile.name).toBe('Quay Plumbing');
  expect(jobs).toMatchObject([{ clientName: 'Café 東京', status: 'reported' }, { clientName: 'Café 東京' }]);
  const named = jobs.flatMap(({ photos, reports }) => [...photos[0].files, reports[0].file]);
  expect(Object.keys(files).sort()).toEqual(['data.json', businessProfile.logo, ...named].sort());
  expect(named.map((name) => Buffer.from(files[name]).toString('hex', 0, 2))).toEqual([
    'ffd8',
    'ffd8',
    '2550',
    'ffd8',
    'ffd8',
    '2550',
  ]);
  expect(missingFiles).toEqual([]);

  await app.tap('Settings');
  await app.tap(/Delete all data/);
  await app.answer('Cancel');
  expect(await app.storedPaths('photos')).toHaveLength(10);
  await app.tap(/Delete all data/);
  await app.answer('Delete everything');
  await expect(app.text('No jobs yet')).toBeVisible();
  for (const folder of ['photos', 'reports', 'logos', 'scratch'])
    expect(await app.storedPaths(folder)).toEqual([]);
  expect(await app.exportAll()).toMatchObject({ jobs: [], businessProfile: { name: '' } });
});

test('the privacy policy leads to deleting the account on the web, which leaves the device’s jobs', async ({
  pro,
  server,
}) => {
  await pro.newJob('Harbour Cafe');
  await pro.back();
  await pro.tap('Settings');
  const [page] = await Promise.all([pro.page.waitForEvent('popup'), pro.tap(/Privacy policy/)]);
  await page.setViewportSize({ width: 320, height: 568 });
  async function check(name) {
    await page.getByRole('heading', { name, level: 1 }).waitFor();
    await page.waitForLoadState();
    await expectAccessible(page, name);
  }
  await check('Privacy policy');
  await page.getByRole('link', { name: 'delete your account' }).click();
  await check('Delete your Job Documentation account');
  await page.getByRole('link', { name: 'Continue with email' }).click();
  await signInOnPages(page, server);
  await check('Delete this account');
  await expect(page.getByText(EMAIL)).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await check('The account is deleted');

  await refresh(pro);
  await expect(pro.text(/Sign in again as/)).toBeVisible();
  await pro.back();
  await pro.back();
  await expect(pro.card('Harbour Cafe')).toBeVisible();
});

test.describe('with a production server', () => {
  test.use({ serverOptions: { env: { SANDBOX: 'false' } } });

  test('Upgrade offers no test purchase, and says how Pro is had', async ({
    app,
    page,
    server: _production,
  }) => {
    await app.tap('Settings');
    await app.tap(/^Upgrade/);
    await expect(app.text(/Whoever runs your server/)).toBeVisible();
    await expect(app.button(/^Buy|^Restore/)).toHaveCount(0);
    await expectAccessible(page, 'upgrade without plans');
  });
});
