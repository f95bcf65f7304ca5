import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '@/src/config/theme';
import type { Task } from '@/src/hooks/useTask';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  detail?: string | undefined;
  destructive?: boolean;
  task?: Pick<Task, 'busy' | 'progress'>;
  onPress(): void;
}

export function SettingsRow({ icon, label, detail, destructive, task, onPress }: Props) {
  const progress = task?.progress ?? null;
  const note = progress === null ? detail : `${Math.round(progress * 100)} %`;
  return (
    <Touchable onPress={onPress} disabled={task?.busy} style={styles.row}>
      <Icon name={icon} color={destructive ? colors.dangerText : colors.primary} />
      <View style={styles.words}>
        <AppText color={destructive ? colors.dangerText : colors.text}>{label}</AppText>
        {note !== undefined && <AppText kind="hint">{note}</AppText>}
      </View>
      {task?.busy ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name="chevron-forward" color={colors.neutral} size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
