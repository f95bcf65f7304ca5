import { createServer } from 'node:net';

import { DEFAULT_SERVER_PORT } from '@/core/wire/account';
import { startStandIn } from '@/server/test/support/standIn';
import { scene } from '@/tests/support/scenes';
import { App } from './app';
import { expect, test as base } from './fixtures';
import { launchWithCamera } from './launch';

export { expect };

export const EMAIL = 'office@example.com';

async function freePort() {
  const probe = createServer();
  await new Promise((listening) => probe.listen(0, '127.0.0.1', listening));
  const { port } = probe.address();
  await new Promise((closed) => probe.close(closed));
  return port;
}

export async function submitCode(page, server, email = EMAIL) {
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(server.codes.get(email));
  await page.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
}

export async function signInOnPages(page, server, email = EMAIL) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await submitCode(page, server, email);
}

/** From the Sign-in screen, through the server's pages in their pop-up. */
export async function enterCode(app, server, email = EMAIL) {
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.tap('Continue with email')]);
  await signInOnPages(popup, server, email);
  await expect(app.button('Continue with email')).toBeHidden();
}

/** From the jobs list to Settings, where an offer to upload may be waiting. */
export async function buyPro(app, server, email) {
  await app.tap('Settings');
  await app.tap(/^Upgrade/);
  await app.tap('Buy Monthly');
  await app.answer('Confirm purchase');
  await enterCode(app, server, email);
}

/** From the jobs list and back to it, on a device with no jobs. */
export async function signIn(app, server, email) {
  await app.tap('Settings');
  await app.tap(/^Account/);
  await enterCode(app, server, email);
  await app.back();
}

export const shownLink = (app) => app.text(/^http.*\/p\//).innerText();

/** From the report's preview. Gives the link. */
export async function publish(app) {
  await app.tap('Publish portal link');
  return shownLink(app);
}

/** Syncs now, as returning to the foreground does. */
export const refresh = (app) =>
  app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Online, "Sync pending" can come and go between two looks, so this asks the server. */
export async function expectOnServer({ backend }, text) {
  const held = async () => JSON.stringify((await backend.db.execute('select data from records')).rows);
  await expect.poll(held).toContain(text);
}

/** Two devices edit one job's notes at once, and `second` is the later to sync. Only `first` is signed in so far. */
export async function makeConflict(server, first, second) {
  await first.newJob('Harbour Cafe');
  await signIn(second, server);
  await second.card('Harbour Cafe').click();
  await second.page.context().setOffline(true);
  await Promise.all([first.fill({ Notes: 'First phone' }), second.fill({ Notes: 'Second phone' })]);
  await expect(second.text('Sync pending')).toBeVisible();
  await expectOnServer(server, 'First phone');
  await second.page.context().setOffline(false);
}

/** `server` is the stand-in, `pro` is `app` signed in with Pro, and `newProfile` opens a page in a profile of its own. */
export const test = base.extend({
  serverPort: [async ({}, provide) => provide(await freePort()), { scope: 'worker' }],
  browser: [
    async ({ cameraScene, serverPort }, provide) => {
      // The build looks for its backend on the default port, which this browser alone finds at the stand-in.
      const toStandIn = `--host-resolver-rules=MAP localhost:${DEFAULT_SERVER_PORT} 127.0.0.1:${serverPort}`;
      const browser = await launchWithCamera(await scene(cameraScene).jpeg().toBuffer(), undefined, [
        toStandIn,
      ]);
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  serverOptions: [{}, { option: true }],
  async server({ serverPort, serverOptions }, provide) {
    const server = await startStandIn({
      ...serverOptions,
      env: { PORT: String(serverPort), ...serverOptions.env },
    });
    await provide(server);
    await server.close();
  },
  async pro({ app, server }, provide) {
    await buyPro(app, server);
    await app.back();
    await provide(app);
  },
  async newProfile({ browser }, provide) {
    const contexts = [];
    await provide(async (options) => {
      contexts.push(await browser.newContext(options));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  async secondDevice({ newProfile, site }, provide) {
    const app = new App(await newProfile(), site);
    await app.open();
    await provide(app);
  },
});
