import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { logAs } from '@/src/utils/log';
import { openDatabase } from '../database/database';
import { deviceFiles } from '../device/files';
import { addMissingFingerprints } from '../photos/fingerprints';
import { resumeImport } from '../photos/importPhotos';
import { takeInterruptedImports, type ImportOutcome } from '../photos/interruptedImports';
import { recoverPendingPhotos } from '../photos/savePhoto';
import { requeueFailedStamps } from '../photos/stampQueue';
import { finishErasing } from '../settings/erase';
import { purge, removeUnusedFiles } from './purge';
import type { Store } from './store';

const DATABASE_NAME = 'jobs.db';

/** Opens this device's data, and repairs what the last run left half done. */
export async function openStore(): Promise<Store> {
  await deviceFiles.lock();
  const database = await openDatabase(await openDatabaseAsync(DATABASE_NAME));
  const store = { database, files: deviceFiles, now: () => Date.now(), newId: randomUUID };
  // An unfinished erase would later take new photos with it, so its failure is not passed over.
  await finishErasing(store);
  // The others wait for the next launch if they fail: on a full disk the jobs must still open.
  for (const recover of [removeUnusedFiles, recoverPendingPhotos, requeueFailedStamps])
    await recover(store).catch(logAs('Repairing at launch'));
  return store;
}

/** The launch work that the first screen need not wait for. Gives the outcomes of the last run's imports. */
export async function finishLaunch(store: Store): Promise<ImportOutcome[]> {
  const interrupted = await takeInterruptedImports(store).catch(logAs('Looking for interrupted imports'));
  const resumed = await resumeImport(store);
  await purge(store).catch(logAs('Purging'));
  // This reads every old photo once, so the outcomes do not wait for it.
  addMissingFingerprints(store).catch(logAs('Adding fingerprints'));
  return [...(interrupted ?? []), ...(resumed ? [resumed] : [])];
}
