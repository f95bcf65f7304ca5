import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message: string;
  action: string;
  onAction(): void;
}

/** Takes the place of a screen that cannot be shown, and offers a way on. */
export function FailureView({ title, message, action, onAction }: Props) {
  return (
    <EmptyState icon="alert-circle-outline" title={title} hint={message}>
      <Button label={action} onPress={onAction} />
    </EmptyState>
  );
}
