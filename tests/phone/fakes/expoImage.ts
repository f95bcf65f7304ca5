import fs from 'node:fs';
import sharp from 'sharp';

import { toBitmap } from './bitmap';
import { container, pathOf } from './container';
import { Shared } from './manipulator';
import { phone } from './phone';

export const Image = () => null;

/** Decodes upright and within the size, and keeps a copy in its disk cache. */
Image.loadAsync = async ({ uri }, { maxWidth, maxHeight }) => {
  phone.step('decode reduced');
  const file = fs.readFileSync(pathOf(uri));
  container.temporary('ImageCache', 'jpg', file);
  const within = { fit: 'inside', withoutEnlargement: true };
  const bitmap = await toBitmap(sharp(file).autoOrient().resize(maxWidth, maxHeight, within));
  return new Shared().hold(bitmap);
};

Image.clearDiskCache = async () => fs.rmSync(container.cache('ImageCache'), { recursive: true, force: true });
