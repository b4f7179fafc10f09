import { countDaysBetween, getWeekday } from '../../domain/dates.js';
import {
  isOvernightOutcome,
  listMetricPoints,
  MAX_LAG_DAYS,
  METRIC_BY_OUTCOME,
} from '../../domain/insights.js';

/** @typedef {Map<number, boolean>} Exposure Whether a factor was on, by day index. Absent is unknown. */
/** @typedef {{ dayIndex: number, value: number, isWeekend: boolean }} OutcomeDay */
/** @typedef {(OutcomeDay & { isOn: boolean })[]} Sample In ascending order of `dayIndex`. */

export const ALL_LAGS = [...Array(MAX_LAG_DAYS + 1).keys()];

export function getDayIndex(date) {
  return countDaysBetween('1970-01-01', date);
}

export function isWeekendDate(date) {
  return [0, 6].includes(getWeekday(date));
}

/** A day's behaviour cannot affect the night that ended that morning. */
export function listBehaviorLags(outcome) {
  return isOvernightOutcome(outcome) ? ALL_LAGS.slice(1) : ALL_LAGS;
}

/** @returns {OutcomeDay[]} */
export function listOutcomeDays(records, outcome) {
  return listMetricPoints(records, METRIC_BY_OUTCOME[outcome]).map(({ date, value }) => ({
    dayIndex: getDayIndex(date),
    value,
    isWeekend: isWeekendDate(date),
  }));
}

/**
 * Joins each outcome to the exposure `lagDays` calendar days earlier, and drops it if that is unknown.
 *
 * @returns {Sample}
 */
export function buildSample(exposure, outcomeDays, lagDays) {
  const sample = [];
  for (const { dayIndex, value, isWeekend } of outcomeDays) {
    const isOn = exposure.get(dayIndex - lagDays);
    if (isOn !== undefined) sample.push({ dayIndex, value, isWeekend, isOn });
  }
  return sample;
}

/** Returns the values of each group, and the size `n` of the smaller one. */
export function splitSample(sample) {
  const onValues = [];
  const offValues = [];
  for (const { isOn, value } of sample) (isOn ? onValues : offValues).push(value);
  return { onValues, offValues, n: Math.min(onValues.length, offValues.length) };
}
