import { coalesce } from '@/src/utils/async';
import { logAndDescribe } from '@/src/utils/errors';
import type { Store } from './store';

export interface QueryState<T> {
  /** Undefined until the first load is over. A failure leaves the last result in place. */
  data: T | undefined;
  error: string | null;
}

export const NOT_LOADED: QueryState<never> = { data: undefined, error: null };

type SetQueryState<T> = (update: (last: QueryState<T>) => QueryState<T>) => void;

/** Puts the result of `loading`, or its failure, into a component's state. */
export const loadInto = <T>(setState: SetQueryState<T>, loading: Promise<T>): Promise<void> =>
  loading.then(
    (data) => setState(() => ({ data, error: null })),
    (cause: unknown) => {
      const error = logAndDescribe('Loading a screen’s data', cause);
      setState(({ data }) => ({ data, error }));
    },
  );

/** Runs `load` now and after every write, until the returned function is called. */
export function watchQuery<T>(
  store: Store,
  load: (store: Store) => Promise<T>,
  setState: SetQueryState<T>,
): () => void {
  let watching = true;
  const reload = coalesce(() => loadInto<T>((update) => watching && setState(update), load(store)));
  const unsubscribe = store.database.subscribe(reload);
  void reload();
  return () => {
    watching = false;
    unsubscribe();
  };
}
