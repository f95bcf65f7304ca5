import { useCallback } from 'react';

import { listPhotos } from '@/src/services/photos/photos';
import type { Store } from '@/src/services/store/store';
import type { QueryState } from '@/src/services/store/watchQuery';
import type { Photo } from '@/src/types/rows';
import { useLiveQuery } from './useLiveQuery';

export const useJobPhotos = (jobId: string): QueryState<Photo[]> =>
  useLiveQuery(useCallback((store: Store) => listPhotos(store, jobId), [jobId]));
