import { describeError } from '../logging/describeError.js';
import { ROOT_COLLECTIONS } from '../store/rootCollections.js';

/** Revokes the Sign in with Apple grant of `uid`, if any. Never rejects: deletion must proceed. */
export async function revokeAppleToken({ firestore, identityProviders, logger }, uid) {
  try {
    const snapshot = await firestore.collection(ROOT_COLLECTIONS.appleTokens).doc(uid).get();
    if (!snapshot.exists) return;

    await identityProviders.apple.revokeToken(snapshot.get('refreshToken'));
    await snapshot.ref.delete();
  } catch (error) {
    logger.warn('Apple token revocation failed', describeError(error));
  }
}
