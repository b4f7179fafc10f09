import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { containerPresets } from '@/shared/theme';
import { formatMetricValue } from '@/shared/utils/metricFormats';
import { Typography } from '../Typography';
import { AxisLabel, ChartFrame } from './ChartFrame';
import { computeTicks } from './chartSeries';
import { layOutDots } from './layOutDots';
import { METRIC_AXES } from './metricAxes';

const PLOT_HEIGHT = 132;
const RATING_TICKS = [1, 2, 3, 4, 5];
const CONTINUOUS_ROW_COUNT = 13;

/** One dot for each value of `metric`, in a column for each of `groups`: `{ name, color, values }`. */
export function DotPlot({ metric, groups }) {
  const { t } = useTranslation();
  const axis = METRIC_AXES[metric] ?? {};
  const allValues = groups.flatMap((group) => group.values);
  const ticks = axis.domain ? RATING_TICKS : computeTicks(allValues, axis);
  const rowCount = axis.domain ? RATING_TICKS.length : CONTINUOUS_ROW_COUNT;

  function describeGroup({ name, values }) {
    return t('insights.groups.summary', {
      name,
      dayCount: values.length,
      minimum: formatMetricValue(metric, Math.min(...values)),
      maximum: formatMetricValue(metric, Math.max(...values)),
    });
  }

  function renderMarks({ width, scaleValue }) {
    const [bottom, top] = scaleValue.range();
    const rowHeight = (bottom - top) / (rowCount - 1);
    const getRowIndex = (value) => Math.round((scaleValue(value) - top) / rowHeight);
    const { radius, dots } = layOutDots(
      groups.map((group) => group.values.map(getRowIndex)),
      { columnWidth: width / groups.length, rowHeight },
    );
    return dots.map(({ columnIndex, x, y }, index) => (
      <Circle key={index} cx={x} cy={top + y} r={radius} fill={groups[columnIndex].color} />
    ));
  }

  return (
    <>
      <Typography preset="label">{t('insights.groups.title')}</Typography>
      <ChartFrame
        summary={groups.map(describeGroup).join(' ')}
        height={PLOT_HEIGHT}
        ticks={ticks}
        formatTick={axis.formatTick}
        renderMarks={renderMarks}
        footer={groups.map(({ name, values }) => (
          <AxisLabel key={name} isCentered style={containerPresets.fill}>
            {t('insights.groups.size', { name, dayCount: values.length })}
          </AxisLabel>
        ))}
      />
    </>
  );
}
