// A browser worker. It answers each frame with its JPEG, or with the error, on the port that came with it.
import type { Size } from '@/core/geometry';

export interface JpegRequest extends Size {
  frame: VideoFrame | ImageBitmap;
  quality: number;
}

/** Kept between shots, because allocating one slows each of them. */
const canvas = new OffscreenCanvas(0, 0);
const context = canvas.getContext('2d', { alpha: false });

async function encode({ frame, width, height, quality }: JpegRequest): Promise<Blob> {
  try {
    if (!context) throw new Error('The browser has no memory left for this photo.');
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    // Nothing of the last shot may show through.
    context.globalCompositeOperation = 'copy';
    context.drawImage(frame, 0, 0, width, height);
  } finally {
    frame.close();
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

self.onmessage = async ({ data, ports: [reply] }: MessageEvent<JpegRequest>) =>
  reply?.postMessage(await encode(data).catch((error: unknown) => error));
