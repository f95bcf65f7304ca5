// Runs Expo's command line without its online look-ups, which fail where there is no internet.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
createRequire(import.meta.url)('expo/bin/cli');
