import { addDays, getWeekday, listDates } from './dates.js';
import { getInstant, getLocalDate } from './timeZones.js';

/**
 * @typedef {object} Alarm
 * @property {string} wakeTime The latest wake time, `HH:mm` in the device's current time zone.
 * @property {number} windowMin One of WAKE_WINDOWS_MIN.
 * @property {number[]} days Weekdays, where 0 is Sunday. With none, the alarm rings once.
 * @property {boolean} enabled
 * @property {boolean} morningCheckin
 * @property {string} sound One of ALARM_SOUNDS.
 */

export const ALARM_ID = 'main';
export const WAKE_WINDOWS_MIN = [0, 15, 30, 45];

/** Base names of the files in assets/sounds. Android resource names allow no hyphen or capital. */
export const ALARM_SOUNDS = ['first_light', 'morning_dew', 'daybreak'];

/** @type {Alarm} */
export const DEFAULT_ALARM = {
  wakeTime: '07:00',
  windowMin: 30,
  days: [1, 2, 3, 4, 5],
  enabled: false,
  morningCheckin: true,
  sound: ALARM_SOUNDS[0],
};

/** Returns the first Date after `now` at which `alarm` rings in `timeZone`, or null if it is off. */
export function getNextAlarmTime({ alarm, now, timeZone }) {
  if (!alarm.enabled) return null;

  const today = getLocalDate(now, timeZone);
  return listDates(today, addDays(today, 7))
    .filter((date) => alarm.days.length === 0 || alarm.days.includes(getWeekday(date)))
    .map((date) => getInstant(date, alarm.wakeTime, timeZone))
    .find((instant) => instant > now);
}
