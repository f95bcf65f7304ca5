import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/src/components/EmptyState';
import { colors, radius, space } from '@/src/config/theme';
import type { ReportProgress } from '@/src/services/reports/generate';

function hintFor(progress: ReportProgress): string {
  if (progress.step === 'printing') return 'Laying out the pages';
  return progress.step === 'reading'
    ? 'Gathering the photos'
    : `Stamping photos: ${progress.done} of ${progress.total} done`;
}

export function GenerationProgress({ progress }: { progress: ReportProgress }) {
  const percent = progress.step === 'printing' ? null : Math.round((100 * progress.done) / progress.total);
  return (
    <EmptyState icon="document-text-outline" title="Making the report" hint={hintFor(progress)}>
      <View style={styles.gauge}>
        {percent === null ? (
          <ActivityIndicator aria-label="Progress" color={colors.primary} />
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label="Progress"
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  gauge: { width: '60%', maxWidth: 240, height: space.xl, justifyContent: 'center' },
  track: { borderRadius: radius.control, backgroundColor: colors.hairline, overflow: 'hidden' },
  done: { height: space.sm, backgroundColor: colors.primary },
});
