import { NativeModules, Platform } from 'react-native';

import { DEFAULT_SERVER_PORT } from '@/core/wire/account';

/** A development build loads its script from that machine. A phone's release build has none. */
function onServingHost(): string | null {
  if (Platform.OS !== 'web' && !__DEV__) return null;
  const source: string | null =
    Platform.OS === 'web' ? location.href : NativeModules.SourceCode.getConstants().scriptURL;
  return source?.startsWith('http') ? `http://${new URL(source).hostname}:${DEFAULT_SERVER_PORT}` : null;
}

/** The backend's address. Unless a build names one, it is on the machine that serves the app. */
export const BACKEND_URL: string | null =
  process.env.EXPO_PUBLIC_BACKEND_URL?.trim().replace(/\/+$/, '') || onServingHost();
