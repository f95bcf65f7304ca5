import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { colors, LEFT_TO_RIGHT } from '@/src/config/theme';
import { CanvasImage } from '@/src/services/device/CanvasImage';
import type { RenderRequest, StampRenderer } from '@/src/services/photos/stampRenderer';
import { StampBand } from './StampBand';

function DrawingView({
  drawing: { uri, canvas, photo, stamp },
  onDrawn,
  onFailed,
}: Omit<RenderRequest, 'key'>) {
  const view = useRef<View>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [loaded, setLoaded] = useState(false);
  // A capture has the screen's density, so this many points make one pixel of it.
  const scale = 1 / PixelRatio.get();

  useEffect(() => {
    if (laidOut && loaded && view.current) onDrawn(view.current);
  }, [laidOut, loaded, onDrawn]);

  return (
    <View
      ref={view}
      collapsable={false}
      aria-hidden
      onLayout={() => setLaidOut(true)}
      style={[styles.canvas, { width: canvas.width * scale, height: canvas.height * scale }]}
    >
      <CanvasImage
        uri={uri}
        frame={{
          left: photo.x * scale,
          top: photo.y * scale,
          width: photo.width * scale,
          height: photo.height * scale,
        }}
        onLoad={() => setLoaded(true)}
        onError={() => onFailed(new Error('The photo could not be drawn.'))}
      />
      {stamp && <StampBand layout={stamp} scale={scale} />}
    </View>
  );
}

/** Draws the photo being stamped at full size. It must be on screen and untransformed, so it lies behind the app. */
export function StampCanvas({ renderer }: { renderer: StampRenderer }) {
  const request = useSyncExternalStore(renderer.subscribe, renderer.request);
  if (!request) return null;
  const { key, ...props } = request;
  return <DrawingView key={key} {...props} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, top: 0, ...LEFT_TO_RIGHT, backgroundColor: colors.white },
});
