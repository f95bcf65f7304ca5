import { useDialogs } from '@/src/context/DialogContext';
import { useTask } from '@/src/hooks/useTask';
import { openSystemSettings } from '@/src/services/device/systemSettings';

/** Takes the user to where permissions are changed, or tells them the way. */
export function useSystemSettings(): () => Promise<void> {
  const { showAlert } = useDialogs();
  const { run } = useTask('Settings could not be opened');
  return () =>
    run(async () => {
      const directions = await openSystemSettings();
      if (directions !== null) await showAlert('Change the permission', directions);
    });
}
