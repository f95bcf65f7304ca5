import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (bits: number): string => randomBytes(bits / 8).toString('base64url');

/** Also PKCE's S256 challenge. */
export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
