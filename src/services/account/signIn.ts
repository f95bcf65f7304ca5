import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { Linking } from 'react-native';

import { PHONE_REDIRECT, type SignInMethod, type TokenRequest } from '@/core/wire/account';
import { createQueue } from '@/src/utils/async';
import { UserError } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import type { Http } from '../backend/http';
import { readSecret, writeSecret } from '../device/secrets';

// On Android the prompt ends as soon as the app is in front again, though its page lives on, and the
// system may close the app while the user fetches a code. So a request is kept until it is answered.

const PENDING = 'pendingSignIn';
const enqueue = createQueue();

async function loadRequest(method?: SignInMethod): Promise<AuthRequest> {
  const request = new AuthRequest({
    clientId: 'job-documentation',
    redirectUri: makeRedirectUri({ native: PHONE_REDIRECT }),
    extraParams: method && { method, resume: 'true' },
  });
  return Object.assign(request, JSON.parse((await readSecret(PENDING)) ?? '{}') as object);
}

/**
 * Opens the server's sign-in pages, with PKCE, where the user left them. Gives the address that they
 * return to, or null if the user comes back without it.
 */
export async function openSignInPages(http: Http, method: SignInMethod): Promise<string | null> {
  const request = await loadRequest(method);
  const { state, codeChallenge } = await request.getAuthRequestConfigAsync();
  await writeSecret(PENDING, JSON.stringify({ state, codeChallenge, codeVerifier: request.codeVerifier }));
  const result = await request.promptAsync({
    authorizationEndpoint: http.getUri({ url: '/auth/authorize' }),
  });
  return 'url' in result ? result.url : null;
}

/** The grant in an address, if that answers the pending request. Each is given once. */
export function takeGrant(url: string): Promise<TokenRequest | null> {
  return enqueue(async () => {
    const request = await loadRequest();
    const result = request.parseReturnUrl(url);
    if (!('params' in result) || result.params.state !== request.state) return null;
    await writeSecret(PENDING, null);
    if (result.error) throw new UserError(result.error.message);
    return {
      code: result.params.code ?? '',
      codeVerifier: request.codeVerifier ?? '',
      redirectUri: request.redirectUri,
    };
  });
}

/** Reports each sign-in's return that opens the app. Returns the function that unsubscribes. */
export function onSignInLink(listener: (url: string) => void): () => void {
  const report = (url: string | null) => url?.includes('state=') && listener(url);
  Linking.getInitialURL().then(report, logAs('Reading the launch address'));
  const subscription = Linking.addEventListener('url', ({ url }) => report(url));
  return () => subscription.remove();
}
