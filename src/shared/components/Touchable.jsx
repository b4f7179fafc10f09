import { Pressable, StyleSheet } from 'react-native';
import { playHaptic } from '@/shared/utils/haptics';

/** The base of every control: a Pressable with pressed and disabled styles and a haptic effect. */
export function Touchable({
  onPress,
  haptic = 'light',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  function handlePress() {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress && handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
