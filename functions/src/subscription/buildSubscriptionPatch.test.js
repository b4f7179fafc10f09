import fc from 'fast-check';
import { buildSubscriptionPatch, RENEWAL_LEEWAY_MS } from './buildSubscriptionPatch.js';

const NOW = new Date('2027-01-08T12:00:00.000Z');
const PERIOD_ENDS_AT = '2027-01-15T12:00:00.000Z';
const TRIAL = {
  store: 'apple',
  expiresAtMs: Date.parse(PERIOD_ENDS_AT),
  isTrial: true,
  renewalState: 'renewing',
};

const purchaseArbitrary = fc.record({
  store: fc.constantFrom('apple', 'google'),
  expiresAtMs: fc.integer({ min: 0, max: 2 * NOW.getTime() }),
  isTrial: fc.boolean(),
  renewalState: fc.constantFrom('renewing', 'cancelled', 'paymentFailed'),
});

describe('buildSubscriptionPatch', () => {
  it('adds the renewal leeway to entitledUntilMs and not to trialEndsAt', () => {
    expect(buildSubscriptionPatch([TRIAL], NOW)).toMatchObject({
      entitledUntilMs: TRIAL.expiresAtMs + RENEWAL_LEEWAY_MS,
      trialEndsAt: PERIOD_ENDS_AT,
    });
  });

  it('ends a cancelled trial exactly at its expiry time', () => {
    const patch = buildSubscriptionPatch([{ ...TRIAL, renewalState: 'cancelled' }], NOW);

    expect(patch.entitledUntilMs).toBe(TRIAL.expiresAtMs);
  });

  it('does not count the grace period after a trial as a trial', () => {
    const patch = buildSubscriptionPatch([{ ...TRIAL, renewalState: 'paymentFailed' }], NOW);

    expect(patch).toMatchObject({ subscriptionState: 'active', trialEndsAt: null });
  });

  it('describes the purchase with a failed payment when none grants access', () => {
    const purchases = [
      { store: 'apple', expiresAtMs: 0, renewalState: 'cancelled' },
      { store: 'google', expiresAtMs: 0, renewalState: 'paymentFailed' },
    ];

    expect(buildSubscriptionPatch(purchases, NOW).subscriptionStore).toBe('google');
  });

  it('grants access until the latest expiry, and at most the leeway longer', () => {
    fc.assert(
      fc.property(fc.array(purchaseArbitrary), (purchases) => {
        const latestExpiryMs = Math.max(0, ...purchases.map(({ expiresAtMs }) => expiresAtMs));

        const { entitledUntilMs } = buildSubscriptionPatch(purchases, NOW);

        expect(entitledUntilMs).toBeGreaterThanOrEqual(latestExpiryMs);
        expect(entitledUntilMs).toBeLessThanOrEqual(latestExpiryMs + RENEWAL_LEEWAY_MS);
      }),
    );
  });
});
