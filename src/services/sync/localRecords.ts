import { inArray, sql } from 'drizzle-orm';

import type { DeviceContent } from '@/core/sync/merge';
import { photoKey, reportKey } from '@/core/wire/media';
import { DATA_SCHEMAS, keyOf, type DataOf, type DeviceKind } from '@/core/wire/sync';
import { replacing } from '../database/changes';
import type { Sql } from '../database/database';
import { jobs, photos, profiles, reports } from '../database/schema';
import { searchTextOf } from '../jobs/searchText';
import { logoPath, nameOf, photoPath, reportPath } from '../store/paths';

// Between this device's rows and the records that all devices share.

export type Key = Pick<DeviceContent, 'kind' | 'id'>;

const TABLES = { profile: profiles, job: jobs, photo: photos, report: reports };

const idsOf = (keys: Key[], kind: DeviceKind) => keys.filter((key) => key.kind === kind).map(({ id }) => id);

/** The local rows for `keys`, by `keyOf`. Only the shared fields are taken; the server checks their values. */
export async function readLocalRecords(db: Sql, keys: Key[]): Promise<Map<string, DeviceContent>> {
  const contents = new Map<string, DeviceContent>();
  for (const kind of new Set(keys.map((key) => key.kind))) {
    const table = TABLES[kind];
    for (const row of await db
      .select()
      .from(table)
      .where(inArray(table.id, idsOf(keys, kind)))) {
      const fields: Record<string, unknown> =
        'logoUri' in row ? { ...row, logoName: row.logoUri && nameOf(String(row.logoUri)) } : row;
      const data = Object.fromEntries(
        Object.keys(DATA_SCHEMAS[kind].shape).map((name) => [name, fields[name]]),
      );
      const deleted = 'deletedAt' in row && row.deletedAt !== null;
      contents.set(keyOf({ kind, id: row.id }), {
        kind,
        id: row.id,
        updatedAt: row.updatedAt,
        deleted,
        data,
      } as DeviceContent);
    }
  }
  return contents;
}

function live<K extends DeviceKind>(contents: DeviceContent[], kind: K) {
  return contents
    .filter((content) => content.kind === kind && !content.deleted && content.data)
    .map(({ id, updatedAt, data }) => ({ ...(data as DataOf<K>), id, updatedAt }));
}

/** Puts records in the place of the local rows. A deleted one only hides its row, if there is one. */
export async function writeLocalRecords(db: Sql, contents: DeviceContent[], now: number): Promise<void> {
  const profileRows = live(contents, 'profile').map(({ logoName, ...row }) => ({
    ...row,
    logoUri: logoName && logoPath(logoName),
  }));
  const jobRows = live(contents, 'job').map((row) => ({
    ...row,
    searchText: searchTextOf(row),
    deletedAt: null,
  }));
  const photoRows = live(contents, 'photo').map((row) => ({
    ...row,
    state: 'ready' as const,
    localUri: photoPath(row.id, 'stamped'),
    remoteKey: photoKey(row.id, 'stamped'),
    deletedAt: null,
  }));
  const reportRows = live(contents, 'report').map((row) => ({
    ...row,
    pdfUri: reportPath(row.id),
    remoteKey: reportKey(row.id),
    photoIds: row.snapshot.photos.map(({ id }) => id),
    profileSnapshot: row.snapshot.profile,
    deletedAt: null,
  }));

  if (profileRows[0])
    await db
      .insert(profiles)
      .values(profileRows)
      .onConflictDoUpdate({ target: profiles.id, set: replacing(profileRows[0]) });
  if (jobRows[0]) {
    const amountDraft = sql`iif(excluded.amountDue is null, amountDraft, null)`;
    await db
      .insert(jobs)
      .values(jobRows)
      .onConflictDoUpdate({ target: jobs.id, set: { ...replacing(jobRows[0]), amountDraft } });
  }
  // A photo can arrive before its job does, so a hidden row stands in for the job until then.
  const standIns = [...new Set([...photoRows, ...reportRows].map(({ jobId }) => jobId))].map((id) => ({
    id,
    currency: '',
    createdAt: now,
    updatedAt: now,
    deletedAt: now,
  }));
  if (standIns[0]) await db.insert(jobs).values(standIns).onConflictDoNothing();
  if (photoRows[0])
    await db
      .insert(photos)
      .values(photoRows)
      .onConflictDoUpdate({ target: photos.id, set: replacing(photoRows[0]) });
  if (reportRows[0])
    await db
      .insert(reports)
      .values(reportRows)
      .onConflictDoUpdate({ target: reports.id, set: replacing(reportRows[0]) });

  const deleted = contents.filter((content) => content.deleted);
  for (const kind of ['job', 'photo', 'report'] as const) {
    const table = TABLES[kind];
    const ids = idsOf(deleted, kind);
    if (ids.length > 0)
      await db
        .update(table)
        .set({ deletedAt: sql`coalesce(deletedAt, ${now})` })
        .where(inArray(table.id, ids));
  }
}
