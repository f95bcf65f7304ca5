import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { StampStage } from '../components/StampStage';
import { colors } from '../config/theme';
import { LEFT_OUT_OF_CAPTURES } from '../services/device/capture';
import { tidyAfterLaunch } from '../services/launch';
import type { ImportOutcome } from '../services/photos/importing';
import { createStage } from '../services/photos/stage';
import { createStampQueue, type StampQueue } from '../services/photos/stampQueue';
import { explain } from '../utils/problem';
import { counted } from '../utils/words';
import { useDialogs } from './DialogContext';
import { requiredContext } from './requiredContext';
import { useStore } from './StoreContext';

interface Stamping extends Pick<StampQueue, 'yieldTo'> {
  /** Tells the user what an import left out, if anything. */
  reportImport(outcome: ImportOutcome | null): void;
}

const [Context, useStamping] = requiredContext<Stamping>('StampProvider');
export { useStamping };

/** Runs the stamp queue, whose stage lies behind the opaque app. */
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
      yieldTo: queue.yieldTo,
      reportImport(outcome) {
        if (outcome?.skipped.length)
          void tell(`${counted(outcome.added, 'photo')} imported`, outcome.skipped.join('\n\n'));
      },
    }),
    [queue, tell],
  );

  useEffect(() => queue.start(), [queue]);
  useEffect(() => {
    tidyAfterLaunch(store).then(stamping.reportImport, (error: unknown) =>
      tell('The photos were not imported', explain(error)),
    );
  }, [stamping, store, tell]);

  return (
    <View style={styles.root}>
      <StampStage stage={stage} />
      <View style={styles.app} {...LEFT_OUT_OF_CAPTURES}>
        <Context value={stamping}>{children}</Context>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  app: { flex: 1, backgroundColor: colors.page },
});
