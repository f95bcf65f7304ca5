import fs from 'node:fs';
import { screen } from '@testing-library/react-native/pure';
import { impactAsync } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { Database } from 'node-sqlite3-wasm';

import { readMetadata } from '@/core/exif/read';
import { layOutBand } from '@/core/stamp/band';
import * as dataCard from '@/src/screens/settings/DataCard';
import { MIGRATIONS } from '@/src/services/database/migrations';
import { lens } from './fakes/camera';
import { container } from './fakes/container';
import { clock } from './fakes/hermes';
import { gps, moveTo } from './fakes/location';
import { phone } from './fakes/phone';
import { databasePath } from './fakes/sqlite';
import { captures } from './fakes/viewShot';
import { atCamera, control, openApp, openCamera, see, stampedPhotos, startJob, tap } from './support/app';
import { launchWithPhoto, quit } from './support/pipeline';
import { copyOf, decode, expectWhole, stored } from './support/pixels';
import { holdTime, pass, until } from './support/waiting';

const AT_HARBOUR = { localTime: '2027-01-06T14:03:27', offsetMinutes: 345, lat: -33.868824, lng: 151.209296 };

beforeEach(() => holdTime('2027-01-06T08:18:27Z'));

describe('the camera', () => {
  test('a shot comes out upright at 2,560 px, with the band of the live view and the same facts as EXIF', async () => {
    lens.view = { kind: 'quarters', width: 2250, height: 3000 };
    const lines = ['2027-01-06 14:03:27 UTC+05:45', '-33.86882, 151.20930'];
    await atCamera();
    for (const line of lines) await see(line);
    await tap('Shutter');
    await control(/^Before photo 1/);
    expect(impactAsync).toHaveBeenCalledTimes(1);

    const [photo] = await stampedPhotos(1);
    const size = { width: 1920, height: 2560 };
    await expectWhole(photo, { ...AT_HARBOUR, ...size, accuracyM: 8 });
    expect(captures.texts).toEqual([lines]);
    expect(readMetadata(copyOf(photo, 'original')).cameraTags.image).not.toEqual([]);

    const [original, stamped] = await Promise.all(
      ['original', 'stamped'].map((copy) => decode(copyOf(photo, copy))),
    );
    expect([original, stamped]).toMatchObject([size, size]);
    // The band darkens the yellow quarter right to the photo's edges, and only on the stamped copy.
    const { band } = layOutBand(size, lines);
    for (const [x, y] of [
      [1919, band.y + 8],
      [1800, 2559],
      [1919, 2559],
    ]) {
      expect(original.at(x, y)[0]).toBeGreaterThan(230);
      expect(stamped.at(x, y)[0]).toBeLessThan(80);
    }
  });

  test('keeps the fix that the editor warmed up, though the signal is gone indoors', async () => {
    await startJob();
    await phone.rest();
    moveTo(null);
    await openCamera();
    await tap('Shutter');
    expect(await stampedPhotos(1)).toMatchObject([AT_HARBOUR]);
  });

  test('asks for location only at the camera, and stops the receiver on leaving the job', async () => {
    gps.permission = lens.permission = 'undecided';
    await startJob();
    expect(gps.prompts).toBe(0);
    await openCamera();
    await see('-33.86882, 151.20930');
    await tap('Done');
    await tap('Delete job');
    await tap('Delete');
    await see('No jobs yet');
    expect(gps.watches.size).toBe(0);
  });

  test('with location denied it says so, and stamps "No GPS"', async () => {
    gps.permission = 'denied';
    await atCamera();
    await see('Location off — photos will not carry GPS');
    await tap('Shutter');
    const [photo] = await stampedPhotos(1);
    await expectWhole(photo, { ...AT_HARBOUR, lat: null, lng: null, noGpsReason: 'permissionDenied' });
    expect(captures.texts[0][1]).toBe('No GPS');
  });

  test('follows a change of zone, and stamps a waiting shot in the zone that it was taken in', async () => {
    await atCamera();
    await tap('Shutter');
    clock.zone = 'America/St_Johns';
    await tap('Shutter');
    await stampedPhotos(2);
    expect(captures.texts.map(([time]) => time)).toEqual([
      '2027-01-06 14:03:27 UTC+05:45',
      '2027-01-06 04:48:27 UTC-03:30',
    ]);
  });

  test.each(['no uri', 'hang', 'black'])(
    'a failed shot (%s) is reported, leaves no photo and restarts the camera',
    async (flaw) => {
      lens.flaws = [flaw];
      await atCamera();
      await tap('Shutter');
      await pass(15_000);
      await see('The camera stopped, and has been restarted. Take the photo again.');
      await tap('OK');
      await see('No Before photos yet');
      await tap('Shutter');
      const rows = await stampedPhotos(flaw === 'black' ? 2 : 1);
      await expectWhole(rows.at(-1), { ...rows.at(-1), deletedAt: null });
    },
  );

  test('a failure that the user is not told of is logged', async () => {
    impactAsync.mockRejectedValueOnce(new Error('No vibrator'));
    await atCamera();
    await tap('Shutter');
    expect(await stampedPhotos(1)).toMatchObject([{ state: 'ready' }]);
    expect(console.warn).toHaveBeenCalledWith(expect.stringMatching(/^\[Vibrating] Error No vibrator/));
  });

  test('a full disk says so', async () => {
    await atCamera();
    phone.fault = (name) => name.startsWith('move') && 'full';
    await tap('Shutter');
    await see(/storage is full/);
    expect(await stampedPhotos(0)).toEqual([]);
  });

  test('a blank copy offers Retry, which stamps the kept shot with its first facts', async () => {
    captures.flaws = ['everything'];
    await atCamera();
    await tap('Shutter');
    expect(await stampedPhotos(1)).toMatchObject([{ state: 'failed' }]);
    moveTo({ latitude: 10, longitude: 10, accuracy: 5 });
    await tap('Before photo 1, not stamped');
    await tap('Retry');
    await expectWhole((await stampedPhotos(1))[0], AT_HARBOUR);
  });
});

describe('a database that cannot be used', () => {
  function runSql(script) {
    const database = new Database(databasePath());
    database.exec(script);
    database.close();
  }

  const damage = () => fs.writeFileSync(databasePath(), 'Not a database. '.repeat(100));

  test.each([
    ['is damaged', damage, /not a database/],
    ['fails to migrate', () => runSql('PRAGMA user_version = 0'), /already exists/],
    [
      'is newer than the app',
      () => runSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
      /Update the app/,
    ],
  ])('is named and left as it was when it %s', async (_case, spoil, message) => {
    await launchWithPhoto();
    await quit();
    spoil();
    const everything = () =>
      [fs.readFileSync(databasePath()), ...container.filesIn(container.document()).map(stored)].map((bytes) =>
        bytes.toString('base64'),
      );
    const before = everything();

    openApp();
    await see(message);
    await see(/Nothing has been deleted/);
    await until(() => expect(hide).toHaveBeenCalled());
    await quit();
    expect(everything()).toEqual(before);
  });

  test('opens on "Try again" once the disk has room', async () => {
    phone.fault = (name) => name.startsWith('sql CREATE') && 'full';
    openApp();
    await see(/storage is full/);
    phone.fault = null;
    await tap('Try again');
    expect(await see('No jobs yet')).toHaveLength(1);
  });
});

test('a screen that crashes leaves a way back', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(dataCard, 'DataCard').mockImplementation(() => {
      throw new Error('Out of order');
    }),
  ];
  openApp();
  await tap('Settings');
  await see(/Your jobs and photos are safe.*Out of order/);
  await tap('Go back');
  await control('New job');
  expect(screen.queryByText('This screen stopped working')).toBeNull();
  spies.forEach((spy) => spy.mockRestore());
});
