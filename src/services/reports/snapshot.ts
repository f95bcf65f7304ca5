import isEqual from 'fast-deep-equal';

import { inReportOrder } from '@/core/jobs';
import { reportSnapshotSchema, type ReportSnapshot } from '@/core/records';
import type { Units } from '@/core/stamp/units';
import type { BusinessProfile, Job, Photo } from '@/src/types/rows';
import type { Sql } from '../database/database';
import { selectJob } from '../jobs/jobs';
import { selectPhotos } from '../photos/photos';
import { selectProfile } from '../settings/profile';
import { withLogoName } from '../store/paths';

/** The rows that a report is made from. */
export interface ReportSource {
  job: Job;
  photos: Photo[];
  profile: BusinessProfile;
}

/** Null once the job is deleted. */
export async function selectReportSource(db: Sql, jobId: string): Promise<ReportSource | null> {
  const job = await selectJob(db, jobId);
  return job && { job, photos: await selectPhotos(db, jobId), profile: await selectProfile(db) };
}

export const isStamped = ({ photos }: ReportSource): boolean =>
  photos.every(({ state }) => state === 'ready');

/** Every photo must be stamped. The schema drops whatever a report does not print. */
export function takeSnapshot({ job, photos, profile }: ReportSource, units: Units): ReportSnapshot {
  return reportSnapshotSchema.parse({
    job,
    profile: withLogoName(profile),
    photos: inReportOrder(photos),
    units,
  });
}

/** A photo from release 1.0.0 got its fingerprint after its report, and is still the same photo. */
const comparable = (snapshot: ReportSnapshot) => ({
  ...snapshot,
  photos: snapshot.photos.map((photo) => ({ ...photo, fingerprint: null })),
});

export function isStale(snapshot: ReportSnapshot, source: ReportSource): boolean {
  const settled = source.job.amountDraft === null && isStamped(source);
  return !settled || !isEqual(comparable(snapshot), comparable(takeSnapshot(source, snapshot.units)));
}
