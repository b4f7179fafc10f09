import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';

const MILLISECONDS_PER_DAY = 86_400_000;
const REMAINING_DAYS = { none: -1, trial: 7, active: 365, expired: -1 };

/** Writes the subscription fields for `state`, as a verified store notification would. */
export async function setSubscription({ firestore }, { uid, state }) {
  const entitledUntilMs = Date.now() + REMAINING_DAYS[state] * MILLISECONDS_PER_DAY;
  const patch = {
    subscriptionState: state,
    entitledUntilMs,
    trialEndsAt: state === 'trial' ? new Date(entitledUntilMs).toISOString() : null,
  };
  await runUserTransaction(firestore, uid, () => [
    { collection: COLLECTIONS.users, id: uid, patch },
  ]);
}
