import { savePurchase } from './savePurchase.js';

/**
 * Copies the store's current state of a purchase to its owner. A proof or notification only names
 * the purchase, so a repeated, late or reordered one cannot apply an outdated state.
 *
 * @returns {Promise<import('../domain/documents.js').Change | undefined>} The change of the owner's
 *   user document; undefined if the purchase is unknown or has no owner.
 */
export async function syncPurchase(
  { firestore, purchaseVerifier, taskQueue },
  { store, purchaseId, claimantUid, now },
) {
  const storePurchase = await purchaseVerifier[store].fetchPurchase(purchaseId);
  if (!storePurchase) return undefined;

  const purchase = { ...storePurchase, store, purchaseId };
  const ownerChange = await savePurchase(firestore, { purchase, claimantUid, now });
  if (ownerChange && purchase.needsAcknowledgement) {
    await taskQueue.enqueueTask('acknowledgePurchase', { store, purchaseId });
  }
  return ownerChange;
}
