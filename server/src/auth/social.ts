import * as openid from 'openid-client';

import type { Config } from '../config';
import { HttpError } from '../http/httpError';
import { hashOf } from '../http/secrets';
import { exactEmail } from './emailCodes';

export interface SocialSignIn {
  addressFor(callbackUrl: string, state: string, verifier: string): Promise<string>;
  /** The address that the provider vouches for, given the callback as the provider made it. */
  verifiedEmail(callback: URL, state: string, verifier: string): Promise<string>;
}

export function createSocialSignIn({
  issuer,
  clientId,
  clientSecret,
  name,
  responseMode,
}: NonNullable<Config['oidc']>): SocialSignIn {
  const url = new URL(issuer);
  const onThisMachine = ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);
  let known: openid.Configuration | undefined;
  // Looked up on first use, so that the server starts while the provider is down.
  const provider = async () =>
    (known ??= await openid.discovery(url, clientId, clientSecret, undefined, {
      execute: onThisMachine ? [openid.allowInsecureRequests] : [],
    }));

  return {
    async addressFor(callbackUrl, state, verifier) {
      const parameters = {
        redirect_uri: callbackUrl,
        scope: 'openid email',
        state,
        code_challenge: hashOf(verifier),
        code_challenge_method: 'S256',
        ...(responseMode === 'form_post' && { response_mode: responseMode }),
      };
      return openid.buildAuthorizationUrl(await provider(), parameters).href;
    },
    async verifiedEmail(callback, state, verifier) {
      if (callback.searchParams.has('error')) throw new HttpError(403, `${name} did not sign you in`);
      const config = await provider();
      const tokens = await openid.authorizationCodeGrant(config, callback, {
        pkceCodeVerifier: verifier,
        expectedState: state,
        idTokenExpected: true,
      });
      const claims = tokens.claims();
      const person =
        claims && !('email' in claims)
          ? await openid.fetchUserInfo(config, tokens.access_token, claims.sub)
          : claims;
      // Apple may send the flag as text.
      const isVerified = person?.email_verified === true || person?.email_verified === 'true';
      const email = isVerified ? exactEmail(person.email) : null;
      if (email === null) throw new HttpError(403, `${name} has not verified your email address`);
      return email;
    },
  };
}
