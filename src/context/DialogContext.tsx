import { useState, type ComponentType, type PropsWithChildren } from 'react';

import { showSystemAlert, type DialogText } from '@/src/services/device/systemAlert';
import { createQueue } from '@/src/utils/async';
import { requiredContext } from '@/src/utils/requiredContext';

export interface DialogProps extends DialogText {
  onAnswer(confirmed: boolean): void;
}

interface Dialogs {
  /** Resolves to whether the user confirmed. */
  showConfirm(question: Omit<DialogText, 'cancel'> & { cancel?: string }): Promise<boolean>;
  showAlert(title: string, message: string): Promise<unknown>;
}

const [Context, useDialogs] = requiredContext<Dialogs>('DialogProvider');
export { useDialogs };

/** Shows dialogs one at a time, in the order in which they were asked for. */
export function DialogProvider({
  Dialog,
  children,
}: PropsWithChildren<{ Dialog: ComponentType<DialogProps> }>) {
  const [shown, setShown] = useState<DialogProps | null>(null);

  const [dialogs] = useState((): Dialogs => {
    const enqueue = createQueue();
    const showOwn = (text: DialogText) =>
      new Promise<boolean>((onAnswer) => setShown({ ...text, onAnswer })).finally(() => setShown(null));
    const show = (text: DialogText) => enqueue(() => (showSystemAlert ?? showOwn)(text));
    return {
      showConfirm: (question) => show({ cancel: 'Cancel', ...question }),
      showAlert: (title, message) => show({ title, message, confirm: 'OK', cancel: null }),
    };
  });

  return (
    <Context value={dialogs}>
      {children}
      {shown && <Dialog {...shown} />}
    </Context>
  );
}
