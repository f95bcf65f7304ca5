import { withExif } from '@/core/exif/write';
import { fitWithin } from '@/core/geometry';
import { SMALL_COPIES } from '@/core/photoCopies';
import { layOutBand } from '@/core/stamp/band';
import { stampLines } from '@/core/stamp/text';
import type { Photo } from '@/src/types/rows';
import type { FileStore } from '../device/files.types';
import type { Picture } from '../device/pictures.types';
import { photoPath } from '../store/paths';
import { encodeWithin, withPicture } from './bitmaps';
import { checkBand, checkPhoto } from './captureChecks';
import { requireUri, withCapture, type StampTools } from './drawing';
import { fingerprintOf } from './fingerprints';
import { storeOriginal } from './original';

type SmallCopy = keyof typeof SMALL_COPIES;

/** Each copy is scaled from the one before: that is quicker, and Android's scaler aliases on large steps. */
function writeSmallCopies(files: FileStore, id: string, medium: Picture): Promise<void> {
  const bytesPerPixel = new Map<number, number>();
  async function write(picture: Picture, copy: SmallCopy, [next, ...rest]: SmallCopy[]): Promise<void> {
    const jpeg = await encodeWithin(picture, 'jpeg', SMALL_COPIES[copy].bytes, bytesPerPixel);
    await files.write(photoPath(id, copy), jpeg);
    if (!next) return;
    const smaller = picture.scaled(fitWithin(picture, SMALL_COPIES[next].edge));
    await withPicture(smaller, (each) => write(each, next, rest));
  }
  return write(medium, 'medium', ['small', 'thumb']);
}

/**
 * Makes every stored copy of a photo from its incoming file, and describes the stamped one.
 * It leaves the incoming file alone, so after a failure it can simply be run again.
 */
export async function stampPhoto(
  tools: StampTools,
  photo: Photo,
): Promise<Pick<Photo, 'width' | 'height' | 'fingerprint'>> {
  const { files } = tools;
  const { size, sample } = await storeOriginal(tools, photo);
  const layout = layOutBand(size, stampLines(photo));
  const uri = await requireUri(files, photoPath(photo.id, 'original'));
  return withCapture(tools, { ...layout, uri, stamp: layout }, async (picture, jpeg) => {
    await checkPhoto(picture, layout, sample);
    await checkBand(picture, layout);
    const stamped = withExif(jpeg, photo, layout.canvas);
    await files.write(photoPath(photo.id, 'stamped'), stamped);
    await writeSmallCopies(files, photo.id, picture);
    return { ...layout.canvas, fingerprint: await fingerprintOf(stamped) };
  });
}
