import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { clamp } from '@/core/geometry';
import { space } from '@/src/config/theme';
import type { Photo } from '@/src/types/rows';
import { MIN_THUMB_WIDTH, PhotoThumb, type StripItem } from './PhotoThumb';

const SHAPES = { narrowest: 3 / 4, widest: 16 / 9 };

interface Props {
  items: StripItem[];
  /** Of a thumbnail. Its width follows the photo's shape. */
  height: number;
  /** Whether it opens on the last photo. It always moves to one that is added. */
  startAtEnd?: boolean;
  onOpen(photoId: string): void;
  renderUnder?(item: StripItem): ReactNode;
}

/** A photo has no size until it is stamped. */
function widthAt(height: number, photo: Photo): number {
  const shape = clamp(photo.width / (photo.height || 1), SHAPES.narrowest, SHAPES.widest);
  return Math.max(MIN_THUMB_WIDTH, Math.round(height * shape));
}

export function PhotoStrip({ items, height, startAtEnd, onOpen, renderUnder }: Props) {
  const list = useRef<FlatList<StripItem>>(null);
  const shownLength = useRef(0);
  const ids = items.map(({ photo }) => photo.id);
  const [seen, setSeen] = useState({ ids, added: startAtEnd ? ids.length - 1 : -1 });
  if (seen.ids.join() !== ids.join())
    setSeen({ ids, added: ids.findLastIndex((id) => !seen.ids.includes(id)) });

  const offsets = [0];
  for (const { photo } of items) offsets.push((offsets.at(-1) ?? 0) + widthAt(height, photo) + space.sm);
  const offsetOf = (index: number) => offsets[index] ?? 0;
  const lengthOf = (index: number) => offsetOf(index + 1) - offsetOf(index);

  // A browser also reports a size on hiding the screen, and again on showing it.
  const showAdded = (length: number) => {
    if (length === 0 || length === shownLength.current) return;
    shownLength.current = length;
    if (seen.added >= 0) list.current?.scrollToOffset({ offset: offsetOf(seen.added), animated: false });
  };

  return (
    items.length > 0 && (
      <FlatList
        ref={list}
        horizontal
        data={items}
        keyExtractor={({ photo }) => photo.id}
        getItemLayout={(_, index) => ({ length: lengthOf(index), offset: offsetOf(index), index })}
        onContentSizeChange={showAdded}
        // A photo that is not yet stamped is shown from its full-size file, so the camera keeps few mounted.
        windowSize={startAtEnd ? 2 : 21}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <View style={{ width: lengthOf(index) }}>
            <PhotoThumb {...item} width={widthAt(height, item.photo)} height={height} onOpen={onOpen} />
            {renderUnder?.(item)}
          </View>
        )}
      />
    )
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
});
