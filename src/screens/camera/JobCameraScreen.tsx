import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { inPhase } from '@/core/jobs';
import { MAX_PHOTOS_PER_JOB } from '@/core/limits';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { PhasePills } from '@/src/components/PhasePills';
import { PhotoStepper } from '@/src/components/PhotoStepper';
import { stripItems } from '@/src/components/PhotoThumb';
import { PillButton } from '@/src/components/PillButton';
import { colors, COLUMN, space } from '@/src/config/theme';
import { useJobPhotos } from '@/src/hooks/useJobPhotos';
import { useWarmTracker } from '@/src/hooks/useWarmTracker';
import { nameAmong } from '@/src/services/photos/photos';
import { JOB_IS_FULL } from '@/src/services/photos/savePhoto';
import type { ScreenProps } from '@/src/types/routes';
import type { Photo } from '@/src/types/rows';
import { logAndDescribe } from '@/src/utils/errors';
import { CaptionButton } from './CaptionButton';
import { CaptionSuggestions } from './CaptionSuggestions';
import { ShutterBar, type Flash } from './ShutterBar';
import { Tray } from './Tray';
import { TrayPreview } from './TrayPreview';
import { useCameraAccess } from './useCameraAccess';
import { useCaptionSuggestions } from './useCaptionSuggestions';
import { useMatching } from './useMatching';
import { useShotCaption } from './useShotCaption';
import { useShotFacts } from './useShotFacts';
import { useShutter } from './useShutter';
import { useSystemSettings } from './useSystemSettings';
import { Viewfinder } from './Viewfinder';

const NO_PHOTOS: Photo[] = [];

function LiveCamera({ navigation, route }: ScreenProps<'Camera'>) {
  const { jobId } = route.params;
  const tracker = useWarmTracker();
  const [phase, setPhase] = useState(route.params.phase);
  const [flash, setFlash] = useState<Flash>('off');
  const [ready, setReady] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [previewId, setPreviewId] = useState<string | null>(null);
  const [starts, setStarts] = useState(1);
  const { factsNow, isLoaded } = useShotFacts(tracker, jobId);
  const { camera, view, blink, shoot, busy } = useShutter(factsNow, () => {
    setReady(false);
    setStarts((count) => count + 1);
  });
  const { data: photos = NO_PHOTOS } = useJobPhotos(jobId);
  const matching = useMatching(phase, photos);
  const [caption, setCaption] = useShotCaption(matching.target);
  const suggestions = useCaptionSuggestions(jobId, photos);

  useEffect(() => {
    void tracker.askPermission();
  }, [tracker]);

  const tray = inPhase(photos, phase);
  const preview = tray.find(({ id }) => id === previewId);
  const isFull = photos.length >= MAX_PHOTOS_PER_JOB;
  const fail = (error: unknown) => {
    setReady(false);
    setFailure(`The camera could not start. ${logAndDescribe('Starting the camera', error)}`);
  };

  return (
    <View style={styles.fill}>
      <View style={[styles.top, preview && styles.covered]}>
        <PhasePills look="camera" value={phase} onChange={setPhase} />
        {matching.isOffered && (
          <PillButton
            label="Match Before"
            isOn={matching.isOn}
            onPress={matching.toggle}
            style={styles.match}
          />
        )}
      </View>
      {failure === null ? (
        <Viewfinder
          key={starts}
          camera={camera}
          view={view}
          tracker={tracker}
          factsNow={factsNow}
          flash={flash}
          target={
            matching.target && stripItems(photos, 'before').find(({ photo }) => photo === matching.target)
          }
          blink={blink}
          covered={preview !== undefined}
          onReady={() => setReady(true)}
          onFailed={fail}
        />
      ) : (
        <View style={styles.failure}>
          <Banner
            tone="danger"
            message={failure}
            action={{ label: 'Try again', onPress: () => setFailure(null) }}
          />
        </View>
      )}
      <View style={[styles.bottom, preview && styles.covered]}>
        {isFull ? (
          <Banner tone="warning" message={JOB_IS_FULL} />
        ) : (
          <View style={styles.captions}>
            <CaptionButton caption={caption} suggestions={suggestions} onChange={setCaption} />
            {matching.isOn ? (
              <PhotoStepper label={matching.count} onStep={matching.step} />
            ) : (
              <CaptionSuggestions
                suggestions={suggestions}
                lastUsed={tray.at(-1)?.caption}
                onChoose={setCaption}
              />
            )}
          </View>
        )}
        <Tray photos={photos} phase={phase} onOpen={setPreviewId} />
        <ShutterBar
          flash={flash}
          canShoot={ready && isLoaded && photos !== NO_PHOTOS && !busy && !isFull}
          onFlash={setFlash}
          onShoot={() => shoot({ jobId, phase, caption, beforeId: matching.target?.id }, matching.onShot)}
          onDone={navigation.goBack}
        />
      </View>
      {preview && (
        <TrayPreview photo={preview} name={nameAmong(preview, photos)} onClose={() => setPreviewId(null)} />
      )}
    </View>
  );
}

export function JobCameraScreen(props: ScreenProps<'Camera'>) {
  const access = useCameraAccess();
  const openSettings = useSystemSettings('app');
  return (
    <SafeAreaView style={styles.screen}>
      {access === 'granted' ? (
        <LiveCamera {...props} />
      ) : (
        access === 'denied' && (
          <EmptyState
            icon="camera-outline"
            title="The camera is not allowed"
            hint="Allow the camera to take stamped photos of this job. You can still import photos from your library."
          >
            <Button label="Open settings" onPress={openSettings} />
            <Button label="Done" look="quiet" onPress={props.navigation.goBack} />
          </EmptyState>
        )
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  fill: { flex: 1 },
  // Out of the way of screen readers and the Tab key while the preview is in front.
  covered: { display: 'none' },
  top: {
    ...COLUMN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 6,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
  },
  match: { flexShrink: 1 },
  captions: { ...COLUMN, flexDirection: 'row', gap: space.sm },
  failure: { flex: 1, justifyContent: 'center', padding: space.lg },
  bottom: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.cameraBar,
  },
});
