import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { PHONE_REDIRECT, type SignInMethod, type TokenResponse } from '@/core/wire/account';
import { UserError } from '@/src/utils/errors';
import { exchangeGrant } from '../backend/accounts';
import type { Http } from '../backend/http';

/** Takes the user through the server's sign-in pages, with PKCE. Null if they turn back. */
export async function signInThroughBrowser(http: Http, method: SignInMethod): Promise<TokenResponse | null> {
  const redirectUri = makeRedirectUri({ native: PHONE_REDIRECT });
  const request = new AuthRequest({ clientId: 'job-documentation', redirectUri, extraParams: { method } });
  const result = await request.promptAsync({
    authorizationEndpoint: http.getUri({ url: '/auth/authorize' }),
  });
  if (result.type === 'error')
    throw new UserError(result.error?.message ?? 'The server refused the sign-in.');
  if (result.type !== 'success') return null;
  return exchangeGrant(http, {
    code: result.params.code ?? '',
    codeVerifier: request.codeVerifier ?? '',
    redirectUri,
  });
}
