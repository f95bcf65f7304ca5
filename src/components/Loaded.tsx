import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { QueryState } from '@/src/services/store/watchQuery';
import { FailureView } from './FailureView';

interface Props<T> {
  query: QueryState<T | null>;
  /** What is being shown, for the messages: `job`, `photo`. */
  subject: string;
  children(data: T): ReactNode;
}

/** Shows its children once their data is there, and otherwise why it is not. */
export function Loaded<T>({ query: { data, error }, subject, children }: Props<T>) {
  const { goBack } = useNavigation();
  if (data !== undefined && data !== null) return children(data);
  if (data === undefined && error === null) return null;
  return (
    <FailureView
      title={`This ${subject} cannot be shown`}
      message={error ?? 'It has been deleted.'}
      action="Go back"
      onAction={goBack}
    />
  );
}
