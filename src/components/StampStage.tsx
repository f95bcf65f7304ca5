import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { colors, LEFT_TO_RIGHT } from '@/src/config/theme';
import { StageImage } from '@/src/services/device/StageImage';
import type { Showing, Stage } from '@/src/services/photos/stage';
import { StampBand } from './StampBand';

function SceneView({ scene: { uri, canvas, photo, stamp }, onDrawn, onFailed }: Omit<Showing, 'key'>) {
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
      <StageImage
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
      {stamp && <StampBand {...stamp} scale={scale} />}
    </View>
  );
}

/** Draws the photo being stamped at full size. It must be on screen and untransformed, so it lies behind the app. */
export function StampStage({ stage }: { stage: Stage }) {
  const showing = useSyncExternalStore(stage.subscribe, stage.showing);
  if (!showing) return null;
  const { key, ...props } = showing;
  return <SceneView key={key} {...props} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, top: 0, ...LEFT_TO_RIGHT, backgroundColor: colors.white },
});
