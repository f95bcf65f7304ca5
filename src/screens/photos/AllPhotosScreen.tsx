import { useCallback } from 'react';

import { PHASE_NAMES } from '@/core/jobs';
import { EmptyState } from '@/src/components/EmptyState';
import { Loaded } from '@/src/components/Loaded';
import { Page } from '@/src/components/Page';
import { stripItems } from '@/src/components/PhotoThumb';
import { useJobPhotos } from '@/src/hooks/useJobPhotos';
import type { ScreenProps } from '@/src/types/routes';
import { PhotoGrid } from './PhotoGrid';

export function AllPhotosScreen({ navigation, route }: ScreenProps<'AllPhotos'>) {
  const { jobId, phase } = route.params;
  const open = useCallback(
    (photoId: string) => navigation.navigate('Photo', { jobId, photoId }),
    [jobId, navigation],
  );
  return (
    <Loaded query={useJobPhotos(jobId)} subject="strip">
      {(photos) => {
        const items = stripItems(photos, phase);
        return items.length === 0 ? (
          <EmptyState
            icon="images-outline"
            title={`No ${PHASE_NAMES[phase]} photos`}
            hint="Go back to add some."
          />
        ) : (
          <Page>
            <PhotoGrid items={items} onOpen={open} />
          </Page>
        );
      }}
    </Loaded>
  );
}
