import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import type { ImportOutcome } from '@/src/services/photos/importing';
import { createStage, type Stage } from '@/src/services/photos/stage';
import { createStampQueue, type StampQueue } from '@/src/services/photos/stampQueue';
import { tidyAfterLaunch } from '@/src/services/store/launch';
import { explain } from '@/src/utils/problem';
import { requiredContext } from '@/src/utils/requiredContext';
import { counted } from '@/src/utils/words';
import { useDialogs } from './DialogContext';
import { useStore } from './StoreContext';

interface Stamping extends Pick<StampQueue, 'yieldTo'> {
  stage: Stage;
  /** Tells the user what an import left out, if anything. */
  reportImport(outcome: ImportOutcome | null): void;
}

const [Context, useStamping] = requiredContext<Stamping>('StampProvider');
export { useStamping };

/** Runs the stamp queue. A `StampLayer` must be among its children, to draw the photos. */
export function StampProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const { tell } = useDialogs();
  const [stage] = useState(createStage);
  const [queue] = useState(() =>
    createStampQueue(
      store,
      stage.capture,
      (error) => void tell('Stamping is paused', `${explain(error)} Your photos are kept.`),
    ),
  );

  const stamping = useMemo<Stamping>(
    () => ({
      stage,
      yieldTo: queue.yieldTo,
      reportImport(outcome) {
        if (outcome?.skipped.length)
          void tell(`${counted(outcome.added, 'photo')} imported`, outcome.skipped.join('\n\n'));
      },
    }),
    [queue, stage, tell],
  );

  useEffect(() => queue.start(), [queue]);
  useEffect(() => {
    tidyAfterLaunch(store).then(stamping.reportImport, (error: unknown) =>
      tell('The photos were not imported', explain(error)),
    );
  }, [stamping, store, tell]);

  return <Context value={stamping}>{children}</Context>;
}
