import { addDays } from './dates.js';
import { getInstant } from './timeZones.js';

/**
 * The instants that count towards one date, from `start` inclusive to `end` exclusive.
 *
 * @typedef {{ date: string, timeZone: string, start: Date, end: Date }} DateWindow
 */

/**
 * Returns the windows of `dates`. Each ends at midnight in its own time zone and starts where the
 * previous one ends, so that travel neither drops nor repeats an hour. A date that is skipped by
 * crossing the date line has no window.
 *
 * @returns {DateWindow[]}
 */
export function buildDateWindows(dates, getTimeZone) {
  const getEnd = (date) => getInstant(addDays(date, 1), '00:00', getTimeZone(date));
  return dates
    .map((date) => ({
      date,
      timeZone: getTimeZone(date),
      start: getEnd(addDays(date, -1)),
      end: getEnd(date),
    }))
    .filter(({ start, end }) => start < end);
}
