import { createOAuthClient } from './oauthClient.js';
import { signAppleJwt } from '../signAppleJwt.js';

/** @returns {import('./identityProviders.js').IdentityProvider} */
export function createAppleProvider({ baseUrl, callbackUrl, teamId, clientId, signingKey }) {
  const client = createOAuthClient({
    clientId,
    callbackUrl,
    getClientSecret: () => signAppleJwt({ iss: teamId, sub: clientId, aud: baseUrl }, signingKey),
  });

  return {
    buildAuthorizationUrl: (parameters) =>
      client.buildAuthorizationUrl(`${baseUrl}/auth/authorize`, {
        ...parameters,
        scope: 'email',
        response_mode: 'form_post',
      }),
    async exchangeCode(code) {
      const tokens = await client.exchangeCode(`${baseUrl}/auth/token`, code);
      return tokens && { idToken: tokens.id_token, appleRefreshToken: tokens.refresh_token };
    },
    async revokeToken(token) {
      await client.postForm(`${baseUrl}/auth/revoke`, { token, token_type_hint: 'refresh_token' });
    },
  };
}
