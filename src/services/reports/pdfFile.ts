import { UserError } from '@/src/utils/errors';
import { markShared } from '../jobs/jobs';
import { shareFile, type ShareOptions } from '../sharing/shareFiles';
import type { Store } from '../store/store';
import { loadReportState } from './reports';

const MISSING_PDF = 'The report’s file is missing from this device. Regenerate the report.';

async function requirePdf({ files }: Store, pdfUri: string): Promise<void> {
  if (!(await files.exists(pdfUri))) throw new UserError(MISSING_PDF);
}

export async function readPdfBase64(store: Store, pdfUri: string): Promise<string> {
  await requirePdf(store, pdfUri);
  return store.files.readBase64(pdfUri);
}

/** Opens the share sheet on the job's report, which must be up to date. */
export async function shareReport(store: Store, jobId: string, options?: ShareOptions): Promise<void> {
  const state = await loadReportState(store, jobId);
  if (!state?.report) throw new UserError('Generate the report before sharing it.');
  if (state.stale) throw new UserError('This report is out of date. Regenerate it before sharing.');

  const { pdfUri, snapshot } = state.report;
  await requirePdf(store, pdfUri);
  const { clientName: subject, createdAt: date } = snapshot.job;
  await shareFile(store, pdfUri, { subject, date, suffix: 'report', extension: 'pdf' }, options);
  await markShared(store, jobId);
}
