import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Rect, Size } from '@/core/geometry';
import { requireCompleteImage } from './completeImage';
import { deviceFiles } from './files';
import type { OpenPicture, Picture } from './pictures.types';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function render(source: string | ImageRef, size?: Size, area?: Rect): Promise<Picture> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (area) context.crop({ originX: area.x, originY: area.y, width: area.width, height: area.height });
    if (size) context.resize({ width: size.width, height: size.height });
    return pictureOf(await context.renderAsync());
  } finally {
    context.release();
  }
}

function pictureOf(image: ImageRef): Picture {
  return {
    width: image.width,
    height: image.height,
    scaled: (size, area) => render(image, size, area),
    async encode(format, quality) {
      const { uri } = await image.saveAsync({ format: FORMATS[format], compress: quality });
      try {
        return requireCompleteImage(await deviceFiles.readTemporary(uri), format);
      } finally {
        deviceFiles.discardTemporary(uri);
      }
    },
    release: () => image.release(),
  };
}

/** The manipulator turns pixels upright as it loads them. */
export const openPicture: OpenPicture = (uri) => render(uri);
