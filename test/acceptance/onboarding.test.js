import { screen } from '@testing-library/react-native';
import { pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

it('acceptance 1: opens the Journal with a 7-day trial after onboarding', async () => {
  const account = await app.openAccount({ subscription: null });

  await pressControl('More energy', 'checkbox');
  await pressControl(/I agree that Morrow processes/, 'checkbox');
  await pressControl('Continue');
  await pressControl(/Executive/, 'radio');
  await pressControl('Continue');
  await pressControl('Connect health data');
  await pressControl('Allow notifications');
  await pressControl('Start free trial');

  expect(await screen.findByText('How are you, really?')).toBeOnTheScreen();
  const { trialEndsAt } = await account.getDocument('users', account.uid);
  expect((Date.parse(trialEndsAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 2);
});
