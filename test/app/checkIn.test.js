import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDeviceDate } from '@/shared/utils/device';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

/** Adjusts a slider as a screen reader does. */
async function incrementSlider(name) {
  const slider = await screen.findByRole('adjustable', { name });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

async function saveLowestMood() {
  await pressControl(/^Check in today/);
  await incrementSlider('Mood');
  await pressControl('Save check-in');
  await screen.findByText('Mood 1');
}

async function getTodayLog(account) {
  const today = getDeviceDate();
  const days = await account.getDays('dailyLogs', { startDate: today, endDate: today });
  return days[today];
}

it('saves no value for an untouched slider', async () => {
  const account = await app.openAccount();

  await saveLowestMood();

  await waitFor(async () =>
    expect(await getTodayLog(account)).toEqual({ mood: 1, checkIns: expect.anything() }),
  );
});

it('stores a check-in that was added and corrected offline', async () => {
  const account = await app.openAccount();
  await screen.findByText('Check in today');
  app.setFakeState('network', { isOnline: false });
  await saveLowestMood();

  await pressControl('Calendar tab');
  await pressControl(/^Daily check-in/);
  await pressControl('Clear mood');
  await incrementSlider('Energy');
  await pressControl('Save check-in');
  await screen.findByText('Energy 1');
  app.setFakeState('network', { isOnline: true });

  await waitFor(async () =>
    expect(await getTodayLog(account)).toEqual({ energy: 1, checkIns: expect.anything() }),
  );
});

it("offers the banner again when today's only check-in is deleted offline", async () => {
  await app.openAccount();
  await saveLowestMood();
  expect(screen.queryByText('Check in today')).toBeNull();
  app.setFakeState('network', { isOnline: false });

  await pressControl('Calendar tab');
  await pressControl(/^Daily check-in/);
  await pressControl('Delete check-in');
  await pressControl('Delete');
  await pressControl('Journal tab');

  expect(await screen.findByText('Check in today')).toBeOnTheScreen();
});

it('offers crisis help for a note that is written in the Calendar', async () => {
  await app.openAccount();
  await pressControl('Calendar tab');

  await pressControl(/^Add a check-in/);
  await enterText('Note', "I don't want to be alive anymore.");
  await pressControl('Save check-in');

  expect(await screen.findByRole('button', { name: 'More ways to get help' })).toBeOnTheScreen();
});
