import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryBoundary, SegmentedControl, Skeleton, Typography } from '@/shared/components';
import { METRIC_AXES } from '@/shared/components/charts/metricAxes';
import { TimeSeriesChart } from '@/shared/components/charts/TimeSeriesChart';
import { useToday } from '@/shared/hooks/useClock';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { useDays } from '@/storage/useDocuments';
import { addDays, listDates } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getHealthType, METRIC_BY_GOAL_TYPE } from '@morrow/functions/domain/goals';
import { convertFromKilograms, convertToKilograms } from '@morrow/functions/domain/weightUnits';
import { GOAL_STYLES } from '../utils/goalStyles';
import { formatGoalAmount } from '../utils/goalTexts';

const DAY_COUNTS = [7, 30, 90];
const DAYS_PER_WEEK = 7;

function HealthValueChart({ goal: { type, target }, ...chartProps }) {
  const { startDate, endDate } = chartProps;
  const weightUnit = useWeightUnit();
  const samples = useDays(COLLECTIONS.healthSamples, { startDate, endDate });
  const isWeight = type === 'weight';
  // Weight is plotted in the user's unit, so that the axis has round numbers.
  const convertToAxis = (value) => (isWeight ? convertFromKilograms(value, weightUnit) : value);
  const convertFromAxis = (value) => (isWeight ? convertToKilograms(value, weightUnit) : value);
  const points = listDates(startDate, endDate).flatMap((date) => {
    const sample = samples.days[date]?.[getHealthType(type)];
    return sample ? [{ date, value: convertToAxis(sample.value) }] : [];
  });

  return (
    <QueryBoundary query={samples} skeleton={<Skeleton heights={[150]} />}>
      <TimeSeriesChart
        points={points}
        target={convertToAxis(target)}
        mark={isWeight ? 'line' : 'bar'}
        formatValue={(value) => formatGoalAmount(type, convertFromAxis(value), weightUnit)}
        {...METRIC_AXES[METRIC_BY_GOAL_TYPE[type]]}
        {...chartProps}
      />
    </QueryBoundary>
  );
}

/** Plots the number of met dates in the week that ends on each date. */
function RollingCountChart({ goal, ...chartProps }) {
  const { t } = useTranslation();
  const metDates = new Set(goal.metDates);
  const countMetDates = (endDate) =>
    listDates(addDays(endDate, 1 - DAYS_PER_WEEK), endDate).filter((date) => metDates.has(date))
      .length;
  const points = listDates(chartProps.startDate, chartProps.endDate)
    .map((date) => ({ date, value: countMetDates(date) }))
    .filter(({ date, value }) => date >= goal.startDate || value > 0);

  return (
    <TimeSeriesChart
      points={points}
      target={goal.weeklyCount ?? DAYS_PER_WEEK}
      mark="bar"
      formatValue={(count) => t('goals.detail.dayCount', { count: Math.round(count) })}
      {...chartProps}
    />
  );
}

export function GoalHistoryChart({ goal }) {
  const { t } = useTranslation();
  const today = useToday();
  const weightUnit = useWeightUnit();
  const [dayCount, setDayCount] = useState(30);
  const Chart = goal.type === 'manual' ? RollingCountChart : HealthValueChart;
  const label = t(`goals.detail.chartLabels.${goal.type}`, { weightUnit });

  return (
    <Card>
      <Typography role="heading" preset="label">
        {label}
      </Typography>
      <Chart
        goal={goal}
        label={label}
        color={GOAL_STYLES[goal.type].color}
        startDate={addDays(today, 1 - dayCount)}
        endDate={today}
      />
      <SegmentedControl
        label={t('goals.detail.range')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t('goals.detail.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
    </Card>
  );
}
