import { CameraView, type FlashMode } from 'expo-camera';
import { useState, type Ref, type RefObject } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { clamp, fitWithin, turned, type Rect, type Size } from '@/core/geometry';
import { MAX_PHOTO_EDGE } from '@/core/limits';
import { layOutBand } from '@/core/stamp/band';
import { stampLines } from '@/core/stamp/text';
import type { StripItem } from '@/src/components/PhotoThumb';
import { StampBand } from '@/src/components/StampBand';
import { StoredImage } from '@/src/components/StoredImage';
import { colors, space } from '@/src/config/theme';
import { inspectCamera, zoomSetting } from '@/src/services/device/viewfinder';
import type { CameraAbilities } from '@/src/services/device/viewfinder.types';
import type { Tracker } from '@/src/services/location/tracker';
import { shownPath } from '@/src/services/photos/photos';
import { CameraPill } from './CameraPill';
import { LensControls, type Lens } from './LensControls';
import { MatchInset } from './MatchInset';
import { StampStatus } from './StampStatus';
import { useLiveFacts } from './useLiveFacts';
import type { FactsNow } from './useShotFacts';
import { useShotOrientation } from './useShotOrientation';

const INSET = { shareOfHeight: 0.25, least: 72, most: 160 };

interface Props {
  camera: Ref<CameraView>;
  /** The view around the camera. */
  view: RefObject<View | null>;
  tracker: Tracker;
  factsNow: FactsNow;
  flash: FlashMode;
  /** The Before photo that the next shot matches. */
  target: StripItem | undefined;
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
  target,
  blink,
  covered,
  onReady,
  onFailed,
}: Props) {
  const facts = useLiveFacts(factsNow, tracker);
  const lines = stampLines(facts);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [abilities, setAbilities] = useState<CameraAbilities | null>(null);
  const [lens, setLens] = useState<Lens>({ torch: false, zoom: 0 });
  const [isOverlaid, setIsOverlaid] = useState(false);
  const { sensorFrame, quarterTurns, onCameraTurned } = useShotOrientation();
  const onScreen = fitWithin(abilities?.frame ?? sensorFrame, MAX_PHOTO_EDGE);
  const { canvas, photo } = layOutBand(onScreen, lines);
  const upright = layOutBand(turned(onScreen, quarterTurns), lines);
  const scale = Math.min(room.width / canvas.width, room.height / canvas.height);
  const placed = ({ x, width, height }: Rect) => ({
    left: x * scale,
    width: width * scale,
    height: height * scale,
  });

  const measure = async () => {
    if (!view.current) return;
    setAbilities(await inspectCamera(view.current));
    onReady();
  };

  return (
    <>
      {!covered && <StampStatus facts={facts} />}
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
              enableTorch={lens.torch}
              zoom={zoomSetting(lens.zoom)}
              animateShutter={false}
              responsiveOrientationWhenOrientationLocked
              onResponsiveOrientationChanged={onCameraTurned}
              onCameraReady={() => measure().catch(onFailed)}
              onMountError={({ message }) => onFailed(new Error(message))}
              style={[styles.camera, placed(photo), abilities?.isMirrored && styles.mirrored]}
            />
            <Animated.View style={[styles.blink, { opacity: blink }]} />
            <View
              style={{
                width: upright.canvas.width * scale,
                height: upright.canvas.height * scale,
                transform: [{ rotate: `${quarterTurns * 90}deg` }],
              }}
            >
              {target && isOverlaid && (
                <StoredImage
                  key={target.photo.id}
                  path={shownPath(target.photo, 'original')}
                  fit="contain"
                  cachePolicy="none"
                  style={[styles.overlay, placed(upright.photo)]}
                />
              )}
              {quarterTurns !== 0 && (
                <View style={styles.top}>
                  <CameraPill icon="arrow-up" iconColor={colors.white} label="Top of photo" />
                </View>
              )}
              <StampBand layout={upright} scale={scale} />
            </View>
          </View>
        )}
        {!covered && (
          <View style={[styles.controls, { top: (room.height - canvas.height * scale) / 2 }]}>
            {target && (
              <MatchInset
                {...target}
                size={clamp(room.height * INSET.shareOfHeight, INSET.least, INSET.most)}
                isOverlaid={isOverlaid}
                onPress={() => setIsOverlaid(!isOverlaid)}
              />
            )}
            {abilities && <LensControls abilities={abilities} lens={lens} onChange={setLens} />}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  canvas: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  top: { marginTop: space.sm },
  camera: { position: 'absolute', top: 0 },
  controls: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  mirrored: { transform: [{ scaleX: -1 }] },
  overlay: { position: 'absolute', top: 0, opacity: 0.45 },
  blink: { ...StyleSheet.absoluteFill, backgroundColor: colors.black, pointerEvents: 'none' },
});
