import { createHash } from 'node:crypto';
import { ROOT_COLLECTIONS } from '../store/rootCollections.js';

/**
 * Binds one store subscription to one account.
 *
 * @typedef {object} PurchaseRecord
 * @property {string} uid
 * @property {'apple' | 'google'} store
 * @property {string} purchaseId Secret: on Play it is also the proof of purchase.
 * @property {number} expiresAtMs
 * @property {boolean} isTrial
 * @property {'renewing' | 'cancelled' | 'paymentFailed'} renewalState
 * @property {number} fetchedAtMs When the request for this state started.
 * @property {boolean} isReplaced A later purchase supersedes it, so it never grants access again.
 */

export function getPurchaseReference(firestore, { store, purchaseId }) {
  const id = createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
  return firestore.collection(ROOT_COLLECTIONS.purchases).doc(id);
}

export function buildPurchasesQuery(firestore, uid) {
  return firestore.collection(ROOT_COLLECTIONS.purchases).where('uid', '==', uid);
}
