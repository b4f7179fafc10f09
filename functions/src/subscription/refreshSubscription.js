import { buildPurchasesQuery } from './purchaseRecords.js';
import { syncPurchase } from './syncPurchase.js';

/** Reads the caller's purchases from the stores again. Needs no proof, so it works on any phone. */
export async function refreshSubscription(dependencies, { uid, now }) {
  const { docs } = await buildPurchasesQuery(dependencies.firestore, uid).get();
  const records = docs.map((snapshot) => snapshot.data()).filter(({ isReplaced }) => !isReplaced);

  const changes = [];
  for (const { store, purchaseId } of records) {
    const ownerChange = await syncPurchase(dependencies, { store, purchaseId, now });
    if (ownerChange?.id === uid) changes.push(ownerChange);
  }
  return { changes };
}
