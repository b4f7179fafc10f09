import { t } from 'i18next';
import { colors } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';

/** Returns the on and off days of a pattern or an experiment's result as `{ name, color, values }`. */
export function buildGroups(metric, { onValues, offValues, factorKind }) {
  const getName = (group) => t(`insights.groups.${group}`, { context: factorKind });
  return [
    { name: getName('on'), color: METRIC_STYLES[metric].color, values: onValues },
    { name: getName('off'), color: colors.textSubtle, values: offValues },
  ];
}
