import { networkInterfaces } from 'node:os';

import { DELETE_ACCOUNT_PATH, PHONE_REDIRECT } from '@/core/wire/account';
import type { Config } from '../config';

/** Expo's development server, on any port of the machine that the sandbox runs on. */
function isDevelopmentServer(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  const own = Object.values(networkInterfaces()).flatMap((entries = []) =>
    entries.map((entry) => entry.address),
  );
  return ['http:', 'exp:'].includes(protocol) && ['localhost', ...own].includes(hostname);
}

/** The server's own page that asks for a sign-in. */
export const confirmDeletionUrl = (baseUrl: string): string => `${baseUrl}${DELETE_ACCOUNT_PATH}/confirm`;

/** Whether a sign-in may be handed to this address. */
export function isAllowedRedirect({ appUrls, sandbox }: Config, baseUrl: string, address: string): boolean {
  return (
    [PHONE_REDIRECT, confirmDeletionUrl(baseUrl), ...appUrls].includes(address.replace(/\/$/, '')) ||
    (sandbox && isDevelopmentServer(address))
  );
}
