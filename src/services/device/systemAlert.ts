import { Alert, Platform, type AlertButton } from 'react-native';

export interface DialogText {
  title: string;
  message: string;
  confirm: string;
  /** Null for a dialog that only informs. */
  cancel: string | null;
  destructive?: boolean;
}

function showAlert({ title, message, confirm, cancel, destructive }: DialogText): Promise<boolean> {
  return new Promise((answer) => {
    const buttons: AlertButton[] = [
      { text: confirm, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
    ];
    if (cancel !== null) buttons.unshift({ text: cancel, style: 'cancel', onPress: () => answer(false) });
    Alert.alert(title, message, buttons);
  });
}

/**
 * On iOS a `Modal` raised while a picker, a sheet or another `Modal` is open or closing never appears,
 * and blocks touches. The system's alert has a window of its own. Null where the app's own dialog works.
 */
export const showSystemAlert = Platform.OS === 'ios' ? showAlert : null;
