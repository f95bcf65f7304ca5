import type { Size } from '../geometry';
import type { StampFacts } from '../stamp/facts';
import { IMPORTED_MARK, offsetText, timeMark } from '../stamp/text';
import { asciiComment } from './comments';
import { exifDateText } from './dateText';
import type { PhotoMetadata } from './read';
import { bytesOf, encodeTiff, textField, type Field } from './tiff';

const TAG = {
  imageDescription: 0x010e,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  yCbCrPositioning: 0x0213,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  componentsConfiguration: 0x9101,
  subSecTimeOriginal: 0x9291,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  pixelWidth: 0xa002,
  pixelHeight: 0xa003,
  gpsVersion: 0x00,
  gpsLatitudeRef: 0x01,
  gpsLatitude: 0x02,
  gpsLongitudeRef: 0x03,
  gpsLongitude: 0x04,
  gpsAccuracy: 0x1f,
} as const;

/** The dates of modification and of creation, with their offsets and fractions of a second. */
const OTHER_DATE_TAGS = [0x0132, 0x9004, 0x9010, 0x9012, 0x9290, 0x9292];

const APP0 = 0xe0;
const APP1 = 0xe1;
const APP15 = 0xef;
const MICRO = 1_000_000;

/** What an original keeps of its source. */
export type SourceTags = Pick<PhotoMetadata, 'cameraTags' | 'comments'>;

const NO_SOURCE_TAGS: SourceTags = {
  cameraTags: { image: [], exif: [], gps: [] },
  comments: { description: '', fromWindows: [], userComment: null, xmp: null },
};

/** What the standard requires of every JPEG. Stored pixels are always upright. */
const IMAGE_FIELDS: Field[] = [
  { tag: TAG.orientation, type: 'short', numbers: [1] },
  { tag: TAG.xResolution, type: 'rational', numbers: [72, 1] },
  { tag: TAG.yResolution, type: 'rational', numbers: [72, 1] },
  { tag: TAG.resolutionUnit, type: 'short', numbers: [2] },
  { tag: TAG.yCbCrPositioning, type: 'short', numbers: [1] },
];

function exifFields({ localTime, offsetMinutes }: StampFacts, size: Size): Field[] {
  const fields: Field[] = [
    { tag: TAG.exifVersion, type: 'opaque', numbers: bytesOf('0232') },
    { tag: TAG.componentsConfiguration, type: 'opaque', numbers: [1, 2, 3, 0] },
    { tag: TAG.flashpixVersion, type: 'opaque', numbers: bytesOf('0100') },
    { tag: TAG.colorSpace, type: 'short', numbers: [1] },
    { tag: TAG.pixelWidth, type: 'long', numbers: [size.width] },
    { tag: TAG.pixelHeight, type: 'long', numbers: [size.height] },
  ];
  if (localTime !== null) fields.push(textField(TAG.dateTimeOriginal, exifDateText(localTime)));
  if (offsetMinutes !== null) fields.push(textField(TAG.offsetTimeOriginal, offsetText(offsetMinutes)));
  return fields;
}

/** Split from one whole number, so that rounding carries into minutes and degrees. */
function sexagesimal(tag: number, degrees: number): Field {
  const microseconds = Math.round(Math.abs(degrees) * 3600 * MICRO);
  const minutes = Math.floor(microseconds / (60 * MICRO));
  return {
    tag,
    type: 'rational',
    numbers: [Math.floor(minutes / 60), 1, minutes % 60, 1, microseconds % (60 * MICRO), MICRO],
  };
}

function gpsFields({ lat, lng, accuracyM }: StampFacts, cameraTags: Field[]): Field[] {
  if (lat === null || lng === null) return [];
  const fields: Field[] = [
    ...cameraTags,
    { tag: TAG.gpsVersion, type: 'byte', numbers: [2, 3, 0, 0] },
    textField(TAG.gpsLatitudeRef, lat < 0 ? 'S' : 'N'),
    sexagesimal(TAG.gpsLatitude, lat),
    textField(TAG.gpsLongitudeRef, lng < 0 ? 'W' : 'E'),
    sexagesimal(TAG.gpsLongitude, lng),
  ];
  if (accuracyM !== null)
    fields.push({ tag: TAG.gpsAccuracy, type: 'rational', numbers: [Math.round(accuracyM * 1000), 1000] });
  return fields;
}

function segment(signature: string, content: Uint8Array): Uint8Array {
  const opening = bytesOf(signature);
  const length = 2 + opening.length + content.length;
  return Uint8Array.from([0xff, APP1, length >> 8, length & 0xff, ...opening, ...content]);
}

function segmentsFor(facts: StampFacts, size: Size, { cameraTags, comments }: SourceTags): Uint8Array[] {
  // A shot's time and place are those of the tap, so the camera's own must not be mixed into them.
  const imported = facts.source === 'library';
  const leftOut = [
    ...(imported ? [] : [TAG.subSecTimeOriginal]),
    ...(facts.wrongClockAt === null ? [] : OTHER_DATE_TAGS),
  ];
  const kept = (fields: Field[]) => fields.filter(({ tag }) => !leftOut.includes(tag));
  const mark = timeMark(facts) ?? (imported && !comments.userComment ? IMPORTED_MARK : null);
  const comment = mark ? asciiComment(mark) : (comments.userComment ?? []);
  const description = facts.jobLine ?? comments.description;
  const tiff = encodeTiff({
    image: [...IMAGE_FIELDS, ...kept(cameraTags.image), ...comments.fromWindows].concat(
      description ? textField(TAG.imageDescription, description) : [],
    ),
    exif: [...exifFields(facts, size), ...kept(cameraTags.exif)].concat(comment),
    gps: gpsFields(facts, imported ? cameraTags.gps : []),
  });
  const exif = segment('Exif\0\0', tiff);
  if (comments.xmp === null) return [exif];
  return [exif, segment('http://ns.adobe.com/xap/1.0/\0', new TextEncoder().encode(comments.xmp))];
}

/** The JPEG with the stamp's facts, and any tags kept from its source, in place of whatever EXIF it had. */
export function withExif(
  jpeg: Uint8Array,
  facts: StampFacts,
  size: Size,
  sourceTags = NO_SOURCE_TAGS,
): Uint8Array<ArrayBuffer> {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  if (jpeg.length < 4 || view.getUint16(0) !== 0xffd8) throw new Error('The image is not a JPEG.');

  const parts = [jpeg.subarray(0, 2), ...segmentsFor(facts, size, sourceTags)];
  let at = 2;
  for (
    let marker = view.getUint8(at + 1);
    marker >= APP0 && marker <= APP15;
    marker = view.getUint8(at + 1)
  ) {
    const end = at + 2 + view.getUint16(at + 2);
    // EXIF takes the place of JFIF (APP0). Later segments, such as the colour profile, stay.
    if (marker > APP1) parts.push(jpeg.subarray(at, end));
    at = end;
  }
  parts.push(jpeg.subarray(at));

  const result = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let written = 0;
  for (const part of parts) {
    result.set(part, written);
    written += part.length;
  }
  return result;
}
