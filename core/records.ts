import { z } from 'zod';

import { JOB_STATUSES, PHASES } from './jobs';
import { MAX_AMOUNT, MAX_PHOTO_EDGE, TEXT_LIMITS } from './limits';
import { DATE_FORMATS, NO_GPS_REASONS, PHOTO_SOURCES, type StampFacts } from './stamp/facts';

// The records as they mean the same on every device. Paths and queue states belong to one device and are
// not here. Instants are epoch milliseconds, and text that was left blank is the empty string.

const instant = z.int();
const text = (limit: number) => z.string().max(limit);
const pixels = z.int().min(1).max(MAX_PHOTO_EDGE);

export const jobDetailsSchema = z.object({
  clientName: text(TEXT_LIMITS.name),
  clientPhone: text(TEXT_LIMITS.phone),
  clientEmail: text(TEXT_LIMITS.email),
  address: text(TEXT_LIMITS.address),
  notes: text(TEXT_LIMITS.notes),
  amountDue: z.int().min(0).max(MAX_AMOUNT).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});
export type JobDetails = z.infer<typeof jobDetailsSchema>;

export const businessDetailsSchema = z.object({
  name: text(TEXT_LIMITS.name),
  phone: text(TEXT_LIMITS.phone),
  email: text(TEXT_LIMITS.email),
  website: text(TEXT_LIMITS.website),
  licenceNo: text(TEXT_LIMITS.licenceNo),
  paymentInstructions: text(TEXT_LIMITS.paymentInstructions),
});
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

export const stampFactsSchema = z.object({
  source: z.enum(PHOTO_SOURCES),
  takenAt: instant.nullable(),
  localTime: z
    .string()
    .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/)
    .nullable(),
  offsetMinutes: z.int().min(-840).max(840).nullable(),
  dateFormat: z.enum(DATE_FORMATS),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().positive().nullable(),
  fixAgeMs: z.int().nullable(),
  noGpsReason: z.enum(NO_GPS_REASONS).nullable(),
}) satisfies z.ZodType<StampFacts>;

/** A stamped photo as a client sees it. The size is the stamped copy's. */
export const shownPhotoSchema = stampFactsSchema.extend({
  id: z.uuid(),
  phase: z.enum(PHASES),
  caption: text(TEXT_LIMITS.caption),
  width: pixels,
  height: pixels,
});
export type ShownPhoto = z.infer<typeof shownPhotoSchema>;

/** `logoName` is the logo's file name, which is new for each logo that is chosen. */
export const profileSnapshotSchema = businessDetailsSchema.extend({
  logoName: z
    .string()
    .regex(/^[0-9a-f-]{36}\.(png|jpg)$/)
    .nullable(),
});
export type ProfileSnapshot = z.infer<typeof profileSnapshotSchema>;

/** All that a report prints. Photos are in strip order. */
export const reportSnapshotSchema = z.object({
  job: jobDetailsSchema.extend({ createdAt: instant }),
  profile: profileSnapshotSchema,
  photos: z.array(shownPhotoSchema),
});
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;

export const jobStatusSchema = z.enum(JOB_STATUSES);
