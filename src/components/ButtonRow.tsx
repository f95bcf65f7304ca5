import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/src/config/theme';

/** Buttons side by side, which stack when their words do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
