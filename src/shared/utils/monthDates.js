import {
  addDays,
  addMonths,
  getWeekStart,
  listDates,
  WEEKDAYS,
} from '@morrow/functions/domain/dates';

export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns the dates, Monday to Sunday, of each week that overlaps `month`. */
export function listMonthWeeks(month) {
  const { startDate, endDate } = getMonthRange(month);
  const weekStarts = new Set(listDates(startDate, endDate).map(getWeekStart));
  return [...weekStarts].map((weekStart) => WEEKDAYS.map((_, index) => addDays(weekStart, index)));
}
