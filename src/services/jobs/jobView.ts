import { and, eq, isNull } from 'drizzle-orm';

import { jobLineFor } from '@/core/stamp/jobLine';
import type { Job, Photo } from '@/src/types/rows';
import { reports } from '../database/schema';
import { selectPhotos } from '../photos/photos';
import { selectPortal, type PortalState } from '../portal/portal';
import { selectProfile } from '../settings/profile';
import type { Store } from '../store/store';
import { selectJob } from './jobs';

export interface JobView {
  job: Job;
  photos: Photo[];
  hasReport: boolean;
  portal: PortalState;
}

/** A job with its photos, read at one moment. Null once the job is deleted. */
export function loadJobView({ database, now }: Store, jobId: string): Promise<JobView | null> {
  return database.read(async (db) => {
    const job = await selectJob(db, jobId);
    if (!job) return null;
    const current = await db
      .select({ id: reports.id })
      .from(reports)
      .where(and(eq(reports.jobId, jobId), isNull(reports.deletedAt)));
    return {
      job,
      photos: await selectPhotos(db, jobId),
      hasReport: current.length > 0,
      portal: await selectPortal(db, jobId, now()),
    };
  });
}

/** The band's third line for a shot of this job. */
export const loadJobLine = ({ database }: Store, jobId: string): Promise<string | null> =>
  database.read(async (db) =>
    jobLineFor((await selectProfile(db)).name, (await selectJob(db, jobId))?.address ?? ''),
  );
