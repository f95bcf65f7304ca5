import type { Backend } from '../backend';
import { countViews } from './links';
import type { PortalData } from './portalData';

/** Counts a view. Those that come while one is being written share the next write. */
export function createViewCounter(backend: Backend): (link: PortalData['link']) => Promise<void> {
  const latest = new Map<string, { views: number; started: boolean; written: Promise<void> }>();
  return ({ id, accountId }) => {
    const last = latest.get(id);
    if (last && !last.started) {
      last.views += 1;
      return last.written;
    }
    const write = async () => {
      await Promise.allSettled([last?.written]);
      batch.started = true;
      await countViews(backend, accountId, id, batch.views).finally(
        () => latest.get(id) === batch && latest.delete(id),
      );
    };
    const batch = { views: 1, started: false, written: write() };
    latest.set(id, batch);
    return batch.written;
  };
}
