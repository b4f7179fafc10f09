import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Typography } from '@/shared/components';
import { METRIC_AXES } from '@/shared/components/charts/metricAxes';
import { TimeSeriesChart } from '@/shared/components/charts/TimeSeriesChart';
import { useToday } from '@/shared/hooks/useClock';
import { containerPresets, spacing } from '@/shared/theme';
import { formatMetricAverage, formatMetricValue } from '@/shared/utils/metricFormats';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { formatNumber } from '@/shared/utils/numberFormats';
import { addDays } from '@morrow/functions/domain/dates';
import { listMetricPoints } from '@morrow/functions/domain/insights';
import { summarizePeriod } from '../utils/summarizePeriod';

/** The average and the chart of `metric` over the last `dayCount` days. */
export function MetricCard({ metric, dailyMetrics, dayCount, trailing }) {
  const { t } = useTranslation();
  const today = useToday();
  const startDate = addDays(today, 1 - dayCount);
  const points = listMetricPoints(dailyMetrics, metric);
  const summary = summarizePeriod({ metric, points, startDate, today });
  const title = t('insights.charts.title', { metric: t(`common.metrics.${metric}`), dayCount });
  const formatValue = (value) => formatMetricValue(metric, value);
  // The title already says "steps".
  const formatAverage = (value) =>
    metric === 'steps' ? formatNumber(value) : formatMetricAverage(metric, value);

  return (
    <Card>
      <View style={containerPresets.row}>
        <View accessible style={containerPresets.fill}>
          <Typography preset="label">{title}</Typography>
          {summary && (
            <View style={styles.summary}>
              <Typography preset="figure">{formatAverage(summary.average)}</Typography>
              <Typography preset="secondary">
                {t('insights.charts.average', { context: summary.trend })}
              </Typography>
            </View>
          )}
        </View>
        {trailing}
      </View>
      <TimeSeriesChart
        {...METRIC_AXES[metric]}
        points={points}
        startDate={startDate}
        endDate={today}
        color={METRIC_STYLES[metric].color}
        label={title}
        formatValue={formatValue}
        mark={metric === 'steps' ? 'bar' : 'line'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
