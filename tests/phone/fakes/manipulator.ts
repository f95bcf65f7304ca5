import fs from 'node:fs';
import sharp from 'sharp';

import { encoded, fromBitmap, stretched, toBitmap } from './bitmap';
import { container, pathOf, uriOf } from './container';
import { isIos, phone } from './phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** The contexts and images that have not been released, and the most camera-size bitmaps held at once. */
export const memory = phone.state(() => ({ held: new Set(), mostFullSize: 0 }));
phone.onExit(() => memory.held.clear());

export class Shared {
  constructor() {
    memory.held.add(this);
  }

  hold(bitmap) {
    this.bitmap = bitmap;
    const bitmaps = new Set([...memory.held].map((shared) => shared.bitmap));
    const fullSize = [...bitmaps].filter((held) => held && Math.max(held.width, held.height) > 2600);
    memory.mostFullSize = Math.max(memory.mostFullSize, fullSize.length);
    return this;
  }

  use() {
    if (!memory.held.has(this)) throw new Error('Cannot use shared object that was already released');
    return this;
  }

  release() {
    memory.held.delete(this);
  }
}

class ImageRef extends Shared {
  get width() {
    return this.use().bitmap.width;
  }

  get height() {
    return this.use().bitmap.height;
  }

  /** Only pixels are saved. On a wide-colour iPhone a PNG may have 16 bits a channel. */
  async saveAsync({ format, compress }) {
    const pixels = fromBitmap(this.use().bitmap);
    const image =
      format === 'png'
        ? pixels.toColourspace(isIos ? 'rgb16' : 'srgb').png({ compressionLevel: 1 })
        : pixels
            .flatten({ background: isIos ? 'white' : 'black' })
            .jpeg({ quality: Math.round(compress * 100) });
    return { uri: uriOf(container.temporary('ImageManipulator', format, await encoded('encode', image))) };
  }
}

class Context extends Shared {
  changes = [];

  constructor(source) {
    super();
    this.source = typeof source === 'string' ? source : source.use().bitmap;
  }

  crop({ originX: left, originY: top, width, height }) {
    this.use().changes.push((pixels) => pixels.extract({ left, top, width, height }));
    return this;
  }

  resize(size) {
    this.use().changes.push((pixels) => stretched(pixels, size));
    return this;
  }

  /** A file is decoded upright and at its full size. */
  async renderAsync() {
    const { source, changes } = this.use();
    const isFile = typeof source === 'string';
    phone.step(isFile ? 'decode' : 'transform');
    let bitmap = isFile ? await toBitmap(sharp(fs.readFileSync(pathOf(source))).autoOrient()) : source;
    this.hold(bitmap);
    for (const change of changes) bitmap = await toBitmap(change(fromBitmap(bitmap)));
    return new ImageRef().hold(bitmap);
  }
}

export const ImageManipulator = { manipulate: (source) => new Context(source) };
