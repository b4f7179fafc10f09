import { decodeJwt } from 'jose';
import { buildFakeProof, buildFakePurchase } from '../../dev/functions/fakes/fakePurchaseVerifier';
import { createAppleSigner } from '../support/appleSigning';
import { setUpBackend } from '../support/setUpBackend';
import { buySubscription, getUser, hasAccess, setUpStores } from '../support/setUpStores';

const backend = setUpBackend();
const stores = setUpStores(backend);

/** Resolves to the error code with which a new account's `proof` is refused. */
async function getRefusalCode(proof) {
  const account = await stores.createLockedAccount();
  return (await account.callRoute('verifyPurchase', proof)).body.error?.code;
}

describe.each(['apple', 'google'])('verifyPurchase with store %s', (storeName) => {
  it("starts a trial that ends at the store's expiry time", async () => {
    const { account, subscription } = await stores.createSubscriber(stores[storeName], {
      state: 'trial',
    });

    expect(await getUser(account)).toMatchObject({
      subscriptionState: 'trial',
      subscriptionStore: storeName,
      trialEndsAt: new Date(subscription.expiresAtMs).toISOString(),
    });
  });

  it('returns the subscription to its owner on a new phone', async () => {
    const { account, proof } = await stores.createSubscriber(stores[storeName]);

    const { body } = await account.callRoute('verifyPurchase', proof);

    expect(body.changes).toMatchObject([
      { id: account.uid, patch: { subscriptionState: 'active' } },
    ]);
  });

  it('grants nothing for a proof from before a refund', async () => {
    const { account, subscription, proof } = await stores.createSubscriber(stores[storeName]);
    subscription.state = 'refunded';

    await account.callRoute('verifyPurchase', proof);

    expect(await hasAccess(account)).toBe(false);
  });

  it('refuses a proof from the dev fake', async () => {
    const { token } = buildFakeProof(buildFakePurchase('active', Date.now()));

    expect(await getRefusalCode({ store: storeName, token })).toBe('invalid_purchase');
  });

  it('refuses a purchase that another account has bought but not yet verified', async () => {
    const { proof } = await buySubscription(stores[storeName], await stores.createLockedAccount());

    expect(await getRefusalCode(proof)).toBe('purchase_in_use');
  });

  it('moves the purchase of a deleted account to the caller', async () => {
    const { account: oldAccount, proof } = await stores.createSubscriber(stores[storeName]);
    await oldAccount.callRoute('deleteAll');
    const newAccount = await stores.createLockedAccount();

    await newAccount.callRoute('verifyPurchase', proof);

    expect(await hasAccess(newAccount)).toBe(true);
  });
});

describe('verifyPurchase with the App Store', () => {
  it('accepts a sandbox purchase, which App Review makes', async () => {
    const { account } = await stores.createSubscriber(stores.apple, { environment: 'Sandbox' });

    expect(await hasAccess(account)).toBe(true);
  });

  it.each([{ bundleId: 'com.example.other' }, { environment: 'Xcode' }])(
    'refuses a transaction with %j',
    async (overrides) => {
      const subscription = stores.apple.addSubscription({ state: 'active' });

      const proof = await stores.apple.buildProof(subscription, overrides);

      expect(await getRefusalCode(proof)).toBe('invalid_purchase');
    },
  );

  it('refuses a transaction whose certificate chain has another root', async () => {
    const proof = await stores.apple.buildProof(stores.apple.addSubscription({ state: 'active' }));

    const token = await createAppleSigner().signPayload(decodeJwt(proof.token));

    expect(await getRefusalCode({ ...proof, token })).toBe('invalid_purchase');
  });

  it('moves the subscription of one Apple account to the account that bought it last', async () => {
    const { account: firstAccount, subscription } = await stores.createSubscriber(stores.apple);
    const secondAccount = await stores.createLockedAccount();
    subscription.accountToken = (await getUser(secondAccount)).storeAccountToken;

    await secondAccount.callRoute('verifyPurchase', await stores.apple.buildProof(subscription));

    expect([await hasAccess(firstAccount), await hasAccess(secondAccount)]).toEqual([false, true]);
  });
});

describe('verifyPurchase with Play', () => {
  it('acknowledges a purchase once when its task runs twice', async () => {
    const { subscription } = await stores.createSubscriber(stores.google);
    backend.pendingTasks.push(...backend.pendingTasks);

    await backend.runPendingTasks();

    expect(subscription.acknowledgementCount).toBe(1);
  });

  it('binds a purchase without a buyer to one of two concurrent callers', async () => {
    const accounts = [await stores.createLockedAccount(), await stores.createLockedAccount()];
    const { proof } = await buySubscription(stores.google, accounts[0], {
      accountToken: undefined,
    });

    await Promise.all(accounts.map((account) => account.callRoute('verifyPurchase', proof)));

    expect((await Promise.all(accounts.map(hasAccess))).sort()).toEqual([false, true]);
  });

  it('grants nothing while the payment is pending', async () => {
    const { account } = await stores.createSubscriber(stores.google, { state: 'pending' });

    expect(await hasAccess(account)).toBe(false);
  });

  it('grants nothing for a token that a plan change has replaced', async () => {
    const { account, subscription, proof } = await stores.createSubscriber(stores.google);
    const replacement = await buySubscription(stores.google, account, {
      state: 'refunded',
      linkedPurchaseToken: subscription.id,
    });
    await account.callRoute('verifyPurchase', replacement.proof);

    await account.callRoute('verifyPurchase', proof);

    expect(await hasAccess(account)).toBe(false);
  });
});
