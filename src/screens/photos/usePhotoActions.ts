import { useDialogs } from '../../context/DialogContext';
import { useStore } from '../../context/StoreContext';
import { useTask } from '../../context/useTask';
import { deletePhoto } from '../../services/photos/photos';
import { retryStamp } from '../../services/photos/stampQueue';
import type { Photo } from '../../types/rows';

/** What the strips, the tray and the viewer can all do to a photo. */
export function usePhotoActions() {
  const store = useStore();
  const { ask } = useDialogs();
  const { run } = useTask('The photo could not be changed');
  return {
    retry: ({ id }: Photo) => run(() => retryStamp(store, id)),
    confirmDelete: ({ id }: Photo, name: string, onDeleted?: () => void) =>
      run(async () => {
        const question = {
          title: `Delete ${name}?`,
          message: 'It is removed from this job and from its next report.',
        };
        if (!(await ask({ ...question, confirm: 'Delete', destructive: true }))) return;
        await deletePhoto(store, id);
        onDeleted?.();
      }),
  };
}
