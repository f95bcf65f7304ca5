import { useDialogs } from '@/src/context/DialogContext';
import { useTask } from '@/src/hooks/useTask';
import { openSystemSettings } from '@/src/services/device/systemSettings';
import type { SettingsPage } from '@/src/services/device/systemSettings.types';

/** Takes the user to a page of the system's settings, or tells them the way. */
export function useSystemSettings(page: SettingsPage): () => Promise<void> {
  const { showAlert } = useDialogs();
  const { run } = useTask('Settings could not be opened');
  return () =>
    run(async () => {
      const directions = await openSystemSettings(page);
      if (directions !== null) await showAlert('Change the setting', directions);
    });
}
