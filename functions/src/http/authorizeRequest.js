import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { isEntitled } from '../domain/users.js';
import { createUserReader } from '../store/userReader.js';
import { createAccountDeletedError, getActiveUser } from '../store/userTransaction.js';

const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
];

/** firebase-admin also reports a failure to download Google's public keys as `argument-error`. */
const KEY_FETCH_FAILURE_PATTERN = /^Error (fetching public keys|while making request)/;

function createUnauthenticatedError(message) {
  return new ApiError(HTTP_STATUS.unauthorized, 'unauthenticated', message);
}

async function verifyBearerToken(auth, request) {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  if (!token) throw createUnauthenticatedError('Authorization header must be "Bearer <ID token>"');

  try {
    const checkRevoked = true;
    return (await auth.verifyIdToken(token, checkRevoked)).uid;
  } catch (error) {
    if (error.code === 'auth/user-not-found') throw createAccountDeletedError();
    if (
      REFUSED_TOKEN_CODES.includes(error.code) &&
      !KEY_FETCH_FAILURE_PATTERN.test(error.message)
    ) {
      throw createUnauthenticatedError(`ID token refused: ${error.code}`);
    }
    throw error;
  }
}

function assertEntitled(user, now) {
  if (!isEntitled(user, now)) {
    const message = 'user.entitledUntilMs is in the past';
    throw new ApiError(HTTP_STATUS.paymentRequired, 'subscription_required', message);
  }
  if (!user.processingConsent) {
    const message = 'user.processingConsent is missing';
    throw new ApiError(HTTP_STATUS.forbidden, 'consent_required', message);
  }
}

/** Resolves to the caller's `{ uid, user }`, as far as the route's `access` level verifies them. */
export async function authorizeRequest({ auth, firestore }, { request, access, now }) {
  if (access === 'public') return {};

  const uid = await verifyBearerToken(auth, request);
  if (access === 'token') return { uid };

  const user = await getActiveUser(createUserReader(firestore, uid), uid);
  if (access !== 'account') assertEntitled(user, now);
  return { uid, user };
}
