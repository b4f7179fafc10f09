import { t } from 'i18next';
import { addDays, getWeekday, listDates, WEEKDAYS } from '@morrow/functions/domain/dates';

const ALL_WEEKDAYS = [...WEEKDAYS].sort();

/** Returns the form's values for `item`, which needs only a `startDate` if it is new. */
export function convertItemToFormValues(item) {
  const isOnce = item.startDate === item.endDate;
  return {
    kind: item.kind ?? 'habit',
    name: item.name ?? '',
    dose: item.dose ?? '',
    isOnce,
    daysOfWeek: item.daysOfWeek ?? ALL_WEEKDAYS,
    time: item.time ?? null,
    reminder: item.reminder ?? false,
    startDate: item.startDate,
    endDate: isOnce ? null : (item.endDate ?? null),
  };
}

/** Returns the CalendarItem fields for the form's values. A field without a value is undefined. */
export function convertFormValuesToItem({ isOnce, ...values }) {
  return {
    ...values,
    name: values.name.trim(),
    dose: (values.kind === 'supplement' && values.dose.trim()) || undefined,
    daysOfWeek: isOnce ? ALL_WEEKDAYS : values.daysOfWeek,
    time: values.time ?? undefined,
    endDate: isOnce ? values.startDate : (values.endDate ?? undefined),
  };
}

export function validateName(name) {
  return name.trim() !== '' || t('calendar.form.errors.name');
}

export function validateWeekdays(daysOfWeek, { isOnce }) {
  return isOnce || daysOfWeek.length > 0 || t('calendar.form.errors.daysOfWeek');
}

export function validateEndDate(endDate, { isOnce, startDate, daysOfWeek }) {
  if (isOnce || !endDate || daysOfWeek.length === 0) return true;
  if (endDate < startDate) return t('calendar.form.errors.endBeforeStart');

  const hasScheduledDate = listDates(startDate, addDays(startDate, 6)).some(
    (date) => date <= endDate && daysOfWeek.includes(getWeekday(date)),
  );
  return hasScheduledDate || t('calendar.form.errors.noScheduledDate');
}
