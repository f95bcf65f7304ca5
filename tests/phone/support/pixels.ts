import fs from 'node:fs';
import sharp from 'sharp';

import { readMetadata } from '@/core/exif/read';
import { PHOTO_COPIES } from '@/core/photoCopies';
import { photoPath } from '@/src/services/store/paths';
import { sha256 } from '@/tests/support/sha256';
import { container } from '../fakes/container';
import { run } from '../fakes/imaging';

export const stored = (path) => fs.readFileSync(container.document(path));
export const copyOf = ({ id }, copy) => stored(photoPath(id, copy));
export const pathsOf = (rows) =>
  rows.flatMap(({ id }) => PHOTO_COPIES.map((copy) => photoPath(id, copy))).sort();

/** Decodes the whole image, and rejects one that is cut short. */
export async function decode(bytes) {
  const { data, info } = await run(sharp(bytes).removeAlpha().raw());
  const { width, height } = info;
  return { width, height, at: (x, y) => [...data.subarray((y * width + x) * 3, (y * width + x + 1) * 3)] };
}

const COLOURS = {
  '100': 'red',
  '010': 'green',
  '001': 'blue',
  '110': 'yellow',
  '111': 'white',
  '000': 'black',
};
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

/** The colours of an image's quarters, in reading order. */
export const quartersOf = ({ width, height, at }) =>
  [0.25, 0.6].flatMap((y) =>
    [0.25, 0.75].map(
      (x) =>
        COLOURS[
          at(Math.floor(x * width), Math.floor(y * height))
            .map((value) => value >> 7)
            .join('')
        ],
    ),
  );

/** A ready photo of the `quarters` scene: every copy decodes upright, and the row and both full-size files hold `facts`. */
export async function expectWhole(photo, facts) {
  expect(photo).toMatchObject({ ...facts, state: 'ready', localUri: photoPath(photo.id, 'stamped') });
  expect(photo.fingerprint).toBe(sha256(copyOf(photo, 'stamped')));
  for (const copy of PHOTO_COPIES) expect(quartersOf(await decode(copyOf(photo, copy)))).toEqual(UPRIGHT);
  for (const copy of ['original', 'stamped']) {
    const { time, place, orientation } = readMetadata(copyOf(photo, copy));
    expect({ ...time, lat: place.lat, lng: place.lng, orientation }).toMatchObject({
      localTime: facts.localTime,
      offsetMinutes: facts.offsetMinutes,
      lat: facts.lat === null ? null : expect.closeTo(facts.lat, 5),
      lng: facts.lng === null ? null : expect.closeTo(facts.lng, 5),
      orientation: 1,
    });
  }
}
