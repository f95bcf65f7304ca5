import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import { useDialogs } from '../../context/DialogContext';
import { useStore } from '../../context/StoreContext';
import { useTask } from '../../context/useTask';
import { eraseDevice } from '../../services/settings/erase';
import { exportEverything } from '../../services/settings/exporting';
import { counted } from '../../utils/words';

export function DataCard({ onErased }: { onErased(): void }) {
  const store = useStore();
  const { ask, tell } = useDialogs();
  const exporting = useTask('The export failed');
  const erasing = useTask('The data could not be deleted');

  const exportAll = () =>
    exporting.run(async (onProgress) => {
      const missing = await exportEverything(store, onProgress);
      if (missing.length > 0)
        void tell(`${counted(missing.length, 'file')} missing from the export`, missing.join('\n'));
    });

  const confirmErase = () =>
    erasing.run(async () => {
      const message =
        'Every job, photo and report, and your business profile, is deleted for good. Export first to keep a copy.';
      if (
        !(await ask({ title: 'Delete all data?', message, confirm: 'Delete everything', destructive: true }))
      )
        return;
      await eraseDevice(store);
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
