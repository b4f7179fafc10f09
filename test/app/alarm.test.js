import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ALARM_ID } from '@morrow/functions/domain/alarms';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import {
  getAlarmDateInstant,
  listPendingTriggers,
  OCCURRENCE_ID,
  openAccountWithAlarm,
  setDeviceTime,
  setUpDeviceClock,
} from '../support/alarmActions';
import { saveItem } from '../support/calendarFixtures';
import { pressControl, setUpApp } from '../support/setUpApp';

const TUESDAY_TRIGGER = { type: 'weekly', weekday: 2, time: '07:00' };

const app = setUpApp();
setUpDeviceClock();

const getFakeState = (serviceName) => app.services[serviceName].store.getState();
const getWatchOccurrence = () => getFakeState('watch').alarmState.occurrences[0];

function waitForDocument(account, collection, id, expectedFields) {
  return waitFor(async () =>
    expect(await account.getDocument(collection, id)).toMatchObject(expectedFields),
  );
}

function waitForSession(account, expectedFields) {
  return waitForDocument(account, COLLECTIONS.sleepSessions, OCCURRENCE_ID, expectedFields);
}

function sendWatchEvent(type, time) {
  setDeviceTime(time);
  return app.services.watch.simulateEvent(type);
}

describe('on the phone', () => {
  it('schedules a change that is made offline', async () => {
    await openAccountWithAlarm(app, { days: [1] });
    app.setFakeState('network', { isOnline: false });

    await pressControl('Alarm: 07:00');
    await pressControl('Tuesday', 'checkbox');

    await waitFor(() => expect(listPendingTriggers(app)).toContainEqual(TUESDAY_TRIGGER));
    expect(getFakeState('push').alarmSchedule).toMatchObject({ wakeTime: '07:00', days: [1, 2] });
  });

  it("warns when notifications are refused, and offers the phone's settings", async () => {
    app.services.push.store.setState({ permission: 'denied' });
    await openAccountWithAlarm(app);

    await pressControl('Alarm: 07:00');
    await pressControl('Open phone settings');

    expect(screen.getByText(/the backup alarm will not sound/)).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('rings from a cold start without a connection', async () => {
    await openAccountWithAlarm(app, { sound: 'daybreak' });
    app.setFakeState('network', { isOnline: false });
    await screen.unmountAsync();

    setDeviceTime('07:02');
    app.renderApp();

    expect(await screen.findByText('Stop')).toBeOnTheScreen();
    await waitFor(() => expect(getFakeState('alarmSound').playingSound).toBe('daybreak'));
  });

  it('is silent for nine minutes after Snooze, then rings again', async () => {
    await openAccountWithAlarm(app);
    setDeviceTime('07:00');

    await pressControl('Snooze 9 min');

    expect(await screen.findByText('Snoozed until 07:09')).toBeOnTheScreen();
    expect(getFakeState('alarmSound').playingSound).toBeNull();
    expect(getWatchOccurrence().snoozedUntil).toBe(getAlarmDateInstant('07:09'));

    setDeviceTime('07:09');

    await waitFor(() => expect(getFakeState('alarmSound').playingSound).toBe('first_light'));
  });

  it('offers the daily check-in after a lock-screen Stop when the morning one is off', async () => {
    await openAccountWithAlarm(app, { morningCheckin: false });
    await screen.unmountAsync();
    setDeviceTime('07:01');
    await app.services.push.systemAlarm.dismissOccurrence(OCCURRENCE_ID);

    app.renderApp();

    expect(await screen.findByText('Daily check-in')).toBeOnTheScreen();
  });

  it("discards the dismissals of the phone's previous account", async () => {
    await app.services.push.systemAlarm.dismissOccurrence(OCCURRENCE_ID);

    await openAccountWithAlarm(app);

    expect(getWatchOccurrence().id).toBe(OCCURRENCE_ID);
  });

  it('saves an unanswered night, and turns its one-time alarm off', async () => {
    const account = await openAccountWithAlarm(app, { days: [] });

    setDeviceTime('18:00');

    await waitForSession(account, { wakeReason: 'window_end', end: getAlarmDateInstant('07:15') });
    await waitForDocument(account, COLLECTIONS.alarms, ALARM_ID, { enabled: false });
  });

  it('can be stopped and turned off without a subscription', async () => {
    const account = await openAccountWithAlarm(app, {}, { subscription: 'none' });
    setDeviceTime('07:00');

    await pressControl('Stop');
    await pressControl('Close');
    await pressControl('Turn off the alarm');

    await waitForDocument(account, COLLECTIONS.alarms, ALARM_ID, { enabled: false });
    expect(getFakeState('push')).toMatchObject({ alarmSchedule: null, notifications: [] });
  });

  it('opens the day of a reminder that launched the app after midnight', async () => {
    const deliveredAt = new Date('2025-06-09T21:30');
    const account = await app.backend.createAccount();
    await saveItem(account);
    app.services.push.openNotification({ kind: 'reminder', deliveredAt });

    app.renderApp();
    await app.signIn(account);

    expect(await screen.findByText('Monday 9 June')).toBeOnTheScreen();
  });

  it('opens the day of a reminder that resumed the app after midnight', async () => {
    await app.openAccount();
    await pressControl('Calendar tab');
    await screen.findByText('Nothing planned yet');
    const deliveredAt = new Date();

    jest.setSystemTime(new Date('2025-06-11T06:00'));
    act(() => app.services.push.openNotification({ kind: 'reminder', deliveredAt }));

    expect(screen.getByRole('radio', { name: 'Tuesday 10 June' })).toBeChecked();
  });
});

describe('with a watch', () => {
  beforeEach(() => app.services.watch.store.setState({ isPaired: true, maxWindowMin: 28 }));

  it('shows the shorter window that the watch allows', async () => {
    await openAccountWithAlarm(app, { windowMin: 45 });

    await pressControl('Alarm: 07:00');

    expect(await screen.findByText(/^Rings between 06:32 and 07:00/)).toBeOnTheScreen();
  });

  it('starts the sleep session at Bedtime', async () => {
    const account = await openAccountWithAlarm(app);

    await sendWatchEvent('bedtime', '00:40');

    await waitForSession(account, { start: getAlarmDateInstant('00:40'), windowMin: 28 });
  });

  it("rings at 07:00 after an unanswered wake, and its Stop ends the watch's alarm", async () => {
    const account = await openAccountWithAlarm(app);
    await sendWatchEvent('wake', '06:50');

    setDeviceTime('07:00');
    await pressControl('Stop');

    await waitForSession(account, { wakeReason: 'light_sleep', end: getAlarmDateInstant('07:00') });
    expect(getWatchOccurrence().id).toBe('2025-06-11T07:00');
  });

  it("moves the phone's alarm to the end of a Snooze", async () => {
    await openAccountWithAlarm(app);
    const at = getAlarmDateInstant('07:04');

    await sendWatchEvent('snooze', '06:55');

    await waitFor(() => expect(listPendingTriggers(app)).toContainEqual({ type: 'instant', at }));
    expect(listPendingTriggers(app)).not.toContainEqual(TUESDAY_TRIGGER);
    expect(getFakeState('push').alarmDismissals[OCCURRENCE_ID].snoozedUntil).toBe(at);
  });

  it('cancels only that morning after a Stop while the app was closed', async () => {
    await openAccountWithAlarm(app);
    await screen.unmountAsync();
    await sendWatchEvent('stop', '06:45');

    app.renderApp();

    await screen.findByText('Start my day');
    await waitFor(() => {
      expect(listPendingTriggers(app)).not.toContainEqual(TUESDAY_TRIGGER);
      expect(listPendingTriggers(app)).toContainEqual({ ...TUESDAY_TRIGGER, weekday: 3 });
      expect(listPendingTriggers(app)).toContainEqual({
        type: 'date',
        date: '2025-06-17',
        time: '07:00',
      });
    });
  });

  it("ignores an event of the phone's previous account", async () => {
    await openAccountWithAlarm(app);
    const event = await sendWatchEvent('bedtime', '00:40');
    const session = { ...event.session, end: getAlarmDateInstant('00:40') };

    await app.services.watch.emitEvent({ ...event, uid: 'other', type: 'stop', session });

    expect(getFakeState('push').alarmDismissals).toEqual({});
  });

  it('ignores a repeated Stop and a late Snooze', async () => {
    await openAccountWithAlarm(app);
    const snoozeEvent = await sendWatchEvent('snooze', '06:45');
    const stopEvent = await sendWatchEvent('stop', '06:46');
    await pressControl('Skip');

    await app.services.watch.emitEvent(stopEvent);
    await app.services.watch.emitEvent(snoozeEvent);
    await pressControl('Alarm: 07:00');

    expect(await screen.findByText(/and 07:00, on Wednesday$/)).toBeOnTheScreen();
  });
});
