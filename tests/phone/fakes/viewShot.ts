import { screen } from '@testing-library/react-native/pure';

import { encoded, fromBitmap, stretched, toBitmap } from './bitmap';
import { container, uriOf } from './container';
import { paint, textsIn } from './painter';
import { isIos, phone } from './phone';
import { SCREEN } from './screen';

export const captures = phone.state(() => ({
  /** What goes wrong with the next captures: `hang`, `halved`, or no `photo`, `text` or `everything` drawn. */
  flaws: [],
  /** The lines of text in each capture that was asked for. */
  texts: [],
}));

function sized(bitmap, { width, height }) {
  if (!isIos) return width ? stretched(fromBitmap(bitmap), { width, height }) : fromBitmap(bitmap);
  // iOS reads a size as points, and rounds a fraction of a point up to one more pixel.
  if (width)
    return stretched(fromBitmap(bitmap), { width: width * SCREEN.scale, height: height * SCREEN.scale });
  const spare = (side) => (side % SCREEN.scale === 0 ? 0 : 1);
  return fromBitmap(bitmap).extend({
    right: spare(bitmap.width),
    bottom: spare(bitmap.height),
    background: 'white',
  });
}

export async function captureRef(ref, options) {
  const [view] = screen.UNSAFE_root.findAll((node) => node.instance === ref);
  if (!view || (!isIos && view.props.collapsable !== false)) throw new Error('No view found with reactTag');
  captures.texts.push(textsIn(view));
  const flaw = captures.flaws.shift();
  if (flaw === 'hang') return new Promise(() => {});

  const blank = isIos && !options.useRenderInContext;
  const bitmap = await toBitmap(sized(await paint(view, blank ? 'everything' : flaw), options));
  const image = fromBitmap(bitmap).resize(flaw === 'halved' ? bitmap.width >> 1 : bitmap.width);
  const jpeg = await encoded('capture', image.jpeg({ quality: options.quality * 100 }));
  const path = container.temporary('ReactNative', 'jpg', jpeg);
  return isIos ? path : uriOf(path);
}
