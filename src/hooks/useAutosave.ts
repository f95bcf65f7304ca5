import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDialogs } from '@/src/context/DialogContext';
import { onAppStateChange } from '@/src/services/device/foreground';
import { createDraft, type Save } from '@/src/services/forms/draft';

export interface Autosave<T> {
  values: T;
  change(changes: Partial<T>): void;
  /** Resolves to whether everything typed is now saved. */
  flush(): Promise<boolean>;
  error: string | null;
}

/**
 * A form over a stored record. It saves as the user types, on leaving and on going to the background.
 * Given another record, it saves what was typed to the last one and starts afresh.
 */
export function useAutosave<T extends { id: string }>(stored: T, save: Save<T>): Autosave<T> {
  const navigation = useNavigation();
  const { showConfirm } = useDialogs();
  const start = () => ({ id: stored.id, draft: createDraft(save) });
  const [{ id, draft }, setForm] = useState(start);
  if (id !== stored.id) setForm(start);
  const { edits, error } = useSyncExternalStore(draft.subscribe, draft.state);

  useEffect(() => draft.setStored(stored), [draft, stored]);
  useEffect(() => draft.setSave(save), [draft, save]);

  useEffect(() => {
    const stops = [
      onAppStateChange(draft.flush),
      navigation.addListener('blur', draft.flush),
      navigation.addListener('beforeRemove', draft.flush),
    ];
    const saveOrGiveUp = async () => {
      while (!(await draft.flush())) {
        const question = { title: 'Your last changes are not saved', message: draft.state().error ?? '' };
        if (!(await showConfirm({ ...question, confirm: 'Try again', cancel: 'Discard them' }))) return;
      }
    };
    return () => {
      stops.forEach((stop) => stop());
      void saveOrGiveUp();
    };
  }, [showConfirm, draft, navigation]);

  return { values: { ...stored, ...edits }, change: draft.change, flush: draft.flush, error };
}
