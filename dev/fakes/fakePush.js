import { createStore } from 'zustand';
import { createFakeSystemAlarm } from './fakeSystemAlarm';

/**
 * Returns a PushService. Its store holds the pending `notifications` and the recorded `calls`.
 * `permissionAnswer` is what the simulated user chooses when the system asks.
 */
export function createFakePush() {
  const store = createStore(() => ({
    permission: 'granted',
    permissionAnswer: 'granted',
    notifications: [],
    calls: [],
    alarmPermission: 'granted',
    alarmSchedule: null,
    alarmDismissals: {},
  }));
  const systemAlarm = createFakeSystemAlarm(store);
  let openListener = null;
  let launchNotification = null;

  function recordCall(method, argument, changes) {
    store.setState(({ calls }) => ({ ...changes, calls: [...calls, { method, argument }] }));
  }

  function listOtherNotifications(id) {
    return store.getState().notifications.filter((notification) => notification.id !== id);
  }

  return {
    store,
    systemAlarm,
    getPermission: async () => store.getState().permission,
    listScheduled: async () => store.getState().notifications.map(({ id, kind }) => ({ id, kind })),

    async requestPermission() {
      const { permission, permissionAnswer } = store.getState();
      recordCall('requestPermission', undefined, {
        permission: permission === 'undetermined' ? permissionAnswer : permission,
      });
      return store.getState().permission;
    },

    async registerToken() {
      recordCall('registerToken');
      return 'fake-device-token';
    },

    async scheduleLocal(notification) {
      const notifications = [...listOtherNotifications(notification.id), notification];
      recordCall('scheduleLocal', notification, { notifications });
    },

    async cancel(id) {
      recordCall('cancel', id, { notifications: listOtherNotifications(id) });
    },

    async cancelAll() {
      recordCall('cancelAll', undefined, { notifications: [] });
      await systemAlarm.clearState();
    },

    addOpenListener(listener) {
      openListener = listener;
      if (launchNotification) listener(launchNotification);
      launchNotification = null;
      return () => {
        openListener = null;
      };
    },

    /** Simulates a tap on a notification. With the app closed, the next launch receives it. */
    openNotification({ kind, deliveredAt = new Date() }) {
      if (openListener) openListener({ kind, deliveredAt });
      else launchNotification = { kind, deliveredAt };
    },
  };
}
