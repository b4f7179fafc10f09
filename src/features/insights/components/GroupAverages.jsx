import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { METRIC_AXES } from '@/shared/components/charts/metricAxes';
import { containerPresets, radius, spacing } from '@/shared/theme';
import { formatMetricValue } from '@/shared/utils/metricFormats';
import { computeMean } from '@morrow/functions/domain/insights';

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
        <View key={name} accessible style={styles.row}>
          <Typography preset="secondary" style={styles.name}>
            {name}
          </Typography>
          <View style={containerPresets.fill}>
            <View
              style={[
                styles.bar,
                { backgroundColor: color, width: `${(100 * averages[index]) / axisEnd}%` },
              ]}
            />
          </View>
          <Typography
            preset="control"
            style={[styles.value, metric === 'sleepMinutes' && styles.duration]}
          >
            {formatMetricValue(metric, averages[index])}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  averages: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { ...containerPresets.row, gap: spacing.xs },
  name: { width: '26%' },
  bar: { height: spacing.md, borderRadius: radius.full },
  value: { width: '19%', textAlign: 'right' },
  duration: { width: '32%' },
});
