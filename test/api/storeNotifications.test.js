import { decodeJwt } from 'jose';
import { createPlayStore } from '@morrow/functions/adapters/stores/playStore';
import { buildPurchasesQuery } from '@morrow/functions/subscription/purchaseRecords';
import { createAppleSigner } from '../support/appleSigning';
import { setUpBackend } from '../support/setUpBackend';
import {
  buySubscription,
  getUser,
  hasAccess,
  MILLISECONDS_PER_WEEK,
  setUpStores,
} from '../support/setUpStores';

const backend = setUpBackend();
const stores = setUpStores(backend);

function setBackendTime(timeMs) {
  backend.dependencies.getCurrentTime = () => new Date(timeMs);
}

function buildRenewal({ expiresAtMs }) {
  return { state: 'active', expiresAtMs: expiresAtMs + 4 * MILLISECONDS_PER_WEEK };
}

describe.each(['apple', 'google'])('notifications of store %s', (storeName) => {
  let store;
  beforeEach(() => {
    store = stores[storeName];
  });

  it('unlocks the buyer when the app never sent its proof', async () => {
    const account = await stores.createLockedAccount();
    const { subscription } = await buySubscription(store, account);

    await stores.notifyChange(store, subscription);

    expect(await hasAccess(account)).toBe(true);
  });

  it('converts a trial to a paid period on renewal', async () => {
    const { account, subscription } = await stores.createSubscriber(store, { state: 'trial' });

    await stores.notifyChange(store, subscription, buildRenewal(subscription));

    expect(await getUser(account)).toMatchObject({
      subscriptionState: 'active',
      periodEndsAt: new Date(subscription.expiresAtMs).toISOString(),
    });
  });

  it.each([
    ['cancelled', { subscriptionState: 'active', renewalState: 'cancelled' }],
    ['gracePeriod', { subscriptionState: 'active', renewalState: 'paymentFailed' }],
    ['onHold', { entitledUntilMs: 0, renewalState: 'paymentFailed' }],
    ['refunded', { entitledUntilMs: 0, subscriptionState: 'expired' }],
    ['expired', { entitledUntilMs: 0, subscriptionState: 'expired' }],
  ])('writes state %s as %j', async (state, expectedFields) => {
    const { account, subscription } = await stores.createSubscriber(store);

    await stores.notifyChange(store, subscription, { state });

    expect(await getUser(account)).toMatchObject(expectedFields);
  });

  it('keeps access when a payment failure is delivered after its recovery', async () => {
    const { account, subscription } = await stores.createSubscriber(store, { state: 'onHold' });
    const lateNotification = await store.buildNotification(subscription);
    await stores.notifyChange(store, subscription, buildRenewal(subscription));

    await stores.deliverNotification(lateNotification);

    expect(await hasAccess(account)).toBe(true);
  });

  it('keeps access an hour after the period ends while the renewal is unreported', async () => {
    const { account, subscription } = await stores.createSubscriber(store);

    setBackendTime(subscription.expiresAtMs + 3_600_000);

    expect(await hasAccess(account)).toBe(true);
  });

  it('recovers a lost renewal notification through refreshSubscription', async () => {
    const { account, subscription } = await stores.createSubscriber(store);
    setBackendTime(subscription.expiresAtMs + MILLISECONDS_PER_WEEK);
    Object.assign(subscription, buildRenewal(subscription));

    await account.callRoute('refreshSubscription');

    expect(await hasAccess(account)).toBe(true);
  });

  it('recreates no document of a deleted user', async () => {
    const { account, subscription } = await stores.createSubscriber(store);
    await account.callRoute('deleteAll');
    await backend.runPendingTasks();
    const deletedUser = await getUser(account);

    const status = await stores.notifyChange(store, subscription, buildRenewal(subscription));

    const purchases = await buildPurchasesQuery(backend.dependencies.firestore, account.uid).get();
    expect(status).toBe(200);
    expect(purchases.size).toBe(0);
    expect(await getUser(account)).toEqual(deletedUser);
  });

  it('accepts a test notification', async () => {
    expect(await stores.deliverNotification(await store.buildNotification())).toBe(200);
  });
});

describe('notification handling', () => {
  it('ignores a state that was fetched before the stored one', async () => {
    const { account, subscription } = await stores.createSubscriber(stores.google);
    setBackendTime(Date.now() - 60_000);

    await stores.notifyChange(stores.google, subscription, { state: 'onHold' });

    expect(await hasAccess(account)).toBe(true);
  });

  it('responds with 500 when the store API fails, so that the store repeats it', async () => {
    const { subscription } = await stores.createSubscriber(stores.google);
    backend.dependencies.purchaseVerifier.google = createPlayStore({
      ...stores.google.config,
      getAccessToken: async () => 'expired-token',
    });

    expect(await stores.notifyChange(stores.google, subscription)).toBe(500);
  });

  it('refuses an App Store notification whose certificate chain has another root', async () => {
    const { routeName, body } = await stores.apple.buildNotification();

    const signedPayload = await createAppleSigner().signPayload(decodeJwt(body.signedPayload));

    expect(await stores.deliverNotification({ routeName, body: { signedPayload } })).toBe(401);
  });

  it.each([{ email: 'other@example.com' }, { aud: 'other' }, { iss: 'other' }])(
    'refuses a Play notification whose token has %j',
    async (claimOverrides) => {
      const notification = await stores.google.buildNotification(undefined, claimOverrides);

      expect(await stores.deliverNotification(notification)).toBe(401);
    },
  );

  it('refuses a Play notification without a token', async () => {
    const { routeName, body } = await stores.google.buildNotification();

    expect(await stores.deliverNotification({ routeName, body })).toBe(401);
  });
});
