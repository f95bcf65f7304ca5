import { z } from 'zod';

import { asSent, type Sent } from '../fields';
import { MAX_PUSH_RECORDS } from '../limits';
import { instant, jobSchema, photoSchema, profileSnapshotSchema, reportSchema } from '../records';
import { accountSchema } from './account';
import { paymentSchema, portalLinkSchema } from './portal';
import { uploadSchema } from './upload';

/** In the order that they are pushed: a job goes before what belongs to it. */
export const DEVICE_KINDS = ['profile', 'job', 'photo', 'report'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];
/** Only the server writes these. */
export const SERVER_KINDS = ['link', 'payment'] as const;
export type Kind = DeviceKind | (typeof SERVER_KINDS)[number];

/** Each account has one profile, always under this id. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';

/** What each kind of record holds. Parsing drops everything else, local paths included. */
export const DATA_SCHEMAS = {
  profile: profileSnapshotSchema,
  job: jobSchema,
  photo: photoSchema,
  report: reportSchema,
  link: portalLinkSchema,
  payment: paymentSchema,
};
export type DataOf<K extends Kind> = z.infer<(typeof DATA_SCHEMAS)[K]>;

/** A field that is missing here is left as the receiver has it, or else reads as its default. */
export type SentData<K extends Kind> = Sent<(typeof DATA_SCHEMAS)[K]>;

/** `data` is null where only the fact of a deletion is known. */
export type Content<Kinds extends Kind = Kind> = {
  [K in Kinds]: { kind: K; id: string; updatedAt: number; deleted: boolean; data: SentData<K> | null };
}[Kinds];

function contentSchema<K extends Kind, Extra extends z.ZodRawShape>(kind: K, extra: Extra) {
  return z.object({
    kind: z.literal(kind),
    id: z.uuid(),
    updatedAt: instant,
    deleted: z.boolean(),
    data: z.nullable(asSent(DATA_SCHEMAS[kind])),
    ...extra,
  });
}

const deviceSchemas = <Extra extends z.ZodRawShape>(extra: Extra) =>
  [
    contentSchema('profile', extra),
    contentSchema('job', extra),
    contentSchema('photo', extra),
    contentSchema('report', extra),
  ] as const;

export const changeSchema = z
  .discriminatedUnion(
    'kind',
    deviceSchemas({
      /** The version that this change was made on. Null for a record that the server has not confirmed. */
      baseVersion: z.int().nullable(),
      /** Rises with each edit of the record on this device, so that a repeat is known for one. */
      edit: z.int().min(0),
      /** True if only a job's status was changed. */
      statusOnly: z.boolean().default(false),
    }),
  )
  .refine(({ deleted, data }) => deleted || data !== null, 'Only a deletion may come without data')
  .refine(
    ({ kind, id, deleted }) => kind !== 'profile' || (id === PROFILE_ID && !deleted),
    'There is one profile, and it cannot be deleted',
  );
export type Change = z.infer<typeof changeSchema>;

const history = {
  /** Rises with any change to the record. */
  revision: z.int(),
  /** The revision at which a device last changed its content. A new status makes no new version. */
  version: z.int(),
  /** Versions that were overwritten by a device that had not seen them. A device that holds one keeps it. */
  beaten: z.array(z.int()),
  /** Only a photo has one. */
  upload: uploadSchema.optional(),
};

export const syncedRecordSchema = z.discriminatedUnion('kind', [
  ...deviceSchemas(history),
  contentSchema('link', history),
  contentSchema('payment', history),
]);
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** Changes are checked one by one, so that an invalid one does not block the rest. */
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()).max(MAX_PUSH_RECORDS, `A push holds at most ${MAX_PUSH_RECORDS} records`),
});

const pushResultSchema = z.union([
  z.object({ outcome: z.enum(['accepted', 'superseded', 'conflict', 'gone']), record: syncedRecordSchema }),
  z.object({ outcome: z.enum(['invalid', 'needsMedia']), message: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** One result for each change, in order. */
export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^[0-9a-z]{0,10}$/, 'Not a cursor from this server')
    .default(''),
});

/** Revisions that the server never gave. A device that holds one got it before the server was restored from a backup. */
const gapSchema = z.object({ after: z.int(), upTo: z.int() });
export type Gap = z.infer<typeof gapSchema>;

export const pullResponseSchema = z.object({
  records: z.array(syncedRecordSchema),
  gaps: z.array(gapSchema),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: z.int(),
  account: accountSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const keyOf = ({ kind, id }: { kind: Kind; id: string }): string => `${kind}:${id}`;

/** The job that a record is or belongs to. */
export function jobIdOf({ kind, id, data }: Content): string | null {
  if (kind === 'job') return id;
  return data && 'jobId' in data ? data.jobId : null;
}
