import { median } from 'jstat';
import { listMetricPoints } from '../../domain/insights.js';
import { getDayIndex, isWeekendDate } from '../statistics/laggedSamples.js';

/**
 * @typedef {object} Factor
 * @property {'item' | 'tag' | 'steps' | 'sleep' | 'weekday'} source
 * @property {string[]} keys Several only for calendar items that are always taken together.
 * @property {number} [threshold] Steps or sleep are on above this value, the user's median.
 * @property {import('../statistics/laggedSamples.js').Exposure} exposure
 */

/** Returns one factor for each key of the boolean map `record[field]`, in order of key. */
function listRecordedFactors(records, field, source) {
  const exposuresByKey = new Map();
  for (const record of records) {
    const dayIndex = getDayIndex(record.date);
    for (const [key, isOn] of Object.entries(record[field] ?? {})) {
      if (!exposuresByKey.has(key)) exposuresByKey.set(key, new Map());
      if (isOn != null) exposuresByKey.get(key).set(dayIndex, isOn);
    }
  }
  return [...exposuresByKey.keys()]
    .sort()
    .map((key) => ({ source, keys: [key], exposure: exposuresByKey.get(key) }));
}

function mergeIdenticalFactors(factors) {
  const factorsBySignature = new Map();
  for (const factor of factors) {
    const signature = JSON.stringify([...factor.exposure]);
    const earlierKeys = factorsBySignature.get(signature)?.keys ?? [];
    factorsBySignature.set(signature, { ...factor, keys: [...earlierKeys, ...factor.keys] });
  }
  return [...factorsBySignature.values()];
}

function buildMedianFactor(records, metric, source) {
  const points = listMetricPoints(records, metric);
  const threshold = median(points.map((point) => point.value));
  const exposure = new Map(points.map(({ date, value }) => [getDayIndex(date), value > threshold]));
  return { source, keys: [source], threshold, exposure };
}

function buildWeekendFactor(records) {
  const exposure = new Map(records.map(({ date }) => [getDayIndex(date), isWeekendDate(date)]));
  return { source: 'weekday', keys: ['weekday'], exposure };
}

/** @returns {Factor[]} */
export function listFactors(records) {
  return [
    ...mergeIdenticalFactors(listRecordedFactors(records, 'factors', 'item')),
    ...listRecordedFactors(records, 'tags', 'tag'),
    buildMedianFactor(records, 'steps', 'steps'),
    buildMedianFactor(records, 'sleepMinutes', 'sleep'),
    buildWeekendFactor(records),
  ];
}
