import { CameraView, type FlashMode } from 'expo-camera';
import { useState, type Ref, type RefObject } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { fitWithin, turned, type Size } from '@/core/geometry';
import { MAX_PHOTO_EDGE } from '@/core/limits';
import { layOutBand } from '@/core/stamp/band';
import { stampLines } from '@/core/stamp/text';
import { StampBand } from '@/src/components/StampBand';
import { colors, space } from '@/src/config/theme';
import { measureFrame } from '@/src/services/device/viewfinder';
import type { Tracker } from '@/src/services/location/tracker';
import { CameraPill } from './CameraPill';
import { StampStatus } from './StampStatus';
import { useLiveFacts } from './useLiveFacts';
import type { FactsNow } from './useShotFacts';
import { useShotOrientation } from './useShotOrientation';

interface Props {
  camera: Ref<CameraView>;
  /** The view around the camera. */
  view: RefObject<View | null>;
  tracker: Tracker;
  factsNow: FactsNow;
  flash: FlashMode;
  /** How far the view is blacked out, as the sign of a shot. */
  blink: Animated.Value;
  /** True while something lies over it. */
  covered: boolean;
  onReady(): void;
  onFailed(error: unknown): void;
}

/** The live view in the shape of the photo, under the band as it will be burned. */
export function Viewfinder({
  camera,
  view,
  tracker,
  factsNow,
  flash,
  blink,
  covered,
  onReady,
  onFailed,
}: Props) {
  const facts = useLiveFacts(factsNow, tracker);
  const lines = stampLines(facts);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [frame, setFrame] = useState<Size | null>(null);
  const { sensorFrame, quarterTurns, onCameraTurned } = useShotOrientation();
  const onScreen = fitWithin(frame ?? sensorFrame, MAX_PHOTO_EDGE);
  const { canvas, photo } = layOutBand(onScreen, lines);
  const upright = layOutBand(turned(onScreen, quarterTurns), lines);
  const scale = Math.min(room.width / canvas.width, room.height / canvas.height);

  const measure = async () => {
    if (!view.current) return;
    setFrame(await measureFrame(view.current));
    onReady();
  };

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {scale > 0 && (
        <View
          ref={view}
          style={[styles.canvas, { width: canvas.width * scale, height: canvas.height * scale }]}
        >
          <CameraView
            ref={camera}
            facing="back"
            flash={flash}
            animateShutter={false}
            responsiveOrientationWhenOrientationLocked
            onResponsiveOrientationChanged={onCameraTurned}
            onCameraReady={() => measure().catch(onFailed)}
            onMountError={({ message }) => onFailed(new Error(message))}
            style={[
              styles.camera,
              { left: photo.x * scale, width: photo.width * scale, height: photo.height * scale },
            ]}
          />
          <Animated.View style={[styles.blink, { opacity: blink }]} />
          <View
            style={{
              width: upright.canvas.width * scale,
              height: upright.canvas.height * scale,
              transform: [{ rotate: `${quarterTurns * 90}deg` }],
            }}
          >
            {quarterTurns !== 0 && (
              <View style={styles.top}>
                <CameraPill icon="arrow-up" iconColor={colors.white} label="Top of photo" />
              </View>
            )}
            <StampBand layout={upright} scale={scale} />
          </View>
        </View>
      )}
      {!covered && <StampStatus facts={facts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  top: { marginTop: space.sm },
  camera: { position: 'absolute', top: 0 },
  blink: { ...StyleSheet.absoluteFill, backgroundColor: colors.black, pointerEvents: 'none' },
});
