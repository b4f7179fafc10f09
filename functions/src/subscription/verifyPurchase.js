import { syncPurchase } from './syncPurchase.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';

/** Verifies a device's proof of purchase, and binds the purchase to the caller if it has no owner. */
export async function verifyPurchase(dependencies, { uid, body: { store, token }, now }) {
  const purchaseId = await dependencies.purchaseVerifier[store].verifyProof(token);
  const ownerChange =
    purchaseId && (await syncPurchase(dependencies, { store, purchaseId, claimantUid: uid, now }));

  if (!ownerChange) {
    const message = `token is not a purchase of this app in store "${store}"`;
    throw new ApiError(HTTP_STATUS.badRequest, 'invalid_purchase', message);
  }
  if (ownerChange.id !== uid) {
    const message = 'The purchase is bound to another account';
    throw new ApiError(HTTP_STATUS.conflict, 'purchase_in_use', message);
  }
  return { changes: [ownerChange] };
}
