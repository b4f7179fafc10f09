import { getMonth } from './dates.js';
import { COLLECTIONS } from './documents.js';
import { HEALTH_TYPE_BY_METRIC } from './metrics.js';

/**
 * One device's value for one type and date.
 *
 * @typedef {object} HealthReading
 * @property {string} type A value of HEALTH_TYPES.
 * @property {string} date
 * @property {number | null} value Null if the health store reported its deletion.
 * @property {string} timeZone
 * @property {'sdnn' | 'rmssd'} [method] For `hrv_ms`. The two methods are not comparable.
 */

export const HEALTH_TYPES = Object.values(HEALTH_TYPE_BY_METRIC);
/** The number of dates that the first sync and a resync read. */
export const BACKFILL_DAY_COUNT = 30;
export const MAX_READINGS_PER_REQUEST = 1000;

/** Returns the HealthSample that stores `reading`, or null if `reading` is a deletion. */
export function buildSample({ date, value, timeZone, method }, deviceId) {
  return value === null ? null : { value, sourceId: getSourceId(deviceId, date), timeZone, method };
}

export function getSourceId(deviceId, date) {
  return `${deviceId}_${date}`;
}

/** Returns one change per month, which stores `getSample(reading)` for each of `readings`. */
export function buildSampleChanges(readings, getSample) {
  const daysByMonth = {};
  for (const reading of readings) {
    const days = (daysByMonth[getMonth(reading.date)] ??= {});
    days[reading.date] = { ...days[reading.date], [reading.type]: getSample(reading) };
  }
  return Object.entries(daysByMonth).map(([month, days]) => ({
    collection: COLLECTIONS.healthSamples,
    id: month,
    patch: { days },
  }));
}
