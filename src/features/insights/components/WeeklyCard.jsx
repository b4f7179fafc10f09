import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Typography } from '@/shared/components';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { addDays } from '@morrow/functions/domain/dates';
import { MIN_WEEKLY_DAY_COUNT } from '@morrow/functions/domain/insights';
import { ObservationRow } from './ObservationRow';
import { SUBJECT_STYLES } from '../utils/subjectStyles';

export function WeeklyCard({ card: { weekStart, loggedDayCount, headline, items } }) {
  const { t } = useTranslation();

  return (
    <Card tint={SUBJECT_STYLES[items[0]?.subject]?.color} style={styles.card}>
      <View style={styles.header}>
        <Typography preset="label">
          {t('insights.weekly.dateRange', {
            start: formatDate(weekStart, 'dayShortMonth'),
            end: formatDate(addDays(weekStart, 6), 'dayShortMonth'),
          })}
        </Typography>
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
  observations: { marginVertical: -spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
