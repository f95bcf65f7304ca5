import { z } from 'zod';

import { instant, sha256 } from '../records';

/** What the server itself noted as a photo's stamped copy arrived. No device can set it. */
export const uploadSchema = z.object({ sha256, receivedAt: instant });
export type Upload = z.infer<typeof uploadSchema>;

/** When the server received the bytes that have this fingerprint. Null if it holds none, or others. */
export const receivedAt = (fingerprint: string | null, upload: Upload | null | undefined): number | null =>
  upload && upload.sha256 === fingerprint ? upload.receivedAt : null;
