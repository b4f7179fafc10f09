import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '@/shared/theme';

const RISE_DISTANCE = 8;

/** Fades in and rises on mount, unless `isAnimated` is false or Reduce Motion is on. */
export function FadeInView({ isAnimated = true, style, children }) {
  const progress = useSharedValue(isAnimated ? 0 : 1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.enter }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
