import { usePhotoActions } from '@/src/hooks/usePhotoActions';
import type { Photo } from '@/src/types/rows';
import { Banner } from './Banner';

/** Says why a photo's stamp failed, and offers another try. */
export function NotStamped({ photo }: { photo: Photo }) {
  const { retry } = usePhotoActions();
  return (
    <Banner
      tone="danger"
      message={`The photo is kept, but not yet stamped. ${photo.failure ?? ''}`}
      action={{ label: 'Retry', onPress: () => retry(photo) }}
    />
  );
}
