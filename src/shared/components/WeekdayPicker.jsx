import { StyleSheet, View } from 'react-native';
import { colors, containerPresets, MAX_BAR_FONT_SCALE, radius, sizes } from '@/shared/theme';
import { formatWeekday } from '@/shared/utils/dateFormats';
import { WEEKDAYS } from '@morrow/functions/domain/dates';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** `value` is a sorted array of weekday numbers, where 0 is Sunday. */
export function WeekdayPicker({ value, color, onChange }) {
  function toggleWeekday(weekday) {
    const otherWeekdays = value.filter((selected) => selected !== weekday);
    onChange(value.includes(weekday) ? otherWeekdays : [...value, weekday].sort());
  }

  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        const name = formatWeekday(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => toggleWeekday(weekday)}
            style={styles.touchTarget}
          >
            <View
              style={[styles.disc, isSelected && { backgroundColor: color, borderColor: color }]}
            >
              <Typography
                preset="subheading"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                color={isSelected ? colors.textOnAccent : colors.textSecondary}
              >
                {name[0]}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -3 },
  touchTarget: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 3,
  },
  disc: {
    ...containerPresets.control,
    ...containerPresets.centered,
    aspectRatio: 1,
    borderRadius: radius.full,
  },
});
