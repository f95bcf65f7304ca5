import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typeScale } from '@/src/config/theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  color?: string;
  centred?: boolean;
}

export function AppText({ kind = 'body', color, centred, style, ...rest }: Props) {
  return (
    <Text
      style={[
        styles.base,
        typeScale[kind],
        color !== undefined && { color },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
