import { createPurchaseVerifier } from '@morrow/functions/adapters/stores/purchaseVerifier';
import { startAppStoreServer } from './startAppStoreServer';
import { startPlayServer } from './startPlayServer';

/**
 * A test changes a subscription in its store by assigning to these fields.
 *
 * @typedef {object} MockSubscription
 * @property {string} id
 * @property {'pending' | 'trial' | 'active' | 'cancelled' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded'} state
 * @property {number} expiresAtMs
 * @property {string} [accountToken]
 */

/**
 * @typedef {object} MockStore
 * @property {object} config Connects the production adapter to this mock.
 * @property {(fields: object) => MockSubscription} addSubscription
 * @property {(subscription: MockSubscription) => Promise<object>} buildProof
 * @property {(subscription?: MockSubscription) => Promise<object>} buildNotification Without
 *   `subscription`, builds the store's test notification.
 * @property {() => void} stopServer
 */

export const MILLISECONDS_PER_WEEK = 7 * 86_400_000;

export function getUser(account) {
  return account.getDocument('users', account.uid);
}

export async function hasAccess(account) {
  return (await account.callRoute('checkAccess')).status === 200;
}

/** Buys a week in `store` as `account`, without telling the backend. */
export async function buySubscription(store, account, fields) {
  const subscription = store.addSubscription({
    state: 'active',
    expiresAtMs: Date.now() + MILLISECONDS_PER_WEEK,
    accountToken: (await getUser(account)).storeAccountToken,
    ...fields,
  });
  return { subscription, proof: await store.buildProof(subscription) };
}

/** Connects the production store adapters of `backend` to the mock stores `apple` and `google`. */
export function setUpStores(backend) {
  const stores = {
    createLockedAccount: () => backend.createAccount({ subscription: 'none' }),

    /** Creates an account that has bought and verified a subscription in `store`. */
    async createSubscriber(store, fields) {
      const account = await stores.createLockedAccount();
      const { subscription, proof } = await buySubscription(store, account, fields);
      await account.callRoute('verifyPurchase', proof);
      return { account, subscription, proof };
    },

    /** Resolves to the response status. */
    async deliverNotification({ routeName, headers, body }) {
      const response = await fetch(`${backend.apiUrl}/${routeName}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
      });
      return response.status;
    },

    /** Applies `fields` to `subscription`, and delivers the store's notification of it. */
    async notifyChange(store, subscription, fields) {
      return stores.deliverNotification(
        await store.buildNotification(Object.assign(subscription, fields)),
      );
    },
  };

  beforeAll(async () => {
    stores.apple = await startAppStoreServer();
    stores.google = await startPlayServer();
  });
  beforeEach(() => {
    const config = { apple: stores.apple.config, google: stores.google.config };
    backend.dependencies.purchaseVerifier = createPurchaseVerifier(config);
  });
  afterAll(() => {
    stores.apple.stopServer();
    stores.google.stopServer();
  });
  return stores;
}
