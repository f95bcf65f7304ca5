import { createHash } from 'node:crypto';

import { phone } from './phone';

const digests = new WeakMap();
const results = new Map();

function describe(value) {
  if (ArrayBuffer.isView(value)) {
    if (!digests.has(value)) digests.set(value, createHash('sha1').update(value).digest('hex'));
    return digests.get(value);
  }
  if (value === null || typeof value !== 'object') return String(value);
  return `{${Object.entries(value).map(([key, entry]) => `${key}:${describe(entry)}`)}}`;
}

/** Runs a sharp pipeline. Tests that fail each step in turn repeat the same work, so results are kept by their input. */
export function run(pipeline) {
  const key = describe(pipeline.options);
  if (!results.has(key)) results.set(key, pipeline.toBuffer({ resolveWithObject: true }));
  return phone.track(results.get(key));
}
