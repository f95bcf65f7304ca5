import isEqual from 'fast-deep-equal';

import { defaultsOf, pickFields } from '../fields';
import { laterStatus } from '../jobs';
import { isBlankProfile, photoEditsSchema } from '../records';
import { DATA_SCHEMAS, type Change, type Content, type DeviceKind, type SentData } from '../wire/sync';

/** Two changes made this close together are for the user to choose between. */
const CONFLICT_WINDOW_MS = 5000;

export type DeviceContent = Content<DeviceKind>;

/** What the server holds for a record. */
export type StoredContent = DeviceContent & {
  version: number;
  /** Who made this version, and with which of their edits. */
  writer: string | null;
  edit: number;
};

export interface Merged {
  outcome: 'accepted' | 'superseded' | 'conflict' | 'gone';
  /** What the server holds afterwards. */
  content: DeviceContent;
  /** `unseen` if the new version replaces one that its device did not know of. Null if there is no new version. */
  replaces: 'seen' | 'unseen' | null;
}

/** The record with each missing field set to its default. */
export const withDefaults = <T extends Content>(record: T): T => ({
  ...record,
  data: record.data && { ...defaultsOf(DATA_SCHEMAS[record.kind]), ...record.data },
});

/** Whether the user would call two versions of a record the same. A job's status and a photo's fingerprint do not count. */
export function hasSameContent(a: Content, b: Content): boolean {
  if (a.deleted || b.deleted) return a.deleted === b.deleted;
  const entered = (record: Content) => ({ ...withDefaults(record).data, status: null, fingerprint: null });
  return isEqual(entered(a), entered(b));
}

const holdsBlankProfile = ({ kind, data }: DeviceContent) => kind === 'profile' && isBlankProfile(data ?? {});

/** A client that does not know a field leaves it out, and must not erase it. */
const keepMissingFields = (change: Change, stored: StoredContent | null): Change =>
  change.data && stored?.data ? ({ ...change, data: { ...stored.data, ...change.data } } as Change) : change;

/** Status only rises, only a payment makes it paid, and a paid job's amount is locked. */
function guardJob(pushed: SentData<'job'>, stored: SentData<'job'> | null): SentData<'job'> {
  const status = laterStatus(stored?.status ?? 'draft', pushed.status === 'paid' ? 'draft' : pushed.status);
  return stored?.status === 'paid'
    ? { ...pushed, amountDue: stored.amountDue, currency: stored.currency, status }
    : { ...pushed, status };
}

/** The change with what a device may not decide put right, and the held record with the change's status. */
function reconcile(
  change: Change,
  stored: StoredContent | null,
): [proposed: DeviceContent, kept: DeviceContent | null] {
  if (change.kind === 'job' && change.data) {
    const storedJob = stored?.kind === 'job' ? stored : null;
    const data = guardJob(change.data, storedJob?.data ?? null);
    return [
      { ...change, data },
      storedJob?.data ? { ...storedJob, data: { ...storedJob.data, status: data.status } } : stored,
    ];
  }
  if (change.kind === 'photo' && change.data && stored?.kind === 'photo' && stored.data) {
    // A stamp never changes.
    return [{ ...change, data: { ...stored.data, ...pickFields(photoEditsSchema, change.data) } }, stored];
  }
  // A report never changes, and a deleted record keeps its data until the purge.
  return [
    stored && (change.kind === 'report' || change.deleted) ? { ...stored, deleted: change.deleted } : change,
    stored,
  ];
}

/** Decides what a pushed change does to a record. `writer` tells one signed-in device from another. */
export function mergeChange(
  change: Change,
  stored: StoredContent | null,
  writer: string,
  now: number,
): Merged {
  const [proposed, kept] = reconcile(keepMissingFields(change, stored), stored);
  const pushedAt = Math.min(change.updatedAt, now);
  if (!stored || !kept)
    return { outcome: 'accepted', content: { ...proposed, updatedAt: pushedAt }, replaces: 'seen' };

  const keep = (outcome: Merged['outcome']): Merged => ({ outcome, content: kept, replaces: null });
  const take = (replaces: Merged['replaces']): Merged => ({
    outcome: 'accepted',
    content: { ...proposed, updatedAt: Math.max(pushedAt, stored.updatedAt + 1) },
    replaces,
  });

  if (change.statusOnly || hasSameContent(proposed, stored)) return keep('accepted');
  if (stored.data === null) return keep('gone');
  if (change.kind === 'report') return stored.deleted ? keep('superseded') : take('seen');
  if (holdsBlankProfile(change)) return keep('superseded');
  // A device whose reply was lost is behind only its own change.
  if (writer === stored.writer) return change.edit > stored.edit ? take('seen') : keep('accepted');
  if (change.baseVersion === stored.version || holdsBlankProfile(stored)) return take('seen');

  const lead = pushedAt - stored.updatedAt;
  if (Math.abs(lead) <= CONFLICT_WINDOW_MS) return keep('conflict');
  return lead > 0 ? take('unseen') : keep('superseded');
}
