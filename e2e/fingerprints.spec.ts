import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { sceneFile } from '@/tests/support/scenes';
import { sha256 } from '@/tests/support/sha256';
import { checkBothPdfs } from './support/pdf';
import { buyPro, expect, publish, signIn, test } from './support/pro';
import { unspaced } from './support/readers';

const RECEIVED = 'Received by the server';

/** From the job editor: unpacks the photos' ZIP, and checks it as a client would. */
async function checkZip(app) {
  const files = unzipSync((await app.download('Share photos')).bytes);
  const folder = test.info().outputPath('unpacked');
  mkdirSync(join(folder, 'originals'), { recursive: true });
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(folder, name), bytes);
  const { status, stdout } = spawnSync('sha256sum', ['-c', 'SHA256SUMS'], { cwd: folder, encoding: 'utf8' });
  return { files, result: [status, stdout] };
}

/** From the job editor and back to it. */
async function uploadWithPro(app, server) {
  await app.back();
  await buyPro(app, server);
  await app.answer('Upload');
  await app.back();
  await expect(app.card('Harbour Cafe')).toContainText('Synced');
  await app.card('Harbour Cafe').click();
}

test.beforeEach(async ({ app }) => {
  await app.newJob('Harbour Cafe');
  await app.takePhotos('Before');
  await app.stamped();
});

test('a photo has the same bytes and fingerprint wherever it goes', async ({
  app,
  server,
  secondDevice,
  newProfile,
}) => {
  await app.importPhotos('After', [await sceneFile()]);
  const { files, result } = await checkZip(app);
  expect(result).toEqual([0, 'before-01.jpg: OK\nafter-01.jpg: OK\n']);
  const sums = [files['before-01.jpg'], files['after-01.jpg']].map(sha256);
  const notes = ['Accuracy ±8 m', 'The file carries no position.'];

  await uploadWithPro(app, server);
  await checkBothPdfs(app, ({ text }) => {
    for (const [index, sum] of sums.entries())
      expect(text).toContain(unspaced(`${notes[index]} SHA-256 ${sum.slice(0, 32)}`));
  });
  const client = await newProfile();
  await client.goto(await publish(app));
  for (const [index, sum] of sums.entries())
    await expect(client.getByRole('figure').nth(index)).toContainText(
      `${notes[index]}SHA-256 ${sum} ${RECEIVED}`,
    );
  const served = await client.goto(
    await client.getByRole('link', { name: 'Before photo 1' }).getAttribute('href'),
  );
  expect(sha256(await served.body())).toBe(sums[0]);

  await app.open();
  await signIn(secondDevice, server);
  for (const device of [app, secondDevice]) {
    await expect(device.card('Harbour Cafe')).toContainText('Synced');
    await device.card('Harbour Cafe').click();
    await device.thumbnails('Before').click();
    for (const text of [sums[0], RECEIVED]) await expect(device.text(text)).toBeVisible();
    expect(sha256((await device.download('Share photo')).bytes)).toBe(sums[0]);
    await device.back();
    const exported = await device.savedPhotos();
    expect(exported.map(({ stamped, fingerprint }) => [sha256(stamped), fingerprint])).toEqual(
      sums.map((sum) => [sum, sum]),
    );
  }
});

test('one changed byte fails the check and withholds the server’s time', async ({
  app,
  server,
  newProfile,
}) => {
  const path = (await app.storedPaths('photos')).find((each) => each.includes('stamped'));
  const bytes = await app.storedFile(path);
  const fingerprint = sha256(bytes);
  bytes[bytes.length - 10] ^= 1;
  await app.replaceFile(path, bytes);
  expect((await checkZip(app)).result).toEqual([1, 'before-01.jpg: FAILED\n']);

  await uploadWithPro(app, server);
  await app.thumbnails('Before').click();
  for (const text of [fingerprint, /does not match its fingerprint/])
    await expect(app.text(text)).toBeVisible();
  await expect(app.text(RECEIVED)).toBeHidden();
  await app.back();

  await app.generateReport();
  const client = await newProfile();
  await client.goto(await publish(app));
  await expect(client.getByRole('figure')).toContainText(fingerprint);
  await expect(client.getByRole('figure')).not.toContainText(RECEIVED);
});
