import { readMetadata } from '@/core/exif/read';
import type { Size } from '@/core/geometry';
import type { OpenPicture, Picture } from './pictures.types';
import { blobOf } from './web/blobs';

// expo-image-manipulator's browser version resamples in JavaScript, and encodes a PNG on every render
// that it never frees, so the canvas is used directly.

/** For EXIF orientations 2 to 8, the matrix that turns stored pixels upright. */
const TURNS: Record<number, [number, number, number, number]> = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

function paint(
  { width, height }: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for this photo.');
  draw(context);
  return canvas;
}

function pictureOf(image: ImageBitmap | OffscreenCanvas): Picture {
  const { width, height } = image;
  return {
    width,
    height,
    scaled: async (size, area = { x: 0, y: 0, width, height }) =>
      pictureOf(
        paint(size, (to) => {
          // Down to half size, plain bilinear sampling still reads every pixel, and needs no mipmaps.
          const isGentle = area.width <= 2 * size.width && area.height <= 2 * size.height;
          to.imageSmoothingQuality = isGentle ? 'low' : 'high';
          to.drawImage(image, area.x, area.y, area.width, area.height, 0, 0, size.width, size.height);
        }),
      ),
    async encode(format, quality) {
      const canvas = 'close' in image ? paint(image, (to) => to.drawImage(image, 0, 0)) : image;
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
    release() {
      if ('close' in image) image.close();
      else image.width = 0;
    },
  };
}

const JPEG_FIRST_BYTE = 0xff;

export const openPicture: OpenPicture = async (uri) => {
  const file = await blobOf(uri);
  const [first] = new Uint8Array(await file.slice(0, 1).arrayBuffer());
  if (first === JPEG_FIRST_BYTE) return pictureOf(await createImageBitmap(file));

  const bytes = new Uint8Array(await file.arrayBuffer());
  const metadata = readMetadata(bytes);
  // Browsers differ on whether these two formats are turned, so the tag is hidden and applied here.
  const turn =
    metadata && ['webp', 'png'].includes(metadata.format) ? TURNS[metadata.orientation] : undefined;
  if (turn) for (const { start, end } of metadata?.exifBlocks ?? []) bytes.fill(0, start + 8, end);

  const stored = await createImageBitmap(new Blob([bytes]));
  if (!turn) return pictureOf(stored);
  const size = turn[0] === 0 ? { width: stored.height, height: stored.width } : stored;
  const upright = paint(size, (to) => {
    to.setTransform(...turn, size.width / 2, size.height / 2);
    to.drawImage(stored, -stored.width / 2, -stored.height / 2);
  });
  stored.close();
  return pictureOf(upright);
};
