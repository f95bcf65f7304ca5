import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/config/theme';
import { useStamping } from '@/src/context/StampContext';
import { LEFT_OUT_OF_CAPTURES } from '@/src/services/device/capture';
import { StampCanvas } from './StampCanvas';

/** Lays the opaque app over the photo that is being stamped. */
export function StampLayer({ children }: PropsWithChildren) {
  const { renderer } = useStamping();
  return (
    <View style={styles.root}>
      <StampCanvas renderer={renderer} />
      <View style={styles.app} {...LEFT_OUT_OF_CAPTURES}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  app: { flex: 1, backgroundColor: colors.page },
});
