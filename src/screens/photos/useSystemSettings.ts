import { useDialogs } from '../../context/DialogContext';
import { useTask } from '../../context/useTask';
import { openSystemSettings } from '../../services/device/systemSettings';

/** Takes the user to where permissions are changed, or tells them the way. */
export function useSystemSettings(): () => Promise<void> {
  const { tell } = useDialogs();
  const { run } = useTask('Settings could not be opened');
  return () =>
    run(async () => {
      const directions = await openSystemSettings();
      if (directions !== null) await tell('Change the permission', directions);
    });
}
