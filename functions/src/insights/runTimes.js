import { addDays, getWeekStart } from '../domain/dates.js';
import { getInstant, getLocalDate } from '../domain/timeZones.js';

const PATTERN_RUN_TIME = '03:00';
const WEEKLY_RUN_TIME = '06:00';

export function getNextPatternRunTime(now, timeZone) {
  const today = getLocalDate(now, timeZone);
  return [today, addDays(today, 1)]
    .map((date) => getInstant(date, PATTERN_RUN_TIME, timeZone))
    .find((runTime) => runTime > now);
}

/** Returns the time, on the following Monday, at which the card for `weekStart` is due. */
export function getWeeklyRunTime(weekStart, timeZone) {
  return getInstant(addDays(weekStart, 7), WEEKLY_RUN_TIME, timeZone);
}

/** Returns the start of the latest week whose card is due at `now`. */
export function getDueWeekStart(now, timeZone) {
  const lastWeekStart = addDays(getWeekStart(getLocalDate(now, timeZone)), -7);
  const isDue = now >= getWeeklyRunTime(lastWeekStart, timeZone);
  return isDue ? lastWeekStart : addDays(lastWeekStart, -7);
}
