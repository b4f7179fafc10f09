import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '@/shared/theme';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

/** A pill that can be pressed: a button, or a checkbox if `isSelected` is given. */
export function Chip({ label, icon, color = colors.textPrimary, isSelected, ...touchableProps }) {
  const isUnselected = isSelected === false;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      haptic="selection"
      style={styles.touchTarget}
      {...touchableProps}
    >
      <Badge
        isLarge
        label={label}
        icon={icon}
        color={isUnselected ? colors.textSecondary : color}
        style={[isUnselected && styles.unselected, isSelected && { borderColor: color }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  unselected: { backgroundColor: colors.card, borderColor: colors.border },
});
