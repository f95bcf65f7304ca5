import type { Store } from '@/src/services/store/store';
import { requiredContext } from '@/src/utils/requiredContext';

export const [StoreProvider, useStore] = requiredContext<Store>('StoreProvider');
