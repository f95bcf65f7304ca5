import type { Phase } from '@/core/jobs';
import { defineSetting } from '../settings/settings';

export interface JobPhase {
  jobId: string;
  phase: Phase;
}

/** Where the open picker's photos are to go. Android may end the app while the picker is in front. */
export const pendingImport = defineSetting<JobPhase>('pendingImport');
