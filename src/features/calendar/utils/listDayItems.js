import {
  getItemVersion,
  isItemActive,
  isItemScheduled,
} from '@morrow/functions/domain/calendarItems';
import { getAssignment } from '@morrow/functions/domain/experiments';

/**
 * @typedef {object} DayItem
 * @property {import('@morrow/functions/domain/calendarItems').CalendarItem} item As on that date.
 * @property {boolean} isDue
 * @property {boolean} isDone
 * @property {boolean} [assignment] Whether an experiment makes the date an on day or an off day.
 */

function getSortKey({ item }) {
  return `${item.time ?? '24:00'} ${item.name}`;
}

/**
 * Returns the items that are due, done or on an experiment's off day on `date`, by time.
 *
 * @returns {DayItem[]}
 */
export function listDayItems({ items, experiments, checksByDate }, date) {
  return items
    .map((item) => ({
      item: getItemVersion(item, date),
      isDue: isItemScheduled(item, date, experiments),
      isDone: checksByDate[date]?.[item.id]?.done ?? false,
      assignment: isItemActive(item, date) ? getAssignment(experiments, item.id, date) : undefined,
    }))
    .filter(({ isDue, isDone, assignment }) => isDue || isDone || assignment === false)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}
