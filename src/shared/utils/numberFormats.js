import { t } from 'i18next';

/** Formats `value` with grouped thousands and at most `maximumFractionDigits` decimals. */
export function formatNumber(value, maximumFractionDigits = 0) {
  return t('common.number', { value, maximumFractionDigits });
}

/** Formats a duration as "7 h 24 min", "7 h" or "24 min". */
export function formatMinutes(totalMinutes) {
  const roundedMinutes = Math.round(totalMinutes);
  const parts = { hours: Math.floor(roundedMinutes / 60), minutes: roundedMinutes % 60 };
  if (parts.hours === 0) return t('common.duration.minutes', parts);
  return t(parts.minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursMinutes', parts);
}
