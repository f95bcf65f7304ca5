import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/src/config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, message, action }: Props) {
  const { text, background } = tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <AppText kind="label" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress}>
          <AppText kind="label" color={text} style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: space.sm + 2 },
  action: { textDecorationLine: 'underline' },
});
