import { test as base, expect } from '@playwright/test';

import { scene } from '@/tests/support/scenes';
import { App, SYDNEY } from './app';
import { launchWithCamera, serveFolder } from './launch';
import { openReaders } from './readers';

export { expect };

/** `app` is the browser build, freshly installed, with a camera and a position. A page error fails the test. */
export const test = base.extend({
  permissions: ['camera', 'geolocation'],
  geolocation: SYDNEY,
  cameraScene: [
    { width: 1200, height: 1600 },
    { option: true, scope: 'worker' },
  ],
  browser: [
    async ({ cameraScene }, provide) => {
      const browser = await launchWithCamera(await scene(cameraScene).jpeg().toBuffer());
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  site: [
    async ({}, provide) => {
      const site = await serveFolder('dist');
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],
  readers: [
    async ({}, provide) => {
      const readers = await openReaders();
      await provide(readers);
      await readers.close();
    },
    { scope: 'worker' },
  ],
  async app({ page, site }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const app = new App(page, site);
    await app.open();
    await provide(app);
    expect(errors).toEqual([]);
  },
});
