import { Platform } from 'react-native';
import { watchBridge } from '../../modules/watch-bridge';

/**
 * @typedef {object} WatchOccurrence
 * @property {string} id The id by which modules/system-alarm stops or snoozes it.
 * @property {string} date
 * @property {string} time The watch resolves `date` and `time` in its own time zone.
 * @property {string} [snoozedUntil]
 */

/**
 * @typedef {object} WatchAlarmState
 * @property {string} uid
 * @property {number} windowMin
 * @property {WatchOccurrence[]} occurrences Upcoming, ringing and snoozed occurrences, soonest
 *   first. The watch stops an occurrence that is no longer listed.
 */

/**
 * @typedef {object} WatchEvent
 * @property {'bedtime' | 'wake' | 'snooze' | 'stop'} type
 * @property {string} uid The state's `uid` at Bedtime. A late event may be an earlier account's.
 * @property {WatchOccurrence} occurrence
 * @property {object} session The SleepSession so far: `start`, `plannedWake` and `windowMin`,
 *   then `actualWake` and `wakeReason`, then `end`.
 */

/**
 * @typedef {object} WatchService
 * @property {() => Promise<{ isPaired: boolean, maxWindowMin: number }>} getStatus `isPaired`
 *   requires the watch app to be installed.
 * @property {(state: WatchAlarmState | null) => Promise<void>} sendAlarmState `null` clears the
 *   watch and discards undelivered events.
 * @property {(listener: (event: WatchEvent) => Promise<boolean>) => () => void} addEventListener
 *   Delivers stored events, then new ones, one at a time. An event stays stored until `listener`
 *   resolves to true. Returns a function that removes the listener.
 */

/** A watchOS alarm session expires after 30 minutes. Keep equal to each watch app's limit. */
const MAX_WINDOW_MIN = Platform.select({ ios: 28, android: 45 });
const EMPTY_ALARM_STATE = { windowMin: 0, occurrences: [] };

/** @returns {WatchService} */
export function createWatchService() {
  return {
    getStatus: async () => ({
      isPaired: await watchBridge.isPaired(),
      maxWindowMin: MAX_WINDOW_MIN,
    }),

    async sendAlarmState(state) {
      if (!state) {
        for (const json of await watchBridge.getEvents()) await watchBridge.removeEvent(json);
      }
      await watchBridge.sendAlarmState(JSON.stringify(state ?? EMPTY_ALARM_STATE));
    },

    addEventListener(listener) {
      let isSubscribed = true;

      async function deliverEvents() {
        for (const json of await watchBridge.getEvents()) {
          if (!isSubscribed) return;
          if (await listener(JSON.parse(json))) await watchBridge.removeEvent(json);
        }
      }

      let delivery = deliverEvents();
      const subscription = watchBridge.addListener('onEvent', () => {
        delivery = delivery.then(deliverEvents, deliverEvents);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
