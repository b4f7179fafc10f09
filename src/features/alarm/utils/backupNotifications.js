import { t } from 'i18next';
import { getWeekday } from '@morrow/functions/domain/dates';
import { listOpenOccurrences, parseOccurrenceId } from './occurrences';

/** How long dated notifications stand in for a weekly one. modules/system-alarm uses the same. */
export const DATED_WEEK_COUNT = 8;

/** Returns the weekdays of the occurrences that were stopped or snoozed ahead of their time. */
function listSkippedWeekdays({ records }, { now, timeZone }) {
  return Object.keys(records)
    .filter((id) => records[id].session.end || records[id].snoozedUntil)
    .map((id) => parseOccurrenceId(id, timeZone))
    .filter(({ plannedWake }) => plannedWake > now)
    .map(({ date }) => getWeekday(date));
}

/**
 * Returns the notifications that back up the system alarm. They repeat weekly, so they outlast any
 * time in which the app is not opened. A weekly trigger cannot skip one date, so a weekday with a
 * skipped occurrence has dated triggers until that occurrence has passed. modules/system-alarm
 * changes the same ids when an alarm is dismissed while the app is closed.
 *
 * @param {import('./alarmState').AlarmState} state
 * @returns {import('@/services/push').LocalNotification[]}
 */
export function listBackupNotifications(state, { now, timeZone }) {
  const { enabled, days, wakeTime, sound } = state.alarm;
  if (!enabled) return [];

  const skippedWeekdays = listSkippedWeekdays(state, { now, timeZone });
  const weekdays = days.filter((weekday) => !skippedWeekdays.includes(weekday));
  const occurrences = listOpenOccurrences(state, { now, timeZone, dayCount: 7 * DATED_WEEK_COUNT });
  const triggersByName = {};

  for (const weekday of weekdays) {
    triggersByName[`weekday/${weekday}`] = { type: 'weekly', weekday, time: wakeTime };
  }
  for (const { id, date, time, snoozedUntil } of occurrences) {
    if (snoozedUntil) triggersByName.snooze = { type: 'instant', at: snoozedUntil };
    else if (!weekdays.includes(getWeekday(date))) {
      triggersByName[id] = { type: 'date', date, time };
    }
  }

  return Object.entries(triggersByName).map(([name, trigger]) => ({
    id: `alarm/${name}`,
    kind: 'alarm',
    title: t('alarm.ringing.title'),
    body: t('alarm.ringing.body'),
    sound,
    trigger,
  }));
}
