import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Store } from '../services/store';
import { coalesce } from '../utils/async';
import { explain } from '../utils/problem';
import { useStore } from './StoreContext';

export interface Live<T> {
  /** Undefined until the first load is over. */
  data: T | undefined;
  error: string | null;
}

/** The result of `load`, and the effect that keeps it current. `load` must keep its identity between renders. */
export function useLiveEffect<T>(load: (store: Store) => Promise<T>): [Live<T>, () => () => void] {
  const store = useStore();
  const [live, setLive] = useState<Live<T>>({ data: undefined, error: null });
  const follow = useCallback(() => {
    let wanted = true;
    const reload = coalesce(async () => {
      try {
        const data = await load(store);
        if (wanted) setLive({ data, error: null });
      } catch (error) {
        if (wanted) setLive(({ data }) => ({ data, error: explain(error) }));
      }
    });
    const unsubscribe = store.database.subscribe(reload);
    void reload();
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [load, store]);
  return [live, follow];
}

/** Data for a screen, loaded again after every write while that screen is in front. */
export function useLive<T>(load: (store: Store) => Promise<T>): Live<T> {
  const [live, follow] = useLiveEffect(load);
  useFocusEffect(follow);
  return live;
}
