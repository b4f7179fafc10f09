import { screen, waitFor } from '@testing-library/react-native';
import { getMonth } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import {
  ALARM_DATE,
  listPendingTriggers,
  setDeviceTime,
  setUpDeviceClock,
} from '../support/alarmActions';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();
setUpDeviceClock();

it("acceptance 10: rings at 07:00 without a watch and saves the intention in that day's log", async () => {
  const account = await app.openAccount();
  await pressControl('Set alarm');
  await pressControl('30 min', 'radio');
  await pressControl('Alarm', 'switch');

  expect(await screen.findByText('Rings at 07:00, in about 7 h')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listPendingTriggers(app)).toContainEqual({ type: 'weekly', weekday: 2, time: '07:00' }),
  );

  setDeviceTime('06:59');

  expect(await screen.findByText('Rings at 07:00, in 1 min')).toBeOnTheScreen();

  setDeviceTime('07:00');
  await pressControl('Stop');
  await enterText("Today's intention", 'A walk before the first meeting.');
  await pressControl('Start my day');

  await waitFor(async () => {
    const logs = await account.getDocument(COLLECTIONS.dailyLogs, getMonth(ALARM_DATE));
    expect(logs.days[ALARM_DATE].intention).toBe('A walk before the first meeting.');
  });
});
