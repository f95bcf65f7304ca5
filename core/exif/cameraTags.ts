import { offsetText } from '../stamp/text';
import { exifDateText, parseOffset } from './dateText';
import { rawNumbers, rawText, type RawTags } from './rawTags';
import { numbersPerValue, textField, type Directories, type Field, type FieldType } from './tiff';
import { dateIn } from './times';

type Shape = FieldType | 'date' | 'offset' | [FieldType, count: number];

/** The standard tags that an original keeps from its source. Thumbnails and maker notes are not among them. */
const CAMERA_TAGS: Record<keyof Directories, Record<string, Shape>> = {
  image: {
    Make: 'ascii',
    Model: 'ascii',
    Software: 'ascii',
    DateTime: 'date',
    Artist: 'ascii',
    Copyright: 'ascii',
  },
  exif: {
    DateTimeDigitized: 'date',
    OffsetTime: 'offset',
    OffsetTimeDigitized: 'offset',
    SubSecTime: 'ascii',
    SubSecTimeOriginal: 'ascii',
    SubSecTimeDigitized: 'ascii',
    ExposureTime: 'rational',
    FNumber: 'rational',
    ExposureProgram: 'short',
    ISOSpeedRatings: 'short',
    ShutterSpeedValue: 'signedRational',
    ApertureValue: 'rational',
    BrightnessValue: 'signedRational',
    ExposureBiasValue: 'signedRational',
    MaxApertureValue: 'rational',
    SubjectDistance: 'rational',
    MeteringMode: 'short',
    LightSource: 'short',
    Flash: 'short',
    FocalLength: 'rational',
    ExposureMode: 'short',
    WhiteBalance: 'short',
    DigitalZoomRatio: 'rational',
    FocalLengthIn35mmFilm: 'short',
    SceneCaptureType: 'short',
    Contrast: 'short',
    Saturation: 'short',
    Sharpness: 'short',
    BodySerialNumber: 'ascii',
    LensSpecification: ['rational', 4],
    LensMake: 'ascii',
    LensModel: 'ascii',
    LensSerialNumber: 'ascii',
  },
  gps: {
    GPSAltitudeRef: 'byte',
    GPSAltitude: 'rational',
    GPSTimeStamp: ['rational', 3],
    GPSDateStamp: 'ascii',
    GPSSpeedRef: 'ascii',
    GPSSpeed: 'rational',
    GPSImgDirectionRef: 'ascii',
    GPSImgDirection: 'rational',
    GPSMapDatum: 'ascii',
  },
};

/** Keeps all the text tags together well inside the 64 kB that an EXIF segment holds. */
const MAX_TEXT_LENGTH = 600;

/** Dates and offsets are put into the standard's form. */
function textOf(tags: RawTags, name: string, shape: 'ascii' | 'date' | 'offset'): string | null {
  const text = rawText(tags[name]?.value).slice(0, MAX_TEXT_LENGTH);
  if (shape === 'ascii') return text;
  if (shape === 'date') return exifDateText(dateIn(tags, name)?.localTime ?? '');
  const minutes = parseOffset(text);
  return minutes === null ? null : offsetText(minutes);
}

function toField(tags: RawTags, name: string, shape: Shape): Field | null {
  const { id: tag, value } = tags[name] ?? {};
  if (tag === undefined) return null;
  if (shape === 'ascii' || shape === 'date' || shape === 'offset') {
    const text = textOf(tags, name, shape);
    return text ? textField(tag, text) : null;
  }
  const [type, count] = typeof shape === 'string' ? [shape, 1] : shape;
  const numbers = rawNumbers(value);
  return numbers.length === count * numbersPerValue(type) ? { tag, type, numbers } : null;
}

/** The source's tags that are worth keeping and well formed. */
export function readCameraTags(tags: RawTags): Directories {
  const from = (shapes: Record<string, Shape>) =>
    Object.entries(shapes).flatMap(([name, shape]) => toField(tags, name, shape) ?? []);
  return { image: from(CAMERA_TAGS.image), exif: from(CAMERA_TAGS.exif), gps: from(CAMERA_TAGS.gps) };
}
