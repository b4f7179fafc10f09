import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { containerPresets, sizes, spacing } from '@/shared/theme';
import { formatDate, formatWeekday } from '@/shared/utils/dateFormats';
import { addMonths, getMonth, WEEKDAYS } from '@morrow/functions/domain/dates';
import { DateCell } from './DateCell';
import { listMonthWeeks } from '../utils/monthDates';

const MIN_SWIPE_DISTANCE = 32;
const MAX_WEEK_COUNT = 6;

/**
 * A month of selectable dates. `getCellProps(date)` returns extra props for each DateCell.
 * `hasFixedHeight` keeps the arrows from moving when the grid is anchored at the bottom.
 */
export function MonthGrid({
  month,
  selectedDate,
  hasFixedHeight = false,
  getCellProps,
  onChangeMonth,
  onSelectDate,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const title = formatDate(month, 'monthYear');
  const shiftMonth = (monthCount) => onChangeMonth(addMonths(month, monthCount));
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onStart(({ velocityX }) => shiftMonth(velocityX < 0 ? 1 : -1));

  function renderDate(date) {
    if (getMonth(date) !== month) return <View key={date} style={containerPresets.fill} />;
    return (
      <DateCell
        key={date}
        date={date}
        isToday={date === today}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date)}
        {...getCellProps?.(date)}
      />
    );
  }

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.card}>
        <View style={styles.row}>
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label={t('calendar.previousMonth')}
            onPress={() => shiftMonth(-1)}
          />
          <Typography role="heading" preset="subheading" isCentered style={containerPresets.fill}>
            {title}
          </Typography>
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={t('calendar.nextMonth')}
            onPress={() => shiftMonth(1)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {WEEKDAYS.map((weekday) => (
            <Typography key={weekday} preset="label" isCentered style={styles.weekday}>
              {formatWeekday(weekday)[0]}
            </Typography>
          ))}
        </View>
        <View role="radiogroup" aria-label={title} style={hasFixedHeight && styles.fixedHeight}>
          {listMonthWeeks(month).map((dates) => (
            <View key={dates[0]} style={styles.row}>
              {dates.map(renderDate)}
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { ...containerPresets.card, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1, marginBottom: 6 },
  fixedHeight: { height: MAX_WEEK_COUNT * sizes.touchTarget },
});
