import { useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { inPhase } from '@/core/jobs';
import { photoDetailsSchema } from '@/core/records';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { Field, textInputs } from '@/src/components/Field';
import { Loaded } from '@/src/components/Loaded';
import { NotStamped } from '@/src/components/NotStamped';
import { Page } from '@/src/components/Page';
import { PhasePills } from '@/src/components/PhasePills';
import { SaveFailure } from '@/src/components/SaveFailure';
import { useStore } from '@/src/context/StoreContext';
import { useAutosave } from '@/src/hooks/useAutosave';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { usePhotoActions } from '@/src/hooks/usePhotoActions';
import { useShareTask } from '@/src/hooks/useShareTask';
import { useAttempt } from '@/src/hooks/useTask';
import { loadJobView, type JobView } from '@/src/services/jobs/jobView';
import { movePhoto, setCaption, setPhase } from '@/src/services/photos/editPhoto';
import { photoName, stripIndex } from '@/src/services/photos/photos';
import { shareOnePhoto } from '@/src/services/photos/sharePhotos';
import type { Store } from '@/src/services/store/store';
import type { ScreenProps } from '@/src/types/routes';
import type { Photo } from '@/src/types/rows';
import { MatchCard } from './MatchCard';
import { PhotoStage } from './PhotoStage';
import { StampCard } from './StampCard';

interface Props extends Pick<JobView, 'job' | 'photos'> {
  photo: Photo;
  onShow(photoId: string): void;
  onDeleted(): void;
}

function PhotoDetails({ job, photos, photo, onShow, onDeleted }: Props) {
  const store = useStore();
  const { confirmDelete } = usePhotoActions();
  const sharing = useShareTask('The photo could not be shared');
  const attemptMove = useAttempt('The photo could not be moved');
  const form = useAutosave(photo, ({ caption = '' }, previousValues) =>
    setCaption(store, photo.id, caption, previousValues),
  );
  const captionInput = textInputs(photoDetailsSchema, form)('caption');
  const captionField = useRef<TextInput>(null);
  const hasTyped = useRef(false);
  const index = stripIndex(photo, photos);
  const name = photoName(photo.phase, index);

  // Whoever has just typed a caption is about to type the next.
  const show = useCallback(
    (photoId: string) => {
      onShow(photoId);
      if (hasTyped.current) captionField.current?.focus();
      hasTyped.current = false;
    },
    [onShow],
  );
  const typeCaption = (text: string) => {
    hasTyped.current = true;
    captionInput.onChange(text);
  };
  const move = (step: -1 | 1) => attemptMove(() => movePhoto(store, photo, step));

  return (
    <Page>
      <PhotoStage photo={photo} photos={photos} onShow={show} />
      {photo.state === 'queued' && <Banner tone="info" message="The stamp is being burned in." />}
      {photo.state === 'failed' && <NotStamped photo={photo} />}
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
        <Field ref={captionField} lines={2} {...captionInput} onChange={typeCaption} />
        <ButtonRow>
          <Button label="Move earlier" look="secondary" disabled={index === 0} onPress={() => move(-1)} />
          <Button
            label="Move later"
            look="secondary"
            disabled={photo === inPhase(photos, photo.phase).at(-1)}
            onPress={() => move(1)}
          />
        </ButtonRow>
      </Card>
      <MatchCard photo={photo} photos={photos} />
      <StampCard key={photo.id} photo={photo} />
      <ButtonRow>
        <Button
          label="Share photo"
          icon="share-outline"
          look="secondary"
          disabled={photo.state !== 'ready'}
          busy={sharing.busy}
          onPress={() => sharing.run((options) => shareOnePhoto(store, job, photo, index, options))}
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
  const { jobId } = route.params;
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const { data: view, error } = useLiveQuery(
    useCallback((store: Store) => loadJobView(store, jobId), [jobId]),
  );
  const photo = view?.photos.find(({ id }) => id === photoId) ?? null;
  return (
    <Loaded query={{ data: view && photo && { ...view, photo }, error }} subject="photo">
      {(found) => <PhotoDetails {...found} onShow={setPhotoId} onDeleted={navigation.goBack} />}
    </Loaded>
  );
}
