import uuid from 'react-native-uuid';
import { createStore } from 'zustand';
import { buildFakeProof, buildFakePurchase } from '../functions/fakes/fakePurchaseVerifier.js';

const PLANS = [
  { id: 'yearly', period: 'year', price: 59.99, displayPrice: '€59.99' },
  { id: 'monthly', period: 'month', price: 9.99, displayPrice: '€9.99' },
];

/**
 * Returns a BillingService. `state` is `none`, `trial`, `active` or `expired`. `outcome` decides the
 * next purchase: `success`, `cancellation`, `pending` or `failure`.
 */
export function createFakeBilling() {
  const store = createStore(() => ({ state: 'none', outcome: 'success', isAvailable: true }));
  let order = { orderId: uuid.v4(), startedAtMs: Date.now() };

  function assertSuccess(isSuccessful) {
    if (isSuccessful) return;
    throw Object.assign(new Error('Simulated store failure'), { code: 'store_failed' });
  }

  async function getState() {
    const { state: status, isAvailable } = store.getState();
    assertSuccess(isAvailable);
    if (status === 'none' || status === 'expired') return { status };

    const purchase = { ...order, ...buildFakePurchase(status, order.startedAtMs) };
    return { status, proof: buildFakeProof(purchase) };
  }

  return {
    store,
    getState,
    restore: getState,

    async getPlans() {
      const { status } = await getState();
      return PLANS.map((plan) => ({ ...plan, isTrialEligible: status === 'none' }));
    },

    async purchase(_planId, accountToken) {
      const { state, outcome, isAvailable } = store.getState();
      assertSuccess(isAvailable && outcome !== 'failure');
      if (outcome === 'cancellation') return null;
      if (outcome === 'pending') return { status: 'pending' };

      order = { orderId: uuid.v4(), startedAtMs: Date.now(), accountToken };
      store.setState({ state: state === 'none' ? 'trial' : 'active' });
      return getState();
    },

    addEntitlementListener: (listener) =>
      store.subscribe(({ state }, previous) => state !== previous.state && listener()),
  };
}
