import { COLLECTIONS } from '../domain/documents.js';
import { TESTABLE_ITEM_KINDS } from '../domain/experiments.js';
import { joinDailyMetrics } from '../domain/metrics.js';
import { resolveDayTags } from '../domain/tags.js';

/**
 * One date's metrics, with its calendar items in `factors` and its journal tags in `tags`. A value
 * that is null or absent is unknown.
 *
 * @typedef {import('../domain/metrics.js').DailyMetrics & { factors?: Record<string, boolean>, tags?: Record<string, boolean> }} DailyRecord
 */

/** Counts the dates that have any DailyLog field or health value. */
export function countLoggedDays(records) {
  return records.filter(({ date, factors, tags, ...metrics }) =>
    Object.values(metrics).some((value) => value != null),
  ).length;
}

/**
 * Returns whether `date` is in the back-dated part of `item`: the user took it then, but had neither
 * added it nor begun to check it off.
 */
function isBeforeTracking({ startDate, createdAt, firstCheckDate }, date) {
  const isBeforeFirstCheck = firstCheckDate === undefined || date < firstCheckDate;
  return startDate <= date && date <= createdAt.slice(0, 10) && isBeforeFirstCheck;
}

/**
 * An unchecked item is off only on a date on which the user recorded something. Health values
 * arrive without the user, so they do not count.
 *
 * @returns {DailyRecord[]} In ascending order of date.
 */
export function buildDailyRecords({ items, logsByDate, samplesByDate, checksByDate, tagsByDate }) {
  const metricsByDate = Object.fromEntries(
    joinDailyMetrics({ logsByDate, samplesByDate }).map((metrics) => [metrics.date, metrics]),
  );
  const checkDates = Object.keys(checksByDate).sort();
  const trackedItems = items.map((item) => ({
    ...item,
    firstCheckDate: checkDates.find((date) => checksByDate[date][item.id]),
  }));

  return Object.keys({ ...metricsByDate, ...checksByDate, ...tagsByDate })
    .sort()
    .map((date) => {
      const checks = checksByDate[date];
      const tags = resolveDayTags(tagsByDate[date]);
      const isRecorded = date in logsByDate || checks || Object.keys(tags).length > 0;
      const factors = trackedItems
        .filter((item) => isRecorded && !isBeforeTracking(item, date))
        .map(({ id }) => [id, checks?.[id]?.done === true]);
      return { ...metricsByDate[date], date, factors: Object.fromEntries(factors), tags };
    });
}

/** Resolves to the supplements and habits as `items`, and the DailyRecords of `dateRange`. */
export async function loadDailyRecords(reader, dateRange) {
  const [items, logsByDate, samplesByDate, checksByDate, tagsByDate] = await Promise.all([
    reader.listDocuments({
      collection: COLLECTIONS.calendarItems,
      where: [['kind', 'in', TESTABLE_ITEM_KINDS]],
    }),
    reader.getDays(COLLECTIONS.dailyLogs, dateRange),
    reader.getDays(COLLECTIONS.healthSamples, dateRange),
    reader.getDays(COLLECTIONS.itemChecks, dateRange),
    reader.getDays(COLLECTIONS.dailyTags, dateRange),
  ]);
  const records = buildDailyRecords({ items, logsByDate, samplesByDate, checksByDate, tagsByDate });
  return { items, records };
}
