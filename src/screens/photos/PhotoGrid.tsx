import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumb, ThumbCaption, type StripItem } from '@/src/components/PhotoThumb';
import { space } from '@/src/config/theme';

const MIN_CELL_WIDTH = 80;

interface Props {
  items: StripItem[];
  onOpen(photoId: string): void;
}

/** A whole strip in numbered rows. */
export function PhotoGrid({ items, onOpen }: Props) {
  const [room, setRoom] = useState(0);
  const columns = Math.floor((room + space.sm) / (MIN_CELL_WIDTH + space.sm));
  const width = Math.floor((room + space.sm) / columns) - space.sm;
  return (
    // A browser reports no width while the screen is hidden.
    <View style={styles.grid} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}>
      {columns > 0 &&
        items.map((item) => (
          <View key={item.photo.id} style={[styles.cell, { width }]}>
            <PhotoThumb {...item} width={width} height={Math.round((width * 4) / 3)} onOpen={onOpen} />
            <ThumbCaption {...item} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { gap: 2 },
});
