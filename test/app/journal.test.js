import { PassThrough } from 'node:stream';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CoachBubble } from '@/features/journal/components/CoachBubble';
import { UserBubble } from '@/features/journal/components/UserBubble';
import { createEntryIdentity } from '@/shared/utils/createEntryIdentity';
import { SCRIPTED_REPLY, sendTextEntry } from '../support/journalActions';
import { listUserEntries, storeEntries } from '../support/journalFixtures.mjs';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

function mockSpyModule(path) {
  const moduleExports = Object.entries(jest.requireActual(path));
  return Object.fromEntries(moduleExports.map(([name, value]) => [name, jest.fn(value)]));
}
jest.mock('@/features/journal/components/CoachBubble', () =>
  mockSpyModule('@/features/journal/components/CoachBubble'),
);
jest.mock('@/features/journal/components/UserBubble', () =>
  mockSpyModule('@/features/journal/components/UserBubble'),
);
jest.mock('@/shared/utils/createEntryIdentity', () =>
  mockSpyModule('@/shared/utils/createEntryIdentity'),
);

const app = setUpApp();

async function openJournal(texts = ['An earlier entry.']) {
  const account = await app.backend.createAccount();
  await storeEntries(account, texts);
  app.renderApp();
  await app.signIn(account);
  await screen.findAllByText(texts.at(-1));
  return account;
}

/** Sends an entry and waits for the first chunk of its reply. Returns the stream of chunks. */
async function startReply() {
  const chunks = new PassThrough({ objectMode: true });
  app.backend.dependencies.languageModel.streamReply = () => chunks;
  await sendTextEntry('Foggy all morning.');
  chunks.write('First');
  await screen.findByText('First');
  return chunks;
}

async function countBubbleRenders(runAction) {
  const countCalls = () => CoachBubble.mock.calls.length + UserBubble.mock.calls.length;
  const initialCount = countCalls();
  await runAction();
  return countCalls() - initialCount;
}

describe('composer', () => {
  it('keeps its draft across a restart', async () => {
    await openJournal();
    await enterText('Journal entry', 'Half a thought');

    await app.restartApp();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('refuses 4,001 characters without truncating them', async () => {
    await openJournal();

    await enterText('Journal entry', 'a'.repeat(4001));

    expect(await screen.findByText(/4,001 \/ 4,000.*1 character too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('renders no bubble for a keystroke', async () => {
    await openJournal();

    expect(await countBubbleRenders(() => enterText('Journal entry', 'F'))).toBe(0);
  });
});

describe('replies', () => {
  it('renders one bubble for a streamed chunk', async () => {
    await openJournal();
    const chunks = await startReply();

    const renderCount = await countBubbleRenders(async () => {
      chunks.write(' second');
      await screen.findByText('First second');
    });

    expect(renderCount).toBe(1);
    chunks.end();
    await screen.findByText(/For information only/);
  });

  it('replies on Retry after a model failure', async () => {
    await openJournal();
    jest
      .spyOn(app.backend.dependencies.languageModel, 'assessRisk')
      .mockRejectedValueOnce(new Error('Timeout'));
    await sendTextEntry('Foggy all morning.');
    await screen.findByText("Your entry is saved, but your coach couldn't reply.");

    await pressControl('Retry');

    expect(await screen.findByText(SCRIPTED_REPLY)).toBeTruthy();
  });

  it('shows a reply that finished while the app was disconnected', async () => {
    const account = await openJournal();
    const connectedFetch = globalThis.fetch;
    const connection = new AbortController();
    globalThis.fetch = (url, options) =>
      connectedFetch(url, { ...options, signal: connection.signal });
    const chunks = await startReply();
    app.setFakeState('network', { isOnline: false });
    connection.abort();
    await screen.findByText('Pending');

    chunks.end(' and last.');
    await waitFor(async () => expect((await listUserEntries(account)).at(-1).status).toBe('sent'));
    globalThis.fetch = connectedFetch;
    app.setFakeState('network', { isOnline: true });

    expect(await screen.findByText('First and last.')).toBeTruthy();
  });
});

describe('offline', () => {
  it('shows crisis help at once', async () => {
    await openJournal();
    app.setFakeState('network', { isOnline: false });

    await sendTextEntry('I want to kill myself.');

    expect(await screen.findByText(/0800 111 0 111/)).toBeOnTheScreen();
  });

  it('keeps the order and dates of entries queued before midnight', async () => {
    const account = await openJournal();
    const expectedEntries = [
      { id: 'A', createdAt: '2020-06-01T23:50:00.000Z', localDate: '2020-06-01' },
      { id: 'B', createdAt: '2020-06-01T23:50:30.000Z', localDate: '2020-06-01' },
      { id: 'C', createdAt: '2020-06-02T00:10:00.000Z', localDate: '2020-06-02' },
    ];

    for (const identity of expectedEntries) {
      app.setFakeState('network', { isOnline: identity.id === 'C' });
      createEntryIdentity.mockReturnValueOnce(identity);
      await sendTextEntry(identity.id);
      await screen.findByText(identity.id);
    }

    await waitFor(() =>
      expect(app.backend.pendingTasks.map(({ payload }) => payload.entryId)).toEqual([
        'A',
        'B',
        'C',
      ]),
    );
    expect((await listUserEntries(account)).slice(1)).toMatchObject(expectedEntries);
  });

  it('shows an edit at once and sends it on reconnect', async () => {
    const account = await openJournal(['Slept six hours.']);
    app.setFakeState('network', { isOnline: false });

    fireEvent(screen.getByText('Slept six hours.'), 'longPress');
    await pressControl('Edit');
    await enterText('Your words', 'Slept seven hours.');
    await pressControl('Save');
    await screen.findByText('Slept seven hours.');
    app.setFakeState('network', { isOnline: true });

    await waitFor(async () =>
      expect(await listUserEntries(account)).toMatchObject([
        { text: 'Slept seven hours.', status: 'sent' },
      ]),
    );
  });

  it('hides a deleted entry and its reply at once and deletes both on reconnect', async () => {
    const account = await app.openAccount();
    await sendTextEntry('Slept six hours.');
    await screen.findByText(/For information only/);
    app.setFakeState('network', { isOnline: false });

    fireEvent(screen.getByText('Slept six hours.'), 'longPress');
    await pressControl('Delete');
    await screen.findByRole('checkbox', { name: /delete your coach's reply/, checked: true });
    await pressControl('Delete');
    await screen.findByText('How are you, really?');
    app.setFakeState('network', { isOnline: true });

    await waitFor(async () =>
      expect(await account.listDocuments({ collection: 'entries' })).toHaveLength(0),
    );
  });
});

describe('a long journal', () => {
  it('opens the thread at a search result outside the recent page', async () => {
    await openJournal(['The day before.', 'At the café.', ...Array(30).fill('A later day.')]);

    await pressControl('Search');
    await enterText('Search your journal', 'CAFE');
    await pressControl(/At the café/);

    expect(await screen.findByText('The day before.')).toBeOnTheScreen();
  });

  it('stores under 200,000 characters after paging through 700 entries of 4,000', async () => {
    await openJournal(Array.from({ length: 700 }, (_, index) => `${index} `.padEnd(4000, 'z')));
    // Jest has no layout, so the test reads the list's rows and reports that it reached the start.
    const getList = () => screen.UNSAFE_getByType(FlashList.type);

    await waitFor(
      () => {
        getList().props.onStartReached();
        expect(getList().props.data.filter((row) => row.entry).length).toBe(700);
      },
      { timeout: 50_000 },
    );

    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(items.flat().join('').length).toBeLessThan(200_000);
  });
});
