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

/** Formats `item` as "21:30 · 300 mg · Mon, Thu", with its dates on a second line. */
export function formatItemSchedule(item, today) {
  const { daysOfWeek, startDate, endDate } = item;
  const formatFullDate = (date) => formatDate(date, 'dayMonthYear');
  if (startDate === endDate) return `${formatItemDetails(item)}\n${formatFullDate(endDate)}`;

  const details = joinDetails([formatItemDetails(item), formatWeekdays(daysOfWeek)]);
  const dateRange = joinDetails([
    startDate > today && t('calendar.schedule.from', { date: formatFullDate(startDate) }),
    endDate && t('calendar.schedule.until', { date: formatFullDate(endDate) }),
  ]);
  return dateRange ? `${details}\n${dateRange}` : details;
}
