import { readFile } from 'node:fs/promises';

import { sceneFile } from '@/tests/support/scenes';
import { expectAccessible } from './support/access';
import {
  EMAIL,
  expect,
  makeConflict,
  publish,
  refresh,
  shownLink,
  signIn,
  submitCode,
  test,
} from './support/pro';

const GONE = 'This link is no longer available';
const NARROW = { width: 320, height: 568 };

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const photosOn = (page) => page.getByRole('img', { name: /^(Before|After) photo/ });

/** From the jobs list to the report's preview. */
async function reportedJob(app, values) {
  await app.newJob('Harbour Cafe', values);
  await app.importPhotos('Before', [await sceneFile()]);
  await app.importPhotos('After', [await sceneFile({ seed: 2 })]);
  await app.generateReport();
}

/** From the jobs list and back to it. `onScreen` is awaited before connecting. */
async function connectPayouts(app, onScreen = () => {}) {
  await app.tap('Settings');
  await app.tap(/^Payments setup/);
  await expect(app.text('Not connected')).toBeVisible();
  await onScreen();
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.tap('Connect')]);
  await expect(app.text('Pending')).toBeVisible();
  await press(popup, 'Finish test onboarding');
  await expect(popup.getByRole('heading')).toHaveText('Return to the app');
  await popup.close();
  await expect(app.text('Active')).toBeVisible();
  await app.back();
  await app.back();
}

async function expectPhotos(page, count) {
  await expect(photosOn(page)).toHaveCount(count);
  for (const photo of await photosOn(page).all()) {
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  }
}

async function expectGone(page, ...addresses) {
  for (const address of addresses) {
    await expect.poll(async () => (await page.goto(address)).status()).toBe(404);
    await expect(page.getByRole('heading')).toHaveText(GONE);
  }
}

const filesOn = (page) => page.getByRole('link').evaluateAll((links) => links.map(({ href }) => href));

test('check 9: a published link shows the gallery and the PDF until it is revoked', async ({
  pro,
  context,
  newProfile,
}) => {
  await reportedJob(pro, { Notes: '<b>Replaced</b> the trap' });
  const pdf = await pro.download('Share PDF');
  const url = await publish(pro);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await pro.tap('Copy link');
  await expect(pro.text('Copied')).toBeVisible();
  expect(await pro.page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  await expect(pro.choice('30 days')).toBeChecked();

  const client = await newProfile();
  const origins = new Set();
  client.on('request', (request) => origins.add(new URL(request.url()).origin));
  await client.goto(url);
  await expect(client.getByText('<b>Replaced</b> the trap')).toBeVisible();
  await expectPhotos(client, 2);
  const files = await filesOn(client);
  const [download] = await Promise.all([
    client.waitForEvent('download'),
    client.getByRole('link', { name: 'Download PDF' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Harbour Cafe report.pdf');
  expect((await readFile(await download.path())).equals(pdf.bytes)).toBe(true);
  await photosOn(client).first().click();
  await expect(client.locator('img')).toHaveJSProperty('naturalWidth', 1200);
  expect([...origins]).toEqual([new URL(url).origin]);

  await pro.choice('Never').click();
  await expect(pro.text('Never expires · 1 view')).toBeVisible();
  expect(await shownLink(pro)).toBe(url);
  await pro.tap('Revoke');
  await pro.answer('Revoke');
  await expect(pro.text('No live link')).toBeVisible();
  await expectGone(client, url, ...files);
});

test('check 10: 80.00 with a 15 % tip, paid without JavaScript, shows on every device', async ({
  pro,
  server,
  newProfile,
  secondDevice,
}) => {
  await connectPayouts(pro);
  await reportedJob(pro, { 'Amount due': '80' });
  const client = await newProfile({ javaScriptEnabled: false });
  await client.goto(await publish(pro));
  await expect(photosOn(client)).toHaveCount(2);
  await expect(client.getByRole('radio', { checked: true })).toHaveCount(0);
  await signIn(secondDevice, server);
  await expect(secondDevice.card('Harbour Cafe')).toContainText('Shared');

  await client.getByRole('radio', { name: 'Custom' }).check();
  await client.getByLabel('Custom tip').fill('81');
  await press(client, 'Pay by Card');
  await expect(client.getByRole('alert')).toHaveText('A tip can be at most $80.00.');
  await client.getByRole('radio', { name: /^10/ }).check();
  await press(client, 'Pay by Card');
  await press(client, 'Decline the card');
  await client.getByRole('link', { name: 'Go back' }).click();
  await client.getByRole('radio', { name: /^15/ }).check();
  await press(client, 'Pay by Card');
  await press(client, 'Pay');
  await expect(client.getByRole('definition')).toHaveText(['$80.00', '$12.00', '$92.00']);
  await expect(client.getByRole('button')).toHaveCount(0);

  await refresh(secondDevice);
  await expect(secondDevice.card('Harbour Cafe')).toContainText('Paid');
  await secondDevice.card('Harbour Cafe').click();
  await pro.back();
  await pro.back();
  await refresh(pro);
  for (const device of [pro, secondDevice]) {
    await expect(device.text('$80.00 + $12.00 tip')).toBeVisible();
    await expect(device.text('Paid')).toBeVisible();
    await expect(device.field('Amount due')).not.toBeEditable();
  }
});

for (const offline of [false, true]) {
  test(`check 12: deleting a job ${offline ? 'offline' : 'online'} takes it off the list and ends its link`, async ({
    pro,
    context,
    newProfile,
  }) => {
    await reportedJob(pro);
    const url = await publish(pro);
    const client = await newProfile();
    await client.goto(url);
    const files = await filesOn(client);

    await context.setOffline(offline);
    await pro.choice('90 days').click();
    // By then the app knows whether it reaches the server.
    await expect(pro.text(offline ? 'Will publish when online' : /1 view$/)).toBeVisible();
    await pro.back();
    await pro.back();
    await pro.tap('Delete job');
    await expect(pro.dialog()).toContainText(
      offline ? 'stays live until this device reconnects' : 'Its link stops working',
    );
    await pro.answer('Delete');
    await expect(pro.text('No jobs yet')).toBeVisible();
    if (offline) expect((await client.reload()).status()).toBe(200);
    await context.setOffline(false);
    await expectGone(client, url, ...files);
  });
}

test('a publish made offline survives a restart, a deleted photo and a newer report', async ({
  pro,
  context,
  server,
  newProfile,
}) => {
  server.switches.offline = true;
  await reportedJob(pro, { Notes: 'First visit' });
  await context.setOffline(true);
  await pro.tap('Publish portal link');
  await expect(pro.text('Will publish when online')).toBeVisible();
  await pro.back();
  await pro.back();
  await pro.tap('Delete Before photo 1');
  await expect(pro.dialog()).toContainText('Your client still sees it');
  await pro.answer('Delete');
  await pro.fill({ Notes: 'Second visit' });
  await pro.generateReport();

  await context.setOffline(false);
  await pro.open();
  await context.setOffline(true);
  await pro.card('Harbour Cafe').click();
  await pro.tap('Portal link');
  await expect(pro.text('Will publish when online')).toBeVisible();
  server.switches.offline = false;
  await context.setOffline(false);
  const url = await shownLink(pro);
  const client = await newProfile();
  await client.goto(url);
  await expect(client.getByText('First visit')).toBeVisible();
  await expectPhotos(client, 2);
  const [oldPdf, deletedPhoto] = await filesOn(client);

  await pro.back();
  await pro.tap('View report');
  expect(await publish(pro)).toBe(url);
  await expectGone(client, deletedPhoto, oldPdf);
  await client.goto(url);
  await expect(client.getByText('Second visit')).toBeVisible();
  await expectPhotos(client, 1);
});

test('a link revoked offline ends on reconnecting, and the next one ends at its expiry', async ({
  pro,
  context,
  server,
  newProfile,
}) => {
  await reportedJob(pro);
  const url = await publish(pro);
  await context.setOffline(true);
  await pro.tap('Revoke');
  await pro.answer('Revoke');
  await expect(pro.text('It stays live until this device reconnects.')).toBeVisible();
  await pro.back();
  await pro.tap('Publish portal link');
  await pro.tap('Cancel publishing');
  await expect(pro.text('Revoking the link')).toBeVisible();
  await pro.back();
  await pro.tap('Publish portal link');
  await pro.choice('7 days').click();
  await expect(pro.text('The revoked link stays live until this device reconnects.')).toBeVisible();

  await context.setOffline(false);
  const next = await shownLink(pro);
  const client = await newProfile();
  await expectGone(client, url);
  expect((await client.goto(next)).status()).toBe(200);
  server.switches.clockAhead = 7 * 86_400_000;
  await expectGone(client, next);
});

test.describe(() => {
  test.use({ viewport: NARROW });

  test('the Pro screens and the client’s pages pass axe and are usable at 320 px with doubled text', async ({
    app,
    page,
    server,
    newProfile,
  }) => {
    const check = (name) => expectAccessible(page, name);
    await app.fillProfile(
      { 'Business name': 'Quay Plumbing', Email: EMAIL, 'Payment instructions': 'Pay in 7 days' },
      await sceneFile({ seed: 5 }),
    );
    await app.tap('Settings');
    await app.tap(/^Account/);
    const [popup] = await Promise.all([page.waitForEvent('popup'), app.tap('Continue with email')]);
    await popup.setViewportSize(NARROW);
    await popup.getByLabel('Email').fill(EMAIL);
    await expectAccessible(popup, 'email page');
    await press(popup, 'Send code');
    await popup.getByLabel('Code').waitFor();
    await expectAccessible(popup, 'code page');
    await popup.close();
    await expect(app.button('Continue with email')).toBeEnabled();
    await check('sign-in');
    const [resumed] = await Promise.all([page.waitForEvent('popup'), app.tap('Continue with email')]);
    await submitCode(resumed, server);

    await app.tap(/^Upgrade/);
    await app.tap('Buy Monthly');
    await app.answer('Confirm purchase');
    await expect(app.text(/You have Pro until/)).toBeVisible();
    await check('plans');
    await app.back();
    await app.tap(/^Account/);
    await check('account');
    await app.back();
    await app.back();
    await connectPayouts(app, () => check('payments setup'));
    await reportedJob(app, {
      'Amount due': '1000000',
      'Job address': '12 Quay Street',
      Notes: 'Replaced the trap',
    });
    const url = await publish(app);
    await check('portal link');

    const client = await newProfile({ viewport: NARROW });
    await client.goto(url);
    await client.getByRole('radio', { name: 'Custom' }).check();
    await client.getByLabel('Custom tip').fill('5');
    await expectAccessible(client, 'portal');
    await press(client, 'Pay by Card');
    await client.getByRole('heading', { name: 'Test checkout' }).waitFor();
    await expectAccessible(client, 'checkout');
    await press(client, 'Pay');
    await expect(client.getByText('Paid. Thank you.')).toBeInViewport();
    await expectAccessible(client, 'receipt');
    await client.goto(`${url}x`);
    await expectAccessible(client, 'unavailable');

    await app.back();
    await app.back();
    await refresh(app);
    await app.text('$1,000,000.00 + $5.00 tip').scrollIntoViewIfNeeded();
    await check('paid job');
  });

  test('Other versions passes axe and is usable at 320 px with doubled text', async ({
    pro,
    server,
    secondDevice,
  }) => {
    await makeConflict(server, pro, secondDevice);
    await secondDevice.page.setViewportSize(NARROW);
    await secondDevice.tap('Pick a version');
    await expect(secondDevice.text('First phone')).toBeVisible();
    await expectAccessible(secondDevice.page, 'other versions');
  });
});
