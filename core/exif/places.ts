import { isOnEarth, NO_PLACE, type StampPlace } from '../stamp/facts';
import { rawNumbers, rawText, type RawTags } from './rawTags';

/** Degrees, then optional minutes and seconds, then an optional hemisphere: `26,34.951N`, `-80.2`. */
const XMP_COORDINATE = /^([+-]?)([\d.]+)(?:,([\d.]+))?(?:,([\d.]+))?\s*([NSEW])?$/i;

const toDegrees = ([degrees = NaN, minutes = 0, seconds = 0]: number[]) =>
  degrees + minutes / 60 + seconds / 3600;

const isSouthOrWest = (hemisphere: string) => /^[SW]/i.test(hemisphere);

/** Some cameras write an unused part as 0/0. */
const quotient = (top = NaN, bottom = 1) => (top === 0 ? 0 : top / bottom);

/** Without its hemisphere letter a coordinate could be either of two places, so it is none. */
function exifCoordinate(tags: RawTags, name: string): number {
  const hemisphere = rawText(tags[`${name}Ref`]?.value);
  if (!/^[NSEW]/i.test(hemisphere)) return NaN;
  const numbers = rawNumbers(tags[name]?.value);
  const parts = numbers.flatMap((top, at) => (at % 2 === 0 ? Math.abs(quotient(top, numbers[at + 1])) : []));
  return toDegrees(parts) * (isSouthOrWest(hemisphere) ? -1 : 1);
}

function xmpCoordinate(tags: RawTags, name: string): number {
  const parts = XMP_COORDINATE.exec(rawText(tags[name]?.value));
  if (!parts) return NaN;
  const [, sign, degrees, minutes = 0, seconds = 0, letter] = parts;
  const negative = sign === '-' || isSouthOrWest(letter ?? rawText(tags[`${name}Ref`]?.value));
  return toDegrees([degrees, minutes, seconds].map(Number)) * (negative ? -1 : 1);
}

function placeFrom(lat: number, lng: number, [top, bottom]: number[]): StampPlace | null {
  // 0,0 is what a receiver without a fix, or a picker that hides the position, leaves behind.
  if (!isOnEarth(lat, lng) || (lat === 0 && lng === 0)) return null;
  const accuracy = quotient(top, bottom);
  return { ...NO_PLACE, lat, lng, accuracyM: accuracy > 0 && Number.isFinite(accuracy) ? accuracy : null };
}

/** Where the file says that it was taken. */
export function capturePlace(exif: RawTags, xmp: RawTags): StampPlace {
  const exifAccuracy = rawNumbers(exif.GPSHPositioningError?.value);
  const xmpAccuracy = rawText(xmp.GPSHPositioningError?.value).split('/').map(Number);
  return (
    placeFrom(exifCoordinate(exif, 'GPSLatitude'), exifCoordinate(exif, 'GPSLongitude'), exifAccuracy) ??
    placeFrom(xmpCoordinate(xmp, 'GPSLatitude'), xmpCoordinate(xmp, 'GPSLongitude'), xmpAccuracy) ??
    NO_PLACE
  );
}
