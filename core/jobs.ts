export const PHASES = ['before', 'after'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_NAMES: Record<Phase, string> = { before: 'Before', after: 'After' };

export const inPhase = <T extends { phase: Phase }>(photos: readonly T[], phase: Phase): T[] =>
  photos.filter((photo) => photo.phase === phase);

export const inReportOrder = <T extends { phase: Phase }>(photos: readonly T[]): T[] =>
  PHASES.flatMap((phase) => inPhase(photos, phase));

/** In the order that a job moves through them. */
export const JOB_STATUSES = ['draft', 'reported', 'shared', 'paid'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const STATUS_NAMES: Record<JobStatus, string> = {
  draft: 'Draft',
  reported: 'Reported',
  shared: 'Shared',
  paid: 'Paid',
};

export const SYNC_STATES = ['localOnly', 'pending', 'synced', 'conflict'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** Status only moves forward. */
export function laterStatus(a: JobStatus, b: JobStatus): JobStatus {
  return JOB_STATUSES.indexOf(a) >= JOB_STATUSES.indexOf(b) ? a : b;
}

/** What the user must do before a report can be generated, or null when nothing is missing. */
export function missingForReport(job: {
  clientName: string;
  amountIsValid: boolean;
  photoCount: number;
}): string | null {
  const steps = [
    job.clientName.trim() === '' && 'enter a client name',
    job.photoCount === 0 && 'add a photo',
    !job.amountIsValid && 'correct the amount',
  ].filter(Boolean);
  return steps.length === 0 ? null : `To generate a report, ${steps.join(' and ')}.`;
}
