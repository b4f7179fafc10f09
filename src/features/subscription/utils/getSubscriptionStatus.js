import { getSubscriptionState, isEntitled } from '@morrow/functions/domain/users';

/** Returns the key in `subscription.statuses` that describes the subscription of `user` at `now`. */
export function getSubscriptionStatus(user, now) {
  const state = getSubscriptionState(user, now);
  const hasPaymentFailed = user.renewalState === 'paymentFailed';

  if (!isEntitled(user, now)) return hasPaymentFailed ? 'onHold' : state;
  if (hasPaymentFailed) return 'gracePeriod';
  if (user.renewalState === 'cancelled') return `${state}Cancelled`;
  return now < new Date(user.periodEndsAt) ? state : 'renewalDue';
}
