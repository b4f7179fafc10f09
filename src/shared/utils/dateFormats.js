import { t } from 'i18next';
import moment from 'moment';
import { countDaysBetween } from '@morrow/functions/domain/dates';
import { getLocalTime } from '@morrow/functions/domain/timeZones';
import { getDeviceTimeZone, uses24HourClock } from './device';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** Formats a `YYYY-MM-DD` date. `formatName` is a key of `common.dateFormats`. */
export function formatDate(date, formatName) {
  return moment.utc(date).format(t(`common.dateFormats.${formatName}`));
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year if that is not today's. */
export function formatRelativeDate(date, today) {
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  if (relativeDayKey) return t(relativeDayKey);
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'full');
}

/** Formats an `HH:mm` time in the device's clock format. */
export function formatClockTime(time) {
  return uses24HourClock() ? time : moment.utc(time, 'HH:mm').format('h:mm A');
}

/** Formats the time of day of `instant` in the device's time zone and clock format. */
export function formatInstantTime(instant) {
  return formatClockTime(getLocalTime(instant, getDeviceTimeZone()));
}

/** Returns the name of `weekday`, where 0 is Sunday. */
export function formatWeekday(weekday) {
  return moment.weekdays(weekday);
}
