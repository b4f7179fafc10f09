import { Platform } from 'react-native';
import { storeBilling } from '../../modules/store-billing';

/**
 * @typedef {object} Plan
 * @property {string} id
 * @property {'year' | 'month'} period
 * @property {number} price In the currency of the user's store.
 * @property {string} displayPrice
 * @property {boolean} isTrialEligible
 */

/**
 * What the phone's store account holds. It grants nothing until the server has verified `proof`.
 *
 * @typedef {object} BillingState
 * @property {'none' | 'pending' | 'trial' | 'active' | 'expired'} status `pending` awaits approval
 *   or payment. The real stores report a trial as `active`, and an expired plan as `none`.
 * @property {{ store: 'apple' | 'google', token: string }} [proof]
 */

/**
 * A store failure rejects with code `store_failed`. Null means that the user cancelled.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Plan[]>} getPlans At least one plan, the longest period first.
 * @property {() => Promise<BillingState>} getState Never prompts the user.
 * @property {(planId: string, accountToken: string) => Promise<BillingState | null>} purchase
 * @property {() => Promise<BillingState | null>} restore May ask for the store password.
 * @property {(listener: () => void) => () => void} addEntitlementListener Reports a change made
 *   outside the app. Returns a function that removes the listener.
 */

const PERIOD_ORDER = ['year', 'month'];

function throwStoreError(error) {
  throw Object.assign(new Error(error.message), { code: 'store_failed' });
}

function convertStoreState(storeState) {
  if (!storeState) return null;

  const { status, token } = storeState;
  const store = Platform.select({ ios: 'apple', android: 'google' });
  return token ? { status, proof: { store, token } } : { status };
}

function sortPlans(plans) {
  if (plans.length === 0) throw new Error('The store returned no plans');

  const getIndex = ({ period }) => PERIOD_ORDER.indexOf(period);
  return [...plans].sort((first, second) => getIndex(first) - getIndex(second));
}

/** @returns {BillingService} */
export function createBillingService() {
  const resolveState = (request) => request.then(convertStoreState, throwStoreError);

  return {
    getPlans: () => storeBilling.getPlans().then(sortPlans).catch(throwStoreError),
    getState: () => resolveState(storeBilling.getState()),
    purchase: (planId, accountToken) => resolveState(storeBilling.purchase(planId, accountToken)),
    restore: () => resolveState(storeBilling.restore()),
    addEntitlementListener(listener) {
      const subscription = storeBilling.addListener('onEntitlementChange', listener);
      return () => subscription.remove();
    },
  };
}
