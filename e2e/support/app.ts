import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

export const SYDNEY = { latitude: -33.86882, longitude: 151.2093, accuracy: 8 };

/** Runs in the page: one request on the store that holds the app's files. */
async function onFiles([method, argument, bytes]) {
  const opening = indexedDB.open('job-documentation-files');
  await new Promise((resolve) => opening.addEventListener('success', resolve));
  const files = opening.result.transaction('files', 'readwrite').objectStore('files');
  const request = bytes
    ? files[method](new Blob([Uint8Array.from(bytes)]), argument)
    : files[method](argument);
  await new Promise((resolve) => request.addEventListener('success', resolve));
  const { result } = request;
  opening.result.close();
  if (!(result instanceof Blob)) return result;
  const reader = new FileReader();
  await new Promise((resolve) => Object.assign(reader, { onload: resolve }).readAsDataURL(result));
  return reader.result.split(',')[1];
}

/** The app in one browser page, driven by the labels that its users see. */
export class App {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  field = (name) => this.page.getByRole('textbox', { name, exact: true });
  choice = (name) => this.page.getByRole('radio', { name, exact: true });
  text = (text) => this.page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
  dialog = () => this.page.getByRole('dialog');
  thumbnails = (phase) => this.button(new RegExp(`^${phase} photo \\d`));
  card = (clientName) => this.page.getByRole('button').filter({ hasText: clientName });
  reportPage = (number) => this.page.getByRole('img', { name: new RegExp(`^Page ${number} of`) });

  tap = (name) => this.button(name).click();
  answer = (name) => this.dialog().getByRole('button', { name, exact: true }).click();
  back = () => this.tap('Back');

  async open() {
    await this.page.goto(this.url);
    await expect(this.button('New job')).toBeVisible();
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async newJob(clientName, values = {}) {
    await this.tap('New job');
    await this.fill({ 'Client name': clientName, ...values });
  }

  async openCamera(phase) {
    await this.tap(`Take ${phase} photo`);
    await expect(this.button('Shutter')).toBeEnabled();
  }

  async shoot(count = 1) {
    for (let shot = 0; shot < count; shot++) {
      await this.tap('Shutter');
      await expect(this.button('Shutter')).toBeEnabled();
    }
  }

  /** In the camera: types the caption of the next shots. */
  async nameShots(caption) {
    await this.tap('Caption');
    await this.field('Caption').fill(caption);
    await this.field('Caption').press('Enter');
  }

  /** What the thumbnails in a strip say after their names, once all are stamped. */
  async expectStrip(phase, notes) {
    const labels = () => this.thumbnails(phase).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
    await expect
      .poll(labels, { timeout: 60_000 })
      .toEqual(notes.map((note, at) => [`${phase} photo ${at + 1}`, note].filter(Boolean).join(', ')));
  }

  /** From the job editor and back to it. */
  async takePhotos(phase, count = 1) {
    await this.openCamera(phase);
    await this.shoot(count);
    await this.tap('Done');
  }

  async choose(buttonName, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (await chooser).setFiles(files);
  }

  async importPhotos(phase, files) {
    await this.choose(`Import ${phase} photos`, files);
    await expect(this.page.getByLabel(`Import ${phase} photos`)).not.toHaveAttribute('aria-busy', 'true', {
      timeout: 120_000,
    });
  }

  /** Waits until every photo on the device is stamped. */
  async stamped() {
    await expect.poll(() => this.storedPaths('incoming'), { timeout: 600_000, intervals: [100] }).toEqual([]);
  }

  /** Taps a button that makes the report, and waits until the preview has drawn its first page. */
  async generateReport(buttonName = 'Generate report') {
    await this.tap(buttonName);
    await expect(this.button('Share PDF')).toBeEnabled({ timeout: 600_000 });
    await expect(this.reportPage(1).locator('canvas')).toBeVisible();
  }

  /** From the jobs list and back to it. */
  async fillProfile(values, logo) {
    await this.tap('Settings');
    await this.tap(/Business profile/);
    await this.fill(values);
    if (logo) {
      await this.choose('Choose logo', logo);
      await expect(this.button('Remove logo')).toBeVisible();
    }
    await this.back();
    await this.back();
  }

  /** From the jobs list and back to it. */
  async switchOnJobLine() {
    await this.tap('Settings');
    await this.tap(/Stamp style/);
    await this.page.getByRole('switch').click();
    await expect(this.page.getByRole('switch')).toBeChecked();
    await this.back();
    await this.back();
  }

  /** Taps a button that shares a file, which a browser without a share sheet downloads. */
  async download(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 120_000 }),
      this.tap(buttonName),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** From the jobs list and back to it: the export's `data.json`, and its files by name. */
  async exportAll() {
    await this.tap('Settings');
    const files = unzipSync((await this.download(/Export all data/)).bytes);
    await this.back();
    return { ...JSON.parse(strFromU8(files['data.json'])), files };
  }

  /** From the job editor, once all is stamped, to the list: the job's photos with both full-size files. */
  async savedPhotos() {
    await this.stamped();
    await this.back();
    const { jobs, files } = await this.exportAll();
    return jobs.at(-1).photos.map((photo) => ({
      ...photo,
      stamped: Buffer.from(files[photo.files[0]]),
      original: Buffer.from(files[photo.files[1]]),
    }));
  }

  async storedPaths(folder) {
    const paths = await this.page.evaluate(onFiles, ['getAllKeys']);
    return paths.filter((path) => path.startsWith(`${folder}/`));
  }

  storedFile = async (path) => Buffer.from(await this.page.evaluate(onFiles, ['get', path]), 'base64');
  replaceFile = (path, bytes) => this.page.evaluate(onFiles, ['put', path, [...bytes]]);
  loseFile = (path) => this.page.evaluate(onFiles, ['delete', path]);
}
