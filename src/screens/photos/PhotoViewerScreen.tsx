import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { photoDetailsSchema } from '@/core/records';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { Field, textInputs } from '@/src/components/Field';
import { Loaded } from '@/src/components/Loaded';
import { Page } from '@/src/components/Page';
import { PhasePills } from '@/src/components/PhasePills';
import { SaveFailure } from '@/src/components/SaveFailure';
import { StoredImage } from '@/src/components/StoredImage';
import { colors, radius } from '@/src/config/theme';
import { useStore } from '@/src/context/StoreContext';
import { useAutosave } from '@/src/hooks/useAutosave';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { usePhotoActions } from '@/src/hooks/usePhotoActions';
import { useAttempt, useTask } from '@/src/hooks/useTask';
import { loadJobView } from '@/src/services/jobs/jobView';
import { photoName, setCaption, setPhase, shownPath, stripIndex } from '@/src/services/photos/photos';
import { shareOnePhoto } from '@/src/services/photos/sharePhotos';
import type { Store } from '@/src/services/store/store';
import type { ScreenProps } from '@/src/types/routes';
import type { Job, Photo } from '@/src/types/rows';
import { StampCard } from './StampCard';

const MAX_SHARE_OF_SCREEN = 0.6;

interface Props {
  job: Job;
  photo: Photo;
  index: number;
  onDeleted(): void;
}

function PhotoDetails({ job, photo, index, onDeleted }: Props) {
  const store = useStore();
  const { height } = useWindowDimensions();
  const { retry, confirmDelete } = usePhotoActions();
  const sharing = useTask('The photo could not be shared');
  const attemptMove = useAttempt('The photo could not be moved');
  const form = useAutosave(photo, ({ caption = '' }, previousValues) =>
    setCaption(store, photo.id, caption, previousValues),
  );
  const name = photoName(photo.phase, index);
  const isReady = photo.state === 'ready';
  const shape = {
    aspectRatio: isReady ? photo.width / photo.height : 1,
    maxHeight: height * MAX_SHARE_OF_SCREEN,
  };

  return (
    <Page>
      <StoredImage
        path={shownPath(photo, 'stamped')}
        fit="contain"
        label={name}
        style={[styles.photo, shape]}
      />
      {photo.state === 'queued' && <Banner tone="info" message="The stamp is being burned in." />}
      {photo.state === 'failed' && (
        <Banner
          tone="danger"
          message={`The photo is kept, but not yet stamped. ${photo.failure ?? ''}`}
          action={{ label: 'Retry', onPress: () => retry(photo) }}
        />
      )}
      <SaveFailure form={form} />
      <Card
        title={name}
        aside={
          <PhasePills
            value={photo.phase}
            onChange={(phase) => attemptMove(() => setPhase(store, photo, phase))}
          />
        }
      >
        <Field lines={2} {...textInputs(photoDetailsSchema, form)('caption')} />
      </Card>
      <StampCard photo={photo} />
      <ButtonRow>
        <Button
          label="Share photo"
          icon="share-outline"
          look="secondary"
          disabled={!isReady}
          busy={sharing.busy}
          onPress={() => sharing.run(() => shareOnePhoto(store, job, photo, index))}
        />
        <Button
          label="Delete photo"
          icon="trash-outline"
          look="quietDanger"
          onPress={() => confirmDelete(photo, name, onDeleted)}
        />
      </ButtonRow>
    </Page>
  );
}

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'Photo'>) {
  const { jobId, photoId } = route.params;
  const query = useLiveQuery(
    useCallback(
      async (store: Store) => {
        const view = await loadJobView(store, jobId);
        const photo = view?.photos.find(({ id }) => id === photoId);
        return view && photo ? { job: view.job, photo, index: stripIndex(photo, view.photos) } : null;
      },
      [jobId, photoId],
    ),
  );
  return (
    <Loaded query={query} subject="photo">
      {(found) => <PhotoDetails {...found} onDeleted={navigation.goBack} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.control, backgroundColor: colors.cameraBar },
});
