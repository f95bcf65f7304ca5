import { and, eq, isNull, ne } from 'drizzle-orm';

import { portalMedia } from '@/core/wire/media';
import type { PortalLink } from '@/core/wire/portal';
import type { QueuedPublish } from '@/src/types/rows';
import { logError } from '@/src/utils/log';
import type { SyncSession } from '../account/session';
import { isPermanentError } from '../backend/http';
import { uploadMedia } from '../backend/media';
import { createLink, revokeLink } from '../backend/portal';
import type { Sql } from '../database/database';
import { reports } from '../database/schema';
import { publishes, revocations, syncRecords } from '../database/syncSchema';
import { mediaPath } from '../store/paths';
import { storeServerRecord } from '../sync/remoteRecords';
import { isRevoking, revokeLinksOf } from './revocations';

const storeLink = (db: Sql, link: PortalLink) =>
  storeServerRecord(db, { kind: 'link', id: link.id, data: link });

export async function sendRevocations({ store: { database }, http, accountId }: SyncSession): Promise<void> {
  const queued = await database.read((db) =>
    db.select().from(revocations).where(eq(revocations.accountId, accountId)),
  );
  for (const { linkId } of queued) {
    // A link that the server does not know is as dead as a revoked one.
    const link = await revokeLink(http, linkId).catch((error: unknown) =>
      isPermanentError(error) ? logError('Revoking a link', error) : Promise.reject(error),
    );
    await database.write(async (db) => {
      await storeServerRecord(db, { kind: 'link', id: linkId, data: link ?? null });
      await db.delete(revocations).where(eq(revocations.linkId, linkId));
    });
  }
}

/** A report can show files that sync never sent: those of a photo, report or logo that was replaced first. */
async function requestLink(
  { store: { database, files }, http }: SyncSession,
  { jobId, reportId, expiresInDays }: QueuedPublish,
): Promise<PortalLink> {
  const request = { jobId, reportId, expiresInDays };
  try {
    return await createLink(http, request);
  } catch (error) {
    const [report] = await database.read((db) => db.select().from(reports).where(eq(reports.id, reportId)));
    if (!report || !isPermanentError(error) || error.status !== 409) throw error;
    for (const key of portalMedia(reportId, report.snapshot))
      if (await files.exists(mediaPath(key))) await uploadMedia(http, files, key);
    return createLink(http, request);
  }
}

async function finishPublish(db: Sql, sent: QueuedPublish, link: PortalLink): Promise<void> {
  await storeLink(db, link);
  const [queued] = await db.select().from(publishes).where(eq(publishes.jobId, sent.jobId));
  // The user may have revoked it, or asked for another, while the request was out.
  if (!queued) await revokeLinksOf(db, sent.jobId);
  else if (
    queued.reportId === sent.reportId &&
    queued.expiresInDays === sent.expiresInDays &&
    !(await isRevoking(db, sent.jobId))
  )
    await db.delete(publishes).where(eq(publishes.jobId, sent.jobId));
}

/** Publishes each queued report whose job has nothing left to upload. Gives whether any was published. */
export async function sendPublishes(sync: SyncSession): Promise<boolean> {
  const { database } = sync.store;
  const queued = await database.read((db) =>
    db
      .select()
      .from(publishes)
      .where(and(eq(publishes.accountId, sync.accountId), isNull(publishes.failure))),
  );
  let published = false;
  for (const publish of queued) {
    const unsent = and(
      eq(syncRecords.jobId, publish.jobId),
      isNull(syncRecords.version),
      ne(syncRecords.state, 'conflict'),
    );
    const waiting = await database.read((db) => db.select().from(syncRecords).where(unsent));
    if (waiting.some(({ state }) => state === 'pending')) continue;
    // The new report must not go to the link that is about to be revoked.
    if (await database.read((db) => isRevoking(db, publish.jobId))) continue;
    try {
      const link = await requestLink(sync, publish);
      await database.write((db) => finishPublish(db, publish, link));
      published = true;
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      logError('Publishing a link', error);
      const failure = waiting[0]?.failure ?? error.message;
      await database.write((db) =>
        db.update(publishes).set({ failure }).where(eq(publishes.jobId, publish.jobId)),
      );
    }
  }
  return published;
}
