import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationRequest } from './pushRequests';
import { createSystemAlarm } from './pushSystemAlarm';

/**
 * `date` and `time` are on the device's wall clock, `at` is an ISO instant, and weekday 0 is Sunday.
 *
 * @typedef {{ type: 'instant', at: string }
 *   | { type: 'date', date: string, time: string }
 *   | { type: 'daily', time: string }
 *   | { type: 'weekly', weekday: number, time: string }} NotificationTrigger
 */

/**
 * @typedef {object} LocalNotification
 * @property {string} id
 * @property {'alarm' | 'reminder' | 'trial'} kind
 * @property {string} title
 * @property {string} body
 * @property {NotificationTrigger} trigger
 * @property {string} [sound] One of ALARM_SOUNDS, for kind `alarm`.
 */

/** @typedef {'granted' | 'denied' | 'undetermined'} Permission */

/**
 * @typedef {object} PushService
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<string>} registerToken Resolves to the device's APNs or FCM token.
 * @property {(notification: LocalNotification) => Promise<void>} scheduleLocal Replaces any pending
 *   notification with the same id.
 * @property {() => Promise<{ id: string, kind: string }[]>} listScheduled
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll Removes every notification and the system alarm.
 * @property {(listener: (opened: { kind: string, deliveredAt: Date }) => void) => () => void} addOpenListener
 *   Reports each notification that the user taps, including one that launched the app. Returns a
 *   function that removes the listener.
 * @property {import('./pushSystemAlarm').SystemAlarm} systemAlarm
 */

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android reports `denied` before the first request, so `canAskAgain` decides instead of `status`. */
function parsePermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** expo-notifications reports `date` in seconds on iOS and in milliseconds on Android. */
function parseDeliveryTime({ date }) {
  return new Date(Platform.OS === 'ios' ? date * 1000 : date);
}

/** @returns {PushService} */
export function createPushService() {
  const systemAlarm = createSystemAlarm();
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    systemAlarm,
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => parsePermission(await Notifications.requestPermissionsAsync()),
    registerToken: async () => (await Notifications.getDevicePushTokenAsync()).data,
    cancel: Notifications.cancelScheduledNotificationAsync,

    async scheduleLocal(notification) {
      await Notifications.scheduleNotificationAsync(await createNotificationRequest(notification));
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        kind: content.data.kind,
      }));
    },

    async cancelAll() {
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
        systemAlarm.clearState(),
      ]);
    },

    addOpenListener(listener) {
      function reportResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        const kind = notification.request.content.data?.kind;
        listener({ kind, deliveredAt: parseDeliveryTime(notification) });
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      return () => subscription.remove();
    },
  };
}
