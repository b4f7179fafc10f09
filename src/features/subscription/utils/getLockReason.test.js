import { getLockReason } from './getLockReason';

describe('getLockReason', () => {
  it.each([
    ['offline', 'renewing', { isPaused: true }],
    ['otherAccount', undefined, { error: { code: 'purchase_in_use' } }],
    ['paymentFailed', 'paymentFailed', {}],
    ['checkFailed', 'renewing', { error: { code: 'unreachable' } }],
    [undefined, 'cancelled', { error: { code: 'unreachable' } }],
  ])('returns %s for renewalState %s and check %j', (expectedReason, renewalState, check) => {
    expect(getLockReason({ renewalState }, check)).toBe(expectedReason);
  });

  it.each([
    ['wrongClock', 'active'],
    [undefined, 'expired'],
  ])(
    'returns %s when the server confirms subscriptionState %s',
    (expectedReason, subscriptionState) => {
      expect(getLockReason({ subscriptionState }, { isSuccess: true })).toBe(expectedReason);
    },
  );
});
