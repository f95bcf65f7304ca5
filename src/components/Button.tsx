import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { background: colors.deep, textColor: colors.white },
  secondary: { background: colors.tint, textColor: colors.deep },
  danger: { background: colors.dangerText, textColor: colors.white },
  quiet: { background: 'transparent', textColor: colors.deep },
  quietDanger: { background: 'transparent', textColor: colors.dangerText },
  camera: { background: colors.cameraControl, textColor: colors.white },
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
  const { background, textColor } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: background }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={textColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={textColor} size={20} />
      )}
      <AppText kind="strong" color={textColor} centred>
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
