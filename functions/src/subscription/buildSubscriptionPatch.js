/**
 * A renewing subscription stays usable this long after its period ends, so that neither a late
 * notification nor an offline phone locks the app at a renewal. A reported failure ends it early.
 */
export const RENEWAL_LEEWAY_MS = 24 * 60 * 60 * 1000;

const NO_PURCHASE = { store: null, expiresAtMs: 0, renewalState: null };

function getEntitledUntilMs({ expiresAtMs, renewalState }) {
  return expiresAtMs + (renewalState === 'renewing' ? RENEWAL_LEEWAY_MS : 0);
}

/** Longest access first. Among ended purchases, one whose payment the user can still fix is first. */
function comparePurchases(first, second) {
  const isFixable = ({ renewalState }) => Number(renewalState === 'paymentFailed');
  return (
    getEntitledUntilMs(second) - getEntitledUntilMs(first) || isFixable(second) - isFixable(first)
  );
}

/** Returns the merge patch of the subscription fields of the user who owns `purchases`. */
export function buildSubscriptionPatch(purchases, now) {
  const [purchase = NO_PURCHASE] = purchases.toSorted(comparePurchases);
  const { store, expiresAtMs, renewalState } = purchase;
  const entitledUntilMs = getEntitledUntilMs(purchase);
  const periodEndsAt = expiresAtMs > 0 ? new Date(expiresAtMs).toISOString() : null;
  // A grace period that follows the trial is not part of it.
  const isTrial = purchase.isTrial && renewalState !== 'paymentFailed';
  const entitledState = isTrial ? 'trial' : 'active';

  return {
    subscriptionState: now.getTime() < entitledUntilMs ? entitledState : 'expired',
    subscriptionStore: store,
    renewalState,
    entitledUntilMs,
    periodEndsAt,
    trialEndsAt: isTrial ? periodEndsAt : null,
  };
}
