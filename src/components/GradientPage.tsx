import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, upgradeGradient } from '@/src/config/theme';
import { AppText } from './AppText';
import { cardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Page } from './Page';

/** A white card over the blue gradient, for Upgrade and Sign-in. */
export function GradientPage({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>) {
  return (
    <LinearGradient colors={upgradeGradient} style={styles.background}>
      <Page>
        <View style={styles.emblem}>
          <Icon name={icon} color={colors.deep} size={36} />
        </View>
        <View style={[cardStyle, styles.card]}>
          <AppText kind="display" centred role="heading" aria-level={2}>
            {title}
          </AppText>
          {children}
        </View>
      </Page>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  emblem: {
    alignSelf: 'center',
    marginVertical: space.sm,
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: colors.card,
  },
  card: { borderRadius: radius.sheet, padding: space.xl, gap: space.lg },
});
