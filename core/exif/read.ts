import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { loadView, type ExpandedTags, type IncludeTagsOptions } from 'exifreader';

import type { Size } from '../geometry';
import type { StampPlace, StampTime } from '../stamp/facts';
import { readCameraTags } from './cameraTags';
import { readComments, type Comments } from './comments';
import { capturePlace } from './places';
import { rawNumbers, type RawTags } from './rawTags';
import type { Directories } from './tiff';
import { captureTime } from './times';

// The reader's time and memory follow what a file claims, up to the size of all that it is given.
// So it is given the metadata alone, and no more of it than this.
const MAX_EXIF_BYTES = 131_072;
const MAX_XMP_BYTES = 524_288;
/** A container puts its own header before the TIFF block that holds the EXIF. */
const MAX_WRAPPER_BYTES = 64;

interface Block {
  start: number;
  end: number;
}

export interface ImageHeader {
  /** From the file's content, never its name: `jpeg`, `heic`, `png`, `webp`, … */
  format: string;
  /** As the pixels are stored, before they are turned upright. Null if the reader cannot tell. */
  size: Size | null;
  /** Where in the file the metadata lies. */
  exifBlocks: Block[];
  xmpBlocks: Block[];
}

export interface PhotoMetadata extends ImageHeader {
  /** EXIF orientation, 1 to 8. */
  orientation: number;
  time: StampTime;
  place: StampPlace;
  cameraTags: Directories;
  comments: Comments;
}

function loadTags(bytes: Uint8Array, includeTags: IncludeTagsOptions): ExpandedTags {
  try {
    return loadView(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
      expanded: true,
      includeOffsets: true,
      includeTags,
      // Hermes has no XML parser of its own.
      domParser: new DOMParser({ onError: onErrorStopParsing }),
    });
  } catch {
    return {};
  }
}

/** Null if the file is no known image. */
export function readHeader(bytes: Uint8Array): ImageHeader | null {
  const wanted = { file: true, png: ['Image Width', 'Image Height'], riff: true, gif: true };
  const { file, png, riff, gif, metadataRange } = loadTags(bytes, wanted);
  const format = file?.FileType?.value;
  if (!format) return null;

  const tags = { ...file, ...png, ...riff, ...gif } as RawTags;
  const [width, height] = ['Width', 'Height'].map(
    (side) => rawNumbers((tags[`Image ${side}`] ?? tags[`Image${side}`])?.value)[0],
  );
  const blocksOf = (kind: string) => metadataRange?.blocks.filter(({ type }) => type === kind) ?? [];
  return {
    format,
    size: width && height ? { width, height } : null,
    exifBlocks: format === 'tiff' ? [{ start: 0, end: bytes.length }] : blocksOf('exif'),
    xmpBlocks: blocksOf('xmp'),
  };
}

/** Of several blocks, the largest is the camera's own. */
function tiffIn(bytes: Uint8Array, blocks: Block[]): Uint8Array {
  const [{ start } = { start: bytes.length }] = [...blocks].sort(
    (a, b) => b.end - b.start - (a.end - a.start),
  );
  const wrapper = String.fromCharCode(...bytes.subarray(start, start + MAX_WRAPPER_BYTES));
  const tiffStart = start + Math.max(0, wrapper.search(/II\*\0|MM\0\*/));
  return bytes.subarray(tiffStart, tiffStart + MAX_EXIF_BYTES);
}

/** A copy of the file in which the EXIF is blank. The container's own headers stay. */
export function withBlankExif(bytes: Uint8Array, { exifBlocks }: ImageHeader): Uint8Array<ArrayBuffer> {
  const copy = new Uint8Array(bytes);
  for (const { start, end } of exifBlocks) copy.fill(0, start + 8, end);
  return copy;
}

/** Blocks past the limit hold such things as depth maps. The reader would also search the EXIF for XMP. */
function xmpIn(bytes: Uint8Array, header: ImageHeader): ExpandedTags['xmp'] {
  let total = 0;
  const last = header.xmpBlocks.filter(({ start, end }) => (total += end - start) <= MAX_XMP_BYTES).at(-1);
  return last && loadTags(withBlankExif(bytes.subarray(0, last.end), header), { xmp: true }).xmp;
}

/** What an image file says about itself, read the same way on every platform. Null if it is no known image. */
export function readMetadata(bytes: Uint8Array): PhotoMetadata | null {
  const header = readHeader(bytes);
  if (!header) return null;

  const tiff = tiffIn(bytes, header.exifBlocks);
  const inTiff = loadTags(tiff, { exif: true, xmp: true });
  const exif = (inTiff.exif ?? {}) as RawTags;
  const xmp = { ...inTiff.xmp, ...xmpIn(bytes, header) } as RawTags;
  return {
    ...header,
    orientation: rawNumbers(exif.Orientation?.value)[0] ?? 1,
    time: captureTime(exif, xmp),
    place: capturePlace(exif, xmp),
    cameraTags: readCameraTags(exif),
    comments: readComments(exif, xmp, tiff[0] === 'I'.charCodeAt(0)),
  };
}
