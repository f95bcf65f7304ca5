import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { megapixels, type Rect, type Size } from '@/core/geometry';
import { requireCompleteImage } from './completeImage';
import { deviceFiles } from './files';
import type { OpenPicture, OpenReduced, Picture } from './pictures.types';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
/** A bitmap takes four bytes a pixel, and an import holds up to three. */
const MAX_WHOLE_MEGAPIXELS = 17;

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

async function render(source: Source, size?: Size, area?: Rect): Promise<Picture> {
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

/** The manipulator always decodes a file whole. expo-image does not, but keeps a copy on disk until `clearTemporary`. */
export const openReduced: OpenReduced = async (uri, size, edge) => {
  if (megapixels(size) <= MAX_WHOLE_MEGAPIXELS) return openPicture(uri);
  const loaded = await Image.loadAsync({ uri }, { maxWidth: edge, maxHeight: edge });
  try {
    return await render(loaded);
  } finally {
    loaded.release();
  }
};
