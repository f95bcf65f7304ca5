import sharp from 'sharp';

import { halfOf } from './fileSystem';
import { run } from './imaging';
import { isIos, phone } from './phone';

/** Runs a sharp pipeline and gives its pixels. */
export async function toBitmap(pipeline) {
  const { data, info } = await run(pipeline.ensureAlpha().raw());
  return { data, width: info.width, height: info.height };
}

export const fromBitmap = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 4 } });

/** Android samples without averaging, so fine detail aliases. */
export const stretched = (pipeline, { width, height }) =>
  pipeline.resize(width, height, { fit: 'fill', kernel: isIos ? 'cubic' : 'nearest' });

/** What an encoder leaves in its file. On a full disk Android's leaves a part, and no caller notices. */
export async function encoded(step, pipeline) {
  const { data: bytes } = await run(pipeline);
  const error = phone.faultAt(step);
  if (error && (isIos || phone.crashed)) throw error;
  return error ? halfOf(bytes) : bytes;
}
