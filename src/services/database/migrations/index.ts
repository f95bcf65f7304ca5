import { JOBS } from './001-jobs';
import { SYNC } from './002-sync';
import { PHOTO_CHECKS } from './003-photoChecks';
import { MATCHES } from './004-matches';

/** Script N takes a database from version N - 1 to N. A released script is never edited. */
export const MIGRATIONS: readonly string[] = [JOBS, SYNC, PHOTO_CHECKS, MATCHES];
