import { getLocales } from 'expo-localization';

import { missingForReport } from '@/core/jobs';
import type { ReportSnapshot } from '@/core/records';
import { createQueue } from '@/src/utils/async';
import { throwLoadError, UserError } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import { touched } from '../database/changes';
import { reports } from '../database/schema';
import { printer } from '../device/print';
import { advanceStatus, selectJob } from '../jobs/jobs';
import { waitForStamps } from '../photos/readyPhotos';
import { loadPreferences } from '../settings/preferences';
import { reportPath } from '../store/paths';
import { purge } from '../store/purge';
import type { Store } from '../store/store';
import { loadReportFonts } from './fonts';
import { loadImages } from './images';
import { paperFor } from './paper';
import { printHtml } from './printHtml';
import { isCurrentReportOf } from './reports';
import { isStamped, selectReportSource, takeSnapshot, type ReportSource } from './snapshot';
import type { ReportFonts } from './template/styles';
import { renderReport, type ReportImages } from './template/template';

export type ReportProgress =
  { step: 'stamping' | 'reading'; done: number; total: number } | { step: 'printing' };

const JOB_IS_GONE = 'This job has been deleted.';

/** Overlapping prints hang on Android. The queue also keeps a single report's pictures in memory at a time. */
const runInPrintQueue = createQueue();

/** Fetches what printing needs, so that a browser can go offline afterwards. */
export async function prepareToPrint(): Promise<ReportFonts> {
  const [fonts] = await Promise.all([loadReportFonts(), printer.prepare()]).catch(throwLoadError);
  return fonts;
}

/** The job as it stands once the stamp queue has finished with its photos. */
async function loadStampedSource(
  store: Store,
  jobId: string,
  onWait: (done: number, total: number) => void,
): Promise<ReportSource> {
  await waitForStamps(store, jobId, onWait);
  const source = await store.database.read((db) => selectReportSource(db, jobId));
  if (!source) throw new UserError(JOB_IS_GONE);
  const missing = missingForReport({
    clientName: source.job.clientName,
    amountIsValid: source.job.amountDraft === null,
    photoCount: source.photos.length,
  });
  if (missing) throw new UserError(missing);
  // An import that is still running may have added a photo since the wait.
  return isStamped(source) ? source : loadStampedSource(store, jobId, onWait);
}

async function print(snapshot: ReportSnapshot, images: ReportImages): Promise<string> {
  const paper = paperFor(getLocales()[0].regionCode);
  const html = renderReport(snapshot, images, {
    fonts: await prepareToPrint(),
    paper: printer.setsMargins ? { ...paper, margin: 0 } : paper,
  });
  return printHtml(html, paper);
}

/** Puts the new report in the place of the job's others, or changes nothing. */
async function saveReport(
  store: Store,
  jobId: string,
  snapshot: ReportSnapshot,
  printed: string,
): Promise<void> {
  const { database, files } = store;
  const id = store.newId();
  const pdfUri = reportPath(id);
  try {
    await files.moveIn(printed, pdfUri);
    await database.write(async (db) => {
      if (!(await selectJob(db, jobId))) throw new UserError(JOB_IS_GONE);
      const now = store.now();
      await db
        .update(reports)
        .set({ deletedAt: now, ...touched(reports, now) })
        .where(isCurrentReportOf(jobId));
      await db.insert(reports).values({
        id,
        jobId,
        pdfUri,
        snapshot,
        photoIds: snapshot.photos.map((photo) => photo.id),
        profileSnapshot: snapshot.profile,
        generatedAt: now,
        updatedAt: now,
      });
      await advanceStatus(db, jobId, 'reported', now);
    });
  } catch (error) {
    files.discardTemporary(printed);
    await files.remove(pdfUri);
    throw error;
  }
}

/** Makes the job's PDF once its photos are stamped. A failure leaves the previous report as it was. */
export async function generateReport(
  store: Store,
  jobId: string,
  onProgress: (progress: ReportProgress) => void,
): Promise<void> {
  const source = await loadStampedSource(store, jobId, (done, total) =>
    onProgress({ step: 'stamping', done, total }),
  );
  const snapshot = takeSnapshot(source, (await loadPreferences(store)).units);
  await runInPrintQueue(async () => {
    const images = await loadImages(store, source, (done, total) =>
      onProgress({ step: 'reading', done, total }),
    );
    onProgress({ step: 'printing' });
    await saveReport(store, jobId, snapshot, await print(snapshot, images));
    // The report is made either way, and the next purge takes what this one leaves.
    await purge(store).catch(logAs('Purging'));
  });
}
