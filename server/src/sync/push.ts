import { mergeChange } from '@/core/sync/merge';
import { mediaOf } from '@/core/wire/media';
import { changeSchema, jobIdOf, type Change, type PushResult } from '@/core/wire/sync';
import { requirePro } from '../accounts/accounts';
import type { Caller } from '../auth/sessions';
import type { Backend } from '../backend';
import { describeIssue } from '../http/refusal';
import { missingMedia } from '../media/media';
import { closeCheckouts } from '../payments/closing';
import { revokeLinksOfJob } from '../portal/links';
import { toWire, withLedger, type Ledger } from './ledger';

interface Push {
  ledger: Ledger;
  writer: string;
  now: number;
  missing: Set<string>;
}

function check({ ledger }: Push, change: Change): PushResult | null {
  const jobId = jobIdOf(change);
  // The database folds the case of an id, so another spelling would overwrite a record without a merge.
  if (/[A-F]/.test(change.id + (jobId ?? ''))) return { outcome: 'invalid', message: 'Ids are lower case.' };
  const held = ledger.get(change.kind, change.id);
  if (change.kind !== 'job' && jobId !== null && !held && !ledger.get('job', jobId)?.data) {
    return { outcome: 'invalid', message: 'Its job is not on the server.' };
  }
  return null;
}

async function apply({ ledger, writer, now, missing }: Push, change: Change): Promise<PushResult> {
  const held = ledger.get(change.kind, change.id);
  const { outcome, content, replaces } = mergeChange(change, held, writer, now);
  const key = replaces && mediaOf(content).find((each) => missing.has(each));
  if (key) return { outcome: 'needsMedia', message: `Upload ${key} first.` };
  if (held && !replaces && JSON.stringify(content.data) === JSON.stringify(held.data))
    return { outcome, record: toWire(held) };

  const entry = ledger.put(content, replaces ? { replaces, writer, edit: change.edit } : undefined);
  if (held?.kind === 'job' && held.deleted !== entry.deleted) {
    if (entry.deleted) await revokeLinksOfJob(ledger, entry.id, now);
    // A device may have purged what belongs to a job that now comes back.
    else for (const own of await ledger.loadJob(entry.id)) if (own.kind !== 'job') ledger.put(own);
  }
  return { outcome, record: toWire(entry) };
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

  const results = await withLedger(backend, account.id, async (ledger) => {
    await ledger.load(changes.flatMap((change) => [change.id, jobIdOf(change) ?? change.id]));
    const missing = new Set(await missingMedia(ledger.tx, account.id, changes.flatMap(mediaOf)));
    const push = { ledger, missing, writer: sessionId, now: backend.now() };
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
  if (account.payoutAccountId !== null) await closeCheckouts(backend, account.id, 'outdated');
  return results;
}
