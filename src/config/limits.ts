export const MAX_IMPORTS_AT_ONCE = 20;
export const MAX_IMPORT_MEGABYTES = 40;
/** A photo is decoded whole, at four bytes a pixel, before it is scaled down. */
export const MAX_IMPORT_MEGAPIXELS = 65;

export const JOBS_PER_PAGE = 30;
/** The longest that a keystroke waits to be saved. */
export const AUTOSAVE_MS = 500;

export const REQUEST_TIMEOUT_MS = 30_000;
export const TRANSFER_TIMEOUT_MS = 300_000;
