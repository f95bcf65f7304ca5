import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { PAYOUT_STATUSES } from '@/core/wire/account';
import { PAYMENT_FLAGS, PAYMENT_STATUSES, type LinkLifetime } from '@/core/wire/portal';
import { DEVICE_KINDS, SERVER_KINDS } from '@/core/wire/sync';

/** Epoch milliseconds, sizes and revisions. */
const big = () => bigint({ mode: 'number' });

/** JSON kept as text: jsonb would refuse some characters that users can type, and reorder the keys. */
const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (value) => JSON.parse(value),
});

/** One row, which says for good whether this database belongs to a sandbox. */
export const deployment = pgTable('deployment', { id: integer().primaryKey(), sandbox: boolean().notNull() });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  proExpiresAt: big(),
  payoutAccountId: text().unique(),
  payoutStatus: text({ enum: PAYOUT_STATUSES }).notNull().default('none'),
  tipsEnabled: boolean().notNull().default(true),
  /** The last revision given to any of its records. */
  revision: big().notNull().default(0),
  storedBytes: big().notNull().default(0),
  createdAt: big().notNull(),
});

const owner = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique(),
    accountId: owner(),
    expiresAt: big().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/** A sign-in between the app's opening of the browser and its exchange of the grant. */
export const signIns = pgTable('sign_ins', {
  id: text().primaryKey(),
  redirectUri: text().notNull(),
  state: text().notNull(),
  challenge: text().notNull(),
  /** Proven only once there is a grant. */
  email: text(),
  codeHash: text(),
  guesses: integer().notNull().default(0),
  socialVerifier: text(),
  grantHash: text().unique(),
  expiresAt: big().notNull(),
});

/** How many codes an address was sent in its present hour. */
export const codeCounts = pgTable('code_counts', {
  emailHash: text().primaryKey(),
  sent: integer().notNull(),
  resetsAt: big().notNull(),
});

export const purchases = pgTable('purchases', {
  id: text().primaryKey(),
  accountId: owner(),
  expiresAt: big().notNull(),
});

/** Everything that devices pull. A purged record stays as a tombstone, with no data. */
export const records = pgTable(
  'records',
  {
    accountId: owner(),
    kind: text({ enum: [...DEVICE_KINDS, ...SERVER_KINDS] }).notNull(),
    id: uuid().notNull(),
    jobId: uuid(),
    data: jsonText(),
    updatedAt: big().notNull(),
    /** When the server learned of the deletion. */
    deletedAt: big(),
    revision: big().notNull(),
    version: big().notNull(),
    beaten: jsonText().$type<number[]>().notNull(),
    writer: uuid(),
    edit: big().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id, table.kind] }),
    index().on(table.accountId, table.revision),
    index().on(table.accountId, table.jobId),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null and data is not null`),
  ],
);

/** The revisions that an account skipped at its first write after a server started. */
export const gaps = pgTable(
  'gaps',
  { accountId: owner(), after: big().notNull(), upTo: big().notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.upTo] })],
);

export const media = pgTable(
  'media',
  {
    accountId: owner(),
    key: text().notNull(),
    bytes: integer().notNull(),
    sha256: text().notNull(),
    createdAt: big().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
);

export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey(),
    accountId: owner(),
    jobId: uuid().notNull(),
    reportId: uuid().notNull(),
    token: text().notNull().unique(),
    url: text().notNull(),
    expiresInDays: integer().$type<LinkLifetime>(),
    expiresAt: big(),
    revoked: boolean().notNull().default(false),
    viewCount: integer().notNull().default(0),
    createdAt: big().notNull(),
  },
  (table) => [index().on(table.accountId, table.jobId)],
);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    accountId: owner(),
    jobId: uuid().notNull(),
    /** The link that the provider returns the client to. */
    linkId: uuid().notNull(),
    amount: integer().notNull(),
    tipAmount: integer().notNull(),
    currency: text().notNull(),
    providerRef: text(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    flag: text({ enum: PAYMENT_FLAGS }),
    createdAt: big().notNull(),
    paidAt: big(),
  },
  (table) => [
    index().on(table.accountId, table.jobId),
    uniqueIndex('one_open_checkout')
      .on(table.accountId, table.jobId)
      .where(sql`status = 'pending'`),
  ],
);

/** The test provider's own books. Empty outside a sandbox. */
export const sandboxCheckouts = pgTable('sandbox_checkouts', {
  id: text().primaryKey(),
  paymentId: uuid().notNull().unique(),
  total: integer().notNull(),
  currency: text().notNull(),
  returnUrl: text().notNull(),
  state: text({ enum: ['open', 'paid', 'declined', 'cancelled', 'refunded'] }).notNull(),
});

export const sandboxPayouts = pgTable('sandbox_payouts', {
  id: text().primaryKey(),
  returnUrl: text().notNull(),
});
