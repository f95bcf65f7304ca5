import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '@/src/config/theme';
import type { Photo } from '@/src/types/rows';
import { PhotoThumb, type ThumbActions } from './PhotoThumb';

interface Props extends ThumbActions {
  photos: Photo[];
  size: number;
  /** Whether it opens on the newest photo. It always moves there when one is added. */
  startAtEnd?: boolean;
}

export function PhotoStrip({ photos, size, startAtEnd, ...actions }: Props) {
  const list = useRef<FlatList<Photo>>(null);
  const seen = useRef(startAtEnd ? 0 : photos.length);
  const step = size + space.sm;
  const count = photos.length;

  useEffect(() => {
    seen.current = Math.min(seen.current, count);
  }, [count]);

  const showNewest = () => {
    if (count > seen.current) list.current?.scrollToOffset({ offset: count * step, animated: false });
    seen.current = count;
  };

  return (
    <FlatList
      ref={list}
      horizontal
      data={photos}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ length: step, offset: step * index, index })}
      onContentSizeChange={showNewest}
      // A photo that is not yet stamped is shown from its full-size file, so few are kept mounted.
      windowSize={startAtEnd ? 2 : 11}
      initialNumToRender={6}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { height: size }]}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item, index }) => (
        <View style={{ width: step }}>
          <PhotoThumb photo={item} index={index} size={size} {...actions} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
});
