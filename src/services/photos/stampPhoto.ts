import { readMetadata } from '@/core/exif/read';
import { withExif } from '@/core/exif/write';
import { fitWithin, sameSize, type Rect, type Size } from '@/core/geometry';
import { MAX_PHOTO_EDGE } from '@/core/limits';
import { FULL_SIZE_QUALITY, SMALL_COPIES } from '@/core/photoCopies';
import { layOutBand, type BandLayout } from '@/core/stamp/band';
import { stampLines } from '@/core/stamp/text';
import type { Photo } from '@/src/types/rows';
import { UserError } from '@/src/utils/errors';
import { requireCompleteImage } from '../device/completeImage';
import type { Bytes, FileStore } from '../device/files.types';
import { openPicture } from '../device/pictures';
import type { Picture } from '../device/pictures.types';
import { photoPath, scratchPath } from '../store/paths';
import { encodeWithin, mayBeTransparent, withPicture } from './bitmaps';
import { checkBand, checkPhoto, checkSize, sampleOf } from './captureChecks';
import type { CaptureDrawing, Drawing } from './drawing';

export interface StampTools {
  files: FileStore;
  capture: CaptureDrawing;
}

type SmallCopy = keyof typeof SMALL_COPIES;

const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

/** The part of the photo that the band leaves in view, on the stamped copy. */
const uncovered = ({ photo, band }: BandLayout): Rect => ({
  ...photo,
  height: Math.min(photo.height, band.y),
});

async function uriAt(files: FileStore, path: string): Promise<string> {
  const uri = await files.uriOf(path);
  if (uri === null) throw new UserError('The photo’s file is missing.');
  return uri;
}

/** Captures a drawing and hands `work` the result at exactly the canvas's size, as a picture and as a JPEG. */
async function withCapture<T>(
  { files, capture }: StampTools,
  drawing: Drawing,
  work: (picture: Picture, jpeg: Bytes) => Promise<T>,
): Promise<T> {
  const { canvas } = drawing;
  const uri = await capture(drawing);
  try {
    return await withPicture(openPicture(uri), async (captured) => {
      if (sameSize(captured, canvas))
        return work(captured, requireCompleteImage(await files.readTemporary(uri), 'jpeg'));
      checkSize(captured, canvas);
      const drawn = wholeOf({
        width: Math.min(captured.width, canvas.width),
        height: Math.min(captured.height, canvas.height),
      });
      return withPicture(captured.scaled(canvas, drawn), async (exact) =>
        work(exact, await exact.encode('jpeg', FULL_SIZE_QUALITY)),
      );
    });
  } finally {
    files.discardTemporary(uri);
  }
}

/** The source, upright and within the size limit, with a sample by which to recognise it in a capture. */
async function prepare(uri: string, format: 'jpeg' | 'png') {
  // The full-size bitmap is let go before anything is encoded.
  const scaling = withPicture(openPicture(uri), (source) => source.scaled(fitWithin(source, MAX_PHOTO_EDGE)));
  return withPicture(scaling, async (picture) => {
    const size = { width: picture.width, height: picture.height };
    const layout = layOutBand(size);
    const sample = await sampleOf(picture, wholeOf(uncovered(layout)));
    return { size, layout, sample, bytes: await picture.encode(format, FULL_SIZE_QUALITY) };
  });
}

/** Saving as JPEG turns transparency black on Android and in browsers, so it is drawn over white first. */
async function overWhite(
  tools: StampTools,
  id: string,
  { bytes, size, layout, sample }: Awaited<ReturnType<typeof prepare>>,
) {
  const { files } = tools;
  const path = scratchPath(`${id}.png`);
  await files.write(path, bytes);
  try {
    const drawing = { uri: await uriAt(files, path), canvas: size, photo: wholeOf(size) };
    return await withCapture(tools, drawing, async (picture, jpeg) => {
      await checkPhoto(picture, wholeOf(uncovered(layout)), sample);
      return jpeg;
    });
  } finally {
    await files.remove(path);
  }
}

/** Each copy is scaled from the one before: that is quicker, and Android's scaler aliases on large steps. */
async function writeSmallCopies(
  files: FileStore,
  id: string,
  from: Picture,
  [copy, ...rest]: SmallCopy[],
): Promise<void> {
  if (!copy) return;
  const { edge, bytes } = SMALL_COPIES[copy];
  await withPicture(from.scaled(fitWithin(from, edge)), async (picture) => {
    await files.write(photoPath(id, copy), await encodeWithin(picture, 'jpeg', bytes));
    await writeSmallCopies(files, id, picture, rest);
  });
}

/**
 * Makes every stored copy of a photo from its incoming file, and gives the stamped copy's size.
 * It leaves the incoming file alone, so after a failure it can simply be run again.
 */
export async function stampPhoto(tools: StampTools, photo: Photo): Promise<Size> {
  const { files } = tools;
  const sourceUri = await uriAt(files, photo.localUri);
  const metadata = readMetadata(await files.read(photo.localUri));
  if (!metadata) throw new UserError('The file is not an image.');

  const transparent = mayBeTransparent(metadata.format);
  const prepared = await prepare(sourceUri, transparent ? 'png' : 'jpeg');
  const { size, layout, sample } = prepared;
  const original = transparent ? await overWhite(tools, photo.id, prepared) : prepared.bytes;
  const originalPath = photoPath(photo.id, 'original');
  await files.write(originalPath, withExif(original, photo, size, metadata));

  const drawing = {
    ...layout,
    uri: await uriAt(files, originalPath),
    stamp: { layout, lines: stampLines(photo) },
  };
  await withCapture(tools, drawing, async (stamped, jpeg) => {
    await checkPhoto(stamped, uncovered(layout), sample);
    await checkBand(stamped, layout);
    await files.write(photoPath(photo.id, 'stamped'), withExif(jpeg, photo, layout.canvas));
    await writeSmallCopies(files, photo.id, stamped, Object.keys(SMALL_COPIES) as SmallCopy[]);
  });
  return layout.canvas;
}
