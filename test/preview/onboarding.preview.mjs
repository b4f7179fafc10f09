import { test } from './fixtures.mjs';

test('from Welcome to the first reply', async ({ preview, backend, page }) => {
  await preview.openApp();
  await preview.captureScreen('welcome');

  await preview.setFakeState('signIn', { isFailing: true });
  await preview.pressControl('Continue with Apple');
  await preview.captureScreen('welcome-error', "We couldn't sign you in");

  await preview.setFakeState('signIn', { isFailing: false });
  const userReads = await preview.holdReads('users');
  await preview.signIn(await backend.createAccount({ subscription: null }));
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await preview.captureLoadStates('account', userReads);
  await preview.pressControl('More energy', 'checkbox');
  await preview.pressControl('Better sleep', 'checkbox');
  await preview.captureScreen('onboarding-goals');
  await preview.pressControl('Continue');
  await preview.captureScreen('onboarding-consent-required', 'Tick the box to go on');

  await preview.pressControl(/I agree/, 'checkbox');
  await preview.pressControl('Continue');
  await preview.captureScreen('onboarding-coach', 'Pick your coach');
  await preview.pressControl('Continue');
  await preview.captureScreen('onboarding-health', 'Add your health data');
  await preview.pressControl('Connect health data');
  await preview.captureScreen('onboarding-notifications', 'Wake up with Morrow');
  await preview.pressControl('Allow notifications');
  await preview.captureScreen('onboarding-paywall', 'Try 7 days free');

  await preview.pressControl('Start free trial');
  await preview.captureScreen('onboarding-journal', 'How are you, really?');
  await preview.enterText('Journal entry', "Foggy again, and I don't know why.");
  await preview.pressControl('Send');
  await preview.captureScreen('onboarding-first-reply', 'not medical advice');
});
