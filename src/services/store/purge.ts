import { and, eq, inArray, lt, not, or, sql } from 'drizzle-orm';

import { DELETED_RETENTION_MS } from '@/core/limits';
import { jobs, photos, reports } from '../database/schema';
import { selectShownReportIds } from '../portal/portal';
import { selectProfile } from '../settings/profile';
import { allPhotoPaths, FOLDERS, nameOf } from './paths';
import type { Store } from './store';

// Only files that a row shows to be unused are removed. A photo that no row names is left alone.

/**
 * Removes what was deleted 30 days ago, and superseded reports, unless a link or a queued publish shows it.
 * Files go first, so that an interrupted purge resumes.
 */
export async function purge({ database, files, now }: Store): Promise<void> {
  const cutoff = now() - DELETED_RETENTION_MS;
  const due = await database.read(async (db) => {
    const oldJobs = db.select({ id: jobs.id }).from(jobs).where(lt(jobs.deletedAt, cutoff));
    const jobsWithDeletions = sql`(select jobId from reports where deletedAt is not null union select jobId from photos where deletedAt < ${cutoff})`;
    const shownIds = await selectShownReportIds(db, jobsWithDeletions, now());
    const shown = sql`(select value from json_each(${JSON.stringify(shownIds)}))`;
    const isShownPhoto = sql`photos.id in (select value from reports, json_each(reports.photoIds) where reports.id in ${shown})`;
    const isSuperseded = sql`reports.deletedAt is not null and reports.id not in ${shown}`;
    return {
      jobs: await oldJobs,
      photos: await db
        .select({ id: photos.id })
        .from(photos)
        .where(or(and(lt(photos.deletedAt, cutoff), not(isShownPhoto)), inArray(photos.jobId, oldJobs))),
      reports: await db
        .select({ id: reports.id, pdfUri: reports.pdfUri })
        .from(reports)
        .where(or(isSuperseded, inArray(reports.jobId, oldJobs))),
    };
  });

  for (const { id, pdfUri } of due.reports) {
    await files.remove(pdfUri);
    await database.write((db) => db.delete(reports).where(eq(reports.id, id)));
  }
  for (const { id } of due.photos) {
    for (const path of allPhotoPaths(id)) await files.remove(path);
    await database.write((db) => db.delete(photos).where(eq(photos.id, id)));
  }
  for (const { id } of due.jobs) await database.write((db) => db.delete(jobs).where(eq(jobs.id, id)));
}

async function unusedIncoming({ database, files }: Store): Promise<string[]> {
  const unused: string[] = [];
  for (const path of await files.list(FOLDERS.incoming)) {
    const isReady = and(eq(photos.id, nameOf(path).replace('.jpg', '')), eq(photos.state, 'ready'));
    const rows = await database.read((db) => db.select({ id: photos.id }).from(photos).where(isReady));
    if (rows.length > 0) unused.push(path);
  }
  return unused;
}

async function unusedLogos({ database, files }: Store): Promise<string[]> {
  const stored = await files.list(FOLDERS.logos);
  if (stored.length === 0) return [];
  return database.read(async (db) => {
    const { logoUri } = await selectProfile(db);
    const former = stored.filter((path) => path !== logoUri);
    if (former.length === 0) return [];
    const named = await db.values<[string | null]>(
      sql`select profileSnapshot ->> 'logoName' from reports union select content ->> '$.data.logoName' from versions`,
    );
    return former.filter((path) => !named.some(([name]) => name === nameOf(path)));
  });
}

/** At launch, before anything writes files: removes those that an earlier run no longer needed. */
export async function removeUnusedFiles(store: Store): Promise<void> {
  await store.files.removeFolder(FOLDERS.scratch);
  await store.files.clearTemporary();
  for (const path of [...(await unusedIncoming(store)), ...(await unusedLogos(store))])
    await store.files.remove(path);
}
