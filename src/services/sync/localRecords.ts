import { inArray, sql } from 'drizzle-orm';

import { pickFields } from '@/core/fields';
import type { DeviceContent } from '@/core/sync/merge';
import { photoKey, reportKey } from '@/core/wire/media';
import { DATA_SCHEMAS, keyOf, type SentData, type DeviceKind } from '@/core/wire/sync';
import { upsert } from '../database/changes';
import type { Sql } from '../database/database';
import { jobs, photos, profiles, reports } from '../database/schema';
import { searchTextOf } from '../jobs/searchText';
import { logoPath, photoPath, reportPath, withLogoName } from '../store/paths';

// Between this device's rows and the records that all devices share.

export type Key = Pick<DeviceContent, 'kind' | 'id'>;

export const RECORD_TABLES = { profile: profiles, job: jobs, photo: photos, report: reports };

const idsOf = (keys: Key[], kind: DeviceKind) => keys.filter((key) => key.kind === kind).map(({ id }) => id);

/** The local rows for `keys`, by `keyOf`. Only the shared fields are taken; the server checks their values. */
export async function readLocalRecords(db: Sql, keys: Key[]): Promise<Map<string, DeviceContent>> {
  const contents = new Map<string, DeviceContent>();
  for (const kind of new Set(keys.map((key) => key.kind))) {
    const table = RECORD_TABLES[kind];
    for (const row of await db
      .select()
      .from(table)
      .where(inArray(table.id, idsOf(keys, kind)))) {
      const data = pickFields(DATA_SCHEMAS[kind], 'logoUri' in row ? withLogoName(row) : row);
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

function rowsOf<K extends DeviceKind>(contents: DeviceContent[], kind: K) {
  return contents
    .filter((content) => content.kind === kind && !content.deleted && content.data)
    .map(({ id, updatedAt, data }) => ({ ...(data as SentData<K>), id, updatedAt }));
}

/** Puts records in the place of the local rows. A field that one lacks is left as it is, and a deleted one only hides its row. */
export async function writeLocalRecords(db: Sql, contents: DeviceContent[], now: number): Promise<void> {
  const profileRows = rowsOf(contents, 'profile').map(({ logoName, ...row }) => ({
    ...row,
    logoUri: logoName && logoPath(logoName),
  }));
  const jobRows = rowsOf(contents, 'job').map((row) => ({
    ...row,
    searchText: searchTextOf(row),
    deletedAt: null,
  }));
  const photoRows = rowsOf(contents, 'photo').map((row) => ({
    ...row,
    state: 'ready' as const,
    localUri: photoPath(row.id, 'stamped'),
    remoteKey: photoKey(row.id, 'stamped'),
    deletedAt: null,
  }));
  const reportRows = rowsOf(contents, 'report').map((row) => ({
    ...row,
    pdfUri: reportPath(row.id),
    remoteKey: reportKey(row.id),
    photoIds: row.snapshot.photos.map(({ id }) => id),
    profileSnapshot: row.snapshot.profile,
    deletedAt: null,
  }));

  await upsert(db, profiles, [profiles.id], profileRows);
  await upsert(db, jobs, [jobs.id], jobRows, {
    amountDraft: sql`iif(excluded.amountDue is null, amountDraft, null)`,
  });
  // A photo can arrive before its job does, so a hidden row stands in for the job until then.
  const standIns = [...new Set([...photoRows, ...reportRows].map(({ jobId }) => jobId))].map((id) => ({
    id,
    currency: '',
    createdAt: now,
    updatedAt: now,
    deletedAt: now,
  }));
  if (standIns[0]) await db.insert(jobs).values(standIns).onConflictDoNothing();
  await upsert(db, photos, [photos.id], photoRows, {
    fingerprint: sql`coalesce(excluded.fingerprint, fingerprint)`,
  });
  // A snapshot never changes, and an older server's copy lacks the fields that it does not know.
  await upsert(db, reports, [reports.id], reportRows, {
    snapshot: sql`snapshot`,
    profileSnapshot: sql`profileSnapshot`,
  });

  const deleted = contents.filter((content) => content.deleted);
  for (const kind of ['job', 'photo', 'report'] as const) {
    const table = RECORD_TABLES[kind];
    const ids = idsOf(deleted, kind);
    if (ids.length > 0)
      await db
        .update(table)
        .set({ deletedAt: sql`coalesce(deletedAt, ${now})` })
        .where(inArray(table.id, ids));
  }
}
