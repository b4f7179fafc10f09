import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { ALARM_ID } from '@morrow/functions/domain/alarms';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { DAILY_ALARM } from './alarmFixtures';

/** A Tuesday in the past, because the server refuses records from the future. */
export const ALARM_DATE = '2025-06-10';
export const OCCURRENCE_ID = `${ALARM_DATE}T07:00`;

/** Requests and queries for elements need real timers, so only Date is replaced. */
const REAL_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Returns the ISO instant of the local `time` on ALARM_DATE. */
export function getAlarmDateInstant(time) {
  return new Date(`${ALARM_DATE}T${time}`).toISOString();
}

/** Sets the device's clock to `time` on ALARM_DATE, and brings the app to the foreground. */
export function setDeviceTime(time) {
  jest.setSystemTime(new Date(getAlarmDateInstant(time)));
  act(() => focusManager.onFocus());
}

/** Starts each test of the calling file at 00:30 on ALARM_DATE. */
export function setUpDeviceClock() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: REAL_APIS, now: new Date(getAlarmDateInstant('00:30')) });
  });
  afterEach(() => jest.useRealTimers());
}

/** Opens an account with a daily 07:00 alarm, and waits until the system alarm is set. */
export async function openAccountWithAlarm(app, alarmFields, accountOptions) {
  const account = await app.backend.createAccount(accountOptions);
  const patch = { ...DAILY_ALARM, ...alarmFields };
  await account.writeChanges([{ collection: COLLECTIONS.alarms, id: ALARM_ID, patch }]);
  app.renderApp();
  await app.signIn(account);
  await waitFor(() => expect(app.services.push.store.getState().alarmSchedule).not.toBeNull());
  return account;
}

export function listPendingTriggers(app) {
  return app.services.push.store.getState().notifications.map(({ trigger }) => trigger);
}
