import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Typography } from '@/shared/components';
import { DotPlot } from '@/shared/components/charts/DotPlot';
import { colors, containerPresets } from '@/shared/theme';
import { formatMetricAverage } from '@/shared/utils/metricFormats';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { LagBadge } from './LagBadge';
import { RangeBar } from './RangeBar';
import { buildGroups } from '../utils/buildGroups';

export function DifferenceCard({ metric, result }) {
  const { t } = useTranslation();
  const isUnclear = result.verdict === 'unclear';
  const color = isUnclear ? colors.textSecondary : METRIC_STYLES[metric].color;
  const formatDifference = (value) =>
    `${value < 0 ? '−' : '+'}${formatMetricAverage(metric, Math.abs(value))}`;
  const [low, high] = result.range.map(formatDifference);

  return (
    <Card>
      <View accessible>
        <View style={styles.header}>
          <Typography preset="label">{t('experiments.result.difference')}</Typography>
          {!isUnclear && <LagBadge lagDays={result.lagDays} />}
        </View>
        <Typography preset="figure" color={color}>
          {formatDifference(result.difference)}
        </Typography>
        <Typography preset="secondary">
          {t('experiments.result.range', { low, high, context: result.verdict })}
        </Typography>
      </View>
      <RangeBar difference={result.difference} range={result.range} color={color} />
      <DotPlot metric={metric} groups={buildGroups(metric, result)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { ...containerPresets.wrappingRow, justifyContent: 'space-between' },
});
