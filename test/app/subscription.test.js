import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

async function openPaywall(billingState) {
  app.services.billing.store.setState({ ...billingState });
  await app.openAccount({ subscription: 'none' });
  await screen.findByRole('button', { name: 'Restore' });
}

function findComposer() {
  return screen.findByLabelText('Journal entry');
}

describe('the paywall', () => {
  it('explains a failed purchase', async () => {
    await openPaywall({ outcome: 'failure' });

    await pressControl('Start free trial');

    expect(await screen.findByText(/The store couldn't complete this/)).toBeOnTheScreen();
  });

  it('shows no message after a cancelled purchase', async () => {
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    await openPaywall({ outcome: 'cancellation' });

    await pressControl('Start free trial');

    await waitFor(() => expect(purchase).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Start free trial', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('unlocks when a pending purchase is approved', async () => {
    await openPaywall({ outcome: 'pending' });
    await pressControl('Start free trial');
    await screen.findByText(/waiting for approval or payment/);

    app.setFakeState('billing', { state: 'trial' });

    expect(await findComposer()).toBeOnTheScreen();
  });

  it('verifies on reconnect a purchase whose verification failed', async () => {
    await openPaywall();
    app.setFakeState('network', { isOnline: false });
    await pressControl('Start free trial');
    await screen.findByText(/your purchase is safe/);

    app.setFakeState('network', { isOnline: true });

    expect(await findComposer()).toBeOnTheScreen();
  });

  it('says that Restore found no subscription', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(await screen.findByText(/We found no active subscription/)).toBeOnTheScreen();
  });

  it('says that the store subscription belongs to another account', async () => {
    const owner = await app.backend.createAccount();
    const { proof } = await app.services.billing.purchase('yearly');
    await owner.callRoute('verifyPurchase', proof);

    await openPaywall();

    expect(screen.getByText(/belongs to another Morrow account/)).toBeOnTheScreen();
  });

  it('loads the plans on Retry', async () => {
    await openPaywall({ isAvailable: false });
    app.setFakeState('billing', { isAvailable: true });

    await pressControl('Retry');

    expect(await screen.findByRole('radio', { name: /Yearly/, checked: true })).toBeOnTheScreen();
  });

  it('is skipped when the store holds a renewal that the server missed', async () => {
    app.services.billing.store.setState({ state: 'active' });

    await app.openAccount({ subscription: 'expired' });

    expect(await findComposer()).toBeOnTheScreen();
  });
});

it('picks up a due renewal while the app stays unlocked', async () => {
  const account = await app.backend.createAccount({ subscription: 'trial' });
  const patch = { periodEndsAt: new Date().toISOString() };
  await account.writeChanges([{ collection: 'users', id: account.uid, patch }]);
  app.services.billing.store.setState({ state: 'active' });

  app.renderApp();
  await app.signIn(account);
  await pressControl('Settings');

  expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
});

it("links from Settings to the store's subscription page", async () => {
  await app.openAccount({ subscription: 'trial' });
  await pressControl('Settings');

  await pressControl('Manage in the App Store', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
