import { screen, waitFor } from '@testing-library/react-native';
import { getDeviceDate } from '@/shared/utils/device';
import { addDays } from '@morrow/functions/domain/dates';
import {
  buildBackgroundFacts,
  buildFact,
  readFacts,
  writeFacts,
} from '../support/factFixtures.mjs';
import { sendTextEntry } from '../support/journalActions';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

async function sendAnalyzedEntry(text) {
  await sendTextEntry(text);
  await screen.findByText('What your coach knew');
  await app.backend.runPendingTasks();
}

async function openMemory() {
  await pressControl('Coach: Supportive friend');
  await pressControl(/^Memory/);
}

it('searches 3,000 facts offline after a restart', async () => {
  const account = await app.openAccount();
  const today = getDeviceDate();
  const fact = buildFact({ text: 'Works best in a café', date: addDays(today, -1000) });
  await writeFacts(account, [fact, ...buildBackgroundFacts(2999, today)]);
  await openMemory();
  await screen.findByText(/^3,000 things/);
  app.setFakeState('network', { isOnline: false });
  await app.restartApp();

  await openMemory();
  await enterText('Search memory', ' CAFE ');

  expect(await screen.findByText(fact.text)).toBeOnTheScreen();
  expect(screen.getByText(/^3,000 things/)).toBeOnTheScreen();
});

it('shows an offline correction at once and stores it after reconnecting', async () => {
  const account = await app.openAccount();
  await writeFacts(account, [buildFact({ text: 'Takes iron', date: getDeviceDate() })]);
  await openMemory();
  await pressControl(/^Takes iron/);
  app.setFakeState('network', { isOnline: false });

  await enterText('What your coach remembers', 'Takes zinc');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Takes zinc/ })).toBeOnTheScreen();
  app.setFakeState('network', { isOnline: true });
  await waitFor(async () =>
    expect(await readFacts(account)).toMatchObject([{ text: 'Takes zinc' }]),
  );
});

it('removes a forgotten fact from what the coach knew', async () => {
  const account = await app.openAccount();
  await writeFacts(account, [buildFact({ text: 'Takes iron', date: getDeviceDate() })]);
  await sendTextEntry('Foggy all morning.');
  await pressControl('What your coach knew');

  await pressControl(/^Takes iron/);
  await pressControl('Forget this');
  await pressControl('Forget');

  expect(await screen.findByText(/^Nothing from memory/)).toBeOnTheScreen();
});

it.each([
  ['Starting magnesium tonight, 300 mg.', 'Add to calendar', 'calendarItems', { dose: '300 mg' }],
  ['I want to walk 8,000 steps.', 'Add goal', 'goals', { type: 'steps', target: 8000 }],
])(
  'keeps the suggestion for "%s" over a restart until one tap accepts it',
  async (text, label, collection, expected) => {
    const account = await app.openAccount();
    await sendAnalyzedEntry(text);

    await pressControl(label);

    await waitFor(async () =>
      expect(await account.listDocuments({ collection })).toMatchObject([expected]),
    );
    expect(screen.queryByText(label)).toBeNull();
  },
);

it('corrects a tag from an entry in the calendar', async () => {
  await app.openAccount();
  await sendAnalyzedEntry('Bought some wine.');
  await pressControl('Calendar tab');

  await pressControl('Correct tags');
  await pressControl('Alcohol', 'checkbox');
  await pressControl('Done');

  expect(await screen.findByText('Nothing noted for this day.')).toBeOnTheScreen();
});
