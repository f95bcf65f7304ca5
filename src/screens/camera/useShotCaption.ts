import { useState } from 'react';

import type { Photo } from '@/src/types/rows';

/** The caption of the next shot. A shot that matches `target` takes its caption, unless another is given for it. */
export function useShotCaption(target: Photo | undefined) {
  const [given, setGiven] = useState<{ caption: string; targetId?: string }>({ caption: '' });
  if (given.targetId !== target?.id) setGiven({ caption: target?.caption ?? '', targetId: target?.id });
  return [given.caption, (caption: string) => setGiven({ ...given, caption: caption.trim() })] as const;
}
