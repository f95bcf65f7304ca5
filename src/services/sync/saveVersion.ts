import type { DeviceContent } from '@/core/sync/merge';
import { jobIdOf, keyOf } from '@/core/wire/sync';
import type { Version } from '@/src/types/rows';
import type { Sql } from '../database/database';
import { versions } from '../database/syncSchema';
import type { Store } from '../store/store';
import { readLocalRecords, type Key } from './localRecords';

export async function saveVersion(
  db: Sql,
  { now, newId }: Store,
  content: DeviceContent,
  reason: Version['reason'],
  jobId = jobIdOf(content),
): Promise<void> {
  await db
    .insert(versions)
    .values({ id: newId(), recordId: content.id, jobId, reason, content, keptAt: now() });
}

/**
 * Before a form's save: another device's text may have arrived under the fields that the user was typing over.
 * If so, that version is kept.
 */
export async function saveVersionIfChanged(
  db: Sql,
  store: Store,
  key: Key,
  previousValues: object,
): Promise<void> {
  const fields = Object.entries(previousValues);
  if (fields.length === 0) return;
  const content = (await readLocalRecords(db, [key])).get(keyOf(key));
  const stored: Record<string, unknown> = content?.data ?? {};
  if (content && fields.some(([name, seen]) => name in stored && stored[name] !== seen))
    await saveVersion(db, store, content, 'replaced');
}
