import sharp from 'sharp';

import { seededRandom } from '@/tests/support/random';
import { scene } from '@/tests/support/scenes';
import { App } from './support/app';
import { launchWithCamera } from './support/launch';
import { expect, test } from './support/pro';
import { squeeze } from './support/readers';
import { installReceiver, reportFixesInStep } from './support/receiver';

// Each case is a camera with its own size, scene, screen and locale, whose shots differ in zone, time and position.
// Every other case has the job line, and each one's last shot is taken under a wrong clock.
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

const JOB_LINE = 'Job: Quay Plumbing · 12 Wharf Road, Balmain';
const TWO_HOURS = 7_200_000;

/** From the jobs list to the camera. */
async function startJob(app, withJobLine) {
  if (withJobLine) {
    await app.fillProfile({ 'Business name': 'Quay Plumbing' });
    await app.switchOnJobLine();
  }
  await app.newJob('Harbour Cafe', { 'Job address': '12 Wharf Road\nBalmain' });
  await app.openCamera('Before');
}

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

for (let index = 0; index < (process.env.npm_lifecycle_event === 'check:stamps' ? CASES : SAMPLE); index++) {
  const [width, height] = SIZES[index % SIZES.length];
  const kind = KINDS[(index + Math.floor(index / SIZES.length)) % KINDS.length];
  const locale = LOCALES[index % LOCALES.length];
  const jobLines = (index + Math.floor(index / SIZES.length)) % 2 === 0 ? [JOB_LINE] : [];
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
      await startJob(app, jobLines.length > 0);

      const expected = [];
      let instant = Date.UTC(new Date().getFullYear() + 1, 0);
      for (let shot = 0; shot < SHOTS_PER_CASE; shot++) {
        const timezoneId = ZONES[Math.floor(random() * ZONES.length)];
        const [lat, lng, place] = placeFor(index, shot, random);
        instant += Math.floor(random() * 200 * 86_400_000);
        await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
        const isWrong = shot === SHOTS_PER_CASE - 1;
        await app.page.clock.setFixedTime(isWrong ? instant - TWO_HOURS : instant);
        if (isWrong) await app.page.evaluate(reportFixesInStep, [lat, lng, instant]);
        else await app.page.evaluate((position) => window.reportFix(...position), [lat, lng]);
        await app.shoot();
        expected.push({ lat, lng, place, timezoneId, instant, isWrong });
      }
      await app.tap('Done');

      const photos = await app.savedPhotos();
      expect(photos).toHaveLength(SHOTS_PER_CASE);
      for (const [shot, { stamped, original, takenAt }] of photos.entries()) {
        const { lat, lng, place, timezoneId, instant: trueTime, isWrong } = expected[shot];
        // The phone's clock stands still here, and the receiver's runs on.
        expect(Date.parse(takenAt)).toBeGreaterThanOrEqual(trueTime);
        expect(Date.parse(takenAt)).toBeLessThanOrEqual(trueTime + (isWrong ? 60_000 : 0));
        const { clock, offset } = clockIn(timezoneId, takenAt);
        const lines = [`${clock} UTC${offset}${isWrong ? ' · GPS time' : ''}`, place, ...jobLines];
        expect.soft(await readers.band(stamped, lines.length)).toEqual(lines.map(squeeze));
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

test('a signed-in app stamps the server’s time over a wrong clock, and it reads back', async ({
  pro,
  readers,
}) => {
  await startJob(pro, true);
  await pro.shoot();
  await pro.page.evaluate((ms) => {
    const { now } = Date;
    Date.now = () => now() - ms;
  }, TWO_HOURS);
  await expect(pro.text('Clock is 2 h slow — using Server time')).toBeVisible();
  await pro.shoot();
  const shotAt = Date.now();
  await pro.tap('Done');
  for (const [index, detail] of ['Agreed with the server', /UTC\+05:45 \(2 h slow\)$/].entries()) {
    await pro.thumbnails('Before').nth(index).click();
    await expect(pro.text(detail)).toBeVisible();
    await pro.back();
  }

  const [right, corrected] = await pro.savedPhotos();
  expect(right.stamp[0]).toMatch(/UTC\+05:45$/);
  expect(Math.abs(Date.parse(corrected.takenAt) - shotAt)).toBeLessThan(60_000);
  const { clock } = clockIn('Asia/Kathmandu', corrected.takenAt);
  const lines = [`${clock} UTC+05:45 · Server time`, '-33.86882, 151.20930', JOB_LINE];
  expect(await readers.band(corrected.stamped, 3)).toEqual(lines.map(squeeze));
});
