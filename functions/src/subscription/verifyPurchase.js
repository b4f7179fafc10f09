import { COLLECTIONS } from '../domain/documents.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Verifies the store's proof of purchase in `body`, and writes the user's subscription fields. */
export async function verifyPurchase({ firestore, purchaseVerifier }, { uid, body }) {
  const { isTrial, expiresAtMs } = await purchaseVerifier.verifyProof(body);
  const patch = {
    subscriptionState: isTrial ? 'trial' : 'active',
    entitledUntilMs: expiresAtMs,
    trialEndsAt: isTrial ? new Date(expiresAtMs).toISOString() : undefined,
  };
  const changes = await runUserTransaction(firestore, uid, () => [
    { collection: COLLECTIONS.users, id: uid, patch },
  ]);
  return { changes };
}
