import {
  applyAlarm,
  applyRecord,
  createDismissalRecord,
  INITIAL_ALARM_STATE,
} from '@/features/alarm/utils/alarmState';
import { DEFAULT_ALARM } from '@morrow/functions/domain/alarms';

export const DAILY_ALARM = { ...DEFAULT_ALARM, enabled: true, days: [0, 1, 2, 3, 4, 5, 6] };

/** Returns `{ now, timeZone }` for `utcTime`, which is also London's time in January. */
export function createClock(utcTime, timeZone = 'Europe/London') {
  return { now: new Date(`${utcTime}Z`), timeZone };
}

/** Returns the state of a 07:00 alarm that was set on the evening of Monday 11 January 2027. */
export function createAlarmState(fields) {
  const alarm = { ...DAILY_ALARM, ...fields };
  return applyAlarm(INITIAL_ALARM_STATE, alarm, createClock('2027-01-11T22:00'));
}

/** Returns `state` after a Stop, or a Snooze until `snoozeTime`, on Tuesday 12 January at `time`. */
export function dismissFirstOccurrence(state, time, snoozeTime) {
  const formatInstant = (clockTime) => clockTime && `2027-01-12T${clockTime}:00.000Z`;
  const id = '2027-01-12T07:00';
  const dismissal = {
    id,
    dismissedAt: formatInstant(time),
    snoozedUntil: formatInstant(snoozeTime),
  };
  return applyRecord(state, id, createDismissalRecord(dismissal, 'Europe/London'));
}
