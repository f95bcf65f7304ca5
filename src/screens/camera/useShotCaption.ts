import { useEffect, useMemo, useState } from 'react';

import { distinctCaptions } from '@/core/captions';
import { inReportOrder } from '@/core/jobs';
import { useStore } from '@/src/context/StoreContext';
import { loadEarlierCaptions, type EarlierCaptions } from '@/src/services/photos/captionSuggestions';
import type { Photo } from '@/src/types/rows';
import { logAs } from '@/src/utils/log';

/** The caption of the next shot. A shot that matches `target` takes its caption, unless another is given for it. */
export function useShotCaption(target: Photo | undefined) {
  const [given, setGiven] = useState<{ caption: string; targetId?: string }>({ caption: '' });
  if (given.targetId !== target?.id) setGiven({ caption: target?.caption ?? '', targetId: target?.id });
  return [given.caption, (caption: string) => setGiven({ ...given, caption: caption.trim() })] as const;
}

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
