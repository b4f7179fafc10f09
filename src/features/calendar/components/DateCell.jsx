import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable, Typography } from '@/shared/components';
import { colors, containerPresets, MAX_BAR_FONT_SCALE, radius, sizes } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { ITEM_STYLES } from '../utils/itemStyles';

const DOT_KINDS = ['habit', 'supplement'];
const DOT_SIZE = 5;

/** One date of a MonthGrid, with a dot for each kind among `doneItems`. */
export function DateCell({ date, doneItems = [], isSelected, isToday, isMuted, onPress }) {
  const { t } = useTranslation();
  const name = formatDate(date, 'weekdayDayMonth');
  const count = doneItems.length;
  const textColor = isMuted ? colors.textSubtle : colors.textPrimary;

  return (
    <Touchable
      role="radio"
      aria-label={count > 0 ? t('calendar.dayWithChecks', { date: name, count }) : name}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <Typography
          preset="control"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color={isSelected ? colors.textOnAccent : textColor}
        >
          {Number(date.slice(8))}
        </Typography>
      </View>
      <View style={styles.dots}>
        {DOT_KINDS.filter((kind) => doneItems.some((item) => item.kind === kind)).map((kind) => (
          <View key={kind} style={[styles.dot, { backgroundColor: ITEM_STYLES[kind].color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 1, height: sizes.touchTarget },
  disc: { ...containerPresets.centered, width: 30, height: 30, borderRadius: radius.full },
  today: { borderWidth: 1.5, borderColor: colors.textPrimary },
  selected: { backgroundColor: colors.textPrimary },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
});
