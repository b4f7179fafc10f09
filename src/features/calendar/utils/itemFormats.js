import { t } from 'i18next';
import moment from 'moment';
import { formatClockTime, formatDate } from '@/shared/utils/dateFormats';
import { WEEKDAYS } from '@morrow/functions/domain/dates';

function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function formatWeekdays(daysOfWeek) {
  if (daysOfWeek.length === WEEKDAYS.length) return t('calendar.schedule.daily');
  return WEEKDAYS.filter((weekday) => daysOfWeek.includes(weekday))
    .map((weekday) => moment.weekdaysShort(weekday))
    .join(', ');
}

/** Formats `item` as "21:30 · 300 mg", with its kind in place of a missing dose. */
export function formatItemDetails({ time, dose, kind }) {
  return joinDetails([time && formatClockTime(time), dose ?? t(`calendar.kinds.${kind}`)]);
}

/** Formats `item` as its details, above a line such as "Mon, Thu · Until 3 March". */
export function formatItemSchedule(item, today) {
  const { daysOfWeek, startDate, endDate } = item;
  const formatDay = (date) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  const recurrence = joinDetails([
    formatWeekdays(daysOfWeek),
    startDate > today && t('calendar.schedule.from', { date: formatDay(startDate) }),
    endDate && t('calendar.schedule.until', { date: formatDay(endDate) }),
  ]);
  return `${formatItemDetails(item)}\n${startDate === endDate ? formatDay(endDate) : recurrence}`;
}
