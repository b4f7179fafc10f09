import { systemAlarm } from '../../modules/system-alarm';

/**
 * @typedef {object} AlarmSchedule
 * @property {string} wakeTime
 * @property {number[]} days With none, the alarm rings only on `firstDate`.
 * @property {string} firstDate
 * @property {string} sound
 * @property {number} snoozeMin
 * @property {number} timeoutMin
 * @property {string} title
 * @property {string} stopLabel
 * @property {string} snoozeLabel
 */

/**
 * A Stop, or with `snoozedUntil` a Snooze, of one occurrence.
 *
 * @typedef {object} AlarmDismissal
 * @property {string} id The occurrence's local date and time, `YYYY-MM-DDTHH:mm`.
 * @property {string} dismissedAt
 * @property {string} [snoozedUntil]
 */

/**
 * The operating system's alarm. It sounds on a muted phone, and repeats, snoozes and stops without
 * the app running.
 *
 * @typedef {object} SystemAlarm
 * @property {() => Promise<import('./push').Permission | 'unavailable'>} getPermission
 *   `unavailable` before iOS 26.
 * @property {() => Promise<void>} requestPermission Shows the system's prompt or settings page.
 * @property {(schedule: AlarmSchedule | null) => Promise<void>} setSchedule
 * @property {() => Promise<boolean>} isSounding
 * @property {(id: string, snoozedUntil?: string) => Promise<void>} dismissOccurrence
 * @property {() => Promise<AlarmDismissal[]>} listDismissals The latest of each recent occurrence.
 * @property {(listener: () => void) => () => void} addDismissalListener Returns a function that
 *   removes the listener.
 * @property {() => Promise<void>} clearState Removes the schedule and the dismissals.
 */

function parseDismissal({ id, dismissedAtMs, snoozedUntilMs }) {
  return {
    id,
    dismissedAt: new Date(dismissedAtMs).toISOString(),
    snoozedUntil: snoozedUntilMs ? new Date(snoozedUntilMs).toISOString() : undefined,
  };
}

/** @returns {SystemAlarm} */
export function createSystemAlarm() {
  return {
    getPermission: () => systemAlarm.getPermission(),
    requestPermission: () => systemAlarm.requestPermission(),
    setSchedule: (schedule) => systemAlarm.setSchedule(schedule && JSON.stringify(schedule)),
    isSounding: () => systemAlarm.isSounding(),
    dismissOccurrence: (id, snoozedUntil) =>
      systemAlarm.dismissOccurrence(id, snoozedUntil ? Date.parse(snoozedUntil) : null),
    listDismissals: async () => JSON.parse(await systemAlarm.getDismissals()).map(parseDismissal),
    clearState: () => systemAlarm.clearState(),

    addDismissalListener(listener) {
      const subscription = systemAlarm.addListener('onDismissal', listener);
      return () => subscription.remove();
    },
  };
}
