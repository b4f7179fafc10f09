import { scalePoint } from 'd3-scale';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { listDates } from '@morrow/functions/domain/dates';
import { ChartCursor } from './ChartCursor';
import { AxisLabel, ChartFrame } from './ChartFrame';
import { computeTicks, computeUsualRange } from './chartSeries';
import { DateAxis } from './DateAxis';
import { BarMarks, LineMarks, RangeBand, TargetLine } from './SeriesMarks';

const PLOT_HEIGHT = 124;
const HORIZONTAL_INSET = 5;
const MIN_SMOOTHED_POINT_COUNT = 10;

function describeSeries({ label, points, formatValue }) {
  if (points.length === 0) return t('insights.chart.emptySummary', { label });

  const values = points.map((point) => point.value);
  return t('insights.chart.summary', {
    label,
    count: points.length,
    minimum: formatValue(Math.min(...values)),
    maximum: formatValue(Math.max(...values)),
    latest: formatValue(values.at(-1)),
    latestDate: formatDate(points.at(-1).date, 'dayMonth'),
  });
}

/**
 * Daily values from `startDate` to `endDate`. `points` are in ascending order of date; those outside
 * the dates count only towards the band of the usual range, which a `target` line replaces.
 * METRIC_AXES has the `domain`, `tickUnit` and `formatTick` of each metric. `label` is spoken.
 */
export function TimeSeriesChart({
  points: allPoints,
  startDate,
  endDate,
  color,
  label,
  formatValue,
  formatTick,
  mark = 'line',
  domain,
  tickUnit,
  target,
}) {
  const dates = listDates(startDate, endDate);
  const points = allPoints.filter(({ date }) => date >= startDate && date <= endDate);
  const usualRange = target === undefined ? computeUsualRange(allPoints) : undefined;
  const axisValues = [points.map(({ value }) => value), usualRange, target, mark === 'bar' && 0];
  const createDateScale = (width) =>
    scalePoint(dates, [HORIZONTAL_INSET, width - HORIZONTAL_INSET]).padding(0.5);

  function renderMarks(plot) {
    const markProps = { ...plot, points, color, scaleDate: createDateScale(plot.width) };
    return (
      <>
        {usualRange && <RangeBand range={usualRange} {...markProps} />}
        {mark === 'bar' ? (
          <BarMarks {...markProps} />
        ) : (
          <LineMarks isSmoothed={points.length >= MIN_SMOOTHED_POINT_COUNT} {...markProps} />
        )}
        {target !== undefined && <TargetLine target={target} {...plot} />}
      </>
    );
  }

  function renderOverlay(plot) {
    if (points.length === 0) {
      return (
        <View style={[containerPresets.fill, containerPresets.centered]}>
          <AxisLabel preset="secondary" isCentered style={styles.emptyLabel}>
            {t('insights.chart.empty')}
          </AxisLabel>
        </View>
      );
    }
    const scaleDate = createDateScale(plot.width);
    return (
      <ChartCursor {...plot} points={points} formatValue={formatValue} scaleDate={scaleDate} />
    );
  }

  return (
    <ChartFrame
      summary={describeSeries({ label, points, formatValue })}
      height={PLOT_HEIGHT}
      ticks={computeTicks(axisValues.flat().filter(Number.isFinite), { domain, tickUnit })}
      formatTick={formatTick}
      renderMarks={renderMarks}
      renderOverlay={renderOverlay}
      footer={<DateAxis dates={dates} />}
    />
  );
}

const styles = StyleSheet.create({
  emptyLabel: { paddingHorizontal: spacing.xs, backgroundColor: colors.card },
});
