import { and, count, desc, inArray, isNull, max, ne } from 'drizzle-orm';

import { jobs, photos } from '../database/schema';
import { selectJob } from '../jobs/jobs';
import type { Store } from '../store/store';

const MOST_USED = 12;
/** Counting only the newest jobs follows the work that the user does now, and keeps the camera quick to open. */
const JOBS_COUNTED = 200;

/** The captions to suggest for a job, apart from its own. */
export interface EarlierCaptions {
  repeated: string[];
  mostUsed: string[];
}

export function loadEarlierCaptions({ database }: Store, jobId: string): Promise<EarlierCaptions> {
  return database.read(async (db) => {
    const newestJobs = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(isNull(jobs.deletedAt), ne(jobs.id, jobId)))
      .orderBy(desc(jobs.createdAt))
      .limit(JOBS_COUNTED);
    const mostUsed = await db
      .select({ caption: photos.caption })
      .from(photos)
      .where(and(inArray(photos.jobId, newestJobs), isNull(photos.deletedAt), ne(photos.caption, '')))
      .groupBy(photos.caption)
      .orderBy(desc(count()), desc(max(photos.createdAt)))
      .limit(MOST_USED);
    return {
      repeated: (await selectJob(db, jobId))?.repeatedCaptions ?? [],
      mostUsed: mostUsed.map(({ caption }) => caption),
    };
  });
}
