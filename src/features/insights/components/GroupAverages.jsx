import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { METRIC_AXES } from '@/shared/components/charts/metricAxes';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { containerPresets, radius, spacing } from '@/shared/theme';
import { formatMetricAverage } from '@/shared/utils/metricFormats';
import { computeMean } from '@morrow/functions/domain/insights';

function AverageRow({ metric, name, color, average, axisEnd }) {
  const isNarrow = useIsNarrowLayout();
  const valueStyle = metric === 'sleepMinutes' ? styles.duration : styles.value;
  const bar = (
    <View
      style={[styles.bar, { backgroundColor: color, width: `${(100 * average) / axisEnd}%` }]}
    />
  );

  return (
    <View accessible style={styles.average}>
      <View style={styles.row}>
        <Typography preset="secondary" style={isNarrow ? containerPresets.fill : styles.name}>
          {name}
        </Typography>
        {!isNarrow && <View style={containerPresets.fill}>{bar}</View>}
        <Typography preset="control" style={!isNarrow && valueStyle}>
          {formatMetricAverage(metric, average)}
        </Typography>
      </View>
      {isNarrow && bar}
    </View>
  );
}

/** A bar from zero for the average of each of `groups`. */
export function GroupAverages({ metric, groups }) {
  const { t } = useTranslation();
  const averages = groups.map((group) => computeMean(group.values));
  const axisEnd = METRIC_AXES[metric]?.domain?.[1] ?? Math.max(...averages);

  return (
    <View style={styles.averages}>
      <Typography preset="label">
        {t('insights.patterns.average', { metric: t(`common.metrics.${metric}`) })}
      </Typography>
      {groups.map(({ name, color }, index) => (
        <AverageRow
          key={name}
          metric={metric}
          name={name}
          color={color}
          average={averages[index]}
          axisEnd={axisEnd}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  averages: { gap: spacing.sm, marginBottom: spacing.xs },
  average: { gap: spacing.xs },
  row: { ...containerPresets.row, gap: spacing.xs },
  name: { width: '28%' },
  bar: { height: spacing.md, borderRadius: radius.full },
  value: { width: '19%', textAlign: 'right' },
  duration: { width: '32%', textAlign: 'right' },
});
