import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LOOKS = {
  page: { on: [colors.deep, colors.white], off: [colors.neutralTint, colors.text] },
  camera: { on: [colors.white, colors.black], off: [colors.cameraControl, colors.white] },
} as const;

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
  look?: keyof typeof LOOKS;
}

/** A choice of one from a few. */
export function Pills<T>({ label, options, value, onChange, look = 'page' }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        const [background, textColor] = LOOKS[look][chosen ? 'on' : 'off'];
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, { backgroundColor: background }]}
          >
            <AppText
              kind="label"
              color={textColor}
              maxFontSizeMultiplier={look === 'camera' ? 1.5 : undefined}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: { maxWidth: '100%', paddingHorizontal: space.md + 2, borderRadius: radius.pill },
});
