import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from './push';
import { systemAlarm } from '../../modules/system-alarm';

jest.mock('../../modules/system-alarm', () => ({
  systemAlarm: { clearState: jest.fn(), getDismissals: jest.fn() },
}));

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALARM_NOTIFICATION = {
  id: 'alarm/weekday/0',
  kind: 'alarm',
  title: 'Good morning',
  body: "It's time to get up.",
  sound: 'daybreak',
  trigger: { type: 'weekly', weekday: 0, time: '07:05' },
};
const DATED_TRIGGER = { type: 'date', date: '2027-01-12', time: '07:05' };

async function getScheduledRequest(platform, fields) {
  jest.replaceProperty(Platform, 'OS', platform);
  await createPushService().scheduleLocal({ ...ALARM_NOTIFICATION, ...fields });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

describe('scheduleLocal', () => {
  it('numbers Sunday as weekday 1', async () => {
    const { trigger } = await getScheduledRequest('ios');

    expect(trigger).toEqual({ type: 'weekly', weekday: 1, hour: 7, minute: 5 });
  });

  it('makes an alarm time-sensitive with its own sound', async () => {
    const { content } = await getScheduledRequest('ios');

    expect(content).toMatchObject({ sound: 'daybreak.wav', interruptionLevel: 'timeSensitive' });
  });

  it('uses the wall clock for a dated trigger on iOS', async () => {
    const { trigger } = await getScheduledRequest('ios', { trigger: DATED_TRIGGER });

    expect(trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 12,
      hour: 7,
      minute: 5,
    });
  });

  it('uses the local instant for a dated trigger on Android', async () => {
    const { trigger } = await getScheduledRequest('android', { trigger: DATED_TRIGGER });

    expect(trigger).toMatchObject({ type: 'date', date: new Date('2027-01-12T07:05') });
  });

  it("plays an alarm on Android's alarm stream, which silent mode does not mute", async () => {
    const { trigger } = await getScheduledRequest('android');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenLastCalledWith(trigger.channelId, {
      name: 'Backup alarm: Daybreak',
      importance: Notifications.AndroidImportance.HIGH,
      sound: 'daybreak.wav',
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  });
});

describe('getPermission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createPushService().getPermission()).toBe(expectedPermission);
  });
});

describe('addOpenListener', () => {
  const deliveredAt = new Date('2027-01-11T21:30Z');

  it.each([
    ['ios', deliveredAt.getTime() / 1000],
    ['android', deliveredAt.getTime()],
  ])('reports the notification that launched the app on %s', (platform, date) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const request = { content: { data: { kind: 'reminder' } } };
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { date, request } });
    const listener = jest.fn();

    createPushService().addOpenListener(listener);

    expect(listener.mock.calls).toEqual([[{ kind: 'reminder', deliveredAt }]]);
  });
});

describe('systemAlarm', () => {
  it('is cleared by cancelAll', async () => {
    await createPushService().cancelAll();

    expect(systemAlarm.clearState).toHaveBeenCalledTimes(1);
  });

  it("converts the native module's epoch times to ISO instants", async () => {
    const dismissedAtMs = Date.parse('2027-01-12T07:00:20Z') + 0.25;
    systemAlarm.getDismissals.mockResolvedValue(
      JSON.stringify([{ id: '2027-01-12T07:00', dismissedAtMs }]),
    );

    expect(await createPushService().systemAlarm.listDismissals()).toEqual([
      { id: '2027-01-12T07:00', dismissedAt: '2027-01-12T07:00:20.000Z' },
    ]);
  });
});
