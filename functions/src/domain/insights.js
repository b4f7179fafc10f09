/** @typedef {keyof typeof METRIC_BY_OUTCOME} Outcome */

/**
 * @typedef {object} Pattern
 * @property {string} id
 * @property {string} statement
 * @property {string} effectText The part of `statement` that states the effect.
 * @property {'supplement' | 'habit' | 'tag' | 'steps' | 'sleep' | 'weekday'} factorKind
 * @property {string} variableA A calendar item's id, a tag, `steps`, `sleep` or `weekday`.
 * @property {{ id: string, name: string }[]} items Several if they are always taken together.
 * @property {Outcome} variableB
 * @property {number} lagDays
 * @property {number} effect The mean of `onValues` minus the mean of `offValues`.
 * @property {string} unit
 * @property {number} n The size of the smaller group.
 * @property {'low' | 'medium' | 'high'} confidence
 * @property {number} pValue
 * @property {boolean} isSignificant
 * @property {number[]} onValues
 * @property {number[]} offValues
 * @property {string} foundAt Since when it has had this direction and significance.
 */

/**
 * @typedef {object} WeeklyInsight
 * @property {string} weekStart Also the document id.
 * @property {string} headline
 * @property {number} loggedDayCount
 * @property {Observation[]} items Empty below MIN_WEEKLY_DAY_COUNT logged days.
 * @property {string} createdAt
 */

/**
 * @typedef {object} Observation
 * @property {string} subject A metric, `supplement`, `habit`, `tag`, `goal`, `checkIn` or `pattern`.
 * @property {string} text
 * @property {string} detail
 * @property {string} [changeText] The signed change from the week before.
 * @property {boolean} [isImprovement]
 * @property {string} [patternId]
 */

export const METRIC_BY_OUTCOME = {
  mood: 'mood',
  energy: 'energy',
  sleep: 'sleepMinutes',
  hrv: 'hrvMs',
};
export const OUTCOMES = Object.keys(METRIC_BY_OUTCOME);
export const TREND_METRICS = ['mood', 'energy', 'sleepMinutes', 'steps', 'hrvMs'];

export const MAX_LAG_DAYS = 3;
export const MIN_PATTERN_DAY_COUNT = 21;
export const MIN_WEEKLY_DAY_COUNT = 3;

/** Sleep and HRV are measured overnight and carry the wake date. */
export function isOvernightOutcome(outcome) {
  return outcome === 'sleep' || outcome === 'hrv';
}

export function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * Returns `{ date, value }` for each record that has `metric`. SDNN and RMSSD are not comparable,
 * so HRV keeps only the method of the latest measurement.
 *
 * @param {import('./metrics.js').DailyMetrics[]} records In ascending order of date.
 */
export function listMetricPoints(records, metric) {
  const measuredRecords = records.filter((record) => Number.isFinite(record[metric]));
  const latestMethod = measuredRecords.at(-1)?.hrvMethod;
  return measuredRecords
    .filter((record) => metric !== 'hrvMs' || record.hrvMethod === latestMethod)
    .map((record) => ({ date: record.date, value: record[metric] }));
}
