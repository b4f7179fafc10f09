import { getNextAlarmTime } from '@morrow/functions/domain/alarms';
import { getLocalDate } from '@morrow/functions/domain/timeZones';
import { getOccurrenceId, parseOccurrenceId } from './occurrences';

/**
 * @typedef {object} SleepSession
 * @property {string} start Bedtime on the watch, or else equal to `actualWake`.
 * @property {string} plannedWake
 * @property {number} windowMin The window that applied, which is 0 without a watch.
 * @property {string} [actualWake] The first ring, or a Stop before it.
 * @property {'light_sleep' | 'window_end' | 'manual'} [wakeReason]
 * @property {string} [end] Present once the occurrence is stopped.
 */

/** @typedef {{ session: SleepSession, snoozedUntil?: string }} OccurrenceRecord */

/**
 * Everything that this device needs to ring, stored under LOCAL_VALUES.alarmState.
 *
 * @typedef {object} AlarmState
 * @property {import('@morrow/functions/domain/alarms').Alarm} [alarm] Absent until first loaded.
 * @property {string} [firstDate] The date of the first ring after the schedule last changed.
 * @property {Record<string, OccurrenceRecord>} records By occurrence id.
 * @property {string} [checkInDueAt] The time of a Stop whose check-in has not been offered yet.
 */

/** Exceeds the 60 dismissals that modules/system-alarm keeps, so none is recorded twice. */
const MAX_RECORD_COUNT = 90;

/** @type {AlarmState} */
export const INITIAL_ALARM_STATE = { records: {} };

function getScheduleKey(alarm) {
  return alarm?.enabled && `${alarm.wakeTime}/${alarm.days}`;
}

function getFirstDate(records, { alarm, now, timeZone }) {
  const ringTime = getNextAlarmTime({ alarm, now, timeZone });
  const date = getLocalDate(ringTime, timeZone);
  const isStopped = records[getOccurrenceId(date, alarm.wakeTime)]?.session.end;
  return isStopped ? getFirstDate(records, { alarm, now: ringTime, timeZone }) : date;
}

/** Returns `state` with `alarm`. A changed schedule starts after `now`, so it never rings at once. */
export function applyAlarm(state, alarm, { now, timeZone }) {
  if (!alarm.enabled || getScheduleKey(alarm) === getScheduleKey(state.alarm)) {
    return { ...state, alarm };
  }
  return { ...state, alarm, firstDate: getFirstDate(state.records, { alarm, now, timeZone }) };
}

/**
 * @param {import('@/services/pushSystemAlarm').AlarmDismissal} dismissal
 * @returns {OccurrenceRecord} What the phone alone knows of the dismissed occurrence.
 */
export function createDismissalRecord({ id, dismissedAt, snoozedUntil }, timeZone) {
  const plannedWake = parseOccurrenceId(id, timeZone).plannedWake.toISOString();
  const isEarly = dismissedAt < plannedWake;
  const actualWake = isEarly ? dismissedAt : plannedWake;
  const wakeReason = isEarly ? 'manual' : 'window_end';
  const session = { start: actualWake, plannedWake, windowMin: 0, actualWake, wakeReason };
  return snoozedUntil ? { session, snoozedUntil } : { session: { ...session, end: dismissedAt } };
}

function getLatestTime(...instants) {
  return instants.filter(Boolean).sort().at(-1);
}

/** Returns `fields` of the session whose first field is earliest. The first session wins a tie. */
function pickEarliest(sessions, fields) {
  const [timeField] = fields;
  const [earliestTime] = sessions.map((session) => session[timeField]).sort();
  const earliestSession = sessions.find((session) => session[timeField] === earliestTime);
  return earliestTime && Object.fromEntries(fields.map((field) => [field, earliestSession[field]]));
}

/**
 * Merges two records of one occurrence: the earliest bedtime, wake and Stop, and the latest snooze
 * unless it is stopped. Messages can therefore repeat and arrive in any order.
 */
function mergeRecords(firstRecord, secondRecord) {
  const sessions = [firstRecord.session, secondRecord.session];
  const session = {
    ...pickEarliest(sessions, ['start', 'plannedWake', 'windowMin']),
    ...pickEarliest(sessions, ['actualWake', 'wakeReason']),
    ...pickEarliest(sessions, ['end']),
  };
  if (session.end) return { session };
  return {
    session,
    snoozedUntil: getLatestTime(firstRecord.snoozedUntil, secondRecord.snoozedUntil),
  };
}

/** Returns `state` with `record` merged into occurrence `id`, or `state` itself if nothing is new. */
export function applyRecord(state, id, record) {
  const previousRecord = state.records[id];
  const mergedRecord = mergeRecords(previousRecord ?? record, record);
  if (JSON.stringify(mergedRecord) === JSON.stringify(previousRecord)) return state;

  const recordEntries = Object.entries({ ...state.records, [id]: mergedRecord });
  const isNewStop = mergedRecord.session.end && !previousRecord?.session.end;
  return {
    ...state,
    records: Object.fromEntries(recordEntries.slice(-MAX_RECORD_COUNT)),
    ...(isNewStop && { checkInDueAt: getLatestTime(state.checkInDueAt, mergedRecord.session.end) }),
  };
}
