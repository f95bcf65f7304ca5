import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
}

export function EmptyState({ icon, title, hint, children }: PropsWithChildren<Props>) {
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <Icon name={icon} color={colors.neutral} size={64} />
      <AppText kind="title" centred role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText kind="hint" centred style={styles.hint}>
        {hint}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  hint: { maxWidth: 360 },
});
