import { createHash } from 'node:crypto';
import { decodeJwt } from 'jose';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { SIGN_IN_CANCELLED_ERROR, SIGN_IN_REDIRECT_URI } from '../domain/signIn.js';

const PROVIDER_CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/**
 * Redirects the browser to the provider. Apple does not support PKCE, so the app's code challenge
 * travels as the OpenID nonce, which the provider copies into the ID token.
 */
export async function startSignIn({ identityProviders }, { body, response }) {
  const nonce = Buffer.from(body.code_challenge, 'base64url').toString('hex');
  response.redirect(
    identityProviders[body.provider].buildAuthorizationUrl({ state: body.state, nonce }),
  );
}

/** Forwards the provider's response to the app, which compares `state` with the value it sent. */
export async function redirectToApp(_dependencies, { body: { state, code, error }, response }) {
  const isCancelled = PROVIDER_CANCELLATION_ERRORS.includes(error);
  const result = code
    ? { code }
    : { error: isCancelled ? SIGN_IN_CANCELLED_ERROR : 'server_error' };
  response.redirect(`${SIGN_IN_REDIRECT_URI}?${new URLSearchParams({ state, ...result })}`);
}

/** Exchanges the single-use code, and releases the tokens only to the holder of the code verifier. */
export async function finishSignIn({ identityProviders }, { body }) {
  const tokens = await identityProviders[body.provider].exchangeCode(body.code);
  const expectedNonce = createHash('sha256').update(body.codeVerifier).digest('hex');

  // The ID token comes directly from the provider over TLS, and Firebase verifies its signature.
  if (!tokens || decodeJwt(tokens.idToken).nonce !== expectedNonce) {
    const message = 'code is invalid, or was not issued for codeVerifier';
    throw new ApiError(HTTP_STATUS.badRequest, 'invalid_grant', message);
  }
  return tokens;
}
