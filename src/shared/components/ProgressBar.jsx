import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, durations, radius } from '@/shared/theme';

/** `progress` is clamped to the range 0 to 1. `label` is spoken, not shown. */
export function ProgressBar({ progress, color, label }) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const animatedPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: durations.progress }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: radius.full },
});
