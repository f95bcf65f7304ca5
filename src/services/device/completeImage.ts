import type { Bytes } from './files.types';
import type { PictureFormat } from './pictures.types';

const ENDINGS: Record<PictureFormat, number[]> = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

/** Android's manipulator and view capture ignore their encoder's result, so a full disk gives a short file and no error. */
export function requireCompleteImage(image: Bytes, format: PictureFormat): Bytes {
  const ending = ENDINGS[format];
  if (ending.every((byte, index) => image[image.length - ending.length + index] === byte)) return image;
  throw new Error('The image was cut short: no space left on the device.');
}
