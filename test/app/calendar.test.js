import { screen, waitFor } from '@testing-library/react-native';
import { formatDate } from '@/shared/utils/dateFormats';
import { getDeviceDate } from '@/shared/utils/device';
import { addDays, getMonth } from '@morrow/functions/domain/dates';
import { setUpDeviceClock } from '../support/alarmActions';
import { saveItem } from '../support/calendarFixtures';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

async function openCalendar(prepareAccount = saveItem) {
  const account = await app.backend.createAccount();
  await prepareAccount(account);
  app.renderApp();
  await app.signIn(account);
  await pressControl('Calendar tab');
  return account;
}

async function selectAdjacentDate(dayOffset) {
  const date = addDays(getDeviceDate(), dayOffset);
  if (getMonth(date) !== getMonth(getDeviceDate())) {
    await pressControl(dayOffset < 0 ? 'Previous month' : 'Next month');
  }
  await pressControl(formatDate(date, 'weekdayDayMonth'), 'radio');
}

function listReminders() {
  const { notifications } = app.services.push.store.getState();
  return notifications.filter(({ kind }) => kind === 'reminder');
}

it('adds a new item to the one reminder at its time', async () => {
  await openCalendar((account) => saveItem(account, { time: '09:00' }));

  await pressControl('Add an item');
  await enterText('Name', 'Stretch');
  await pressControl('Remind me', 'switch');
  await pressControl('Save');

  await waitFor(() =>
    expect(listReminders()).toMatchObject([
      {
        title: expect.stringMatching(/Magnesium.*Stretch|Stretch.*Magnesium/),
        trigger: { type: 'daily', time: '09:00' },
      },
    ]),
  );
});

it('turns the notification on for an item of kind reminder', async () => {
  await openCalendar();
  await pressControl('Add an item');

  await pressControl('Reminder', 'radio');

  expect(await screen.findByRole('switch', { name: 'Remind me', checked: true })).toBeOnTheScreen();
});

it('says in the form that notifications are refused', async () => {
  app.setFakeState('push', { permission: 'undetermined', permissionAnswer: 'denied' });
  await openCalendar();

  await pressControl('Add an item');
  await pressControl('Remind me', 'switch');

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  expect(screen.getByText(/Notifications are off for Morrow/)).toBeOnTheScreen();
});

it('shows an offline check at once and stores it on reconnect', async () => {
  const account = await openCalendar();
  const today = getDeviceDate();
  await screen.findByText('0 of 1');
  app.setFakeState('network', { isOnline: false });

  await pressControl('Magnesium done', 'checkbox');
  await screen.findByText('1 of 1');
  app.setFakeState('network', { isOnline: true });

  await waitFor(async () =>
    expect(await account.getDocument('itemChecks', getMonth(today))).toMatchObject({
      days: { [today]: { magnesium: { done: true } } },
    }),
  );
});

it('disables the check of a future date', async () => {
  await openCalendar();

  await selectAdjacentDate(1);

  expect(await screen.findByRole('checkbox', { name: 'Magnesium done' })).toBeDisabled();
});

it('shows the previous dose on the day before an edit', async () => {
  await openCalendar();
  await pressControl(/^Magnesium/);
  await pressControl(/^Edit/);
  await enterText('Dose', '400 mg');
  await pressControl('Save');
  await screen.findByText('21:30 · 400 mg');

  await selectAdjacentDate(-1);

  expect(await screen.findByText('21:30 · 300 mg')).toBeOnTheScreen();
});

it("marks an experiment's off day", async () => {
  const today = getDeviceDate();
  const patch = {
    itemId: 'magnesium',
    createdAt: today,
    startDate: today,
    endDate: today,
    schedule: [false],
  };
  await openCalendar(async (account) => {
    await saveItem(account);
    await account.writeChanges([{ collection: 'experiments', id: 'experiment', patch }]);
  });

  expect(await screen.findByText(/Experiment: skip this day/)).toBeOnTheScreen();
});

it('turns reminders off without a subscription', async () => {
  const account = await app.backend.createAccount({ subscription: 'expired' });
  await saveItem(account);
  app.renderApp();
  await app.signIn(account);
  await waitFor(() => expect(listReminders()).toHaveLength(1));

  await pressControl('Close');
  await pressControl(/^Turn off reminders/);

  await waitFor(async () => {
    expect(listReminders()).toEqual([]);
    expect((await account.getDocument('calendarItems', 'magnesium')).reminder).toBe(false);
  });
});

it("cancels a stopped item's reminder", async () => {
  await openCalendar();
  await waitFor(() => expect(listReminders()).toHaveLength(1));

  await pressControl(/^Magnesium/);
  await pressControl(/^Stop/);

  await waitFor(() => expect(listReminders()).toEqual([]));
});

describe('before a reminder is due', () => {
  setUpDeviceClock();

  it('moves the next reminder of a checked item to tomorrow', async () => {
    await openCalendar((account) => saveItem(account, { endDate: addDays(getDeviceDate(), 1) }));
    await waitFor(() => expect(listReminders()).toHaveLength(2));

    await pressControl('Magnesium done', 'checkbox');

    await waitFor(() =>
      expect(listReminders()).toMatchObject([{ trigger: { date: addDays(getDeviceDate(), 1) } }]),
    );
  });
});
