import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { SettingsRow } from '@/src/components/SettingsRow';
import { useAccount } from '@/src/context/AccountContext';
import { useDialogs } from '@/src/context/DialogContext';
import { useStore } from '@/src/context/StoreContext';
import { useShareTask } from '@/src/hooks/useShareTask';
import { useTask } from '@/src/hooks/useTask';
import { loadSession } from '@/src/services/account/session';
import { exportEverything } from '@/src/services/settings/exportData';
import { logAndDescribe } from '@/src/utils/errors';
import { pluralize } from '@/src/utils/pluralize';

export function DataCard({ onErased }: { onErased(): void }) {
  const store = useStore();
  const { connection } = useAccount();
  const { showConfirm, showAlert } = useDialogs();
  const exporting = useShareTask('The export failed');
  const erasing = useTask('The data could not be deleted');

  const exportAll = () =>
    exporting.run(async (options) => {
      const missing = await exportEverything(store, options);
      if (missing.length > 0)
        void showAlert(`${pluralize(missing.length, 'file')} missing from the export`, missing.join('\n'));
    });

  async function eraseServerCopy(): Promise<boolean> {
    try {
      await connection.eraseOnServer();
      return true;
    } catch (error) {
      const message = `${logAndDescribe('Erasing the account', error)} You can wipe this device only. Your account, its copy on the server and its links then stay as they are.`;
      return showConfirm({
        title: 'The account was not erased',
        message,
        confirm: 'Wipe this device only',
        destructive: true,
      });
    }
  }

  const confirmErase = () =>
    erasing.run(async () => {
      const session = await loadSession(store);
      const alsoAccount = session ? ' So is your account, with its copy on the server and its links.' : '';
      const message = `Every job, photo and report, and your business profile, is deleted for good.${alsoAccount} Export first to keep a copy.`;
      if (
        !(await showConfirm({
          title: 'Delete all data?',
          message,
          confirm: 'Delete everything',
          destructive: true,
        }))
      )
        return;
      if (session && !(await eraseServerCopy())) return;
      await connection.eraseOnDevice();
      onErased();
    });

  return (
    <Card title="Your data">
      <SettingsRow
        icon="download-outline"
        label="Export all data"
        detail="A ZIP of every job, photo and report"
        task={exporting}
        onPress={exportAll}
      />
      {exporting.busy && <Button label="Cancel export" look="quiet" onPress={exporting.cancel} />}
      <SettingsRow
        icon="trash-outline"
        label="Delete all data"
        destructive
        task={erasing}
        onPress={confirmErase}
      />
    </Card>
  );
}
