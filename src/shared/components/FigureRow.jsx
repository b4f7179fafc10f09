import { StyleSheet, View } from 'react-native';
import { colors, containerPresets, MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme';
import { Typography } from './Typography';

/** A card of large numbers side by side. `figures` is an array of `{ label, value, unit, color }`. */
export function FigureRow({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit, color }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divider]}>
          <Typography preset="figure" color={color} isCentered>
            {value}
            {unit && (
              <Typography
                preset="secondary"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.unit}
              >{` ${unit}`}</Typography>
            )}
          </Typography>
          <Typography preset="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isCentered>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...containerPresets.card, flexDirection: 'row', paddingVertical: 14 },
  figure: { flex: 1, paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  unit: { letterSpacing: 0 },
});
