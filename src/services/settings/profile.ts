import { getTableColumns } from 'drizzle-orm';

import { PROFILE_ID } from '@/core/wire/sync';
import type { BusinessProfile } from '@/src/types/rows';
import { hasChanges } from '@/src/utils/hasChanges';
import { touched } from '../database/changes';
import type { Sql } from '../database/database';
import { profiles } from '../database/schema';
import type { Store } from '../store/store';
import { saveVersionIfChanged } from '../sync/saveVersion';

export type ProfileChanges = Partial<Omit<BusinessProfile, 'id' | 'updatedAt'>>;

/** The row as it will be on the first edit. */
const BLANK_PROFILE = {
  ...Object.fromEntries(
    Object.entries(getTableColumns(profiles)).map(([name, column]) => [name, column.default ?? null]),
  ),
  id: PROFILE_ID,
  updatedAt: 0,
} as BusinessProfile;

export async function selectProfile(db: Sql): Promise<BusinessProfile> {
  const [profile] = await db.select().from(profiles);
  return profile ?? BLANK_PROFILE;
}

export const loadProfile = ({ database }: Store): Promise<BusinessProfile> => database.read(selectProfile);

export function saveBusinessProfile(
  store: Store,
  changes: ProfileChanges,
  previousValues: ProfileChanges = {},
): Promise<void> {
  const { database, now } = store;
  return database.write(async (db) => {
    if (!hasChanges(await selectProfile(db), changes)) return;
    await saveVersionIfChanged(db, store, { kind: 'profile', id: PROFILE_ID }, previousValues);
    await db
      .insert(profiles)
      .values({ id: PROFILE_ID, ...changes, updatedAt: now() })
      .onConflictDoUpdate({ target: profiles.id, set: { ...changes, ...touched(profiles, now()) } });
  });
}
