import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconDisc,
  MessageView,
  Notice,
  QueryBoundary,
  SegmentedControl,
  Skeleton,
  Typography,
} from '@/shared/components';
import { useUser } from '@/shared/hooks/useUser';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { TREND_METRICS } from '@morrow/functions/domain/insights';
import { MetricCard } from './MetricCard';
import { CHART_DAY_COUNTS, useRecentMetrics } from '../hooks/useRecentMetrics';

export function ChartsView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { healthLinked } = useUser();
  const { dailyMetrics, defaultDayCount, ...query } = useRecentMetrics();
  const [dayCount = defaultDayCount, setDayCount] = useState();
  const metrics = TREND_METRICS.filter(
    (metric) => healthLinked || dailyMetrics.some((day) => day[metric]),
  );

  return (
    <QueryBoundary query={query} skeleton={<Skeleton heights={[46, 240, 240]} />}>
      {dailyMetrics.length === 0 ? (
        <MessageView
          icon={ChartSpline}
          title={t('insights.charts.empty.title')}
          message={t('insights.charts.empty.message')}
          actionLabel={t('insights.checkIn')}
          onAction={() => navigation.navigate('DailyCheckIn')}
        />
      ) : (
        <>
          <SegmentedControl
            label={t('insights.charts.rangeLabel')}
            options={CHART_DAY_COUNTS.map((value) => ({
              value,
              label: t('insights.charts.range', { dayCount: value }),
            }))}
            value={dayCount}
            onChange={setDayCount}
          />
          {metrics.map((metric) => (
            <MetricCard
              key={`${metric}-${dayCount}`}
              metric={metric}
              dailyMetrics={dailyMetrics}
              dayCount={dayCount}
              trailing={<IconDisc {...METRIC_STYLES[metric]} />}
            />
          ))}
          <Typography preset="caption" isCentered>
            {t('insights.charts.hint')}
          </Typography>
        </>
      )}
      {!healthLinked && (
        <Notice
          {...METRIC_STYLES.hrvMs}
          message={t('insights.charts.needsHealth')}
          actionLabel={t('health.connect')}
          onAction={() => navigation.navigate('HealthStatus')}
        />
      )}
    </QueryBoundary>
  );
}
