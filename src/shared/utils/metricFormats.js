import { t } from 'i18next';
import { convertFromKilograms } from '@morrow/functions/domain/weightUnits';
import { formatMinutes, formatNumber } from './numberFormats';

/** Formats a DailyMetrics figure with its unit: "7 h 24 min", "9,100 steps", "52 ms" or "3.8". */
export function formatMetricValue(metric, value, { weightUnit = 'kg' } = {}) {
  switch (metric) {
    case 'mood':
    case 'energy':
      return formatNumber(value, 1);
    case 'sleepMinutes':
      return formatMinutes(value);
    case 'weightKg':
      return t(`health.values.${weightUnit}`, {
        weight: formatNumber(convertFromKilograms(value, weightUnit), 1),
      });
    default:
      return t(`health.values.${metric}`, { count: Math.round(value) });
  }
}

/** Like `formatMetricValue`, but an average rating always has one decimal: "3.0". */
export function formatMetricAverage(metric, value) {
  return metric === 'mood' || metric === 'energy'
    ? t('common.number', { value, minimumFractionDigits: 1, maximumFractionDigits: 1 })
    : formatMetricValue(metric, value);
}
