import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStore } from '@/src/context/StoreContext';
import type { Store } from '@/src/services/store/store';
import { NOT_LOADED, watchQuery, type QueryState } from '@/src/services/store/watchQuery';

/**
 * Data for a screen, loaded again after every write while that screen is in front.
 * `load` must keep its identity between renders.
 */
export function useLiveQuery<T>(load: (store: Store) => Promise<T>): QueryState<T> {
  const store = useStore();
  const [state, setState] = useState<QueryState<T>>(NOT_LOADED);
  useFocusEffect(useCallback(() => watchQuery(store, load, setState), [load, store]));
  return state;
}
