import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

export interface DialogText {
  title: string;
  message: string;
  confirm: string;
  /** Null for a dialog that only informs. */
  cancel?: string | null;
  destructive?: boolean;
}

export function Dialog({
  title,
  message,
  confirm,
  cancel = 'Cancel',
  destructive,
  onAnswer,
}: DialogText & { onAnswer(confirmed: boolean): void }) {
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <ScrollView tabIndex={0}>
        <AppText>{message}</AppText>
      </ScrollView>
      <ButtonRow>
        {cancel !== null && <Button label={cancel} look="secondary" onPress={() => onAnswer(false)} />}
        <Button label={confirm} look={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
      </ButtonRow>
    </Sheet>
  );
}
