import type { DeviceContent } from '@/core/sync/merge';
import { jobIdOf, keyOf } from '@/core/wire/sync';
import type { Version } from '@/src/types/rows';
import type { Sql } from '../database/database';
import { versions } from '../database/syncSchema';
import type { Store } from '../store/store';
import { readContents, type Key } from './contents';

export async function keepVersion(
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
export async function keepIfUnseen(db: Sql, store: Store, key: Key, typedOver: object): Promise<void> {
  const fields = Object.entries(typedOver);
  if (fields.length === 0) return;
  const content = (await readContents(db, [key])).get(keyOf(key));
  const stored: Record<string, unknown> = content?.data ?? {};
  if (content && fields.some(([name, seen]) => name in stored && stored[name] !== seen))
    await keepVersion(db, store, content, 'replaced');
}
