import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/shared/components';
import { useDailyMetrics } from '@/shared/hooks/useDailyMetrics';
import { containerPresets } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { formatMinutes } from '@/shared/utils/numberFormats';
import { RATING_METRICS } from '@morrow/functions/domain/checkIns';

/** The ratings of a check-in `entry`, and the sleep of its date. */
export function CheckInBadges({ entry: { localDate, checkIn }, style }) {
  const { t } = useTranslation();
  const { dailyMetrics } = useDailyMetrics({ startDate: localDate, endDate: localDate });
  const sleepMinutes = dailyMetrics[0]?.sleepMinutes;

  return (
    <View style={[containerPresets.wrappingRow, style]}>
      {RATING_METRICS.filter((metric) => checkIn[metric]).map((metric) => (
        <Badge
          key={metric}
          {...METRIC_STYLES[metric]}
          label={t('checkin.ratingBadge', {
            name: t(`common.metrics.${metric}`),
            value: checkIn[metric],
          })}
        />
      ))}
      {sleepMinutes !== undefined && (
        <Badge {...METRIC_STYLES.sleepMinutes} label={formatMinutes(sleepMinutes)} />
      )}
    </View>
  );
}
