import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import type { ImportOutcome } from '@/src/services/photos/interruptedImports';
import { createStampQueue, type StampQueue } from '@/src/services/photos/stampQueue';
import { createStampRenderer, type StampRenderer } from '@/src/services/photos/stampRenderer';
import { finishLaunch } from '@/src/services/store/launch';
import { logAndDescribe } from '@/src/utils/errors';
import { pluralize } from '@/src/utils/pluralize';
import { requiredContext } from '@/src/utils/requiredContext';
import { useDialogs } from './DialogContext';
import { useStore } from './StoreContext';

interface Stamping extends Pick<StampQueue, 'pauseDuring'> {
  renderer: StampRenderer;
  /** Tells the user what an import left out, if anything. */
  reportImport(outcome: ImportOutcome): void;
}

const [Context, useStamping] = requiredContext<Stamping>('StampProvider');
export { useStamping };

/** Runs the stamp queue. A `StampLayer` must be among its children, to draw the photos. */
export function StampProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const { showAlert } = useDialogs();
  const [renderer] = useState(createStampRenderer);
  const [queue] = useState(() =>
    createStampQueue(
      store,
      renderer.capture,
      (error) =>
        void showAlert(
          'Stamping is paused',
          `${logAndDescribe('Running the stamp queue', error)} Your photos are kept.`,
        ),
    ),
  );

  const stamping = useMemo<Stamping>(
    () => ({
      renderer,
      pauseDuring: queue.pauseDuring,
      reportImport(outcome) {
        if (outcome.skipped.length > 0)
          void showAlert(`${pluralize(outcome.added, 'photo')} imported`, outcome.skipped.join('\n\n'));
      },
    }),
    [queue, renderer, showAlert],
  );

  useEffect(() => queue.start(), [queue]);
  useEffect(() => {
    finishLaunch(store).then(
      (outcomes) => outcomes.forEach(stamping.reportImport),
      (error: unknown) =>
        showAlert('The photos were not imported', logAndDescribe('Resuming an import', error)),
    );
  }, [stamping, store, showAlert]);

  return <Context value={stamping}>{children}</Context>;
}
