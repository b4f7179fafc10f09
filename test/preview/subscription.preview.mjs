import { test } from './fixtures.mjs';

test('the paywall from the first check to the trial', async ({ preview }) => {
  const subscriptionCheck = await preview.holdRoute('refreshSubscription');
  await preview.openAccount({ subscription: 'none' });
  await preview.captureScreen('paywall-checking', 'Checking with the store');
  await subscriptionCheck.releaseRequests();
  await preview.captureScreen('paywall-trial', 'Try 7 days free');

  await preview.pressControl('Restore');
  await preview.captureScreen('paywall-restore-empty', 'We found no active subscription');
  await preview.setFakeState('billing', { outcome: 'failure' });
  await preview.pressControl('Start free trial');
  await preview.captureScreen('paywall-purchase-failed', "The store couldn't complete this");
  await preview.setFakeState('billing', { outcome: 'pending' });
  await preview.pressControl('Start free trial');
  await preview.captureScreen('paywall-purchase-pending', 'waiting for approval');

  await preview.setFakeState('billing', { state: 'trial' });
  await preview.pressControl('Settings');
  await preview.captureScreen('subscription-trial', 'Your plan starts on');
});

test('a failed payment after its grace period', async ({ preview, backend }) => {
  const account = await backend.createAccount({ subscription: 'expired' });
  const patch = { renewalState: 'paymentFailed' };
  await account.writeChanges([{ collection: 'users', id: account.uid, patch }]);
  await preview.openApp();
  await preview.setFakeState('billing', { state: 'expired' });
  await preview.signIn(account);
  await preview.captureScreen('paywall-payment-failed', "Your last payment didn't go through");
  await preview.pressControl('Close');
  await preview.captureScreen('subscription-on-hold', 'Payment failed');

  await preview.pressControl('See plans');
  await preview.setFakeState('network', { isOnline: false });
  await preview.setFakeState('billing', { state: 'active' });
  await preview.captureScreen('paywall-offline', "You're offline");
});

test('an unavailable store', async ({ preview, backend }) => {
  await preview.openApp();
  await preview.setFakeState('billing', { isAvailable: false });
  await preview.signIn(await backend.createAccount({ subscription: 'expired' }));
  await preview.captureScreen('paywall-store-unavailable', "We couldn't load the plans");
});
