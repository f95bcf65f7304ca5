import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { scene, sceneFile } from '@/tests/support/scenes';
import { expect, test } from './support/fixtures';
import { colourAt, squeeze } from './support/readers';

const tinyFiles = (count) =>
  Promise.all(Array.from({ length: count }, (_, seed) => sceneFile({ seed, width: 64, height: 48 })));
const fileOf = (name, buffer, mimeType = 'image/jpeg') => ({ name, mimeType, buffer });

function claimingSize(jpeg, width, height) {
  const copy = Buffer.from(jpeg);
  copy.writeUInt32BE(height * 65_536 + width, copy.indexOf('ffc00011', 'hex') + 5);
  return copy;
}

test.beforeEach(({ app }) => app.newJob('Harbour Cafe'));

test('check 4: three imports appear in the After strip, marked Imported', async ({ app }) => {
  await app.importPhotos('After', await tinyFiles(3));
  await expect(app.thumbnails('After').filter({ hasText: 'Imported' })).toHaveCount(3);
  await expect(app.thumbnails('Before')).toHaveCount(0);
});

test('an import is stamped from its own file, is scaled to 2,560 px and keeps its camera’s tags', async ({
  app,
  readers,
}) => {
  const exif = {
    IFD0: { Make: 'Lens & Co', Model: 'Mark 2' },
    IFD2: { DateTimeOriginal: '2024:04:14 02:20:31', ExposureTime: '1/250', ExposureBiasValue: '-1/3' },
    IFD3: {
      GPSLatitude: '34/1 30/1 0/1',
      GPSLatitudeRef: 'S',
      GPSLongitude: '0/1 45/1 0/1',
      GPSLongitudeRef: 'W',
    },
  };
  const tagged = await scene({ width: 4000, height: 3000 }).withExif(exif).jpeg().toBuffer();
  await app.importPhotos('Before', [fileOf('tagged.jpg', tagged), await sceneFile()]);

  const [dated, bare] = await app.savedPhotos();
  expect(await readers.band(dated.stamped)).toEqual(
    ['2024-04-14 02:20:31', '-34.50000, -0.75000 · Imported'].map(squeeze),
  );
  const tags = await readers.tags(dated.original);
  expect(tags).toMatchObject({
    Validate: 'OK',
    Make: 'Lens & Co',
    ExposureTime: 0.004,
    ExposureCompensation: expect.closeTo(-1 / 3),
    ImageWidth: 2560,
    ImageHeight: 1920,
    GPSLatitude: -34.5,
  });
  expect(tags.OffsetTimeOriginal).toBeUndefined();
  expect(bare).toMatchObject({
    takenAt: null,
    localTime: null,
    lat: null,
    stamp: ['No time', 'No GPS · Imported'],
    width: 1200,
  });
});

// The last is large enough to be scaled as it is decoded.
for (const [format, size] of [['jpeg'], ['png'], ['webp'], ['jpeg', { width: 5333, height: 3999 }]]) {
  test(`all eight orientations of a ${size ? 'large ' : ''}${format} come out upright`, async ({ app }) => {
    const stored = await scene({ kind: 'quarters', width: 600, height: 500, ...size })
      .png()
      .toBuffer();
    const files = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) =>
        fileOf(
          `${orientation}.${format}`,
          await sharp(stored).withMetadata({ orientation }).toFormat(format).toBuffer(),
          `image/${format}`,
        ),
      ),
    );
    await app.importPhotos('Before', files);

    const look = async (jpeg) => {
      const { width, height } = await sharp(jpeg).metadata();
      return [
        width,
        height,
        await colourAt(jpeg, 0.25, 0.25),
        await colourAt(jpeg, 0.75, 0.25),
        await colourAt(jpeg, 0.25, 0.7),
      ];
    };
    const photos = await app.savedPhotos();
    expect(photos).toHaveLength(8);
    for (const [index, { original, stamped }] of photos.entries()) {
      const upright = await look(
        await sharp(files[index].buffer)
          .autoOrient()
          .resize(2560, 2560, { fit: 'inside', withoutEnlargement: true })
          .jpeg()
          .toBuffer(),
      );
      expect([await look(original), await look(stamped)]).toEqual([upright, upright]);
    }
  });
}

test('transparency turns white', async ({ app }) => {
  const png = await scene({ kind: 'black', width: 300, height: 600 })
    .ensureAlpha()
    .extend({ right: 300, background: '#0000' })
    .png()
    .toBuffer();
  await app.importPhotos('Before', [fileOf('cutout.png', png, 'image/png')]);
  const [{ original, stamped }] = await app.savedPhotos();
  for (const jpeg of [original, stamped])
    expect([await colourAt(jpeg, 0.25, 0.5), await colourAt(jpeg, 0.75, 0.5)]).toEqual(['black', 'white']);
});

test('bad files are named and skipped while the rest import', async ({ app }) => {
  const good = await sceneFile();
  const large = await scene({ kind: 'quarters', width: 6000, height: 4000 }).jpeg().toBuffer();
  const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await app.importPhotos('Before', [
    fileOf('empty.jpg', Buffer.alloc(0)),
    fileOf('notes.jpg', Buffer.from('Bring the long ladder next time.')),
    good,
    fileOf('cut-short.jpg', good.buffer.subarray(0, good.buffer.length / 2)),
    fileOf('cut-short-large.jpg', large.subarray(0, large.length / 2)),
    fileOf('vast.jpg', claimingSize(good.buffer, 20_000, 15_000)),
    fileOf(
      'vast.png',
      await scene({ kind: 'white', width: 9000, height: 7300 }).png({ compressionLevel: 1 }).toBuffer(),
      'image/png',
    ),
    fileOf('phone.heic', Buffer.concat([heicHeader, Buffer.alloc(64)]), 'image/heic'),
  ]);
  for (const line of [
    '1 photo imported',
    'empty.jpg: The file is empty.',
    'notes.jpg: The file is not a JPEG',
    'cut-short.jpg: The image is damaged',
    'cut-short-large.jpg: The image is damaged',
    'vast.jpg: The image is over the limit of 260 megapixels.',
    'vast.png: The image is over the limit of 65 megapixels.',
    'phone.heic: This browser cannot decode HEIC.',
  ]) {
    await expect(app.dialog()).toContainText(line);
  }
  await app.answer('OK');
  await expect(app.thumbnails('Before')).toHaveCount(1);
});

test('a 200-megapixel photo imports, and a file over 100 MB does not', async ({ app }) => {
  const [large, heavy] = ['large.jpg', 'heavy.jpg'].map((name) => test.info().outputPath(name));
  await scene({ kind: 'quarters', width: 16_320, height: 12_240 })
    .jpeg({ optimiseCoding: false })
    .toFile(large);
  await writeFile(heavy, Buffer.alloc(100e6 + 1));
  await app.importPhotos('Before', [large, heavy]);
  await expect(app.dialog()).toContainText('heavy.jpg: The file is over the limit of 100 MB.');
  await app.answer('OK');
  const [{ stamped, width, height }] = await app.savedPhotos();
  expect([width, height, await colourAt(stamped, 0.75, 0.7)]).toEqual([2560, 1920, 'yellow']);
});

test('a batch that the picker rejects is explained', async ({ app }) => {
  await app.importPhotos('Before', [
    await sceneFile(),
    fileOf('quote.pdf', Buffer.from('%PDF-'), 'application/pdf'),
  ]);
  await expect(app.dialog()).toContainText('none was added');
});

test('20 import at a time and 100 fit in a job, and the rest are counted', async ({ app }) => {
  const files = await tinyFiles(23);
  await app.importPhotos('Before', files);
  await expect(app.dialog()).toContainText('3 photos skipped. Up to 20 can be imported at a time.');
  await app.answer('OK');
  for (const count of [20, 20, 20, 15]) await app.importPhotos('After', files.slice(0, count));
  await app.importPhotos('After', files.slice(0, 7));
  await expect(app.dialog()).toContainText('2 photos skipped. A job holds at most 100 photos.');
  await app.answer('OK');
  await expect(app.button('Take Before photo')).toBeDisabled();
  await app.back();
  await expect(app.card('Harbour Cafe')).toContainText('20 before · 80 after');
});

test('closing the app during an import says at the next launch how many photos did not arrive', async ({
  app,
  page,
}) => {
  const files = await Promise.all(
    Array.from({ length: 20 }, (_, at) => sceneFile({ seed: at + 1, width: 400, height: 300 })),
  );
  // The sixth file is never read.
  await page.evaluate((size) => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = function () {
      return this.size === size ? new Promise(() => {}) : arrayBuffer.call(this);
    };
  }, files[5].buffer.length);
  await app.choose('Import Before photos', files);
  await expect(app.text('5 photos')).toBeVisible();
  await page.reload();
  await expect(app.dialog()).toContainText(
    /5 photos imported15 Before photos did not reach Harbour Cafe.*: scene-6.jpg/,
  );
});
