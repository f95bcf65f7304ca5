import isEqual from 'fast-deep-equal';

import { mergeChange } from '@/core/sync/merge';
import { mediaOf } from '@/core/wire/media';
import { changeSchema, jobIdOf, type Change, type PushResult } from '@/core/wire/sync';
import { requirePro } from '../accounts/accounts';
import type { Caller } from '../auth/sessions';
import type { Backend } from '../backend';
import { describeIssue } from '../http/httpError';
import { missingMedia } from '../media/media';
import { addUploads } from '../media/uploads';
import { closeCheckouts } from '../payments/closeCheckouts';
import { revokeLinksOfJob } from '../portal/links';
import { toWire, withAccountRecords, type AccountRecords } from './accountRecords';

interface Push {
  accountRecords: AccountRecords;
  writer: string;
  now: number;
  missing: Set<string>;
}

function check({ accountRecords }: Push, change: Change): PushResult | null {
  const jobId = jobIdOf(change);
  // The database folds the case of an id, so another spelling would overwrite a record without a merge.
  if (/[A-F]/.test(change.id + (jobId ?? ''))) return { outcome: 'invalid', message: 'Ids are lower case.' };
  const stored = accountRecords.get(change.kind, change.id);
  if (change.kind !== 'job' && jobId !== null && !stored && !accountRecords.get('job', jobId)?.data) {
    return { outcome: 'invalid', message: 'Its job is not on the server.' };
  }
  return null;
}

async function apply({ accountRecords, writer, now, missing }: Push, change: Change): Promise<PushResult> {
  const stored = accountRecords.get(change.kind, change.id);
  const { outcome, content, replaces } = mergeChange(change, stored, writer, now);
  const key = replaces && mediaOf(content).find((each) => missing.has(each));
  if (key) return { outcome: 'needsMedia', message: `Upload ${key} first.` };
  if (stored && !replaces && isEqual(content.data, stored.data)) return { outcome, record: toWire(stored) };

  const record = accountRecords.put(content, replaces ? { replaces, writer, edit: change.edit } : undefined);
  if (stored?.kind === 'job' && stored.deleted !== record.deleted) {
    if (record.deleted) await revokeLinksOfJob(accountRecords, record.id, now);
    // A device may have purged what belongs to a job that now comes back.
    else
      for (const own of await accountRecords.loadJob(record.id))
        if (own.kind !== 'job') accountRecords.put(own);
  }
  return { outcome, record: toWire(record) };
}

/** Applies a device's changes in one transaction, and gives a result for each. */
export async function pushChanges(
  backend: Backend,
  { account, sessionId }: Caller,
  inputs: unknown[],
): Promise<PushResult[]> {
  const checked = inputs.map((input) => changeSchema.safeParse(input));
  const changes = checked.flatMap(({ data }) => data ?? []);
  // Deleting still works after a lapse.
  if (changes.some(({ deleted }) => !deleted)) requirePro(account, backend.now());

  const results = await withAccountRecords(backend, account.id, async (accountRecords) => {
    await accountRecords.load(changes.flatMap((change) => [change.id, jobIdOf(change) ?? change.id]));
    const missing = new Set(await missingMedia(accountRecords.tx, account.id, changes.flatMap(mediaOf)));
    const push = { accountRecords, missing, writer: sessionId, now: backend.now() };
    const outcomes: PushResult[] = [];
    for (const { data: change, error } of checked) {
      outcomes.push(
        change
          ? (check(push, change) ?? (await apply(push, change)))
          : { outcome: 'invalid', message: describeIssue(error) },
      );
    }
    return outcomes;
  });
  await addUploads(
    backend.db,
    account.id,
    results.flatMap((result) => ('record' in result ? result.record : [])),
  );
  if (account.payoutAccountId !== null) await closeCheckouts(backend, account.id, 'outdated');
  return results;
}
