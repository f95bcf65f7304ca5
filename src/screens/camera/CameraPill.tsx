import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { colors, radius, space } from '@/src/config/theme';

/** A short notice over the live view. */
export function CameraPill({ icon, iconColor, label }: { icon: IconName; iconColor: string; label: string }) {
  return (
    <View style={styles.pill}>
      <Icon name={icon} color={iconColor} size={16} />
      <AppText kind="label" color={colors.white} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.cameraPill,
  },
  label: { flexShrink: 1 },
});
