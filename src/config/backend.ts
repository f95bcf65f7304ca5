import Constants from 'expo-constants';

import { DEFAULT_SERVER_PORT } from '@/core/wire/account';

function onOwnHost(): string | null {
  const { location } = globalThis as { location?: Location };
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? location?.hostname;
  return host ? `http://${host}:${DEFAULT_SERVER_PORT}` : null;
}

/** The backend's address. Unless a build names one, it is on the machine that serves the app. */
export const BACKEND_URL: string | null =
  process.env.EXPO_PUBLIC_BACKEND_URL?.replace(/\/+$/, '') || onOwnHost();
