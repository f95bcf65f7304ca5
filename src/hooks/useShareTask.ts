import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { ShareOptions } from '@/src/services/sharing/shareFiles';
import { useTask } from './useTask';

/** Work that ends in the share sheet. Leaving the screen cancels it, so that the sheet never opens over another. */
export function useShareTask(failureTitle: string) {
  const task = useTask(failureTitle);
  const running = useRef<AbortController>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const run = (share: (options: ShareOptions) => Promise<unknown>) =>
    task.run((onProgress) => {
      running.current = new AbortController();
      return share({ onProgress, signal: running.current.signal });
    });
  return { ...task, run, cancel };
}
