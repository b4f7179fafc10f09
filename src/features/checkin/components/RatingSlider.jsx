import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, containerPresets, radius, sizes } from '@/shared/theme';
import { playHaptic } from '@/shared/utils/haptics';
import { MAX_RATING } from '@morrow/functions/domain/checkIns';

const THUMB_SIZE = 28;
const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION).map((name) => ({ name }));

/** A slider whose `value` is null until it is touched, which the platform sliders cannot express. */
export function RatingSlider({ label, valueText, color, value, onChange }) {
  const [width, setWidth] = useState(0);
  const stepWidth = (width - THUMB_SIZE) / (MAX_RATING - 1);

  function selectRating(rating) {
    const clampedRating = Math.min(MAX_RATING, Math.max(1, rating));
    if (clampedRating === value) return;
    playHaptic('selection');
    onChange(clampedRating);
  }

  function handleTouch({ x }) {
    selectRating(1 + Math.round((x - THUMB_SIZE / 2) / stepWidth));
  }

  const gesture = Gesture.Race(
    // A vertical drag scrolls the parent and sets no value.
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-10, 10]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_RATING}
        aria-valuenow={value ?? 0}
        aria-valuetext={valueText}
        onAccessibilityAction={({ nativeEvent }) =>
          selectRating((value ?? 0) + STEP_BY_ACTION[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={[styles.track, styles.emptyTrack]} />
        {value !== null && (
          <View
            style={[
              styles.track,
              { width: THUMB_SIZE / 2 + (value - 1) * stepWidth, backgroundColor: color },
            ]}
          />
        )}
        {RATINGS.map((rating) => (
          <View key={rating} style={[styles.step, rating === value && styles.thumb]}>
            {rating !== value && (
              <View style={[styles.tick, rating < value && styles.filledTick]} />
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.touchTarget,
  },
  track: { position: 'absolute', left: 0, height: 10, borderRadius: radius.full },
  emptyTrack: { right: 0, backgroundColor: colors.control },
  step: { ...containerPresets.centered, width: THUMB_SIZE, height: THUMB_SIZE },
  thumb: { borderRadius: radius.full, backgroundColor: colors.textPrimary },
  tick: { width: 4, height: 4, borderRadius: radius.full, backgroundColor: colors.textSubtle },
  filledTick: { backgroundColor: colors.textOnAccent },
});
