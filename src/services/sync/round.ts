import { loadSession, type Channel } from '../account/session';
import { sendPublishes, sendRevocations } from '../portal/sending';
import type { Key } from './contents';
import { downloadFiles, listDownloads } from './downloads';
import { enrolProfile } from './enrolling';
import { listOutbox } from './outbox';
import { pullAll } from './pull';
import { pushRecords, pushWithFiles } from './push';

/** After this long, transfers make way for a new round, so that text never waits long behind photos. */
const TRANSFER_TURN_MS = 10_000;

/** Gives whether any are left. */
async function takeTurn(keys: Key[], transfer: (key: Key) => Promise<void>): Promise<boolean> {
  const until = performance.now() + TRANSFER_TURN_MS;
  for (const key of keys) {
    if (performance.now() > until) return true;
    await transfer(key);
  }
  return false;
}

/** One round of sync. It may be cut off anywhere and run again. Gives whether another should follow at once. */
export async function syncOnce(channel: Channel): Promise<boolean> {
  const { store, accountId } = channel;
  await sendRevocations(channel);
  // Before the pull, so that a profile on the server meets this one as an equal and does not just replace it.
  if ((await loadSession(store))?.account.plan === 'pro') await enrolProfile(store, accountId);
  const { isPro, clockError } = await pullAll(channel);
  // The pull queues some if it finds that the server was restored.
  await sendRevocations(channel);

  // After a lapse, only deletions go out.
  const outbox = (await listOutbox(channel)).filter(({ deleted }) => isPro || deleted);
  const wanting = await pushRecords(
    channel,
    outbox.filter(({ needsUpload }) => !needsUpload),
    clockError,
  );
  const uploads = [...wanting, ...outbox.filter(({ needsUpload }) => needsUpload)];
  const uploadsLeft = await takeTurn(uploads, (key) => pushWithFiles(channel, key, clockError));
  const published = isPro && (await sendPublishes(channel));
  const downloadsLeft = await takeTurn(await listDownloads(channel), (key) => downloadFiles(channel, key));
  return uploadsLeft || downloadsLeft || published;
}
