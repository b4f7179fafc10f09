import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';
import { buildSubscriptionPatch } from '@morrow/functions/subscription/buildSubscriptionPatch';
import { buildPurchasesQuery } from '@morrow/functions/subscription/purchaseRecords';
import { buildFakePurchase } from '../fakes/fakePurchaseVerifier.js';

/** Writes the subscription fields for `state`, and removes the purchases that would override them. */
export async function setSubscription({ firestore }, { uid, state }) {
  const { docs } = await buildPurchasesQuery(firestore, uid).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));

  const purchases =
    state === 'none' ? [] : [{ ...buildFakePurchase(state, Date.now()), store: 'apple' }];
  const patch = { ...buildSubscriptionPatch(purchases, new Date()), subscriptionState: state };
  await runUserTransaction(firestore, uid, () => [
    { collection: COLLECTIONS.users, id: uid, patch },
  ]);
}
