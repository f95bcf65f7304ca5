import { StyleSheet, View } from 'react-native';

import { colors, LEFT_TO_RIGHT, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { PillButton } from './PillButton';

interface Props {
  /** Stands between the two buttons. */
  label: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep(by: -1 | 1): void;
}

/** For a row of a dark bar. */
export function PhotoStepper({ label, hasPrevious = true, hasNext = true, onStep }: Props) {
  return (
    <View style={styles.row}>
      <PillButton
        iconOnly
        label="Previous photo"
        icon="chevron-back"
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText
        kind="label"
        color={colors.white}
        centred
        maxFontSizeMultiplier={1.5}
        numberOfLines={2}
        aria-live="polite"
      >
        {label}
      </AppText>
      <PillButton
        iconOnly
        label="Next photo"
        icon="chevron-forward"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...LEFT_TO_RIGHT,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
