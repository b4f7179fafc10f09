import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radius, sizes, spacing } from '@/shared/theme';
import { Typography } from './Typography';

/** A tinted pill that states a value. For one that can be pressed, use Chip. */
export function Badge({
  label,
  icon: Icon,
  color = colors.textSecondary,
  isLarge = false,
  style,
  ...textProps
}) {
  const tintStyle = {
    backgroundColor: applyOpacity(color, 0.1),
    borderColor: applyOpacity(color, 0.32),
  };
  return (
    <View style={[styles.badge, isLarge && styles.large, tintStyle, style]}>
      {Icon && <Icon size={sizes.smallIcon} color={color} />}
      <Typography
        preset={isLarge ? 'control' : 'badge'}
        color={color}
        style={styles.label}
        {...textProps}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  large: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
});
