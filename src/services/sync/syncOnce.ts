import { loadSession, type SyncSession } from '../account/session';
import { sendPublishes, sendRevocations } from '../portal/sendQueued';
import { addProfileToAccount } from './addToAccount';
import { backfillFields, findMissedFields } from './backfill';
import { downloadFiles, listDownloads } from './downloads';
import type { Key } from './localRecords';
import { listOutbox } from './outbox';
import { pullAll } from './pull';
import { pushRecords, pushWithFiles } from './push';

/** After this long, transfers make way for a new round, so that text never waits long behind photos. */
const TRANSFER_TIME_LIMIT_MS = 10_000;

/** Gives whether any are left. */
async function transferWithinTimeLimit(keys: Key[], transfer: (key: Key) => Promise<void>): Promise<boolean> {
  const until = performance.now() + TRANSFER_TIME_LIMIT_MS;
  for (const key of keys) {
    if (performance.now() > until) return true;
    await transfer(key);
  }
  return false;
}

/** One round of sync. It may be cut off anywhere and run again. Gives whether another should follow at once. */
export async function syncOnce(sync: SyncSession): Promise<boolean> {
  const { store, accountId } = sync;
  await sendRevocations(sync);
  // Before the pull, so that a profile on the server meets this one as an equal and does not just replace it.
  if ((await loadSession(store))?.account.plan === 'pro') await addProfileToAccount(store, accountId);
  const missedFields = await findMissedFields(sync);
  const { isPro, clockSkewMs } = await pullAll(sync);
  await backfillFields(sync, missedFields);
  // The pull queues some if it finds that the server was restored.
  await sendRevocations(sync);

  // After a lapse, only deletions go out.
  const outbox = (await listOutbox(sync)).filter(({ deleted }) => isPro || deleted);
  const needingFiles = await pushRecords(
    sync,
    outbox.filter(({ needsUpload }) => !needsUpload),
    clockSkewMs,
  );
  const uploads = [...needingFiles, ...outbox.filter(({ needsUpload }) => needsUpload)];
  const uploadsLeft = await transferWithinTimeLimit(uploads, (key) => pushWithFiles(sync, key, clockSkewMs));
  const published = isPro && (await sendPublishes(sync));
  const downloadsLeft = await transferWithinTimeLimit(await listDownloads(sync), (key) =>
    downloadFiles(sync, key),
  );
  return uploadsLeft || downloadsLeft || published;
}
