import { logError } from '@/src/utils/log';
import type { OpenShareSheet } from './share.types';
import { blobOf } from './web/blobs';

/** Where the browser has no share sheet, or refuses this file, the file is downloaded. */
export const openShareSheet: OpenShareSheet = async ({ uri, name, mimeType }) => {
  const files = [new File([await blobOf(uri)], name, { type: mimeType })];
  if (navigator.canShare?.({ files })) {
    const returned = await navigator.share({ files }).then(
      () => true,
      (error: Error) => error.name === 'AbortError' || logError('Opening the share sheet', error),
    );
    if (returned) return;
  }
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};
