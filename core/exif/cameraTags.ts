import { numbersPerValue, textField, type Directories, type Field, type FieldType } from './tiff';
import { parseClock } from './times';

/** Tags by the reader's names, each with a value of whatever shape the file gave it. */
export type RawTags = Record<string, { id?: number; value?: unknown } | undefined>;

type Shape = FieldType | 'date' | [FieldType, count: number];

/** The standard tags that an original keeps from its source. Thumbnails and maker notes are not among them. */
const CAMERA_TAGS: Record<keyof Directories, Record<string, Shape>> = {
  image: {
    ImageDescription: 'ascii',
    Make: 'ascii',
    Model: 'ascii',
    Software: 'ascii',
    DateTime: 'date',
    Artist: 'ascii',
    Copyright: 'ascii',
  },
  exif: {
    DateTimeDigitized: 'date',
    OffsetTime: 'ascii',
    OffsetTimeDigitized: 'ascii',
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

export function rawText(value: unknown): string {
  const [first]: unknown[] = [value].flat();
  return typeof first === 'string' ? first.trim() : '';
}

export function rawNumbers(value: unknown): number[] {
  return [value].flat(2).filter((item): item is number => typeof item === 'number');
}

function toField(tag: number, value: unknown, shape: Shape): Field | null {
  if (shape === 'ascii' || shape === 'date') {
    const text = rawText(value).slice(0, MAX_TEXT_LENGTH);
    return (shape === 'date' ? parseClock(text) : text) ? textField(tag, text) : null;
  }
  const [type, count] = typeof shape === 'string' ? [shape, 1] : shape;
  const numbers = rawNumbers(value);
  return numbers.length === count * numbersPerValue(type) ? { tag, type, numbers } : null;
}

/** The source's tags that are worth keeping and well formed. */
export function readCameraTags(tags: RawTags): Directories {
  const from = (shapes: Record<string, Shape>) =>
    Object.entries(shapes).flatMap(([name, shape]) => {
      const { id, value } = tags[name] ?? {};
      return (id !== undefined && toField(id, value, shape)) || [];
    });
  return { image: from(CAMERA_TAGS.image), exif: from(CAMERA_TAGS.exif), gps: from(CAMERA_TAGS.gps) };
}
