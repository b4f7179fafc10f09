/**
 * Returns why a user who may already be paying sees the paywall, as a key in
 * `subscription.lockReasons`, or undefined. `check` is the result of `useSubscriptionCheck`.
 */
export function getLockReason({ renewalState }, check) {
  if (check.isPaused) return 'offline';
  if (check.error?.code === 'purchase_in_use') return 'otherAccount';
  if (renewalState === 'paymentFailed') return 'paymentFailed';
  if (renewalState === 'renewing' && check.error) return 'checkFailed';
  return undefined;
}
