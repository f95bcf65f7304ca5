import { sceneFile } from '@/tests/support/scenes';
import { readPdf } from './support/pdf';
import {
  buyPro,
  EMAIL,
  enterCode,
  expect,
  expectOnServer,
  makeConflict,
  refresh,
  signIn,
  test,
} from './support/pro';

test('check 11: an edit made offline is pending, survives a restart and syncs on reconnecting', async ({
  pro,
  context,
  server,
}) => {
  await pro.newJob('Harbour Cafe');
  await expect(pro.text('Synced')).toBeVisible();
  await context.setOffline(true);
  await pro.fill({ Notes: 'Replaced the trap' });
  await expect(pro.text('Sync pending')).toBeVisible();
  await pro.back();
  expect((await pro.exportAll()).jobs).toMatchObject([{ syncState: 'pending' }]);

  server.switches.offline = true;
  await context.setOffline(false);
  await pro.open();
  await context.setOffline(true);
  await expect(pro.card('Harbour Cafe')).toContainText('Sync pending');
  server.switches.offline = false;
  await context.setOffline(false);
  await expect(pro.card('Harbour Cafe')).toContainText('Synced');
  expect((await pro.exportAll()).jobs).toMatchObject([{ syncState: 'synced', notes: 'Replaced the trap' }]);
});

test('two devices converge, photos and logo included, and make the same report', async ({
  app,
  server,
  secondDevice,
}) => {
  await app.fillProfile(
    { 'Business name': 'Quay Plumbing', 'Payment instructions': 'Pay in 7 days' },
    await sceneFile({ seed: 5 }),
  );
  await app.newJob('Harbour Cafe', { Notes: 'Replaced the trap', 'Amount due': '80' });
  await app.takePhotos('Before');
  await app.importPhotos('After', [await sceneFile()]);
  await app.generateReport();
  const pdf = await readPdf((await app.download('Share PDF')).bytes);
  await app.back();
  await app.back();

  await buyPro(app, server);
  await app.answer('Upload');
  await app.back();
  await expect(app.card('Harbour Cafe')).toContainText('Synced');
  await signIn(secondDevice, server);
  await expect(secondDevice.card('Harbour Cafe')).toContainText(/Shared.*Synced.*1 before · 1 after/);

  const [first, second] = [await app.exportAll(), await secondDevice.exportAll()];
  const filesOf = ({ files }) => ({ ...files, 'data.json': null });
  expect(filesOf(second)).toEqual(filesOf(first));
  expect(second.jobs[0].photos.map(({ stamp, takenAt }) => [stamp, takenAt])).toEqual(
    first.jobs[0].photos.map(({ stamp, takenAt }) => [stamp, takenAt]),
  );

  await secondDevice.card('Harbour Cafe').click();
  await secondDevice.generateReport();
  expect(await readPdf((await secondDevice.download('Share PDF')).bytes)).toEqual(pdf);
});

test('jobs that the user declines to upload stay on the device', async ({ app, server, secondDevice }) => {
  await app.newJob('Private Job');
  await app.back();
  await buyPro(app, server);
  await app.answer('Not now');
  await app.back();
  await app.newJob('Harbour Cafe');
  await app.back();
  await expect(app.card('Harbour Cafe')).toContainText('Synced');
  await expect(app.card('Private Job')).toContainText('On this device only');
  await signIn(secondDevice, server);
  await expect(secondDevice.card(/\d before/)).toHaveText([/Harbour Cafe/]);
});

test('a conflict shows both versions, and the one not picked can be restored', async ({
  pro,
  server,
  secondDevice,
}) => {
  await makeConflict(server, pro, secondDevice);
  await expect(secondDevice.text('Sync conflict')).toBeVisible();
  await secondDevice.tap('Pick a version');
  for (const notes of ['First phone', 'Second phone']) await expect(secondDevice.text(notes)).toBeVisible();
  await secondDevice.tap('Keep the other device’s');
  await secondDevice.tap('Restore');
  await secondDevice.back();
  await expectOnServer(server, 'Second phone');
  await expect(secondDevice.text('Synced')).toBeVisible();
  await refresh(pro);
  await expect(pro.field('Notes')).toHaveValue('Second phone');
});

test('a refused session opens Sign-in, but not over the camera, and jobs stay readable', async ({
  pro,
  server,
}) => {
  await pro.newJob('Harbour Cafe');
  await pro.openCamera('Before');
  server.switches.unauthorized = true;
  await Promise.all([pro.page.waitForResponse((response) => response.status() === 401), refresh(pro)]);
  await pro.shoot();
  await pro.tap('Done');
  await expect(
    pro.text(`Sign in again as ${EMAIL} to go on syncing. Your jobs are still here.`),
  ).toBeVisible();
  await pro.back();
  await expect(pro.text('Sync is paused.')).toBeVisible();
  await expect(pro.thumbnails('Before')).toHaveCount(1);

  server.switches.unauthorized = false;
  await pro.tap('Sign in');
  await enterCode(pro, server);
  await pro.stamped();
  await expect(pro.text('Synced')).toBeVisible();
});

test('after five failed tries a banner offers Retry, which works on a slow server', async ({
  pro,
  server,
}) => {
  server.switches.offline = true;
  await pro.newJob('Harbour Cafe');
  await expect(pro.text('Sync failed. The server cannot be reached.')).toBeVisible({ timeout: 45_000 });
  Object.assign(server.switches, { offline: false, slowMs: 700 });
  await pro.tap('Retry');
  await expect(pro.text('Synced')).toBeVisible();
});

test('a lapse pauses sync and a renewal resumes it', async ({ pro, server }) => {
  server.switches.clockAhead = 31 * 86_400_000;
  await pro.newJob('Harbour Cafe');
  await expect(pro.text(/^Pro has ended/)).toBeVisible();
  await expect(pro.text('Sync pending')).toBeVisible();
  await pro.tap('Renew');
  await pro.tap('Buy Yearly');
  await pro.answer('Confirm purchase');
  await expect(pro.text(/^You have Pro until \d{4}-/)).toBeVisible();
  await pro.back();
  await expect(pro.text('Synced')).toBeVisible();
});

test('signing out keeps the jobs, and deleting all data erases the account too', async ({
  pro,
  server,
  context,
}) => {
  await pro.newJob('Harbour Cafe');
  await expect(pro.text('Synced')).toBeVisible();
  await pro.back();
  await pro.tap('Settings');
  await pro.tap(/^Account/);
  await pro.tap('Sign out');
  await pro.answer('Sign out');
  await expect(pro.text('Not signed in')).toBeVisible();
  await pro.back();
  await expect(pro.card('Harbour Cafe')).toBeVisible();

  await signIn(pro, server);
  await pro.tap('Settings');
  await context.setOffline(true);
  await pro.tap(/Delete all data/);
  await pro.answer('Delete everything');
  await expect(pro.button('Wipe this device only')).toBeVisible();
  await pro.answer('Cancel');
  await context.setOffline(false);
  await pro.tap(/Delete all data/);
  await pro.answer('Delete everything');
  await expect(pro.text('No jobs yet')).toBeVisible();

  expect(
    (await server.backend.db.execute('select id from accounts union select id from records')).rows,
  ).toEqual([]);
});
