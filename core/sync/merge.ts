import { laterStatus } from '../jobs';
import type { Change, Content, DataOf, DeviceKind } from '../wire/sync';

/** Two changes made this close together are for the user to choose between. */
const CONFLICT_WINDOW_MS = 5000;

export type DeviceContent = Content<DeviceKind>;

/** What the server holds for a record. */
export type Held = DeviceContent & {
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

/** Equal for two records that the user would call the same. Both must come from `DATA_SCHEMAS`. */
export function fingerprint({ deleted, data }: Pick<Content, 'deleted' | 'data'>): string {
  return deleted ? 'deleted' : JSON.stringify({ ...data, status: undefined });
}

const isBlankProfile = ({ kind, data }: DeviceContent) =>
  kind === 'profile' && Object.values(data ?? {}).every((value) => value === null || value.trim() === '');

/** Status only rises, only a payment makes it paid, and a paid job's amount is locked. */
function guardJob(pushed: DataOf<'job'>, held: DataOf<'job'> | null): DataOf<'job'> {
  const status = laterStatus(held?.status ?? 'draft', pushed.status === 'paid' ? 'draft' : pushed.status);
  return held?.status === 'paid'
    ? { ...pushed, amountDue: held.amountDue, currency: held.currency, status }
    : { ...pushed, status };
}

/** The change with what a device may not decide put right, and the held record with the change's status. */
function reconcile(change: Change, held: Held | null): [proposed: DeviceContent, kept: DeviceContent | null] {
  if (change.kind === 'job' && change.data) {
    const heldJob = held?.kind === 'job' ? held : null;
    const data = guardJob(change.data, heldJob?.data ?? null);
    return [
      { ...change, data },
      heldJob?.data ? { ...heldJob, data: { ...heldJob.data, status: data.status } } : held,
    ];
  }
  if (change.kind === 'photo' && change.data && held?.kind === 'photo' && held.data) {
    // A stamp never changes, so only these can.
    const { caption, phase, order } = change.data;
    return [{ ...change, data: { ...held.data, caption, phase, order } }, held];
  }
  // A report never changes, and a deleted record keeps its data until the purge.
  return [
    held && (change.kind === 'report' || change.deleted) ? { ...held, deleted: change.deleted } : change,
    held,
  ];
}

/** Decides what a pushed change does to a record. `writer` tells one signed-in device from another. */
export function mergeChange(change: Change, held: Held | null, writer: string, now: number): Merged {
  const [proposed, kept] = reconcile(change, held);
  const pushedAt = Math.min(change.updatedAt, now);
  if (!held || !kept)
    return { outcome: 'accepted', content: { ...proposed, updatedAt: pushedAt }, replaces: 'seen' };

  const keep = (outcome: Merged['outcome']): Merged => ({ outcome, content: kept, replaces: null });
  const take = (replaces: Merged['replaces']): Merged => ({
    outcome: 'accepted',
    content: { ...proposed, updatedAt: Math.max(pushedAt, held.updatedAt + 1) },
    replaces,
  });

  if (change.statusOnly || fingerprint(proposed) === fingerprint(held)) return keep('accepted');
  if (held.data === null) return keep('gone');
  if (change.kind === 'report') return held.deleted ? keep('superseded') : take('seen');
  if (isBlankProfile(proposed)) return keep('superseded');
  // A device whose reply was lost is behind only its own change.
  if (writer === held.writer) return change.edit > held.edit ? take('seen') : keep('accepted');
  if (change.baseVersion === held.version || isBlankProfile(held)) return take('seen');

  const lead = pushedAt - held.updatedAt;
  if (Math.abs(lead) <= CONFLICT_WINDOW_MS) return keep('conflict');
  return lead > 0 ? take('unseen') : keep('superseded');
}
