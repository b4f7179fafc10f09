import { createAppleProvider } from './appleProvider.js';
import { createGoogleProvider } from './googleProvider.js';
import { getRequiredVariable } from '../../config.js';

/**
 * @typedef {object} IdentityProvider
 * @property {(parameters: { state: string, nonce: string }) => string} buildAuthorizationUrl
 * @property {(code: string) => Promise<{ idToken: string, appleRefreshToken?: string } | null>} exchangeCode
 *   Resolves to null if `code` is unknown, expired or used.
 * @property {(refreshToken: string) => Promise<void>} [revokeToken] Apple only.
 */

export function readIdentityConfig() {
  const callbackUrl = `${getRequiredVariable('API_URL')}/signInCallback`;
  return {
    apple: {
      baseUrl: 'https://appleid.apple.com',
      callbackUrl,
      teamId: getRequiredVariable('APPLE_TEAM_ID'),
      clientId: getRequiredVariable('OAUTH_APPLE_CLIENT_ID'),
      signingKey: {
        keyId: getRequiredVariable('OAUTH_APPLE_KEY_ID'),
        privateKey: getRequiredVariable('OAUTH_APPLE_PRIVATE_KEY'),
      },
    },
    google: {
      authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      callbackUrl,
      clientId: getRequiredVariable('OAUTH_GOOGLE_CLIENT_ID'),
      clientSecret: getRequiredVariable('OAUTH_GOOGLE_CLIENT_SECRET'),
    },
  };
}

/** @returns {Record<'apple' | 'google', IdentityProvider>} */
export function createIdentityProviders(config) {
  return { apple: createAppleProvider(config.apple), google: createGoogleProvider(config.google) };
}
