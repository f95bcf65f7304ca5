import { foldForSearch } from '@/core/search';
import type { Job } from '@/src/types/rows';

export const searchTextOf = (job: Pick<Job, 'clientName' | 'address'>): string =>
  foldForSearch(`${job.clientName} ${job.address}`);
