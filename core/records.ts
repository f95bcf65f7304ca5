import { z } from 'zod';

import { isBlank, labelled, textField } from './fields';
import { JOB_STATUSES, PHASE_NAMES, PHASES } from './jobs';
import { MAX_AMOUNT, MAX_EMAIL_LENGTH, MAX_INSTANT, MAX_PHOTO_EDGE, MAX_PHOTOS_PER_JOB } from './limits';
import { formatMoney } from './money/format';
import { stampFactsSchema } from './stamp/facts';
import { UNITS } from './stamp/units';

// The records as they mean the same on every device. Paths and queue states belong to one device and are
// not here. Instants are epoch milliseconds, and text that was left blank is the empty string.
// A new field must end in `.default(…)`: see "Adding a synced field" in docs/architecture.md.

export const instant = z.int().min(0).max(MAX_INSTANT);
export const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
const caption = textField('Caption', 200);
const pixels = z.int().min(1).max(MAX_PHOTO_EDGE);

/** What the user enters for a job. */
export const jobDetailsSchema = z.object({
  clientName: textField('Client name', 120),
  address: textField('Job address', 300),
  clientPhone: textField('Phone', 40),
  clientEmail: textField('Email', MAX_EMAIL_LENGTH),
  notes: textField('Notes', 5000),
  amountDue: labelled('Amount due', z.int().min(0).max(MAX_AMOUNT).nullable(), (amount, { currency }) =>
    amount === null ? '' : formatMoney(amount, String(currency)),
  ),
  currency: labelled('Currency', z.string().regex(/^[A-Z]{3}$/)),
});
export type JobDetails = z.infer<typeof jobDetailsSchema>;

export const jobSchema = jobDetailsSchema.extend({
  status: z.enum(JOB_STATUSES),
  createdAt: instant,
  /** The captions of the job that this one repeats, in their order. */
  repeatedCaptions: z.array(caption).max(MAX_PHOTOS_PER_JOB).default([]),
});

/** Every job is given a currency, so that alone does not count. */
export const isBlankJob = (job: Partial<JobDetails>): boolean =>
  isBlank(jobDetailsSchema, { ...job, currency: null });

/** What the user types into the business profile. */
export const businessDetailsSchema = z.object({
  name: textField('Business name', 120),
  phone: textField('Phone', 40),
  email: textField('Email', MAX_EMAIL_LENGTH),
  website: textField('Website', 200),
  licenceNo: textField('Licence number', 60),
  paymentInstructions: textField('Payment instructions', 1000),
});
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

const logoFileName = z.string().regex(/^[0-9a-f-]{36}\.(png|jpg)$/);

/** `logoName` is new for each logo that is chosen. */
export const profileSnapshotSchema = businessDetailsSchema.extend({
  logoName: labelled('Logo', logoFileName.nullable(), (name) => (name ? `Image ${name.slice(0, 4)}` : '')),
});
export type ProfileSnapshot = z.infer<typeof profileSnapshotSchema>;

export const isBlankProfile = (profile: Partial<ProfileSnapshot>): boolean =>
  isBlank(profileSnapshotSchema, profile);

/** What the user enters for a photo. */
export const photoDetailsSchema = z.object({
  caption,
  phase: labelled('Phase', z.enum(PHASES), (phase) => PHASE_NAMES[phase]),
});

/** All that can change in a photo once it is stamped. */
export const photoEditsSchema = photoDetailsSchema.extend({
  /** Counts through both phases, so that a photo which changes phase and back finds its place again. */
  order: z.int(),
  /** The Before photo that this After photo matches. See matches.ts for when that counts. */
  beforeId: z.uuid().nullable().default(null),
});

/** What never changes in a photo. The size is the stamped copy's. */
const stampedPhotoSchema = stampFactsSchema.extend({
  width: pixels,
  height: pixels,
  /** The SHA-256 of the stamped copy. A photo from release 1.0.0 has none until a device reads its file. */
  fingerprint: sha256.nullable().default(null),
});

export const photoSchema = stampedPhotoSchema.extend({
  ...photoEditsSchema.shape,
  jobId: z.uuid(),
  createdAt: instant,
});

/** A photo as a client sees it. */
const shownPhotoSchema = stampedPhotoSchema.extend({ ...photoDetailsSchema.shape, id: z.uuid() });
export type ShownPhoto = z.infer<typeof shownPhotoSchema>;

/** All that a report prints. Photos are in strip order. */
export const reportSnapshotSchema = z.object({
  job: jobDetailsSchema.extend({ createdAt: z.int() }),
  profile: profileSnapshotSchema,
  photos: z.array(shownPhotoSchema),
  units: z.enum(UNITS).default('metres'),
});
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;

export const reportSchema = z.object({
  jobId: z.uuid(),
  generatedAt: instant,
  // Two devices can each fill a job, and sync drops no photo to meet the cap.
  snapshot: reportSnapshotSchema.refine(
    ({ photos }) => photos.length <= 10 * MAX_PHOTOS_PER_JOB,
    'Too many photos',
  ),
});
