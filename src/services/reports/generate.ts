import { getLocales } from 'expo-localization';

import { missingForReport } from '@/core/jobs';
import type { ReportSnapshot } from '@/core/records';
import { createQueue, withTimeout } from '@/src/utils/async';
import { failToLoad, Problem } from '@/src/utils/problem';
import { touched } from '../database/changes';
import { reports } from '../database/schema';
import { printer } from '../device/print';
import { advanceStatus, selectJob } from '../jobs/jobs';
import { whenStamped } from '../photos/stamped';
import { reportPath } from '../store/paths';
import { purge } from '../store/purge';
import type { Store } from '../store/store';
import { loadReportFonts } from './fonts';
import { loadImages } from './images';
import { paperFor } from './paper';
import { isLiveReportOf } from './reports';
import { isStamped, selectSubject, takeSnapshot, type ReportSubject } from './snapshot';
import type { ReportFonts } from './template/styles';
import { renderReport, type ReportImages } from './template/template';

export type ReportProgress =
  { step: 'stamping' | 'reading'; done: number; total: number } | { step: 'printing' };

const PRINT_LIMIT_MS = 120_000;
const JOB_IS_GONE = 'This job has been deleted.';

/** Overlapping prints hang on Android. The queue also keeps a single report's pictures in memory at a time. */
const oneAtATime = createQueue();

/** Fetches what printing needs, so that a browser can go offline afterwards. */
export async function prepareToPrint(): Promise<ReportFonts> {
  const [fonts] = await Promise.all([loadReportFonts(), printer.prepare()]).catch(failToLoad);
  return fonts;
}

/** The job as it stands once the stamp queue has finished with its photos. */
async function stampedSubject(
  store: Store,
  jobId: string,
  onWait: (done: number, total: number) => void,
): Promise<ReportSubject> {
  await whenStamped(store, jobId, onWait);
  const subject = await store.database.read((db) => selectSubject(db, jobId));
  if (!subject) throw new Problem(JOB_IS_GONE);
  const missing = missingForReport({
    clientName: subject.job.clientName,
    amountIsValid: subject.job.amountDraft === null,
    photoCount: subject.photos.length,
  });
  if (missing) throw new Problem(missing);
  // An import that is still running may have added a photo since the wait.
  return isStamped(subject) ? subject : stampedSubject(store, jobId, onWait);
}

async function print(snapshot: ReportSnapshot, images: ReportImages): Promise<string> {
  const paper = paperFor(getLocales()[0].regionCode);
  const html = renderReport(snapshot, images, {
    fonts: await prepareToPrint(),
    paper: printer.setsMargins ? { ...paper, margin: 0 } : paper,
  });
  return withTimeout(printer.print(html, paper), PRINT_LIMIT_MS, 'The PDF took too long to make.');
}

/** Puts the new report in the place of the job's others, or changes nothing. */
async function keep(store: Store, jobId: string, snapshot: ReportSnapshot, printed: string): Promise<void> {
  const { database, files } = store;
  const id = store.newId();
  const pdfUri = reportPath(id);
  try {
    await files.adopt(printed, pdfUri);
    await database.write(async (db) => {
      if (!(await selectJob(db, jobId))) throw new Problem(JOB_IS_GONE);
      const now = store.now();
      await db
        .update(reports)
        .set({ deletedAt: now, ...touched(reports, now) })
        .where(isLiveReportOf(jobId));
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
  const subject = await stampedSubject(store, jobId, (done, total) =>
    onProgress({ step: 'stamping', done, total }),
  );
  const snapshot = takeSnapshot(subject);
  await oneAtATime(async () => {
    const images = await loadImages(store, subject, (done, total) =>
      onProgress({ step: 'reading', done, total }),
    );
    onProgress({ step: 'printing' });
    await keep(store, jobId, snapshot, await print(snapshot, images));
    // The report is made either way, and the next purge takes what this one leaves.
    await purge(store).catch(() => undefined);
  });
}
