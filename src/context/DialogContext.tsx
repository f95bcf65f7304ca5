import { useMemo, useState, type ComponentType, type PropsWithChildren } from 'react';

import { requiredContext } from '@/src/utils/requiredContext';

interface DialogText {
  title: string;
  message: string;
  confirm: string;
  /** Null for a dialog that only informs. */
  cancel?: string | null;
  destructive?: boolean;
}

export interface DialogProps extends DialogText {
  onAnswer(confirmed: boolean): void;
}

interface Dialogs {
  /** Resolves to whether the user confirmed. */
  showConfirm(question: DialogText): Promise<boolean>;
  showAlert(title: string, message: string): Promise<unknown>;
}

const [Context, useDialogs] = requiredContext<Dialogs>('DialogProvider');
export { useDialogs };

/** Shows dialogs one at a time, in the order in which they were asked for. */
export function DialogProvider({
  Dialog,
  children,
}: PropsWithChildren<{ Dialog: ComponentType<DialogProps> }>) {
  const [waiting, setWaiting] = useState<{ text: DialogText; resolve(confirmed: boolean): void }[]>([]);
  const [shown] = waiting;

  const dialogs = useMemo<Dialogs>(() => {
    const showConfirm = (text: DialogText) =>
      new Promise<boolean>((resolve) => setWaiting((all) => [...all, { text, resolve }]));
    return {
      showConfirm,
      showAlert: (title, message) => showConfirm({ title, message, confirm: 'OK', cancel: null }),
    };
  }, []);

  const answer = (confirmed: boolean) => {
    setWaiting((all) => all.filter((entry) => entry !== shown));
    shown?.resolve(confirmed);
  };

  return (
    <Context value={dialogs}>
      {children}
      {shown && <Dialog {...shown.text} onAnswer={answer} />}
    </Context>
  );
}
