import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { PHASE_NAMES, type Phase } from '@/core/jobs';
import { MAX_PHOTOS_PER_JOB } from '@/core/limits';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { PhotoStrip } from '@/src/components/PhotoStrip';
import { stripItems } from '@/src/components/PhotoThumb';
import { space, TARGET } from '@/src/config/theme';
import { useStamping } from '@/src/context/StampContext';
import { useStore } from '@/src/context/StoreContext';
import { useTask } from '@/src/hooks/useTask';
import { importFromLibrary } from '@/src/services/photos/importPhotos';
import { JOB_IS_FULL } from '@/src/services/photos/savePhoto';
import type { ScreenProps } from '@/src/types/routes';
import type { Photo } from '@/src/types/rows';
import { pluralize } from '@/src/utils/pluralize';
import { UnderThumb } from './UnderThumb';
import { WeakSpots } from './WeakSpots';

const THUMB_HEIGHT = 132;
const THUMBS_IN_VIEW = 3;

interface Props extends Pick<ScreenProps<'Job'>, 'navigation'> {
  jobId: string;
  phase: Phase;
  /** All of the job's photos, of both phases. */
  photos: Photo[];
}

/** Not drawn again for a keystroke in the editor. */
export const PhaseCard = memo(function PhaseCard({ navigation, jobId, phase, photos }: Props) {
  const store = useStore();
  const { reportImport } = useStamping();
  const importing = useTask('The photos were not imported');
  const open = useCallback(
    (photoId: string) => navigation.navigate('Photo', { jobId, photoId }),
    [jobId, navigation],
  );
  const items = stripItems(photos, phase);
  const name = PHASE_NAMES[phase];
  const isFull = photos.length >= MAX_PHOTOS_PER_JOB;

  const importPhotos = () =>
    importing.run(async (onProgress) =>
      reportImport(await importFromLibrary(store, { jobId, phase }, onProgress)),
    );

  return (
    <Card
      title={name}
      aside={
        <>
          <AppText kind="hint">{pluralize(items.length, 'photo')}</AppText>
          {items.length > THUMBS_IN_VIEW && (
            <Button
              label="See all"
              aria-label={`See all ${name} photos`}
              look="quiet"
              style={styles.seeAll}
              onPress={() => navigation.navigate('AllPhotos', { jobId, phase })}
            />
          )}
        </>
      }
    >
      <PhotoStrip
        items={items}
        height={THUMB_HEIGHT}
        onOpen={open}
        renderUnder={(item) => <UnderThumb {...item} />}
      />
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
});

const styles = StyleSheet.create({
  seeAll: { minHeight: TARGET, marginVertical: -space.md, marginEnd: -space.md },
});
