import { t } from 'i18next';
import { getPhase, listOpenOccurrences, RING_TIMEOUT_MIN, SNOOZE_MIN } from './occurrences';

/** How long the watch keeps ringing without hearing from the app. */
const WATCH_DAY_COUNT = 56;

/** @returns {import('@/services/pushSystemAlarm').AlarmSchedule | null} */
export function buildSystemSchedule({ alarm, firstDate }) {
  if (!alarm.enabled) return null;
  return {
    wakeTime: alarm.wakeTime,
    days: alarm.days,
    firstDate,
    sound: alarm.sound,
    snoozeMin: SNOOZE_MIN,
    timeoutMin: RING_TIMEOUT_MIN,
    title: t('alarm.ringing.title'),
    stopLabel: t('alarm.ringing.stop'),
    snoozeLabel: t('alarm.ringing.snooze', { count: SNOOZE_MIN }),
  };
}

/** @returns {import('@/services/watch').WatchAlarmState} */
export function buildWatchState(state, { now, timeZone }) {
  const occurrences = listOpenOccurrences(state, { now, timeZone, dayCount: WATCH_DAY_COUNT })
    .filter((occurrence) => getPhase(occurrence, now) !== 'timedOut')
    .map(({ ringTime, ...watchOccurrence }) => watchOccurrence);
  return { windowMin: state.alarm.windowMin, occurrences };
}
