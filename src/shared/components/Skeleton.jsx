import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius, spacing } from '@/shared/theme';

const PULSE_DURATION_MS = 800;

/** Pulses the opacity of its children to show that something is in progress. */
export function PulsingView({ style, ...viewProps }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" style={[style, animatedStyle]} {...viewProps} />
  );
}

/** One placeholder block for each of `heights`, shown while content loads. */
export function Skeleton({ heights = [80, 96, 96, 96], style }) {
  const { t } = useTranslation();
  return (
    <PulsingView aria-label={t('common.loading')} style={[styles.list, style]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </PulsingView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.raised },
});
