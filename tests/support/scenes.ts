import sharp from 'sharp';

import { seededRandom } from './random';

const plain = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

function noise(width, height, random, levels = 256) {
  const pixels = Uint8Array.from({ length: width * height * 3 }, () => random() * levels);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function shapes(width, height, random) {
  const colour = () => `hsl(${random() * 360},${20 + random() * 50}%,${15 + random() * 75}%)`;
  const boxes = Array.from({ length: 400 }, (_, index) => {
    const side = 40 / (1 + index / 12);
    return `<rect x="${random() * 100}" y="${random() * 100}" width="${side * random() + 0.4}" height="${side * random() + 0.4}" fill="${colour()}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none"><rect width="100" height="100" fill="${colour()}"/>${boxes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

/** Red, green, blue and yellow quarters in reading order, which show any turn or flip. */
function quarters(width, height) {
  const pixels = Uint8Array.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]);
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    kernel: 'nearest',
    fit: 'fill',
  });
}

/** A fine grille, which a scaler that skips pixels can turn all black or all white. */
function stripes(width, height) {
  const pixels = Uint8Array.from({ length: width * height }, (_, at) => ((at % width) % 4 === 0 ? 255 : 0));
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('srgb');
}

const SCENES = {
  white: (width, height) => plain(width, height, 'white'),
  black: (width, height) => plain(width, height, 'black'),
  /** A room without light, as a sensor sees it. */
  dark: (width, height, random) => noise(width, height, random, 6),
  noise,
  shapes,
  stripes,
  quarters,
};

/** A made-up picture, as a sharp pipeline. One seed always gives the same picture. */
export const scene = ({ kind = 'shapes', width = 1200, height = 900, seed = 1 } = {}) =>
  SCENES[kind](width, height, seededRandom(seed));

/** A made-up JPEG in the form that a file chooser takes. */
export async function sceneFile(options = {}) {
  return {
    name: `scene-${options.seed ?? 1}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await scene(options).jpeg({ quality: 88 }).toBuffer(),
  };
}
