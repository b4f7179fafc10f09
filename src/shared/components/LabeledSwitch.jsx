import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, radius, sizes } from '@/shared/theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** A switch with a full-size touch target. `label` is spoken, not shown. */
export function LabeledSwitch({ label, value, onChange, isDisabled }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.enter }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 51, padding: 2, borderRadius: radius.full, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.success },
  thumb: { width: 27, height: 27, borderRadius: radius.full, backgroundColor: colors.textPrimary },
});
