import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { containerPresets, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { formatDate, formatWeekday } from '@/shared/utils/dateFormats';
import { listMonthWeeks } from '@/shared/utils/monthDates';
import { addMonths, getMonth, WEEKDAYS } from '@morrow/functions/domain/dates';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const MIN_SWIPE_DISTANCE = 32;
const MAX_WEEK_COUNT = 6;

/**
 * A month in weeks, with the cell that `renderDate(date)` returns for each of its dates.
 * `hasFixedHeight` keeps the arrows from moving when the grid is anchored at the bottom.
 */
export function MonthGrid({ month, hasFixedHeight = false, renderDate, onChangeMonth }) {
  const { t } = useTranslation();
  const shiftMonth = (monthCount) => onChangeMonth(addMonths(month, monthCount));
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) shiftMonth(-Math.sign(translationX));
    });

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
          <Typography
            role="heading"
            aria-live="polite"
            preset="subheading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered
            style={containerPresets.fill}
          >
            {formatDate(month, 'monthYear')}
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
            <Typography
              key={weekday}
              preset="label"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              isCentered
              style={styles.weekday}
            >
              {formatWeekday(weekday)[0]}
            </Typography>
          ))}
        </View>
        <View style={hasFixedHeight && styles.fixedHeight}>
          {listMonthWeeks(month).map((dates) => (
            <View key={dates[0]} style={styles.row}>
              {dates.map((date) => (
                <View key={date} style={containerPresets.fill}>
                  {getMonth(date) === month && renderDate(date)}
                </View>
              ))}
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
