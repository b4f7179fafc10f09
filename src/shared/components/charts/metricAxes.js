import { t } from 'i18next';
import { formatMinutes } from '@/shared/utils/numberFormats';

const RATING_AXIS = { domain: [1, 5] };

/** The chart props of the metrics whose value axis is not plain round numbers. */
export const METRIC_AXES = {
  mood: RATING_AXIS,
  energy: RATING_AXIS,
  sleepMinutes: { tickUnit: 60, formatTick: (minutes) => minutes && formatMinutes(minutes) },
  steps: {
    tickUnit: 1000,
    formatTick: (steps) => steps && t('insights.chart.thousands', { value: steps / 1000 }),
  },
};
