import { eq, sql } from 'drizzle-orm';

import type { Sql } from '../database/database';
import { links, publishes, revocations } from '../database/syncSchema';
import type { Store } from '../store/store';

/** Drops a queued publish, and queues the revocation of the job's link. */
export function queueRevocation({ database }: Store, jobId: string): Promise<void> {
  return database.write(async (db) => {
    await db.delete(publishes).where(eq(publishes.jobId, jobId));
    await revokeLinksOf(db, jobId);
  });
}

/** True while a revocation of one of the job's links has yet to reach the server. */
export async function isRevoking(db: Sql, jobId: string): Promise<boolean> {
  const queued = await db
    .select({ id: links.id })
    .from(revocations)
    .innerJoin(links, eq(links.id, revocations.linkId))
    .where(eq(links.jobId, jobId));
  return queued.length > 0;
}

export async function revokeLinksOf(db: Sql, jobId: string): Promise<void> {
  await db.run(sql`
    insert or ignore into revocations
    select links.id, accountId from links join syncRecords on syncRecords.id = links.jobId and kind = 'job'
    where links.jobId = ${jobId} and not data ->> '$.revoked'`);
}
