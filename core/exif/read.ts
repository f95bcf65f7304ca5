import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { loadView, type ExpandedTags } from 'exifreader';

import type { StampPlace, StampTime } from '../stamp/facts';
import { readCameraTags, rawNumbers, rawText, type RawTags } from './cameraTags';
import { capturePlace } from './places';
import type { Directories } from './tiff';
import { captureTime } from './times';

export interface PhotoMetadata {
  /** From the file's content, never its name: `jpeg`, `heic`, `png`, `webp`, … */
  format: string;
  /** EXIF orientation, 1 to 8. */
  orientation: number;
  /** Where in the file the EXIF lies. */
  exifBlocks: { start: number; end: number }[];
  time: StampTime;
  place: StampPlace;
  cameraTags: Directories;
}

function loadTags(bytes: Uint8Array): ExpandedTags | null {
  try {
    return loadView(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
      expanded: true,
      includeOffsets: true,
      // Hermes has no XML parser of its own.
      domParser: new DOMParser({ onError: onErrorStopParsing }),
      excludeTags: { icc: true, iptc: true, makerNotes: true, mpf: true, photoshop: true, thumbnail: true },
    });
  } catch {
    return null;
  }
}

/** What an image file says about itself, read the same way on every platform. Null if it is no known image. */
export function readMetadata(bytes: Uint8Array): PhotoMetadata | null {
  const tags = loadTags(bytes);
  const format = tags?.file?.FileType?.value;
  if (!tags || !format) return null;

  const exif = (tags.exif ?? {}) as RawTags;
  const xmp = (tags.xmp ?? {}) as RawTags;
  return {
    format,
    orientation: rawNumbers(exif.Orientation?.value)[0] ?? 1,
    exifBlocks: tags.metadataRange?.blocks.filter(({ type }) => type === 'exif') ?? [],
    time: captureTime({
      exifOriginal: rawText(exif.DateTimeOriginal?.value),
      exifOriginalOffset: rawText(exif.OffsetTimeOriginal?.value),
      exifCreated: rawText(exif.DateTimeDigitized?.value),
      xmpOriginal: rawText(xmp.DateTimeOriginal?.value),
      xmpCreated: rawText((xmp.CreateDate ?? xmp.DateTimeDigitized)?.value),
      xmpMirrored: rawText(xmp.DateCreated?.value),
    }),
    place: capturePlace(exif, xmp),
    cameraTags: readCameraTags(exif),
  };
}
