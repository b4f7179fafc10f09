import { StyleSheet } from 'react-native';
import { colors, containerPresets, radius, sizes } from '@/shared/theme';
import { Touchable } from './Touchable';

/** A round button. `label` is spoken, not shown. `variant` is `outlined`, `filled` or `plain`. */
export function IconButton({ icon: Icon, label, variant = 'outlined', style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles[variant], styles.button, style]}
      {...touchableProps}
    >
      <Icon
        size={sizes.icon}
        color={variant === 'filled' ? colors.textOnAccent : colors.textPrimary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...containerPresets.centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
  },
  outlined: containerPresets.control,
  filled: { backgroundColor: colors.textPrimary },
});
