import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Typography } from '@/shared/components';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { addDays, getMonth } from '@morrow/functions/domain/dates';
import { MIN_WEEKLY_DAY_COUNT } from '@morrow/functions/domain/insights';
import { ObservationRow } from './ObservationRow';
import { SUBJECT_STYLES } from '../utils/subjectStyles';

export function WeeklyCard({ card: { weekStart, loggedDayCount, headline, items } }) {
  const { t } = useTranslation();
  const weekEnd = addDays(weekStart, 6);
  const dateRange =
    getMonth(weekStart) === getMonth(weekEnd)
      ? t('insights.weekly.dayRange', {
          startDay: Number(weekStart.slice(-2)),
          end: formatDate(weekEnd, 'dayMonth'),
        })
      : t('insights.weekly.dateRange', {
          start: formatDate(weekStart, 'dayShortMonth'),
          end: formatDate(weekEnd, 'dayShortMonth'),
        });

  return (
    <Card tint={SUBJECT_STYLES[items[0]?.subject]?.color} style={styles.card}>
      <View style={styles.header}>
        <Typography preset="label">{dateRange}</Typography>
        <Badge label={t('insights.daysLogged', { count: loggedDayCount })} />
      </View>
      <Typography role="heading" preset="heading">
        {headline}
      </Typography>
      {loggedDayCount < MIN_WEEKLY_DAY_COUNT ? (
        <Typography preset="secondary">{t('insights.weekly.tooFewDays')}</Typography>
      ) : (
        <View style={styles.observations}>
          {items.map((observation, index) => (
            <View key={index} style={index > 0 && styles.divider}>
              <ObservationRow observation={observation} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { ...containerPresets.wrappingRow, justifyContent: 'space-between' },
  observations: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
