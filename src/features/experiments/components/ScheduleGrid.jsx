import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { AxisLabel } from '@/shared/components/charts/ChartFrame';
import { colors, containerPresets, radius, spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { listDates, WEEKDAYS } from '@morrow/functions/domain/dates';

export function ScheduleGrid({ experiment: { schedule, startDate, endDate }, color, today }) {
  const { t } = useTranslation();
  const dates = listDates(startDate, endDate);
  const getFill = (isOn) => (isOn ? { backgroundColor: color } : styles.offDay);
  const getName = (isOn) => t(isOn ? 'experiments.progress.on' : 'experiments.progress.off');

  function renderDay(date, index) {
    const isOn = schedule[index];
    const labelValues = { date: formatDate(date, 'weekdayDayMonth'), assignment: getName(isOn) };
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={t('experiments.progress.dayLabel', labelValues)}
        style={styles.cell}
      >
        <View style={[styles.ring, date === today && styles.todayRing]}>
          <View style={[styles.day, getFill(isOn)]}>
            <AxisLabel preset="badge" color={isOn ? colors.textOnAccent : colors.textSecondary}>
              {Number(date.slice(-2))}
            </AxisLabel>
          </View>
        </View>
      </View>
    );
  }

  return (
    <>
      <View style={styles.grid}>
        {dates.slice(0, WEEKDAYS.length).map((date) => (
          <View key={date} aria-hidden style={styles.cell}>
            <AxisLabel>{formatDate(date, 'shortWeekday')}</AxisLabel>
          </View>
        ))}
        {dates.map(renderDay)}
      </View>
      <View style={[containerPresets.row, containerPresets.centered]}>
        {[true, false].map((isOn) => (
          <View key={getName(isOn)} style={containerPresets.wrappingRow}>
            <View style={[styles.swatch, getFill(isOn)]} />
            <Typography preset="caption">{getName(isOn)}</Typography>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { alignItems: 'center', width: '14.28%' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.full },
  todayRing: { borderColor: colors.textPrimary },
  day: { ...containerPresets.centered, width: 28, height: 28, borderRadius: radius.full },
  offDay: { borderWidth: 1, borderColor: colors.outline },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.full },
});
