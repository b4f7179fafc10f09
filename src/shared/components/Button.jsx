import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, containerPresets, radius, sizes, spacing, sunriseColors } from '@/shared/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const LABEL_COLORS = { secondary: colors.textPrimary, plain: colors.textPrimary };

/** `variant` is `primary`, `secondary`, `sunrise`, `danger` or `plain`. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant] ?? colors.textOnAccent;

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {variant === 'sunrise' && (
        <LinearGradient
          colors={[sunriseColors.sunTop, sunriseColors.sunBottom]}
          start={[-0.2, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && Icon && (
        <View aria-hidden>
          <Icon size={sizes.icon} color={color} />
        </View>
      )}
      <Typography preset={isCompact ? 'control' : 'subheading'} color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...containerPresets.centered,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.textPrimary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  sunrise: { backgroundColor: sunriseColors.sunBottom },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
});
