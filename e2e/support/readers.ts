import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import english from '@tesseract.js-data/eng';
import { ExifTool } from 'exiftool-vendored';
import sharp from 'sharp';
import { createWorker, PSM } from 'tesseract.js';

const LINE_HEIGHT_PX = 48;
/** Every character that the time and the place can hold. */
const ALPHABET = '0123456789+-:/.,· UTC No GPS Server time Imported';

/** The rows of a picture that hold the band's lines: the last `count` runs of bright text on a dark background. */
async function linesOfBand(jpeg, count) {
  const { data, info } = await sharp(jpeg).greyscale().raw().toBuffer({ resolveWithObject: true });
  const hasText = (y) =>
    data.subarray(y * info.width + 4, (y + 1) * info.width - 4).some((value) => value > 150);
  const runs = [];
  for (let y = info.height - 3; runs.length < count && y >= 0; y--) {
    if (!hasText(y)) continue;
    const bottom = y;
    while (y >= 0 && hasText(y)) y--;
    runs.unshift({ left: 4, width: info.width - 8, top: Math.max(0, y - 1), height: bottom - y + 4 });
  }
  return Promise.all(
    runs.map(async (run) => {
      const line = await sharp(jpeg)
        .extract(run)
        .greyscale()
        .resize({ height: LINE_HEIGHT_PX })
        .linear(-1.5, 380)
        .png()
        .toBuffer();
      return sharp(line).extend({ top: 16, bottom: 16, left: 16, right: 16, background: 'white' }).toBuffer();
    }),
  );
}

/** Independent readers of a saved photo: text recognition for its pixels, exiftool for its metadata. */
export async function openReaders() {
  const folder = await mkdtemp(join(tmpdir(), 'readers-'));
  const exiftool = new ExifTool({ maxProcs: 1, useMWG: false });
  const recogniser = await createWorker('eng', 1, { langPath: english.langPath, cacheMethod: 'none' });
  await recogniser.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
  });

  return {
    /** The band's lines, as `squeeze` leaves them. */
    async band(jpeg, count = 2) {
      const lines = [];
      for (const line of await linesOfBand(jpeg, count)) {
        await recogniser.setParameters({ tessedit_char_whitelist: lines.length < 2 ? ALPHABET : '' });
        lines.push(squeeze((await recogniser.recognize(line)).data.text));
      }
      return lines;
    },
    /** exiftool's tags, with `Validate` as `OK` or as its complaints. */
    async tags(bytes) {
      const path = join(folder, 'photo.jpg');
      await writeFile(path, bytes);
      const tags = await exiftool.readRaw(path, { readArgs: ['-n', '-validate', '-all'] });
      return { ...tags, Validate: tags.Validate === '0 0 0' ? 'OK' : `${tags.Validate}: ${tags.Warning}` };
    },
    async close() {
      await Promise.all([exiftool.end(), recogniser.terminate(), rm(folder, { recursive: true })]);
    },
  };
}

/** Lines may wrap anywhere, so text is compared without its spaces. */
export const unspaced = (text) => text.replace(/\s/g, '');

/** A band's line as it can be compared: without spaces, or the dot that recognition reads as any small mark. */
export const squeeze = (line) =>
  unspaced(line.replace(/^(Job:.*?) \W{1,3} /, '$1')).replace(/\W(?=Imported|GPStime|Servertime)/, '');

/** The colour at a point given in shares of the width and height, as the nearest of a few names. */
export async function colourAt(jpeg, across, down) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const at = (Math.floor(down * info.height) * info.width + Math.floor(across * info.width)) * info.channels;
  const bits = [...data.subarray(at, at + 3)].map((value) => (value > 127 ? 1 : 0)).join('');
  return { 100: 'red', '010': 'green', '001': 'blue', 110: 'yellow', 111: 'white', '000': 'black' }[bits];
}
