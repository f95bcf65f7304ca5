// npm run check:photos -- DIR
// Imports every image in DIR through the browser build, and compares what is stored with DIR/expected.json:
// a list of { file, width, height, localTime, offsetMinutes, lat, lng, accuracyM }, the size being the upright one.
import { readdir, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { readMetadata } from '@/core/exif/read';
import { browserPath } from '@/scripts/browser.mjs';
import { scene } from '@/tests/support/scenes';
import { App } from './support/app';
import { launchWithCamera, serveFolder } from './support/launch';
import { openReaders, squeeze } from './support/readers';

const near = (value, digits) =>
  value === null || value === undefined ? null : expect.closeTo(value, digits);

const factsOf = ({ localTime, offsetMinutes, lat, lng, accuracyM }) => ({
  localTime,
  offsetMinutes,
  lat: near(lat, 6),
  lng: near(lng, 6),
  accuracyM: near(accuracyM, 2),
});

function factsInTags({
  DateTimeOriginal,
  OffsetTimeOriginal,
  GPSLatitude,
  GPSLongitude,
  GPSHPositioningError,
}) {
  return {
    localTime: DateTimeOriginal?.replace(/:(\d\d):(\d\d) /, '-$1-$2T') ?? null,
    offsetMinutes: OffsetTimeOriginal
      ? (0 - Date.parse(`1970-01-01T00:00${OffsetTimeOriginal}`)) / 60_000
      : null,
    lat: GPSLatitude ?? null,
    lng: GPSLongitude ?? null,
    accuracyM: GPSHPositioningError ?? null,
  };
}

/** The mean difference in brightness between two images, each turned upright and made small. */
async function difference(a, b) {
  const small = (image) =>
    sharp(image, { failOn: 'none' })
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(24, 24, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
  const [first, second] = await Promise.all([small(a), small(b)]);
  return first.reduce((sum, value, at) => sum + Math.abs(value - second[at]), 0) / first.length;
}

async function checkFile(app, readers, path, expected) {
  const source = await readFile(path);
  await app.newJob('Imported photo');
  await app.importPhotos('Before', path);
  const metadata = readMetadata(source);
  if (metadata?.format === 'heic') {
    await expect(app.dialog()).toContainText('cannot decode HEIC');
    expect({ ...metadata.time, ...metadata.place }).toMatchObject(factsOf(expected));
    return 'by metadata alone';
  }

  await expect(app.button('Before photo 1, Imported')).toBeVisible({ timeout: 60_000 });
  const [photo] = await app.savedPhotos();
  expect(photo).toMatchObject({ source: 'library', ...factsOf(expected) });
  for (const file of [photo.original, photo.stamped]) {
    const tags = await readers.tags(file);
    expect({ ...tags, ...factsInTags(tags) }).toMatchObject({
      Validate: 'OK',
      Orientation: 1,
      ...factsOf(expected),
    });
  }

  const scale = Math.min(1, 2560 / Math.max(expected.width, expected.height));
  const { Make, Model, UserComment, Description } = await readers.tags(source);
  const camera = metadata.cameraTags.image.length > 0 && { Make, Model };
  const kept = Object.entries({ ...camera, UserComment, Description }).filter(([, value]) =>
    String(value ?? '').trim(),
  );
  expect(await readers.tags(photo.original)).toMatchObject({
    ImageWidth: Math.round(expected.width * scale),
    ImageHeight: Math.round(expected.height * scale),
    ...Object.fromEntries(kept),
  });
  expect(await difference(source, photo.original)).toBeLessThan(20);
  expect(await readers.band(photo.stamped)).toEqual(photo.stamp.map(squeeze));
  return photo.stamp.join(' | ');
}

async function main(folder) {
  if (!folder) throw new Error('Name the folder: npm run check:photos -- DIR');
  const listed = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));
  const images = (await readdir(folder)).filter((name) => !/^\.|\.(json|md|txt)$/i.test(name));
  const site = await serveFolder('dist');
  const browser = await launchWithCamera(await scene().jpeg().toBuffer(), browserPath());
  const readers = await openReaders();

  let failed = 0;
  const names = [...new Set([...images, ...listed.map(({ file }) => file)])].sort();
  for (const name of names) {
    // The device's own zone and place must never reach an import.
    const context = await browser.newContext({
      timezoneId: 'Pacific/Chatham',
      permissions: ['geolocation'],
      geolocation: { latitude: 1, longitude: 2, accuracy: 5 },
    });
    try {
      const expected = listed.find(({ file }) => file === name);
      if (!expected) throw new Error('It is not in expected.json.');
      const app = new App(await context.newPage(), site.url);
      await app.open();
      console.log(`ok    ${name}: ${await checkFile(app, readers, join(folder, name), expected)}`);
    } catch (error) {
      failed += 1;
      console.log(`FAIL  ${name}: ${error.message}`);
    }
    await context.close();
  }

  await Promise.all([browser.close(), readers.close(), site.close()]);
  console.log(`${names.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

main(process.argv[2] && resolve(process.env.INIT_CWD ?? '.', process.argv[2])).catch((error) => {
  console.error(error.message);
  process.exit(1);
});
