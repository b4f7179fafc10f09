import { buildSubscriptionPatch } from '@morrow/functions/subscription/buildSubscriptionPatch';
import { getSubscriptionStatus } from './getSubscriptionStatus';

const PURCHASED_AT = new Date('2027-01-08T12:00:00Z');
const EXPIRES_AT_MS = Date.parse('2027-01-15T12:00:00Z');

describe('getSubscriptionStatus', () => {
  it.each([
    ['trial', { isTrial: true, renewalState: 'renewing' }, '2027-01-15T11:59:00Z'],
    ['trialCancelled', { isTrial: true, renewalState: 'cancelled' }, '2027-01-15T11:59:00Z'],
    ['active', { renewalState: 'renewing' }, '2027-01-15T11:59:00Z'],
    ['activeCancelled', { renewalState: 'cancelled' }, '2027-01-15T11:59:00Z'],
    ['gracePeriod', { renewalState: 'paymentFailed' }, '2027-01-15T11:59:00Z'],
    ['renewalDue', { renewalState: 'renewing' }, '2027-01-15T12:00:00Z'],
    ['onHold', { renewalState: 'paymentFailed' }, '2027-01-15T12:00:00Z'],
    ['expired', { renewalState: 'cancelled' }, '2027-01-15T12:00:00Z'],
    ['expired', { renewalState: 'renewing' }, '2027-01-16T12:00:00Z'],
  ])('returns %s for %j at %s', (expectedStatus, fields, instant) => {
    const user = buildSubscriptionPatch([{ ...fields, expiresAtMs: EXPIRES_AT_MS }], PURCHASED_AT);

    expect(getSubscriptionStatus(user, new Date(instant))).toBe(expectedStatus);
  });
});
