import { useDialogs } from '@/src/context/DialogContext';
import { useStore } from '@/src/context/StoreContext';
import { deletePhoto } from '@/src/services/photos/editPhoto';
import { retryStamp } from '@/src/services/photos/stampQueue';
import { isPublished } from '@/src/services/portal/portal';
import type { Photo } from '@/src/types/rows';
import { useTask } from './useTask';

/** What the strips, the tray and the viewer can all do to a photo. */
export function usePhotoActions() {
  const store = useStore();
  const { showConfirm } = useDialogs();
  const { run } = useTask('The photo could not be changed');
  return {
    retry: ({ id }: Photo) => run(() => retryStamp(store, id)),
    confirmDelete: (photo: Photo, name: string, onDeleted?: () => void) =>
      run(async () => {
        const published = (await isPublished(store, photo))
          ? ' Your client still sees it through the link until you publish again.'
          : '';
        const question = {
          title: `Delete ${name}?`,
          message: `It is removed from this job and from its next report.${published}`,
        };
        if (!(await showConfirm({ ...question, confirm: 'Delete', destructive: true }))) return;
        await deletePhoto(store, photo.id);
        onDeleted?.();
      }),
  };
}
