import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  colors,
  containerPresets,
  MAX_BAR_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@/shared/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const SEGMENT_INSET = 3;

/** `options` is an array of `{ value, label }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const hasLargeText = useWindowDimensions().fontScale > 1;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !hasLargeText && styles.equalWidth]}
          >
            <View
              style={[styles.segment, hasLargeText && styles.padded, isSelected && styles.selected]}
            >
              <Typography
                preset="control"
                color={isSelected ? colors.textPrimary : colors.textSecondary}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                isCentered
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...containerPresets.control, flexDirection: 'row', flexWrap: 'wrap' },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    ...containerPresets.centered,
    flexGrow: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.control - SEGMENT_INSET,
  },
  equalWidth: { flexBasis: 0 },
  padded: { paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.selectedControl },
});
