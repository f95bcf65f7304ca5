import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { ground: colors.deep, ink: colors.white },
  secondary: { ground: colors.tint, ink: colors.deep },
  danger: { ground: colors.dangerText, ink: colors.white },
  quiet: { ground: 'transparent', ink: colors.deep },
  quietDanger: { ground: 'transparent', ink: colors.dangerText },
  camera: { ground: colors.cameraControl, ink: colors.white },
} as const;

interface Props extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  /** From 0 to 1, shown while busy. */
  progress?: number | null;
}

export function Button({ label, look = 'primary', icon, busy, progress, disabled, style, ...rest }: Props) {
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: ground }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <AppText kind="strong" color={ink} centred>
        {busy && typeof progress === 'number' ? `${Math.round(progress * 100)} %` : label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
