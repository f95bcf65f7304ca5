import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { MAX_PHOTO_EDGE } from '@/core/limits';
import { importFacts, type DateFormat } from '@/core/stamp/facts';
import { MAX_IMPORTS_AT_ONCE } from '@/src/config/limits';
import { readAhead } from '@/src/utils/async';
import { logAndDescribe, UserError } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import { pluralize } from '@/src/utils/pluralize';
import { loadPreferences } from '../settings/preferences';
import type { Store } from '../store/store';
import { isCameraFormat } from './bitmaps';
import { whileImporting, type ImportOutcome } from './interruptedImports';
import { makeOriginal } from './original';
import { pendingImport, type JobPhase } from './pendingImport';
import { pickerError, pickFiles, withPickedFile, type PickedFile } from './picker';
import { savePhoto, JOB_IS_FULL, countFreePhotoSlots } from './savePhoto';

type Picked = PickedFile & { photoId: string; name: string };

/** One file can be read while another is decoded and a third is encoded. */
const READ_AT_ONCE = 3;

const setPending = ({ database }: Store, jobPhase: JobPhase | null) =>
  database.write((db) => pendingImport.set(db, jobPhase));

/** A file that may have transparency is left as it is, since only the stamp queue can draw it over white. */
const readImport = ({ files }: Store, file: PickedFile, dateFormat: DateFormat) =>
  withPickedFile(files, file, MAX_PHOTO_EDGE, async (metadata, picture) => {
    const facts = importFacts(metadata.time, metadata.place, dateFormat);
    return {
      facts,
      source: isCameraFormat(metadata.format) ? await makeOriginal(picture, facts, metadata) : file.uri,
    };
  });

async function saveEach(
  store: Store,
  jobPhase: JobPhase,
  picked: Picked[],
  onProgress?: (fraction: number) => void,
): Promise<ImportOutcome> {
  const { dateFormat } = await loadPreferences(store);
  const room = await store.database.read((db) => countFreePhotoSlots(db, jobPhase.jobId));
  const outcome: ImportOutcome = { added: 0, skipped: [] };
  let overLimit = 0;
  const read = readAhead(picked, (file) => readImport(store, file, dateFormat));

  for (const [index, file] of picked.entries()) {
    onProgress?.(index / picked.length);
    try {
      // Not every picker keeps to the limit that it was given.
      const slots = Math.min(room, MAX_IMPORTS_AT_ONCE) - outcome.added;
      if (slots === 0) {
        overLimit += 1;
        continue;
      }
      const { facts, source } = await read(index, Math.min(slots, READ_AT_ONCE));
      await savePhoto(store, { ...jobPhase, id: file.photoId }, facts, Promise.resolve(source));
      outcome.added += 1;
    } catch (error) {
      outcome.skipped.push(`${file.name}: ${logAndDescribe('Importing a photo', error)}`);
    } finally {
      store.files.discardTemporary(file.uri);
    }
  }

  if (overLimit > 0) {
    const limit =
      room <= MAX_IMPORTS_AT_ONCE ? JOB_IS_FULL : `Up to ${MAX_IMPORTS_AT_ONCE} can be imported at a time.`;
    outcome.skipped.push(`${pluralize(overLimit, 'photo')} skipped. ${limit}`);
  }
  return outcome;
}

function importFiles(
  store: Store,
  jobPhase: JobPhase,
  chosen: PickedFile[],
  onProgress?: (fraction: number) => void,
): Promise<ImportOutcome> {
  const picked = chosen.map((file, index) => ({
    ...file,
    photoId: store.newId(),
    name: file.fileName ?? `Photo ${index + 1}`,
  }));
  const files = picked.map(({ photoId, name }) => ({ photoId, name }));
  return whileImporting(store, { ...jobPhase, files }, () => saveEach(store, jobPhase, picked, onProgress));
}

/** Lets the user choose photos, and queues each for stamping with the time and place in its own file. */
export async function importFromLibrary(
  store: Store,
  jobPhase: JobPhase,
  onProgress?: (fraction: number) => void,
): Promise<ImportOutcome> {
  const room = await store.database.read((db) => countFreePhotoSlots(db, jobPhase.jobId));
  if (room === 0) throw new UserError(JOB_IS_FULL);
  await setPending(store, jobPhase);
  try {
    return await importFiles(
      store,
      jobPhase,
      await pickFiles(Math.min(room, MAX_IMPORTS_AT_ONCE)),
      onProgress,
    );
  } finally {
    // If this cannot be written, the next launch clears it.
    await setPending(store, null).catch(logAs('Ending an import'));
  }
}

/** At launch: takes the selection of a picker that outlived the app. Null if there was none. */
export async function resumeImport(store: Store): Promise<ImportOutcome | null> {
  const jobPhase = await store.database.read(pendingImport.get);
  if (!jobPhase) return null;
  try {
    const result = Platform.OS === 'android' ? await getPendingResultAsync() : null;
    if (result && 'message' in result) throw pickerError(result.message);
    return result?.assets ? await importFiles(store, jobPhase, result.assets) : null;
  } finally {
    await setPending(store, null);
  }
}
