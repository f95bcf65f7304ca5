import { StyleSheet, View } from 'react-native';

import { STATUS_NAMES, type JobStatus } from '@/core/jobs';
import { radius, space, tones, type Tone } from '@/src/config/theme';
import { AppText } from './AppText';

const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: 'neutral',
  reported: 'info',
  shared: 'warning',
  paid: 'success',
};

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <AppText kind="badge" color={tones[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }: { status: JobStatus }) {
  return <Badge label={STATUS_NAMES[status]} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: radius.card, paddingHorizontal: 10, paddingVertical: space.xs },
});
