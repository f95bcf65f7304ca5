import { and, desc, eq, isNull } from 'drizzle-orm';

import { isBlankProfile } from '@/core/records';
import type { Report } from '@/src/types/rows';
import { reports } from '../database/schema';
import { withLogoName } from '../store/paths';
import type { Store } from '../store/store';
import { isStale, selectReportSource } from './snapshot';

export interface ReportState {
  /** Null until one has been generated. */
  report: Report | null;
  stale: boolean;
  profileIsBlank: boolean;
}

export const isCurrentReportOf = (jobId: string) => and(eq(reports.jobId, jobId), isNull(reports.deletedAt));

/** Null once the job is deleted. */
export function loadReportState({ database }: Store, jobId: string): Promise<ReportState | null> {
  return database.read(async (db) => {
    const source = await selectReportSource(db, jobId);
    if (!source) return null;
    const [report = null] = await db
      .select()
      .from(reports)
      .where(isCurrentReportOf(jobId))
      .orderBy(desc(reports.generatedAt))
      .limit(1);
    const stale = report !== null && isStale(report.snapshot, source);
    return { report, stale, profileIsBlank: isBlankProfile(withLogoName(source.profile)) };
  });
}
