import * as fc from 'fast-check';
import sharp from 'sharp';

import { NO_PLACE, NO_TIME } from '../stamp/facts';
import { readMetadata } from './read';
import { withExif } from './write';

const SIZE = { width: 8, height: 6 };
const blank = () => sharp({ create: { ...SIZE, channels: 3, background: 'grey' } });
const xmpWith = (attributes) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:exif="http://ns.adobe.com/exif/1.0/" ${attributes}/></rdf:RDF></x:xmpmeta>`;

async function read({ exif = {}, xmp, format = 'jpeg' }) {
  const image = blank().withExif(exif);
  return readMetadata(
    Uint8Array.from(await (xmp ? image.withXmp(xmpWith(xmp)) : image).toFormat(format).toBuffer()),
  );
}

const gps = (lat, latRef, lng, lngRef) => ({
  IFD3: { GPSLatitude: lat, GPSLatitudeRef: latRef, GPSLongitude: lng, GPSLongitudeRef: lngRef },
});
const TAKEN = '2024:04:14 02:20:31';

describe('reading', () => {
  test.each(['jpeg', 'png', 'webp'])('time, offset and position come from a %s', async (format) => {
    const exif = {
      IFD2: { DateTimeOriginal: TAKEN, OffsetTimeOriginal: '-03:30' },
      ...gps('34/1 30/1 0/1', 'S', '0/1 45/1 0/1', 'W'),
    };
    expect(await read({ exif, format })).toMatchObject({
      format,
      time: {
        localTime: '2024-04-14T02:20:31',
        offsetMinutes: -210,
        takenAt: Date.parse('2024-04-14T05:50:31Z'),
      },
      place: { lat: -34.5, lng: -0.75 },
    });
  });

  test.each([
    [
      'no offset is guessed',
      { IFD2: { DateTimeOriginal: TAKEN, OffsetTime: '+02:00' } },
      '',
      '2024-04-14T02:20:31',
      null,
    ],
    [
      'the creation date stands in for a zeroed one',
      { IFD2: { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: TAKEN } },
      '',
      '2024-04-14T02:20:31',
      null,
    ],
    [
      'the date of modification is never used',
      { IFD0: { DateTime: TAKEN } },
      'xmp:ModifyDate="2024-04-14T02:20:31Z"',
      null,
      null,
    ],
    ['an impossible date is none', { IFD2: { DateTimeOriginal: '2023:02:30 10:00:00' } }, '', null, null],
    [
      'XMP lends its offset to the same clock time',
      { IFD2: { DateTimeOriginal: TAKEN } },
      'xmp:CreateDate="2024-04-14T02:20:31.25+05:45"',
      '2024-04-14T02:20:31',
      345,
    ],
    [
      'XMP keeps its offset from another clock time',
      { IFD2: { DateTimeOriginal: TAKEN } },
      'xmp:CreateDate="2024-04-14T09:20:31+05:45"',
      '2024-04-14T02:20:31',
      null,
    ],
    [
      'the offset of one date is not put on another',
      { IFD2: { DateTimeDigitized: TAKEN, OffsetTimeOriginal: '+01:00' } },
      'exif:DateTimeOriginal="2020-01-02T03:04:05-04:00"',
      '2020-01-02T03:04:05',
      -240,
    ],
    ['XMP alone is enough', {}, 'exif:DateTimeOriginal="2020-01-02T03:04Z"', '2020-01-02T03:04:00', 0],
  ])('%s', async (_, exif, xmp, localTime, offsetMinutes) => {
    expect((await read({ exif, xmp })).time).toMatchObject({ localTime, offsetMinutes });
  });

  test('a position in XMP is read, and 0,0 or one off the globe is absent', async () => {
    expect(
      (await read({ xmp: 'exif:GPSLatitude="26,30.0S" exif:GPSLongitude="80,15,36E"' })).place,
    ).toMatchObject({ lat: -26.5, lng: 80.26 });
    expect((await read({ exif: gps('0/1 0/1 0/1', 'N', '0/1 0/1 0/1', 'E') })).place).toEqual(NO_PLACE);
    expect((await read({ exif: gps('95/1 0/1 0/1', 'N', '1/1 0/1 0/1', 'E') })).place).toEqual(NO_PLACE);
  });

  test('what is no image gives null', () => {
    expect(readMetadata(new Uint8Array())).toBeNull();
    expect(readMetadata(new TextEncoder().encode('Just some notes, saved as a photo.'))).toBeNull();
  });
});

describe('writing', () => {
  const shot = { source: 'camera', dateFormat: 'yyyy-MM-dd', ...NO_TIME, ...NO_PLACE };

  test('any facts are read back from the file', async () => {
    const jpeg = await blank().jpeg().toBuffer();
    const degrees = (limit) =>
      fc
        .integer({ min: -limit * 1e7, max: limit * 1e7 })
        .filter(Boolean)
        .map((value) => value / 1e7);
    fc.assert(
      fc.property(degrees(90), degrees(180), fc.integer({ min: -48, max: 56 }), (lat, lng, quarters) => {
        const facts = {
          ...shot,
          localTime: '2027-01-06T14:03:27',
          offsetMinutes: quarters * 15,
          lat,
          lng,
          accuracyM: 4.793,
        };
        const { time, place } = readMetadata(withExif(jpeg, facts, SIZE));
        expect(time).toMatchObject({ localTime: facts.localTime, offsetMinutes: facts.offsetMinutes });
        expect(place).toMatchObject({
          lat: expect.closeTo(lat, 9),
          lng: expect.closeTo(lng, 9),
          accuracyM: 4.793,
        });
      }),
      { seed: 3, numRuns: 200 },
    );
  });

  test('a shot without GPS keeps the camera’s tags but not the camera’s position or time', async () => {
    const exif = {
      IFD0: { Make: 'Lens & Co' },
      IFD2: { DateTimeOriginal: TAKEN, FNumber: '18/10' },
      ...gps('1/1 0/1 0/1', 'N', '2/1 0/1 0/1', 'E'),
    };
    const source = await blank().withExif(exif).jpeg().toBuffer();
    const { cameraTags } = readMetadata(source);
    const written = withExif(
      source,
      { ...shot, localTime: '2027-01-06T14:03:27', offsetMinutes: 0 },
      SIZE,
      cameraTags,
    );
    expect(readMetadata(written)).toMatchObject({
      time: { localTime: '2027-01-06T14:03:27' },
      place: NO_PLACE,
      cameraTags: { ...cameraTags, gps: [] },
    });
    expect(cameraTags.image).toHaveLength(1);
    expect(await sharp(written).metadata()).toMatchObject({ ...SIZE, orientation: 1 });
  });
});
