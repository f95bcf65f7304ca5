import { format } from 'date-fns/format';
import { asc, isNull } from 'drizzle-orm';

import { safeFileName } from '@/core/fileNames';
import { stampLines } from '@/core/stamp/text';
import type { Payment } from '@/core/wire/portal';
import type { Job, Photo, Report } from '@/src/types/rows';
import { groupBy } from '@/src/utils/groupBy';
import { jobs, reports } from '../database/schema';
import { payments } from '../database/syncSchema';
import { addMissingFingerprints } from '../photos/fingerprints';
import { selectPhotosByJob } from '../photos/photos';
import { photoEntries } from '../photos/sharePhotos';
import { withoutStamping } from '../photos/stampLock';
import { shareArchive, type ShareOptions } from '../sharing/shareFiles';
import { nameOf } from '../store/paths';
import type { Store } from '../store/store';
import { selectProfile } from './profile';

const EXPORT_FORMAT = 1;
/** Columns that mean something only inside the app. */
const INTERNAL = new Set([
  'searchText',
  'isNew',
  'localUri',
  'logoUri',
  'pdfUri',
  'attempts',
  'deletedAt',
  'snapshot',
]);

function readable(key: string, value: unknown): unknown {
  if (INTERNAL.has(key)) return undefined;
  return key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

function describeJob(job: Job, ownPhotos: Photo[], ownReports: Report[], ownPayments: Payment[]) {
  const folder = `jobs/${format(job.createdAt, 'yyyy-MM-dd')} ${safeFileName(job.clientName)} ${job.id.slice(0, 8)}`;
  const images = photoEntries(ownPhotos).map((entry) => ({ ...entry, name: `${folder}/${entry.name}` }));
  const pdfs = ownReports.map(({ pdfUri }, index) => ({
    name: `${folder}/report${index === 0 ? '' : `-${index + 1}`}.pdf`,
    path: pdfUri,
  }));
  const filesOf = ({ id }: Photo) => images.filter(({ photoId }) => photoId === id).map(({ name }) => name);
  return {
    entries: [...images, ...pdfs],
    record: {
      ...job,
      photos: ownPhotos.map((photo) => ({ ...photo, stamp: stampLines(photo), files: filesOf(photo) })),
      payments: ownPayments,
      reports: ownReports.map((report, index) => ({ ...report, file: pdfs[index]?.name })),
    },
  };
}

async function gather({ database }: Store) {
  return database.read(async (db) => {
    const photosByJob = await selectPhotosByJob(db);
    const reportsByJob = groupBy(
      await db.select().from(reports).where(isNull(reports.deletedAt)),
      ({ jobId }) => jobId,
    );
    const paymentsByJob = groupBy(
      (await db.select().from(payments)).map(({ data }) => data),
      ({ jobId }) => jobId,
    );
    const allJobs = await db.select().from(jobs).where(isNull(jobs.deletedAt)).orderBy(asc(jobs.createdAt));
    return {
      profile: await selectProfile(db),
      described: allJobs.map((job) =>
        describeJob(
          job,
          photosByJob.get(job.id) ?? [],
          reportsByJob.get(job.id) ?? [],
          paymentsByJob.get(job.id) ?? [],
        ),
      ),
    };
  });
}

/** Shares a ZIP of every job, photo and report. Gives the names of files that were missing from the device. */
export function exportEverything(store: Store, options?: ShareOptions): Promise<string[]> {
  return withoutStamping(async () => {
    await addMissingFingerprints(store);
    const { profile, described } = await gather(store);
    const logo =
      profile.logoUri === null ? [] : [{ name: `logo-${nameOf(profile.logoUri)}`, path: profile.logoUri }];
    const wanted = [...logo, ...described.flatMap(({ entries }) => entries)];
    const exists = await Promise.all(wanted.map(({ path }) => store.files.exists(path)));
    const present = wanted.filter((_, at) => exists[at]);
    const missingFiles = wanted.filter((_, at) => !exists[at]).map(({ name }) => name);

    const data = {
      format: EXPORT_FORMAT,
      exportedAt: store.now(),
      businessProfile: { ...profile, logo: logo[0]?.name ?? null },
      jobs: described.map(({ record }) => record),
      missingFiles,
    };
    const entries = [{ name: 'data.json', text: JSON.stringify(data, readable, 2) }, ...present];
    await shareArchive(
      store,
      entries,
      { subject: 'Job Documentation', date: store.now(), suffix: 'export' },
      options,
    );
    return missingFiles;
  });
}
