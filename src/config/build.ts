import { DAY_MS } from '@/core/limits';

/** Set by metro.config.js. A day is allowed for the clock of the machine that built the app. */
export const BUILT_AT = Date.parse(process.env.EXPO_PUBLIC_BUILD_DATE ?? '1970-01-01') - DAY_MS;
