// The limit of each text field stands with the field, in records.ts.

export const MAX_EMAIL_LENGTH = 254;
/** 1,000,000.00 in minor units. */
export const MAX_AMOUNT = 100_000_000;
export const MAX_PHOTOS_PER_JOB = 100;
export const MAX_PHOTO_EDGE = 2560;

/** The end of the year 9999, so that every instant can be shown as a date. */
export const MAX_INSTANT = 253_402_300_799_999;
export const DAY_MS = 86_400_000;
/** How long a deleted record and its files are kept before they are purged. */
export const DELETED_RETENTION_MS = 30 * DAY_MS;

export const MAX_PUSH_RECORDS = 200;
export const MAX_PUSH_BYTES = 4_000_000;
export const PULL_PAGE_RECORDS = 200;
export const MAX_MEDIA_BYTES = 25_000_000;
