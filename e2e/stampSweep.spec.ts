import sharp from 'sharp';

import { seededRandom } from '@/tests/support/random';
import { scene } from '@/tests/support/scenes';
import { App } from './support/app';
import { expect, test } from './support/fixtures';
import { launchWithCamera } from './support/launch';
import { squeeze } from './support/readers';

// Each case is a camera with its own size, scene, screen and locale, whose shots differ in zone, time and position.
// `npm run check:stamps` runs them all; `npm test` runs the first few.

const CASES = 30;
const SHOTS_PER_CASE = 8;
const SAMPLE = 3;

const SIZES = [
  [1920, 2560],
  [2560, 640],
  [320, 240],
  [2560, 1920],
  [640, 480],
  [3000, 4000],
  [1280, 720],
  [600, 2000],
  [96, 64],
  [1500, 1500],
];
const KINDS = ['noise', 'white', 'black', 'shapes'];
const LOCALES = ['ar-EG', 'de-DE', 'en-US', 'fa-IR', 'he-IL', 'th-TH', 'fr-FR'];
const DENSITIES = [1, 3, 2.625, 2];
const ZONES = [
  'Asia/Kathmandu',
  'America/St_Johns',
  'Pacific/Chatham',
  'Australia/Lord_Howe',
  'America/New_York',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Marquesas',
  'Asia/Kolkata',
  'America/Sao_Paulo',
  'Pacific/Pago_Pago',
];
const EDGE_PLACES = [
  [0, 180, '0.00000, 180.00000'],
  [-0.000004, -180, '0.00000, -180.00000'],
  [89.999996, -179.999996, '90.00000, -180.00000'],
  [-9.999999, 0.000006, '-10.00000, 0.00001'],
];

function placeFor(index, shot, random) {
  if (shot === 0) return EDGE_PLACES[index % EDGE_PLACES.length];
  const [lat, lng] = [90, 180].map((limit) => Math.round((random() * 2 - 1) * limit * 1e5) / 1e5);
  return [lat, lng, `${lat.toFixed(5)}, ${lng.toFixed(5)}`];
}

function clockIn(timeZone, instant) {
  const [clock, offset] = new Date(instant)
    .toLocaleString('sv-SE', { timeZone, timeZoneName: 'longOffset' })
    .split(' GMT');
  return { clock, offset: offset.replace('−', '-') || '+00:00' };
}

/** Runs in the page: a receiver that the test moves, and whose fixes follow the page's own clock. */
function installReceiver() {
  const listeners = new Set();
  navigator.geolocation.watchPosition = (listener) => listeners.add(listener).size;
  navigator.geolocation.getCurrentPosition = () => {};
  window.reportFix = (latitude, longitude) =>
    listeners.forEach((listener) =>
      listener({ coords: { latitude, longitude, accuracy: 5 }, timestamp: Date.now() }),
    );
}

for (let index = 0; index < (process.env.npm_lifecycle_event === 'check:stamps' ? CASES : SAMPLE); index++) {
  const [width, height] = SIZES[index % SIZES.length];
  const kind = KINDS[(index + Math.floor(index / SIZES.length)) % KINDS.length];
  const locale = LOCALES[index % LOCALES.length];
  const deviceScaleFactor = DENSITIES[index % DENSITIES.length];

  test(`stamps read back exactly: ${width} × ${height}, ${kind}, ${locale}, density ${deviceScaleFactor}`, async ({
    site,
    readers,
  }) => {
    const random = seededRandom(index + 1);
    const browser = await launchWithCamera(
      await scene({ kind, width, height, seed: index }).jpeg().toBuffer(),
    );
    try {
      const context = await browser.newContext({ locale, deviceScaleFactor, timezoneId: '' });
      await context.addInitScript(installReceiver);
      const app = new App(await context.newPage(), site);
      const devtools = await context.newCDPSession(app.page);
      await app.open();
      await app.newJob('Harbour Cafe');
      await app.openCamera('Before');

      const expected = [];
      let instant = Date.UTC(2027, 0);
      for (let shot = 0; shot < SHOTS_PER_CASE; shot++) {
        const timezoneId = ZONES[Math.floor(random() * ZONES.length)];
        const [lat, lng, place] = placeFor(index, shot, random);
        instant += Math.floor(random() * 200 * 86_400_000);
        await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
        await app.page.clock.setFixedTime(instant);
        await app.page.evaluate((position) => window.reportFix(...position), [lat, lng]);
        await app.shoot();
        expected.push({ lat, lng, place, ...clockIn(timezoneId, instant) });
      }
      await app.tap('Done');

      const photos = await app.savedPhotos();
      expect(photos).toHaveLength(SHOTS_PER_CASE);
      for (const [shot, { stamped, original }] of photos.entries()) {
        const { lat, lng, place, clock, offset } = expected[shot];
        expect.soft(await readers.band(stamped)).toEqual([`${clock} UTC${offset}`, place].map(squeeze));
        for (const file of [stamped, original]) {
          expect(await readers.tags(file)).toMatchObject({
            Validate: 'OK',
            DateTimeOriginal: clock.replaceAll('-', ':'),
            OffsetTimeOriginal: offset,
            GPSLatitude: expect.closeTo(lat, 7),
            GPSLongitude: expect.closeTo(lng, 7),
          });
        }
        const size = await sharp(original).metadata();
        expect(Math.max(size.width, size.height)).toBe(Math.min(2560, Math.max(width, height)));
      }
    } finally {
      await browser.close();
    }
  });
}
