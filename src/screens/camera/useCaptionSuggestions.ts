import { useEffect, useMemo, useState } from 'react';

import { distinctCaptions } from '@/core/captions';
import { inReportOrder } from '@/core/jobs';
import { useStore } from '@/src/context/StoreContext';
import { loadEarlierCaptions, type EarlierCaptions } from '@/src/services/photos/captionSuggestions';
import type { Photo } from '@/src/types/rows';
import { logAs } from '@/src/utils/log';

/** Those of the job that was repeated, then this job's, then the most used. */
export function useCaptionSuggestions(jobId: string, photos: Photo[]): string[] {
  const store = useStore();
  const [{ repeated, mostUsed }, setEarlier] = useState<EarlierCaptions>({ repeated: [], mostUsed: [] });
  // No shot changes these, so they are not loaded again after each.
  useEffect(() => {
    loadEarlierCaptions(store, jobId).then(setEarlier, logAs('Loading captions'));
  }, [jobId, store]);
  return useMemo(
    () =>
      distinctCaptions([...repeated, ...inReportOrder(photos).map(({ caption }) => caption), ...mostUsed]),
    [mostUsed, photos, repeated],
  );
}
