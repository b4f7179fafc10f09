import { createStore } from 'zustand';

const MILLISECONDS_PER_DAY = 86_400_000;
const REMAINING_DAYS = { trial: 7, active: 30 };

const PLANS = [
  { id: 'yearly', period: 'year', price: 59.99, displayPrice: '€59.99' },
  { id: 'monthly', period: 'month', price: 9.99, displayPrice: '€9.99' },
];

/** Returns a BillingService. `outcome` is `success`, `cancellation` or `failure`. */
export function createFakeBilling() {
  const store = createStore(() => ({ state: 'none', outcome: 'success' }));

  function getProof() {
    const { state, outcome } = store.getState();
    if (outcome === 'failure')
      throw Object.assign(new Error('Simulated store failure'), { code: 'store_failed' });
    if (!(state in REMAINING_DAYS)) return null;

    const expiresAtMs = Date.now() + REMAINING_DAYS[state] * MILLISECONDS_PER_DAY;
    return { store: 'apple', token: JSON.stringify({ isTrial: state === 'trial', expiresAtMs }) };
  }

  return {
    store,
    getPlans: async () =>
      PLANS.map((plan) => ({ ...plan, isTrialEligible: store.getState().state === 'none' })),
    async purchase() {
      const { state, outcome } = store.getState();
      if (outcome === 'success') store.setState({ state: state === 'none' ? 'trial' : 'active' });
      return getProof();
    },
    restore: async () => getProof(),
  };
}
