import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { JOB_STATUSES, PHASES, SYNC_STATES } from '@/core/jobs';
import { profileSnapshotSchema, reportSnapshotSchema } from '@/core/records';
import { DATE_FORMATS, NO_GPS_REASONS, PHOTO_SOURCES, TIME_REFERENCES } from '@/core/stamp/facts';
import { jsonColumn } from './jsonColumn';

// The tables as they stand after the last migration. Every `…Uri` is relative to the app's files.

const optionalText = () => text().notNull().default('');
const changeTimes = () => ({ updatedAt: integer().notNull(), deletedAt: integer() });

export const jobs = sqliteTable('jobs', {
  id: text().primaryKey(),
  clientName: optionalText(),
  clientPhone: optionalText(),
  clientEmail: optionalText(),
  address: optionalText(),
  notes: optionalText(),
  amountDue: integer(),
  /** What was typed into the amount field, while that is not an amount. */
  amountDraft: text(),
  currency: text().notNull(),
  status: text({ enum: JOB_STATUSES }).notNull().default('draft'),
  syncState: text({ enum: SYNC_STATES }).notNull().default('localOnly'),
  searchText: optionalText(),
  repeatedCaptions: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  /** True until the user first returns to the list, which discards the job if it is still blank. */
  isNew: integer({ mode: 'boolean' }).notNull().default(false),
  createdAt: integer().notNull(),
  ...changeTimes(),
});

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  jobId: text().notNull(),
  phase: text({ enum: PHASES }).notNull(),
  /** The file as it came in until the photo is ready, then the stamped copy. */
  localUri: text().notNull(),
  remoteKey: text(),
  /** `pending` rows are waiting for their file and are never shown. */
  state: text({ enum: ['pending', 'queued', 'failed', 'ready'] }).notNull(),
  /** How often stamping was begun, so that a photo which kills the app is not tried for ever. */
  attempts: integer().notNull().default(0),
  failure: text(),
  source: text({ enum: PHOTO_SOURCES }).notNull(),
  takenAt: integer(),
  localTime: text(),
  offsetMinutes: integer(),
  dateFormat: text({ enum: DATE_FORMATS }).notNull(),
  lat: real(),
  lng: real(),
  accuracyM: real(),
  fixAgeMs: integer(),
  noGpsReason: text({ enum: NO_GPS_REASONS }),
  timeReference: text({ enum: TIME_REFERENCES }),
  wrongClockAt: integer(),
  jobLine: text(),
  caption: optionalText(),
  order: integer().notNull(),
  beforeId: text(),
  /** The stamped copy's size; 0 until there is one. */
  width: integer().notNull().default(0),
  height: integer().notNull().default(0),
  fingerprint: text(),
  createdAt: integer().notNull(),
  ...changeTimes(),
});

export const reports = sqliteTable('reports', {
  id: text().primaryKey(),
  jobId: text().notNull(),
  pdfUri: text().notNull(),
  remoteKey: text(),
  generatedAt: integer().notNull(),
  photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  profileSnapshot: jsonColumn(profileSnapshotSchema),
  snapshot: jsonColumn(reportSnapshotSchema),
  ...changeTimes(),
});

/** Holds one row. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  name: optionalText(),
  logoUri: text(),
  phone: optionalText(),
  email: optionalText(),
  website: optionalText(),
  licenceNo: optionalText(),
  paymentInstructions: optionalText(),
  updatedAt: integer().notNull(),
});

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
