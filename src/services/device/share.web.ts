import { CancelledError } from '@/src/utils/errors';
import { logError } from '@/src/utils/log';
import type { OpenShareSheet } from './share.types';
import { blobOf } from './web/blobs';

/** Where the browser has no share sheet, or refuses this file, the file is downloaded. */
export const openShareSheet: OpenShareSheet = async ({ uri, name, mimeType }) => {
  const files = [new File([await blobOf(uri)], name, { type: mimeType })];
  if (navigator.canShare?.({ files })) {
    try {
      return await navigator.share({ files });
    } catch (error) {
      if (error instanceof Error && error.name === 'AbortError') throw new CancelledError();
      logError('Opening the share sheet', error);
    }
  }
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};
