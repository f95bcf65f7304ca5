import { sql } from 'drizzle-orm';

import { jobs, profiles, settings } from '../database/schema';
import { links, payments, revocations, syncRecords, versions } from '../database/syncSchema';
import { withoutStamping } from '../photos/stampLock';
import { FOLDERS } from '../store/paths';
import type { Store } from '../store/store';
import { defineSetting } from './settings';

/** Set while files remain whose records are gone. */
const erasing = defineSetting<true>('erasing');

/** Also run at launch, in case the app was closed halfway. */
export async function finishErasing({ database, files }: Store): Promise<void> {
  if (!(await database.read(erasing.get))) return;
  for (const folder of Object.values(FOLDERS)) await files.removeFolder(folder);
  await files.clearTemporary({ shotsToo: true });
  await database.write((db) => erasing.set(db, null));
  // The write-ahead log still holds the erased pages.
  await database.read((db) => db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`));
}

/** Deletes everything on this device, at once and for good. No stamp is written afterwards. */
export function eraseDevice(store: Store): Promise<void> {
  return withoutStamping(async () => {
    await store.database.write(async (db) => {
      await db.run(sql`PRAGMA secure_delete = ON`);
      // Photos and reports go with their jobs.
      for (const table of [jobs, profiles, settings, syncRecords, versions, links, payments, revocations])
        await db.delete(table);
      await erasing.set(db, true);
    });
    await finishErasing(store);
  });
}
