/** Calendar arithmetic on `YYYY-MM-DD` dates and `YYYY-MM` months, independent of time zones. */

const MILLISECONDS_PER_DAY = 86_400_000;

/** Weekday numbers in display order. Weeks start on Monday, and 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Returns the dates from `startDate` to `endDate`, both inclusive. */
export function listDates(startDate, endDate) {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns the months that overlap the range from `startDate` to `endDate`. */
export function listMonths(startDate, endDate) {
  const months = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
