import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { toggleProps, Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  iconOnly?: boolean;
  /** Dark to stand out from a picture, where it is otherwise light on a black bar. */
  overPicture?: boolean;
  /** Given for a toggle. */
  isOn?: boolean;
  /** White, as a toggle is while it is on. */
  isLit?: boolean;
}

/** The translucent button of the camera and the viewer. */
export function PillButton({
  label,
  icon,
  iconOnly,
  overPicture,
  isOn,
  isLit = isOn,
  style,
  ...rest
}: Props) {
  const unlit = overPicture ? colors.cameraPill : colors.cameraControl;
  const [backgroundColor, color] = isLit ? [colors.white, colors.black] : [unlit, colors.white];
  return (
    <Touchable
      aria-label={label}
      {...(isOn !== undefined && toggleProps(isOn))}
      style={[
        styles.pill,
        !iconOnly && styles.worded,
        overPicture && styles.outlined,
        { backgroundColor },
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      {!iconOnly && (
        <AppText kind="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill },
  outlined: { borderWidth: 1, borderColor: colors.neutral },
  worded: { flexDirection: 'row', gap: 6, paddingHorizontal: space.md },
});
