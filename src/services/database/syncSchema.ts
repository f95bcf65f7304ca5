import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

import type { DeviceContent } from '@/core/sync/merge';
import { paymentSchema, portalLinkSchema, type LinkLifetime } from '@/core/wire/portal';
import { DEVICE_KINDS } from '@/core/wire/sync';
import type { Upload } from '@/core/wire/upload';
import { jsonColumn } from './jsonColumn';

/** A row for each record that belongs to an account. It outlives the purge, as the record's tombstone. */
export const syncRecords = sqliteTable('syncRecords', {
  kind: text({ enum: DEVICE_KINDS }).notNull(),
  id: text().notNull(),
  jobId: text(),
  accountId: text().notNull(),
  /** `refused` waits for Retry or an edit. `gone` was purged from the server, and is never pushed again. */
  state: text({ enum: ['pending', 'synced', 'conflict', 'refused', 'gone'] })
    .notNull()
    .default('pending'),
  edit: integer().notNull().default(1),
  editedAt: integer().notNull(),
  /** False while only a job's status is pending. */
  contentEdited: integer({ mode: 'boolean' }).notNull().default(true),
  /** The server's revision and version that the local row is based on. A restored server has lost a version above the revision. */
  revision: integer(),
  version: integer(),
  needsFiles: integer({ mode: 'boolean' }).notNull().default(false),
  failure: text(),
  /** For a photo: what the server noted as its stamped copy arrived. */
  upload: text({ mode: 'json' }).$type<Upload>(),
});

/** Versions of a record other than the one in use. */
export const versions = sqliteTable('versions', {
  id: text().primaryKey(),
  recordId: text().notNull(),
  jobId: text(),
  /** `conflict` is the server's side of an open conflict. `replaced` lost to another device, and `setAside` to the user's own choice. */
  reason: text({ enum: ['conflict', 'replaced', 'deleted', 'setAside'] }).notNull(),
  content: text({ mode: 'json' }).$type<DeviceContent>().notNull(),
  keptAt: integer().notNull(),
});

const fromServer = <Data>(schema: z.ZodType<Data>) => ({
  id: text().primaryKey(),
  jobId: text().notNull(),
  data: jsonColumn(schema),
  /** Null until a pull brings it. */
  revision: integer(),
});

export const links = sqliteTable('links', fromServer(portalLinkSchema));
export const payments = sqliteTable('payments', fromServer(paymentSchema));

export const publishes = sqliteTable('publishes', {
  jobId: text().primaryKey(),
  accountId: text().notNull(),
  reportId: text().notNull(),
  expiresInDays: integer().$type<LinkLifetime>(),
  failure: text(),
});

export const revocations = sqliteTable('revocations', {
  linkId: text().primaryKey(),
  accountId: text().notNull(),
});
