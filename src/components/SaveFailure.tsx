import type { Autosave } from '@/src/hooks/useAutosave';
import { Banner } from './Banner';

/** Says so while a form's changes cannot be saved. */
export function SaveFailure({ form: { error, flush } }: { form: Pick<Autosave<object>, 'error' | 'flush'> }) {
  return error === null ? null : (
    <Banner tone="danger" message={`Not saved. ${error}`} action={{ label: 'Try again', onPress: flush }} />
  );
}
