import { z } from 'zod';

import { MAX_INSTANT } from '../limits';

/** The first is the default. Each is also a date-fns pattern. */
export const DATE_FORMATS = ['yyyy-MM-dd', 'dd/MM/yyyy', 'MM/dd/yyyy'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export const PHOTO_SOURCES = ['camera', 'library'] as const;

export const NO_GPS_REASONS = [
  'permissionDenied',
  'servicesOff',
  'approximateOnly',
  'searching',
  'tooOld',
  'tooWeak',
  'mocked',
] as const;
export type NoGpsReason = (typeof NO_GPS_REASONS)[number];

const stampTimeSchema = z.object({
  /** Epoch milliseconds. Null for an import whose file gives no time or no offset. */
  takenAt: z.int().nullable(),
  /** The clock as it read where the photo was taken: `2027-01-06T14:03:27`. */
  localTime: z
    .string()
    .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/)
    .nullable(),
  offsetMinutes: z.int().min(-840).max(840).nullable(),
});
export type StampTime = z.infer<typeof stampTimeSchema>;

const stampPlaceSchema = z.object({
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().positive().nullable(),
  /** How long before the tap the fix was made. */
  fixAgeMs: z.int().nullable(),
  /** Why a camera shot has no position. Null for an import. */
  noGpsReason: z.enum(NO_GPS_REASONS).nullable(),
});
export type StampPlace = z.infer<typeof stampPlaceSchema>;

export const TIME_REFERENCES = ['server', 'gps'] as const;
export type TimeReference = (typeof TIME_REFERENCES)[number];

const clockCheckSchema = z.object({
  /** The clock that the phone's was compared with at the tap, if any. */
  timeReference: z.enum(TIME_REFERENCES).nullable().default(null),
  /** What the phone's clock read, if that was found to be wrong and so was not stamped. */
  wrongClockAt: z.int().min(-MAX_INSTANT).max(MAX_INSTANT).nullable().default(null),
});
export type ClockCheck = z.infer<typeof clockCheckSchema>;

/** Everything that a stamp says. Frozen when the photo is taken or imported, and never changed. */
export const stampFactsSchema = z.object({
  source: z.enum(PHOTO_SOURCES),
  dateFormat: z.enum(DATE_FORMATS),
  ...stampTimeSchema.shape,
  ...stampPlaceSchema.shape,
  ...clockCheckSchema.shape,
  /** The band's third line, as it was burned in. */
  jobLine: z.string().max(500).nullable().default(null),
});
export type StampFacts = z.infer<typeof stampFactsSchema>;

export const NO_TIME: StampTime = { takenAt: null, localTime: null, offsetMinutes: null };

export const NO_PLACE: StampPlace = {
  lat: null,
  lng: null,
  accuracyM: null,
  fixAgeMs: null,
  noGpsReason: null,
};

/** An import has only what its file says. */
export const importFacts = (time: StampTime, place: StampPlace, dateFormat: DateFormat): StampFacts =>
  stampFactsSchema.parse({ source: 'library', dateFormat, ...time, ...place });

export const isOnEarth = (lat: number, lng: number): boolean => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
