import { useHeaderHeight } from '@react-navigation/elements';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, COLUMN, space } from '@/src/config/theme';

/** The bar under a screen's content that holds its main action. */
export function Footer({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

/** A scrolling column of cards that keeps the field in use above the keyboard. */
export function Page({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { bottom } = useSafeAreaInsets();
  return (
    // iOS moves the scroll view's insets by itself. Android, drawn edge to edge, no longer resizes the window.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.page}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + space.lg }]}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...COLUMN, padding: space.lg, gap: space.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  footerContent: { ...COLUMN, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
