import { readMetadata, type PhotoMetadata } from '@/core/exif/read';
import { withExif } from '@/core/exif/write';
import { wholeOf, type Size } from '@/core/geometry';
import { MAX_PHOTO_EDGE } from '@/core/limits';
import { FULL_SIZE_QUALITY } from '@/core/photoCopies';
import type { StampFacts } from '@/core/stamp/facts';
import type { Sample } from '@/core/stamp/pixelChecks';
import type { Photo } from '@/src/types/rows';
import { createQueue } from '@/src/utils/async';
import { UserError } from '@/src/utils/errors';
import type { Bytes, FileStore } from '../device/files.types';
import type { Picture, PictureFormat } from '../device/pictures.types';
import { photoPath, scratchPath } from '../store/paths';
import { isCameraFormat, openWithin, withPicture } from './bitmaps';
import { checkPhoto, samplePhoto } from './captureChecks';
import { requireUri, withCapture, type StampTools } from './drawing';

/** What stamping needs to know of an original. */
interface Measures {
  size: Size;
  sample: Sample;
}

/** A photo upright, within the size limit and without its band. */
export interface Original extends Measures {
  bytes: Bytes;
}

/** The incoming files that are originals already, by path. After a restart they are taken as any other. */
const finished = new Map<string, Measures>();

/** The camera may be open meanwhile, so the stamp queue holds one source's bitmap at a time. */
const runInDecodeQueue = createQueue();

async function encode(picture: Picture, format: PictureFormat): Promise<Original> {
  const size = { width: picture.width, height: picture.height };
  return { size, sample: await samplePhoto(picture), bytes: await picture.encode(format, FULL_SIZE_QUALITY) };
}

const withTags = (original: Original, facts: StampFacts, source: PhotoMetadata): Original => ({
  ...original,
  bytes: withExif(original.bytes, facts, original.size, source),
});

/** For a picture without transparency. */
export const makeOriginal = async (picture: Picture, facts: StampFacts, source: PhotoMetadata) =>
  withTags(await encode(picture, 'jpeg'), facts, source);

/** An import is decoded to see that it is whole. Saving the result spares the stamp queue a second decoding. */
export async function writeAsIncoming(files: FileStore, path: string, { bytes, ...measures }: Original) {
  await files.write(path, bytes);
  finished.set(path, measures);
}

/** Saving as JPEG turns transparency black on Android and in browsers, so a PNG is drawn over white. */
async function overWhite(
  tools: StampTools,
  id: string,
  { bytes, size, sample }: Original,
): Promise<Original> {
  const { files } = tools;
  const path = scratchPath(`${id}.png`);
  await files.write(path, bytes);
  try {
    const drawing = { uri: await requireUri(files, path), canvas: size, photo: wholeOf(size) };
    return await withCapture(tools, drawing, async (picture, jpeg) => {
      await checkPhoto(picture, drawing, sample);
      return { bytes: jpeg, size, sample };
    });
  } finally {
    await files.remove(path);
  }
}

async function fromIncoming(tools: StampTools, photo: Photo): Promise<Original> {
  const uri = await requireUri(tools.files, photo.localUri);
  const source = readMetadata(await tools.files.read(photo.localUri));
  if (!source) throw new UserError('The file is not an image.');
  const opening = runInDecodeQueue(() => openWithin(uri, source, MAX_PHOTO_EDGE));
  if (isCameraFormat(source.format))
    return withPicture(opening, (picture) => makeOriginal(picture, photo, source));
  const png = await withPicture(opening, (picture) => encode(picture, 'png'));
  return withTags(await overWhite(tools, photo.id, png), photo, source);
}

/** Writes a photo's original, and leaves its incoming file alone. */
export async function storeOriginal(tools: StampTools, photo: Photo): Promise<Measures> {
  const path = photoPath(photo.id, 'original');
  const known = finished.get(photo.localUri);
  finished.delete(photo.localUri);
  if (known) {
    await tools.files.copy(photo.localUri, path);
    return known;
  }
  const { bytes, ...measures } = await fromIncoming(tools, photo);
  await tools.files.write(path, bytes);
  return measures;
}
