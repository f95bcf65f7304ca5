import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/src/config/theme';
import { AppText } from './AppText';
import { cardStyle } from './Card';
import { DoubleTapGuard, useDoubleTapGuard } from './DoubleTapGuard';

/** A titled card over the dimmed screen. */
export function Sheet({ title, onClose, children }: PropsWithChildren<{ title: string; onClose(): void }>) {
  const { top, bottom } = useSafeAreaInsets();
  useDoubleTapGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <DoubleTapGuard>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            style={[cardStyle, styles.card, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
          >
            <AppText kind="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
            {children}
          </View>
        </KeyboardAvoidingView>
      </DoubleTapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  card: { width: '100%', maxWidth: 420, flexShrink: 1 },
  title: { flexShrink: 0 },
});
