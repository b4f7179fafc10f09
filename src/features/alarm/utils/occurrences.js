import moment from 'moment';
import { addDays, getWeekday, listDates } from '@morrow/functions/domain/dates';
import { getInstant, getLocalDate } from '@morrow/functions/domain/timeZones';

/**
 * One morning's alarm. It is identified by the wall clock, so it follows the user to another time
 * zone, and a time that daylight saving repeats is still one occurrence.
 *
 * @typedef {object} Occurrence
 * @property {string} id `YYYY-MM-DDTHH:mm`
 * @property {string} date
 * @property {string} time
 * @property {string} [snoozedUntil]
 * @property {Date} ringTime The minute of `snoozedUntil`, or else of the planned wake.
 */

export const SNOOZE_MIN = 9;

/** An alarm that nobody answers stops after this time. */
export const RING_TIMEOUT_MIN = 15;

export function getOccurrenceId(date, time) {
  return `${date}T${time}`;
}

export function parseOccurrenceId(id, timeZone) {
  const [date, time] = id.split('T');
  return { date, time, plannedWake: getInstant(date, time, timeZone) };
}

function listScheduledIds({ alarm, firstDate }, today, dayCount) {
  const dates =
    alarm.days.length === 0
      ? [firstDate]
      : listDates(addDays(today, -1), addDays(today, dayCount)).filter(
          (date) => date >= firstDate && alarm.days.includes(getWeekday(date)),
        );
  return dates.map((date) => getOccurrenceId(date, alarm.wakeTime));
}

/**
 * Returns the occurrences that are not stopped, from yesterday to `dayCount` days after `now`,
 * soonest first.
 *
 * @param {import('./alarmState').AlarmState} state
 * @returns {Occurrence[]}
 */
export function listOpenOccurrences(state, { now, timeZone, dayCount = 14 }) {
  const { alarm, records } = state;
  if (!alarm?.enabled) return [];

  const scheduledIds = listScheduledIds(state, getLocalDate(now, timeZone), dayCount);
  const snoozedIds = Object.keys(records).filter((id) => records[id].snoozedUntil);
  return [...new Set([...scheduledIds, ...snoozedIds])]
    .filter((id) => !records[id]?.session.end)
    .map((id) => {
      const { date, time, plannedWake } = parseOccurrenceId(id, timeZone);
      const snoozedUntil = records[id]?.snoozedUntil;
      const ringMinute = moment.utc(snoozedUntil ?? plannedWake).startOf('minute');
      return { id, date, time, snoozedUntil, ringTime: ringMinute.toDate() };
    })
    .sort((first, second) => first.ringTime - second.ringTime);
}

export function getTimeoutTime({ ringTime }) {
  return moment(ringTime).add(RING_TIMEOUT_MIN, 'minutes').toDate();
}

/** @returns {'scheduled' | 'snoozed' | 'ringing' | 'timedOut'} */
export function getPhase(occurrence, now) {
  if (now >= getTimeoutTime(occurrence)) return 'timedOut';
  if (now >= occurrence.ringTime) return 'ringing';
  return occurrence.snoozedUntil ? 'snoozed' : 'scheduled';
}
