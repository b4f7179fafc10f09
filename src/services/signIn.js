import { AuthRequest } from 'expo-auth-session';
import { SIGN_IN_CANCELLED_ERROR, SIGN_IN_REDIRECT_URI } from '@morrow/functions/domain/signIn';
import { buildJsonRequest } from './apiClient';

/**
 * @typedef {object} ProviderTokens
 * @property {string} idToken
 * @property {string} [rawNonce] Apple only. Firebase compares its SHA-256 with the token's nonce.
 * @property {string} [appleRefreshToken] For the `saveAppleToken` route.
 */

/**
 * @typedef {object} SignInService
 * @property {(provider: 'apple' | 'google') => Promise<ProviderTokens | null>} requestTokens
 *   Resolves to null if the user cancels.
 */

const EXCHANGE_TIMEOUT_MS = 30_000;

function isCancellation({ type, error }) {
  return type === 'cancel' || type === 'dismiss' || error?.code === SIGN_IN_CANCELLED_ERROR;
}

/**
 * Runs the authorization code flow with PKCE against the backend, which relays it to the provider.
 *
 * @returns {SignInService}
 */
export function createSignInService({ apiUrl }) {
  async function exchangeCode(body) {
    const response = await fetch(`${apiUrl}/finishSignIn`, {
      ...buildJsonRequest(body),
      signal: AbortSignal.timeout(EXCHANGE_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`finishSignIn responded with ${response.status}`);
    return response.json();
  }

  return {
    async requestTokens(provider) {
      const request = new AuthRequest({
        clientId: 'morrow',
        redirectUri: SIGN_IN_REDIRECT_URI,
        extraParams: { provider },
      });
      const result = await request.promptAsync({ authorizationEndpoint: `${apiUrl}/startSignIn` });
      if (isCancellation(result)) return null;
      if (result.type !== 'success') {
        throw new Error(`Authorization failed: ${result.error?.code ?? result.type}`);
      }

      const { codeVerifier } = request;
      const tokens = await exchangeCode({ provider, code: result.params.code, codeVerifier });
      return provider === 'apple' ? { ...tokens, rawNonce: codeVerifier } : tokens;
    },
  };
}
