import { useState } from 'react';

import { inPhase, type Phase } from '@/core/jobs';
import { nextUnmatched, partnerOf } from '@/core/matches';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useStore } from '@/src/context/StoreContext';
import { useAttempt } from '@/src/hooks/useTask';
import { setMatch } from '@/src/services/photos/editPhoto';
import { updatePreferences } from '@/src/services/settings/preferences';
import type { Photo } from '@/src/types/rows';

export interface Matching {
  /** False unless this is the After phase of a job with Before photos. */
  isOffered: boolean;
  isOn: boolean;
  toggle(): void;
  /** The Before photo that the next shot matches. There is none once all are matched, until one is chosen. */
  target: Photo | undefined;
  /** `2 of 6 matched`. */
  count: string;
  step(by: -1 | 1): void;
  /** Moves on from `target`, which the shot `id` has matched. */
  onShot(id: string): Promise<void>;
}

/** `photos` are all of the job's. */
export function useMatching(phase: Phase, photos: Photo[]): Matching {
  const store = useStore();
  const attempt = useAttempt('The change was not saved');
  const [isWanted, setIsWanted] = useState(usePreferences().matchesBefore);
  const [chosenId, setChosenId] = useState<string>();
  // The shutter is ready before `photos` holds its last shot, whose Before photo must not be offered again.
  const [unseenShotId, setUnseenShotId] = useState<string>();
  if (photos.some(({ id }) => id === unseenShotId)) setUnseenShotId(undefined);

  const befores = inPhase(photos, 'before');
  const isOffered = phase === 'after' && befores.length > 0;
  const isOn = isOffered && isWanted;
  const chosen = befores.find(({ id }) => id === chosenId);
  const target = isOn ? (chosen ?? (unseenShotId ? undefined : nextUnmatched(photos))) : undefined;

  return {
    isOffered,
    isOn,
    target,
    count: `${photos.filter(({ beforeId }) => beforeId !== null).length} of ${befores.length} matched`,
    toggle() {
      setIsWanted(!isWanted);
      setChosenId(undefined);
      void attempt(() => updatePreferences(store, { matchesBefore: !isWanted }));
    },
    step(by) {
      const index = target ? befores.indexOf(target) + by : Math.min(0, by);
      setChosenId(befores.at(index % befores.length)?.id);
    },
    async onShot(id) {
      if (!target) return;
      setUnseenShotId(id);
      setChosenId(nextUnmatched(photos, target)?.id);
      if (partnerOf(target, photos))
        await attempt(() => setMatch(store, { id, jobId: target.jobId }, target.id));
    },
  };
}
