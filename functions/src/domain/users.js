/**
 * @typedef {object} User
 * @property {string} id The Firebase uid.
 * @property {string} authSubject
 * @property {string} createdAt
 * @property {string} timezone
 * @property {'optimizer' | 'executive' | 'friend' | 'transform'} coachStyle
 * @property {string} goalsText
 * @property {boolean} isOnboarded
 * @property {{ version: number, acceptedAt: string }} [processingConsent]
 * @property {boolean} trainingConsent
 * @property {'kg' | 'lb'} [weightUnit] Absent: follow the device.
 * @property {string} [crisisCountry] ISO 3166 code. Absent: follow the device.
 * @property {'none' | 'trial' | 'active' | 'expired'} subscriptionState As last written.
 * @property {number} entitledUntilMs Epoch time at which paid access ends.
 * @property {string} [trialEndsAt]
 * @property {string} [periodEndsAt] The end of the trial, paid or grace period.
 * @property {'renewing' | 'cancelled' | 'paymentFailed'} [renewalState]
 * @property {'apple' | 'google'} [subscriptionStore]
 * @property {string} storeAccountToken Identifies the account to the stores.
 * @property {boolean} healthLinked
 * @property {string} [lastHealthSyncAt]
 * @property {string} nextPatternRunAt
 * @property {string} nextWeeklyInsightAt
 * @property {{ loggedDayCount: number, dailyItemIds: string[], significantPatternIds: string[] }} [lastPatternRun]
 * @property {string} [deletedAt] Set when deletion starts.
 */

export const COACH_STYLES = ['optimizer', 'executive', 'friend', 'transform'];
export const PROCESSING_CONSENT_VERSION = 1;

export function isEntitled(user, now) {
  return now.getTime() < user.entitledUntilMs;
}

/** Returns the state at `now`: a lapsed trial or plan is `expired` before any job has run. */
export function getSubscriptionState(user, now) {
  const isCurrent = user.subscriptionState === 'none' || isEntitled(user, now);
  return isCurrent ? user.subscriptionState : 'expired';
}
