import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardShadow, colors, radius, space } from '@/src/config/theme';
import { AppText } from './AppText';

export function Card({ title, aside, children }: PropsWithChildren<{ title?: string; aside?: ReactNode }>) {
  return (
    <View style={cardStyle}>
      {title !== undefined && (
        <View style={styles.heading}>
          <AppText kind="title" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
    boxShadow: cardShadow,
  },
  title: { flexGrow: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});

export const cardStyle = styles.card;
