import { useState } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/core/geometry';
import { colors, LEFT_TO_RIGHT, space } from '@/src/config/theme';
import { useZoom } from '@/src/hooks/useZoom';
import { shownPath } from '@/src/services/photos/photos';
import type { Photo } from '@/src/types/rows';
import { PillButton } from './PillButton';
import { StoredImage } from './StoredImage';

const LOOKS = [
  { label: 'Look left', icon: 'caret-back', towards: { x: -1, y: 0 }, place: { left: space.sm } },
  { label: 'Look right', icon: 'caret-forward', towards: { x: 1, y: 0 }, place: { right: space.sm } },
  { label: 'Look up', icon: 'caret-up', towards: { x: 0, y: -1 }, place: { top: space.sm } },
  { label: 'Look down', icon: 'caret-down', towards: { x: 0, y: 1 }, place: { bottom: space.sm } },
] as const;

interface Props {
  /** One photo, or two beside each other. */
  shown: Photo[];
  /** What a swipe brings in from either side. */
  previous?: Photo[];
  next?: Photo[];
  nameOf(photo: Photo): string;
  onStep?(by: -1 | 1): void;
  style: StyleProp<ViewStyle>;
}

/** How much of the frame the photos cover. One that is not yet stamped has no size. */
function extentOf(photos: Photo[], frame: Size): Size {
  const share = frame.width / photos.length;
  const shapes = photos.map(({ width, height }) => (height > 0 ? width / height : share / frame.height));
  return {
    width: frame.width - share + Math.min(share, frame.height * Math.max(...shapes)),
    height: Math.min(frame.height, share / Math.min(...shapes)),
  };
}

/** Nothing is cached, so that memory does not grow from one photo to the next. */
function Layer({ photo, copy, label }: { photo: Photo; copy: 'medium' | 'stamped'; label?: string }) {
  return (
    <StoredImage
      path={shownPath(photo, copy)}
      fit="contain"
      label={label}
      cachePolicy="none"
      loading="eager"
      allowDownscaling={copy === 'medium'}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows medium copies, which are quick to step through, and lays the full-size ones over them while zoomed. */
export function ZoomablePhotos({ shown, previous = [], next = [], nameOf, onStep, style }: Props) {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const { gesture, transform, isZoomed, toggle, look } = useZoom({
    subject: [previous, shown, next].map((photos) => photos.map(({ id }) => id)).join(' '),
    frame,
    picture: extentOf(shown, frame),
    canStep: (by) => (by === 1 ? next : previous).length > 0,
    onStep,
  });

  // They are one list, so that a neighbour keeps its loaded image as it becomes the one shown.
  const slides = [previous, shown, next].flatMap((photos, at) =>
    photos.map((photo, index) => ({
      photo,
      key: photos.length === 1 ? photo.id : `${photo.id} ${at}`,
      isShown: photos === shown,
      place: {
        left: `${100 * (at - 1 + index / photos.length)}%`,
        width: `${100 / photos.length}%`,
      } as const,
    })),
  );

  return (
    <View style={[styles.frame, style]}>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View
          collapsable={false}
          style={styles.window}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <Animated.View style={[StyleSheet.absoluteFill, { transform }]}>
            {slides.map(({ photo, key, isShown, place }) => (
              <View key={key} aria-hidden={!isShown} style={[styles.slide, place]}>
                <Layer photo={photo} copy="medium" label={isShown && !isZoomed ? nameOf(photo) : undefined} />
                {isShown && isZoomed && <Layer photo={photo} copy="stamped" label={nameOf(photo)} />}
              </View>
            ))}
            {shown.length > 1 && <View style={styles.divider} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <PillButton
        iconOnly
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        overPicture
        onPress={toggle}
        style={styles.zoom}
      />
      {isZoomed &&
        LOOKS.map(({ towards, place, ...button }) => (
          <PillButton
            iconOnly
            key={button.label}
            {...button}
            overPicture
            onPress={() => look(towards)}
            style={[styles.look, place]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...LEFT_TO_RIGHT, alignItems: 'center', justifyContent: 'center' },
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  slide: { position: 'absolute', top: 0, bottom: 0 },
  divider: { flex: 1, width: 2, alignSelf: 'center', backgroundColor: colors.black },
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
  look: { position: 'absolute' },
});
