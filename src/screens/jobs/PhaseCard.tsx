import { inPhase, PHASE_NAMES, type Phase } from '@/core/jobs';
import { MAX_PHOTOS_PER_JOB } from '@/core/limits';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { PhotoStrip } from '@/src/components/PhotoStrip';
import { useStamping } from '@/src/context/StampContext';
import { useStore } from '@/src/context/StoreContext';
import { usePhotoActions } from '@/src/hooks/usePhotoActions';
import { useTask } from '@/src/hooks/useTask';
import { importFromLibrary } from '@/src/services/photos/importPhotos';
import { JOB_IS_FULL } from '@/src/services/photos/savePhoto';
import type { ScreenProps } from '@/src/types/routes';
import type { Photo } from '@/src/types/rows';
import { pluralize } from '@/src/utils/pluralize';
import { WeakSpots } from './WeakSpots';

const THUMB_SIZE = 96;

interface Props extends Pick<ScreenProps<'Job'>, 'navigation'> {
  jobId: string;
  phase: Phase;
  /** All of the job's photos, of both phases. */
  photos: Photo[];
}

export function PhaseCard({ navigation, jobId, phase, photos }: Props) {
  const store = useStore();
  const { reportImport } = useStamping();
  const { retry, confirmDelete } = usePhotoActions();
  const importing = useTask('The photos were not imported');
  const own = inPhase(photos, phase);
  const name = PHASE_NAMES[phase];
  const isFull = photos.length >= MAX_PHOTOS_PER_JOB;

  const importPhotos = () =>
    importing.run(async (onProgress) =>
      reportImport(await importFromLibrary(store, { jobId, phase }, onProgress)),
    );

  return (
    <Card title={name} aside={<AppText kind="hint">{pluralize(own.length, 'photo')}</AppText>}>
      {own.length > 0 && (
        <PhotoStrip
          photos={own}
          size={THUMB_SIZE}
          onOpen={({ id }) => navigation.navigate('Photo', { jobId, photoId: id })}
          onRetry={retry}
          onDelete={confirmDelete}
        />
      )}
      <WeakSpots phase={phase} photos={photos} />
      <ButtonRow>
        <Button
          label="Camera"
          aria-label={`Take ${name} photo`}
          icon="camera-outline"
          look="secondary"
          disabled={isFull}
          onPress={() => navigation.navigate('Camera', { jobId, phase })}
        />
        <Button
          label="Library"
          aria-label={`Import ${name} photos`}
          icon="images-outline"
          look="secondary"
          disabled={isFull}
          busy={importing.busy}
          progress={importing.progress}
          onPress={importPhotos}
        />
      </ButtonRow>
      {isFull && <AppText kind="hint">{JOB_IS_FULL}</AppText>}
    </Card>
  );
}
