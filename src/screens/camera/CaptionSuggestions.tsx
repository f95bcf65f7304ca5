import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PillButton } from '@/src/components/PillButton';
import { LEFT_TO_RIGHT } from '@/src/config/theme';

const GAP = 6;
/** This much of the last caption stays in view, as the sign that the row scrolls back. */
const GLIMPSE = 16;

interface Props {
  suggestions: string[];
  /** That of the last shot. The row moves on to the one that follows it. */
  lastUsed: string | undefined;
  onChoose(caption: string): void;
}

export function CaptionSuggestions({ suggestions, lastUsed = '', onChoose }: Props) {
  const row = useRef<ScrollView>(null);
  const [widths, setWidths] = useState(new Map<string, number>());
  const passed = suggestions
    .slice(0, suggestions.indexOf(lastUsed) + 1)
    .reduce((sum, caption) => sum + (widths.get(caption) ?? 0) + GAP, 0);
  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, passed - GAP - GLIMPSE), animated: false });
  }, [passed]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={LEFT_TO_RIGHT}
      contentContainerStyle={styles.row}
    >
      {suggestions.map((caption) => (
        <PillButton
          key={caption}
          label={caption}
          accessibilityHint="Names the next shots"
          onPress={() => onChoose(caption)}
          onLayout={({ nativeEvent: { layout } }) =>
            setWidths((known) => new Map(known).set(caption, layout.width))
          }
          style={styles.suggestion}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP },
  suggestion: { maxWidth: 160 },
});
