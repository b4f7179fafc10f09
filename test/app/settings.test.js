import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { sendTextEntry } from '../support/journalActions';
import { exportArchive, submitDeletion } from '../support/settingsActions';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

async function openJournalOffline() {
  await app.openAccount();
  await screen.findByText('How are you, really?');
  app.setFakeState('network', { isOnline: false });
}

describe('Settings', () => {
  it('warns about an unsent entry before signing out', async () => {
    await openJournalOffline();
    await sendTextEntry('Unsent');
    await screen.findByText('Pending');

    await pressControl('Settings');
    await pressControl('Sign out');

    expect(await screen.findByText(/^1 change or draft hasn't been sent/)).toBeOnTheScreen();
  });

  it('changes the goals that the coach is given', async () => {
    const account = await app.openAccount();

    await pressControl('Coach: Supportive friend');
    await pressControl(/^Your focus/);
    await enterText('What you want help with', ' Run 10 km ');
    await pressControl('Save');

    await waitFor(async () => {
      expect((await account.getDocument('users', account.uid)).goalsText).toBe('Run 10 km');
    });
  });

  it('withdraws training consent without a subscription', async () => {
    const account = await app.backend.createAccount({ subscription: 'expired' });
    await account.writeChanges([
      { collection: 'users', id: account.uid, patch: { trainingConsent: true } },
    ]);
    app.renderApp();
    await app.signIn(account);

    await pressControl('Close');
    await pressControl('Help train the coach', 'switch');

    await waitFor(async () => {
      expect(await account.getDocument('users', account.uid)).toMatchObject({
        trainingConsent: false,
      });
    });
  });

  it('exports an entry that a lapsed subscription held back', async () => {
    const account = await app.openAccount();
    await screen.findByText('How are you, really?');
    await account.setSubscription('expired');
    await sendTextEntry('متعب اليوم 😴');
    await pressControl('Close');

    const archive = await exportArchive(app.services);

    expect(JSON.parse(await archive.file('Unsent.json').async('string')).entries).toMatchObject([
      { text: 'متعب اليوم 😴' },
    ]);
  });

  it('retries a failed export', async () => {
    await openJournalOffline();
    await pressControl('Settings');
    await pressControl(/^Export all/);
    await pressControl('Create export');
    await screen.findByText(/The export didn't finish/);

    app.setFakeState('network', { isOnline: true });
    await pressControl('Retry');

    expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
  });

  it('retries a failed deletion', async () => {
    await openJournalOffline();
    await submitDeletion(' delete ');
    await screen.findByText(/We couldn't finish deleting/);

    app.setFakeState('network', { isOnline: true });
    await pressControl('Retry');

    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  });
});

describe('the app lock', () => {
  async function enableAppLock() {
    await app.openAccount();
    await pressControl('Settings');
    await pressControl('App lock', 'switch');
    await screen.findByRole('switch', { name: 'App lock', checked: true });
    app.setFakeState('deviceLock', { result: 'failure' });
  }

  it('hides the app-switcher preview', async () => {
    await enableAppLock();

    expect(app.services.deviceLock.store.getState().isPreviewHidden).toBe(true);
  });

  it('covers the app when it enters the background', async () => {
    await enableAppLock();

    act(() => AppState.addEventListener.mock.lastCall[1]('background'));

    expect(await screen.findByText('Morrow is locked')).toBeOnTheScreen();
    expect(screen.queryByText('App lock')).toBeNull();
  });

  it('opens after a restart only when authentication succeeds', async () => {
    await enableAppLock();
    await app.restartApp();
    await screen.findByText('Morrow is locked');

    app.setFakeState('deviceLock', { result: 'success' });
    await pressControl('Unlock');

    expect(await screen.findByText('How are you, really?')).toBeOnTheScreen();
  });
});
