import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  QueryBoundary,
  Section,
  Skeleton,
  Typography,
} from '@/shared/components';
import { useDailyMetrics } from '@/shared/hooks/useDailyMetrics';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { formatDate } from '@/shared/utils/dateFormats';
import { formatMetricValue } from '@/shared/utils/metricFormats';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';

function MetricRow({ metric, days }) {
  const { t } = useTranslation();
  const weightUnit = useWeightUnit();
  const formatValue = (value) => formatMetricValue(metric, value, { weightUnit });
  const latestDay = days.at(-1);
  const mean = days.reduce((sum, day) => sum + day[metric], 0) / days.length;

  return (
    <ListRow
      accessible
      {...METRIC_STYLES[metric]}
      title={t(`common.metrics.${metric}`)}
      subtitle={t('memory.context.figure', {
        value: formatValue(latestDay[metric]),
        date: formatDate(latestDay.date, 'dayShortMonth'),
        mean: formatValue(mean),
      })}
    />
  );
}

export function ContextFigures({ startDate, endDate }) {
  const { t } = useTranslation();
  const { dailyMetrics, ...loadState } = useDailyMetrics({ startDate, endDate });
  const rows = Object.keys(METRIC_STYLES)
    .map((metric) => ({ metric, days: dailyMetrics.filter((day) => day[metric] !== undefined) }))
    .filter(({ days }) => days.length > 0);
  const [start, end] = [startDate, endDate].map((date) => formatDate(date, 'dayShortMonth'));

  return (
    <Section
      title={t('memory.context.figures')}
      detail={t('memory.context.dateRange', { start, end })}
    >
      <QueryBoundary query={loadState} skeleton={<Skeleton heights={[200]} />}>
        {rows.length === 0 ? (
          <Typography preset="secondary">{t('memory.context.noFigures')}</Typography>
        ) : (
          <ListGroup>
            {rows.map((row) => (
              <MetricRow key={row.metric} {...row} />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}
