import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildEntryBody } from '../support/entryFixtures';
import { SCRIPTED_REPLY, sendTextEntry } from '../support/journalActions';
import { exportArchive, submitDeletion } from '../support/settingsActions';
import { openTab, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

async function completeOnboarding() {
  await pressControl('More energy', 'checkbox');
  await pressControl(/I agree that Morrow processes/, 'checkbox');
  await pressControl('Continue');
  await pressControl(/Executive/, 'radio');
  await pressControl('Continue');
  await pressControl('Not now');
  await pressControl('Allow notifications');
}

it('acceptance 1: opens the Journal with a 7-day trial after onboarding', async () => {
  const account = await app.openAccount({ subscription: null });

  await completeOnboarding();
  await pressControl('Start free trial');

  expect(await screen.findByText('How are you, really?')).toBeOnTheScreen();
  const { trialEndsAt } = await account.getDocument('users', account.uid);
  expect((Date.parse(trialEndsAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 2);
});

it('acceptance 2: replaces the tabs with the paywall after expiry, and still exports', async () => {
  const account = await app.openAccount();
  await screen.findByText('How are you, really?');
  await account.callRoute('postEntry', buildEntryBody({ text: 'Written while subscribed' }));
  await account.setSubscription('expired');
  app.setFakeState('billing', { state: 'expired' });

  await openTab('Goals');

  expect(await screen.findByText('Keep going with Morrow')).toBeOnTheScreen();
  await pressControl('Close');
  const archive = await exportArchive(app.services);
  expect(await archive.file('Journal.md').async('string')).toContain('Written while subscribed');
});

it('acceptance 11: signs out after deletion, and shows an empty app on the next sign-in', async () => {
  const account = await app.openAccount();
  await sendTextEntry('Soon to be deleted');
  await screen.findByText(SCRIPTED_REPLY);

  await submitDeletion();

  await screen.findByText('Continue with Google');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  await app.signIn(account);
  await completeOnboarding();
  await pressControl('Start free trial');
  expect(await screen.findByText('How are you, really?')).toBeOnTheScreen();
});
