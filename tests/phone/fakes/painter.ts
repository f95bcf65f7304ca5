// Paints what StampCanvas has rendered, by the rules of each platform's own views.
import fs from 'node:fs';
import { join } from 'node:path';
import { StyleSheet, Text } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import sharp from 'sharp';

import { fromBitmap, stretched, toBitmap } from './bitmap';
import { pathOf } from './container';
import { isIos } from './phone';
import { SCREEN } from './screen';
import { Image, View } from './views';

const FONT = join(__dirname, '../../../assets/fonts/InterStamp.ttf');
const FRESCO_LIMIT = 2048;

const styleOf = (node) => StyleSheet.flatten(node.props.style);
const px = (points) => Math.round(points * SCREEN.scale);
const sizeOf = ({ width, height }) => ({ width: px(width), height: px(height) });
const filled = (size, background) => sharp({ create: { ...size, channels: 4, background } });

const layer = ({ data, width, height }, left, top) => ({
  input: data,
  raw: { width, height, channels: 4 },
  left,
  top,
});

async function photoLayers(image) {
  if (!image.instance.loaded) return [];
  const { source, resizeMethod, fadeDuration } = image.props;
  let bitmap = await toBitmap(sharp(fs.readFileSync(pathOf(source.uri))));
  if (!isIos && resizeMethod !== 'none' && Math.max(bitmap.width, bitmap.height) > FRESCO_LIMIT)
    bitmap = await toBitmap(fromBitmap(bitmap).resize(bitmap.width >> 1));
  // Android fades a file in, so two frames after loading there is next to nothing to see.
  if (!isIos && fadeDuration !== 0) return [];
  const style = styleOf(image);
  return [layer(await toBitmap(stretched(fromBitmap(bitmap), sizeOf(style))), px(style.left), px(style.top))];
}

async function bandLayers(band, canvas, withText) {
  const style = styleOf(band);
  const bounds = sizeOf(style);
  const top = canvas.height - bounds.height;
  // The size that react-native-svg gives its native view, which is not always the one that it was given.
  const svg = sizeOf(styleOf(band.findByType(Svg).find(({ type }) => typeof type === 'string')));
  const shown = { width: Math.min(svg.width, bounds.width), height: Math.min(svg.height, bounds.height) };
  const background = filled(shown, { r: 0, g: 0, b: 0, alpha: band.findByType(Rect).props.fillOpacity });
  const layers = [layer(await toBitmap(background), 0, top)];

  let above = style.paddingTop;
  for (const line of withText ? band.findAllByType(Text) : []) {
    const { fontSize, lineHeight, color, fontFamily } = styleOf(line);
    const size = px(fontSize * (line.props.allowFontScaling === false ? 1 : SCREEN.fontScale));
    const text = `<span foreground="${color}">${line.props.children}</span>`;
    const textColor = await toBitmap(
      sharp({ text: { text, font: `${fontFamily} ${size}`, fontfile: FONT, rgba: true } }),
    );
    const middle = top + px(above + lineHeight / 2);
    above += lineHeight;
    layers.push(layer(textColor, px(style.paddingLeft), middle - (textColor.height >> 1)));
  }
  return layers;
}

export const textsIn = (view) => view.findAllByType(Text).map((line) => line.props.children);

/** The view at the screen's density. `without` leaves out the `photo`, the `text` or `everything`. */
export async function paint(view, without) {
  const style = styleOf(view);
  const canvas = sizeOf(style);
  const band = view.findAllByType(View).find((node) => styleOf(node).bottom === 0);
  const [photo, stamp] = await Promise.all([
    without === 'photo' ? [] : photoLayers(view.findByType(Image)),
    band ? bandLayers(band, canvas, without !== 'text') : [],
  ]);
  const layers = without === 'everything' ? [] : [...photo, ...stamp];
  return toBitmap(filled(canvas, style.backgroundColor).composite(layers));
}
