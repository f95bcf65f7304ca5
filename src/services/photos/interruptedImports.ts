import { eq } from 'drizzle-orm';

import { PHASE_NAMES } from '@/core/jobs';
import { logAs } from '@/src/utils/log';
import { pluralize } from '@/src/utils/pluralize';
import { photos } from '../database/schema';
import { selectJob } from '../jobs/jobs';
import { defineSetting } from '../settings/settings';
import type { Store } from '../store/store';
import type { JobPhase } from './pendingImport';

export interface ImportOutcome {
  added: number;
  /** One sentence for each file that was left out, or for all that one cause left out. */
  skipped: string[];
}

/** The picked files, each with the id that its photo will have. */
interface Batch extends JobPhase {
  files: { photoId: string; name: string }[];
}

/** Both strips can be importing at once. */
const batchesUnderWay = defineSetting<Record<string, Batch | undefined>>('importsUnderWay');

/** Keeps a note of `batch` for as long as `work` runs, so that a launch can tell what the app's end cut short. */
export async function whileImporting<T>(store: Store, batch: Batch, work: () => Promise<T>): Promise<T> {
  const key = store.newId();
  const note = (value?: Batch) =>
    store.database.writeQuietly(async (db) =>
      batchesUnderWay.set(db, { ...(await batchesUnderWay.get(db)), [key]: value }),
    );
  await note(batch);
  try {
    return await work();
  } finally {
    await note().catch(logAs('Ending an import'));
  }
}

/** At launch, once: what became of the imports that were under way when the app ended. */
export function takeInterruptedImports({ database }: Store): Promise<ImportOutcome[]> {
  return database.writeQuietly(async (db) => {
    const outcomes: ImportOutcome[] = [];
    for (const batch of Object.values((await batchesUnderWay.get(db)) ?? {})) {
      if (!batch) continue;
      const saved = await db.select({ id: photos.id }).from(photos).where(eq(photos.jobId, batch.jobId));
      const missing = batch.files.filter(({ photoId }) => !saved.some(({ id }) => id === photoId));
      if (missing.length === 0) continue;
      const job = (await selectJob(db, batch.jobId))?.clientName.trim() || 'the job';
      const count = pluralize(missing.length, `${PHASE_NAMES[batch.phase]} photo`);
      const names = missing.map(({ name }) => name).join(', ');
      outcomes.push({
        added: batch.files.length - missing.length,
        skipped: [`${count} did not reach ${job}, because the app was closed. Import again: ${names}.`],
      });
    }
    await batchesUnderWay.set(db, null);
    return outcomes;
  });
}
