// A browser worker that holds bitmaps, and decodes, scales and encodes them. A phone does this on native threads.
import { expose, transfer } from 'comlink';

import { longEdge, wholeOf, type Rect, type Size } from '@/core/geometry';
import type { PictureFormat } from '../pictures.types';

/** A matrix that turns stored pixels upright. */
export type Turn = [number, number, number, number];

export interface HeldPicture extends Size {
  id: number;
}

type Bitmap = ImageBitmap | OffscreenCanvas;

const held = new Map<number, Bitmap>();
let lastId = 0;

function hold(bitmap: Bitmap): HeldPicture {
  held.set(++lastId, bitmap);
  return { id: lastId, width: bitmap.width, height: bitmap.height };
}

function bitmapOf(id: number): Bitmap {
  const bitmap = held.get(id);
  if (!bitmap) throw new Error('The picture was already released.');
  return bitmap;
}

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

const pictureWorker = {
  async open(file: Blob, turn?: Turn): Promise<HeldPicture> {
    const stored = await createImageBitmap(file);
    if (!turn) return hold(stored);
    const size = turn[0] === 0 ? { width: stored.height, height: stored.width } : stored;
    const upright = paint(size, (to) => {
      to.setTransform(...turn, size.width / 2, size.height / 2);
      to.drawImage(stored, -stored.width / 2, -stored.height / 2);
    });
    stored.close();
    return hold(upright);
  },

  async openReduced(jpeg: Blob, size: Size, edge: number): Promise<HeldPicture> {
    // A JPEG is quick to decode at a half, a quarter or an eighth. Safari has no decoder that scales.
    const divisor = [8, 4, 2].find((each) => longEdge(size) / each >= edge);
    if (!divisor || !('ImageDecoder' in self)) return pictureWorker.open(jpeg);
    const decoder = new ImageDecoder({
      data: await jpeg.arrayBuffer(),
      type: 'image/jpeg',
      desiredWidth: Math.ceil(size.width / divisor),
      desiredHeight: Math.ceil(size.height / divisor),
    });
    const { image } = await decoder.decode().finally(() => decoder.close());
    return hold(await createImageBitmap(image).finally(() => image.close()));
  },

  scale(id: number, size: Size, area: Rect = wholeOf(bitmapOf(id))): HeldPicture {
    // Down to half size, plain bilinear sampling still reads every pixel, and needs no mipmaps.
    const isGentle = area.width <= 2 * size.width && area.height <= 2 * size.height;
    return hold(
      paint(size, (to) => {
        to.imageSmoothingQuality = isGentle ? 'low' : 'high';
        to.drawImage(bitmapOf(id), area.x, area.y, area.width, area.height, 0, 0, size.width, size.height);
      }),
    );
  },

  async encode(id: number, format: PictureFormat, quality: number): Promise<ArrayBuffer> {
    const bitmap = bitmapOf(id);
    const canvas = 'close' in bitmap ? paint(bitmap, (to) => to.drawImage(bitmap, 0, 0)) : bitmap;
    const bytes = await (await canvas.convertToBlob({ type: `image/${format}`, quality })).arrayBuffer();
    return transfer(bytes, [bytes]);
  },

  release(id: number): void {
    const bitmap = bitmapOf(id);
    held.delete(id);
    if ('close' in bitmap) bitmap.close();
    else bitmap.width = 0;
  },
};
export type PictureWorker = typeof pictureWorker;

expose(pictureWorker);
