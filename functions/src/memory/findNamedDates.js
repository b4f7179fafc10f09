import { casual } from 'chrono-node';
import { addDays, addMonths, getMonth } from '../domain/dates.js';

/** People often write about a day during the week after it. */
const REPORTING_DELAY_DAYS = 7;
const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;

function formatComponents(components) {
  const [year, month, day] = ['year', 'month', 'day'].map((name) => components.get(name));
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

function convertToRange({ start, end }) {
  const [startDate, endDate] = [start, end ?? start].map(formatComponents);
  if (start.isCertain('day') || start.isCertain('weekday')) {
    return { startDate, endDate: addDays(endDate, REPORTING_DELAY_DAYS) };
  }
  return {
    startDate: `${getMonth(startDate)}-01`,
    endDate: addDays(`${addMonths(getMonth(endDate), 1)}-01`, -1),
  };
}

/** Excludes times of day, and years such as those of "a million years ago". */
function isCalendarDate({ start, end }) {
  return (
    (start.isCertain('month') || start.isCertain('weekday')) &&
    [start, end ?? start].every((components) => /^2\d{3}$/.test(components.get('year')))
  );
}

/** chrono-node resolves "in March" or "on Monday" to the nearest one, which can be after `today`. */
function convertToPastRange(result, today) {
  const { startDate, endDate } = convertToRange(result);
  if (startDate <= today || result.start.isCertain('year')) return { startDate, endDate };

  const dayCount = result.start.isCertain('month') ? DAYS_PER_YEAR : DAYS_PER_WEEK;
  return { startDate: addDays(startDate, -dayCount), endDate: addDays(endDate, -dayCount) };
}

/** Returns a `{ startDate, endDate }` for each past day or month that English `text` names. */
export function findNamedDates(text, today) {
  return casual
    .parse(text, { instant: new Date(`${today}T12:00Z`), timezone: 0 })
    .filter(isCalendarDate)
    .map((result) => convertToPastRange(result, today))
    .filter(({ startDate }) => startDate < today);
}
