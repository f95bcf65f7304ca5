import { and, asc, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { MAX_PUSH_BYTES, PULL_PAGE_RECORDS } from '../../../core/limits';
import { pullQuerySchema, pushRequestSchema, type PullResponse } from '../../../core/wire/sync';
import { describeAccount } from '../accounts/accounts';
import type { Backend } from '../backend';
import { records } from '../database/schema';
import { parsed } from '../http/refusal';
import { toEntry, toWire } from './ledger';
import { pushChanges } from './push';

const CURSOR_RADIX = 36;

export function syncRoutes(api: FastifyInstance, backend: Backend): void {
  api.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async ({ caller, body }) => ({
    results: await pushChanges(backend, caller, parsed(pushRequestSchema, body).changes),
  }));

  api.get('/sync/pull', async ({ caller: { account }, query }): Promise<PullResponse> => {
    const { since } = parsed(pullQuerySchema, query);
    const rows = await backend.db
      .select()
      .from(records)
      .where(
        and(eq(records.accountId, account.id), gt(records.revision, parseInt(since || '0', CURSOR_RADIX))),
      )
      .orderBy(asc(records.revision))
      .limit(PULL_PAGE_RECORDS);
    return {
      records: rows.map(toEntry).map(toWire),
      cursor: rows.at(-1)?.revision.toString(CURSOR_RADIX) ?? since,
      more: rows.length === PULL_PAGE_RECORDS,
      serverTime: backend.now(),
      account: describeAccount(backend, account),
    };
  });
}
