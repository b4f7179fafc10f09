import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { SCRIPTED_REPLY, sendTextEntry } from '../support/journalActions';
import { signOut } from '../support/settingsActions';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();
const EMPTY_JOURNAL = 'How are you, really?';

/** Makes the backend refuse the next `refusalCount` ID tokens. */
function refuseTokens(refusalCount) {
  const { auth } = app.backend.dependencies;
  const verifyIdToken = jest.fn((...parameters) => auth.verifyIdToken(...parameters));
  for (let index = 0; index < refusalCount; index += 1) {
    verifyIdToken.mockRejectedValueOnce({ code: 'auth/id-token-revoked' });
  }
  app.backend.dependencies.auth = { verifyIdToken };
}

async function openEmptyJournal() {
  const account = await app.openAccount();
  await screen.findByText(EMPTY_JOURNAL);
  return account;
}

describe('a refused token', () => {
  it('is refreshed once', async () => {
    await openEmptyJournal();
    refuseTokens(1);

    await sendTextEntry('Foggy');

    expect(await screen.findByText(SCRIPTED_REPLY)).toBeTruthy();
  });

  it('keeps the unsent entry for the next sign-in of the same account', async () => {
    const account = await openEmptyJournal();
    refuseTokens(2);
    await sendTextEntry('Foggy');

    await app.signIn(account);

    expect(await screen.findByText(SCRIPTED_REPLY)).toBeTruthy();
  });

  it('neither shows nor sends the unsent entry as another account', async () => {
    const secondAccount = await app.backend.createAccount();
    await openEmptyJournal();
    refuseTokens(2);
    await sendTextEntry('First account');

    await app.signIn(secondAccount);
    await sendTextEntry('Second account');
    await screen.findByText(SCRIPTED_REPLY);

    expect(screen.queryByText('First account')).toBeNull();
    const where = [['author', '==', 'user']];
    expect(await secondAccount.listDocuments({ collection: 'entries', where })).toMatchObject([
      { text: 'Second account' },
    ]);
  });
});

describe('the device', () => {
  it('shows the cached Journal while no request is answered', async () => {
    await openEmptyJournal();
    await sendTextEntry('Cached entry');
    await screen.findByText(/not medical advice/);
    const rejectCallbacks = [];
    globalThis.fetch = () => new Promise((_resolve, reject) => rejectCallbacks.push(reject));

    await app.restartApp();

    expect(await screen.findByText('Cached entry')).toBeOnTheScreen();
    // The timeout of a pending request would keep Jest running.
    await screen.unmountAsync();
    rejectCallbacks.forEach((reject) => reject(new TypeError('Network request failed')));
  });

  it('is cleared by signing out', async () => {
    await openEmptyJournal();
    await enterText('Journal entry', 'Private draft');

    await signOut();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(app.services.push.store.getState().calls).toContainEqual({ method: 'cancelAll' });
  });

  it('is cleared when the account was deleted on another phone', async () => {
    const account = await openEmptyJournal();
    await account.callRoute('deleteAll');

    await sendTextEntry('Too late');

    await screen.findByText('Continue with Google');
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('keeps the draft and says so when the disk is full', async () => {
    await openEmptyJournal();
    await enterText('Journal entry', 'No room');

    await AsyncStorage.setItem.withImplementation(
      () => Promise.reject(new Error('SQLITE_FULL')),
      async () => {
        await pressControl('Send');
        await screen.findByText(/Free up some space/);
      },
    );

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('No room');
  });

  it('keeps an entry and names the cause when its clock is days ahead', async () => {
    await openEmptyJournal();
    app.backend.dependencies.getCurrentTime = () => new Date(Date.now() - 3 * 86_400_000);

    await sendTextEntry('From the future');
    await pressControl('Review');

    expect(await screen.findByText(/Your phone's date was set in the future/)).toBeOnTheScreen();
    expect(screen.getByText('From the future')).toBeOnTheScreen();
  });
});
