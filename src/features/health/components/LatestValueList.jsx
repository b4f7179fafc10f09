import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, QueryBoundary } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { colors, sizes } from '@/shared/theme';
import { formatRelativeDate } from '@/shared/utils/dateFormats';
import { formatMetricValue } from '@/shared/utils/metricFormats';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { useDays } from '@/storage/useDocuments';
import { addDays } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { BACKFILL_DAY_COUNT } from '@morrow/functions/domain/healthSamples';
import { HEALTH_TYPE_BY_METRIC } from '@morrow/functions/domain/metrics';

/** The latest value of each health type, or the reason from `outcomes` why there is none. */
export function LatestValueList({ outcomes = {} }) {
  const { t } = useTranslation();
  const today = useToday();
  const weightUnit = useWeightUnit();
  const startDate = addDays(today, 1 - BACKFILL_DAY_COUNT);
  const samples = useDays(COLLECTIONS.healthSamples, { startDate, endDate: today });
  const dates = Object.keys(samples.days).sort();

  function getRowContent(metric, type) {
    const date = dates.findLast((sampleDate) => samples.days[sampleDate][type]);
    if (['denied', 'failed'].includes(outcomes[type])) {
      return { subtitle: t(`health.outcomes.${outcomes[type]}`) };
    }
    if (!date) return { subtitle: t('health.outcomes.empty') };

    const valueText = formatMetricValue(metric, samples.days[date][type].value, { weightUnit });
    return {
      subtitle: `${valueText} · ${formatRelativeDate(date, today)}`,
      trailing: <Check size={sizes.icon} color={colors.success} />,
    };
  }

  return (
    <QueryBoundary query={samples}>
      <ListGroup>
        {Object.entries(HEALTH_TYPE_BY_METRIC).map(([metric, type]) => (
          <ListRow
            key={type}
            accessible
            title={t(`common.metrics.${metric}`)}
            {...METRIC_STYLES[metric]}
            {...getRowContent(metric, type)}
          />
        ))}
      </ListGroup>
    </QueryBoundary>
  );
}
