/**
 * Returns why a user who may already be paying sees the paywall, as a key in
 * `subscription.lockReasons`, or undefined. `check` is the result of `useSubscriptionCheck`.
 */
export function getLockReason({ renewalState, subscriptionState }, check) {
  if (check.isPaused) return 'offline';
  if (check.error?.code === 'purchase_in_use') return 'otherAccount';
  // The check has just written `subscriptionState` by the server's clock.
  if (check.isSuccess && ['trial', 'active'].includes(subscriptionState)) return 'wrongClock';
  if (renewalState === 'paymentFailed') return 'paymentFailed';
  if (renewalState === 'renewing' && check.error) return 'checkFailed';
  return undefined;
}
