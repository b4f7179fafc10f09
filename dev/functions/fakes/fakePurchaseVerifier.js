const TOKEN_PREFIX = 'fake:';
const MILLISECONDS_PER_DAY = 86_400_000;
const PERIOD_DAYS = { trial: 7, active: 365, expired: -1 };

/** Returns the StorePurchase of a subscription in `state` whose period began at `startedAtMs`. */
export function buildFakePurchase(state, startedAtMs) {
  return {
    expiresAtMs: startedAtMs + PERIOD_DAYS[state] * MILLISECONDS_PER_DAY,
    isTrial: state === 'trial',
    renewalState: state === 'expired' ? 'cancelled' : 'renewing',
  };
}

/** Returns a proof that only the fake verifier accepts. Its token holds `purchase` as JSON. */
export function buildFakeProof(purchase) {
  return { store: 'apple', token: `${TOKEN_PREFIX}${JSON.stringify(purchase)}` };
}

export function createFakePurchaseVerifier() {
  const storeClient = {
    verifyProof: async (token) => (token.startsWith(TOKEN_PREFIX) ? token : undefined),
    verifyNotification: async () => null,
    fetchPurchase: async (token) => JSON.parse(token.slice(TOKEN_PREFIX.length)),
  };
  return { apple: storeClient, google: storeClient };
}
