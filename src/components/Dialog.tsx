import { ScrollView } from 'react-native';

import type { DialogProps } from '@/src/context/DialogContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

export function Dialog({ title, message, confirm, cancel, destructive, onAnswer }: DialogProps) {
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
