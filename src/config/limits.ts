export const MAX_IMPORTS_AT_ONCE = 20;
export const MAX_IMPORT_MEGABYTES = 100;
/** A JPEG or HEIC is scaled as it is decoded. Any other is decoded whole, at four bytes a pixel. */
export const MAX_IMPORT_MEGAPIXELS = { cameraFormat: 260, other: 65 };

export const JOBS_PER_PAGE = 30;
/** The longest that a keystroke waits to be saved. */
export const AUTOSAVE_MS = 500;

export const REQUEST_TIMEOUT_MS = 30_000;
export const TRANSFER_TIMEOUT_MS = 300_000;
