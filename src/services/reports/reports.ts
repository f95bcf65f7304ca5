import { and, desc, eq, isNull } from 'drizzle-orm';

import { businessDetailsSchema } from '@/core/records';
import type { BusinessProfile, Report } from '@/src/types/rows';
import { UserError } from '@/src/utils/errors';
import { reports } from '../database/schema';
import { markShared } from '../jobs/jobs';
import { shareFile } from '../sharing/shareFiles';
import type { Store } from '../store/store';
import { isStale, selectReportSource } from './snapshot';

export interface ReportState {
  /** Null until one has been generated. */
  report: Report | null;
  stale: boolean;
  profileIsBlank: boolean;
}

const MISSING_PDF = 'The report’s file is missing from this device. Regenerate the report.';

export const isCurrentReportOf = (jobId: string) => and(eq(reports.jobId, jobId), isNull(reports.deletedAt));

const isBlank = (profile: BusinessProfile) =>
  profile.logoUri === null &&
  businessDetailsSchema.keyof().options.every((key) => profile[key].trim() === '');

/** Null once the job is deleted. */
export function loadReportState({ database }: Store, jobId: string): Promise<ReportState | null> {
  return database.read(async (db) => {
    const subject = await selectReportSource(db, jobId);
    if (!subject) return null;
    const [report = null] = await db
      .select()
      .from(reports)
      .where(isCurrentReportOf(jobId))
      .orderBy(desc(reports.generatedAt))
      .limit(1);
    const stale = report !== null && isStale(report.snapshot, subject);
    return { report, stale, profileIsBlank: isBlank(subject.profile) };
  });
}

async function requirePdf({ files }: Store, pdfUri: string): Promise<void> {
  if (!(await files.exists(pdfUri))) throw new UserError(MISSING_PDF);
}

export async function readPdfBase64(store: Store, pdfUri: string): Promise<string> {
  await requirePdf(store, pdfUri);
  return store.files.readBase64(pdfUri);
}

/** Opens the share sheet on the job's report, which must be up to date. */
export async function shareReport(store: Store, jobId: string): Promise<void> {
  const state = await loadReportState(store, jobId);
  if (!state?.report) throw new UserError('Generate the report before sharing it.');
  if (state.stale) throw new UserError('This report is out of date. Regenerate it before sharing.');

  const { pdfUri, snapshot } = state.report;
  await requirePdf(store, pdfUri);
  await shareFile(store, pdfUri, {
    subject: snapshot.job.clientName,
    date: snapshot.job.createdAt,
    suffix: 'report',
    extension: 'pdf',
  });
  await markShared(store, jobId);
}
