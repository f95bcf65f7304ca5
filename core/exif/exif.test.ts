import { DOMParser } from '@xmldom/xmldom';
import { loadView } from 'exifreader';
import * as fc from 'fast-check';
import sharp from 'sharp';

import { NO_PLACE, NO_TIME, stampFactsSchema } from '../stamp/facts';
import { readComments } from './comments';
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
    [
      'the creation date has its own offset tag',
      { IFD2: { DateTimeDigitized: TAKEN, OffsetTimeDigitized: '-7:00', OffsetTimeOriginal: '+01:00' } },
      '',
      '2024-04-14T02:20:31',
      -420,
    ],
    [
      'a date of modification lends its offset to the same clock time',
      { IFD0: { DateTime: TAKEN }, IFD2: { DateTimeOriginal: TAKEN, OffsetTime: '+02:00' } },
      '',
      '2024-04-14T02:20:31',
      120,
    ],
    [
      'dates that disagree lend no offset',
      { IFD2: { DateTimeOriginal: TAKEN, DateTimeDigitized: TAKEN, OffsetTimeDigitized: '+02:00' } },
      'xmp:CreateDate="2024-04-14T02:20:31+05:45"',
      '2024-04-14T02:20:31',
      null,
    ],
    [
      'a driver’s constant is no date',
      { IFD2: { DateTimeDigitized: '2002:12:08 12:00:00' } },
      '',
      null,
      null,
    ],
    ['a clock’s zero is no date', { IFD2: { DateTimeOriginal: '1970:01:01 01:00:00' } }, '', null, null],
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

  test.each([
    ['a description', 0x010e],
    ['XMP', 0x02bc],
    ['a pointer', 0x8769],
  ])('%s that claims the whole file as its value is not read through', async (_, tag) => {
    const count = 2_000_000;
    const exif = Buffer.from('ffe10022457869660000' + '4d4d002a000000080001' + '00'.repeat(16), 'hex');
    [tag, 1, count >> 16, count & 0xffff, 0, 8].forEach((value, at) =>
      exif.writeUInt16BE(value, 20 + at * 2),
    );
    const jpeg = await blank().withXmp(xmpWith('xmp:CreateDate="2024-04-14T02:20:31"')).jpeg().toBuffer();
    const file = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2), Buffer.alloc(count, 'A')]);

    const { getUint8 } = DataView.prototype;
    let reads = 0;
    const counting = jest.spyOn(DataView.prototype, 'getUint8').mockImplementation(function (at) {
      if (++reads > 50_000) throw new Error('It is being read through.');
      return getUint8.call(this, at);
    });
    const { time } = readMetadata(file);
    counting.mockRestore();
    expect(reads).toBeLessThan(50_000);
    expect(time.localTime).toBe('2024-04-14T02:20:31');
  });

  test('what is no image gives null', () => {
    expect(readMetadata(new Uint8Array())).toBeNull();
    expect(readMetadata(new TextEncoder().encode('Just some notes, saved as a photo.'))).toBeNull();
  });
});

describe('writing', () => {
  const shot = stampFactsSchema.parse({
    source: 'camera',
    dateFormat: 'yyyy-MM-dd',
    ...NO_TIME,
    ...NO_PLACE,
  });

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

  test.each(['jpeg', 'webp'])('an original keeps the comment and description of a %s', async (format) => {
    const description = `xmlns:dc="http://purl.org/dc/elements/1.1/" dc:description="Küche &lt;left&gt; &amp; sink"`;
    const source = await read({ exif: { IFD2: { UserComment: 'Leak' } }, xmp: description, format });
    const written = withExif(await blank().jpeg().toBuffer(), { ...shot, source: 'library' }, SIZE, source);
    expect(loadView(new DataView(written.buffer), { domParser: new DOMParser() })).toMatchObject({
      UserComment: { description: 'Leak' },
      ImageDescription: { description: 'Küche <left> & sink' },
      description: { description: 'Küche <left> & sink' },
    });
  });

  test('a comment in UTF-16 takes the byte order of the file that it goes into', () => {
    const comment = (...text) => [...Buffer.from('UNICODE\0'), ...text];
    const kept = (value, isLittleEndian) =>
      readComments({ UserComment: { value } }, {}, isLittleEndian).userComment;
    expect(kept(comment(0xfc, 0), true).numbers).toEqual(comment(0, 0xfc));
    expect(kept(comment(0, 0xfc), false).numbers).toEqual(comment(0, 0xfc));
    expect(kept(comment(0, 0), true)).toBeNull();
  });

  test('a shot under a wrong clock has its mark and job line, and none of that clock’s dates', async () => {
    const source = await read({ exif: { IFD0: { DateTime: TAKEN }, IFD2: { DateTimeDigitized: TAKEN } } });
    const facts = { ...shot, timeReference: 'gps', wrongClockAt: 0, jobLine: 'Job: Café Zoë' };
    const written = withExif(await blank().jpeg().toBuffer(), facts, SIZE, source);
    expect(Buffer.from(written).includes(TAKEN)).toBe(false);
    expect(loadView(new DataView(written.buffer))).toMatchObject({
      UserComment: { description: 'GPS time' },
      ImageDescription: { description: 'Job: Café Zoë' },
    });
  });

  test('a shot without GPS keeps the camera’s tags but not the camera’s position or time', async () => {
    const exif = {
      IFD0: { Make: 'Lens & Co' },
      IFD2: { DateTimeOriginal: TAKEN, FNumber: '18/10' },
      ...gps('1/1 0/1 0/1', 'N', '2/1 0/1 0/1', 'E'),
    };
    const source = await blank().withExif(exif).jpeg().toBuffer();
    const { cameraTags, comments } = readMetadata(source);
    const written = withExif(source, { ...shot, localTime: '2027-01-06T14:03:27', offsetMinutes: 0 }, SIZE, {
      cameraTags,
      comments,
    });
    expect(readMetadata(written)).toMatchObject({
      time: { localTime: '2027-01-06T14:03:27' },
      place: NO_PLACE,
      cameraTags: { ...cameraTags, gps: [] },
    });
    expect(cameraTags.image).toHaveLength(1);
    expect(await sharp(written).metadata()).toMatchObject({ ...SIZE, orientation: 1 });
  });
});
