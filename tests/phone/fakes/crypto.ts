import { createHash } from 'node:crypto';

export { randomFillSync as getRandomValues, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64' };

export const digestStringAsync = async (algorithm, text, { encoding }) =>
  createHash(algorithm).update(text).digest(encoding);

export const digest = async (algorithm, bytes) =>
  Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer;
