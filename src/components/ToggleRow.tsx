import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A switch whose whole row is the target, as the system's own is too small for a glove. */
export function ToggleRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}) {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  label: { flexShrink: 1 },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.neutral },
  on: { alignItems: 'flex-end', backgroundColor: colors.deep },
  knob: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.white },
});
