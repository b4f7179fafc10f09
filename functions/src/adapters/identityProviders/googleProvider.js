import { createOAuthClient } from './oauthClient.js';

/** @returns {import('./identityProviders.js').IdentityProvider} */
export function createGoogleProvider({
  authorizationUrl,
  tokenUrl,
  callbackUrl,
  clientId,
  clientSecret,
}) {
  const client = createOAuthClient({ clientId, callbackUrl, getClientSecret: () => clientSecret });

  return {
    buildAuthorizationUrl: (parameters) =>
      client.buildAuthorizationUrl(authorizationUrl, {
        ...parameters,
        scope: 'openid email',
        // Without a prompt, another app could complete the flow unseen with the browser's session.
        prompt: 'select_account',
      }),
    async exchangeCode(code) {
      const tokens = await client.exchangeCode(tokenUrl, code);
      return tokens && { idToken: tokens.id_token };
    },
  };
}
