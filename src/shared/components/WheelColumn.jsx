import WheelPicker, { useScrollContentOffset } from '@quidone/react-native-wheel-picker';
import { useCallback, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { containerPresets, textPresets } from '@/shared/theme';
import { playHaptic } from '@/shared/utils/haptics';
import { Typography } from './Typography';

export const WHEEL_ITEM_HEIGHT = 76;

const COLUMN_WIDTHS_BY_PRESET = { wheel: 84, heading: 46 };
const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

function WheelItem({ item, preset }) {
  const scrollOffset = useScrollContentOffset();
  const inputRange = [-1, 0, 1].map((distance) => (item.value + distance) * WHEEL_ITEM_HEIGHT);
  const interpolate = (outputRange) =>
    scrollOffset.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const minScale = Math.min(1, textPresets.figure.fontSize / textPresets[preset].fontSize);
  const animatedStyle = {
    opacity: interpolate([0.4, 1, 0.4]),
    transform: [
      { translateY: interpolate([-18, 0, 18]) },
      { scale: interpolate([minScale, 1, minScale]) },
    ],
  };

  return (
    <Animated.View style={[styles.item, animatedStyle]}>
      <Typography preset={preset} allowFontScaling={false} numberOfLines={1} adjustsFontSizeToFit>
        {item.label}
      </Typography>
    </Animated.View>
  );
}

/**
 * Picks an `index` of `labels`. With `isCyclic` the labels are listed twice and the wheel starts
 * near the middle, so that it turns from the first label back to the last.
 */
export function WheelColumn({
  label,
  labels,
  index,
  isCyclic = false,
  preset = 'wheel',
  onChange,
}) {
  const { length } = labels;
  const defaultPosition = isCyclic && index < length / 2 ? index + length : index;
  // The wheel stays at its position while `onChange` is saved, and follows any other new `index`.
  const [position, setPosition] = useState(defaultPosition);
  const [previousIndex, setPreviousIndex] = useState(index);
  if (index !== previousIndex) {
    setPreviousIndex(index);
    if (index !== position % length) setPosition(defaultPosition);
  }

  const items = useMemo(
    () =>
      (isCyclic ? [...labels, ...labels] : labels).map((text, value) => ({ value, label: text })),
    [labels, isCyclic],
  );
  const renderItem = useCallback(
    ({ key, item }) => <WheelItem key={key} item={item} preset={preset} />,
    [preset],
  );

  function handleScrollEnd({ item }) {
    setPosition(item.value);
    onChange(item.value % length);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    onChange((index + INDEX_STEPS[nativeEvent.actionName] + length) % length);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuenow={position}
      aria-valuetext={labels[index]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden style={styles.viewport}>
        <WheelPicker
          data={items}
          value={position}
          width={COLUMN_WIDTHS_BY_PRESET[preset]}
          itemHeight={WHEEL_ITEM_HEIGHT}
          visibleItemCount={3}
          renderItemContainer={renderItem}
          renderOverlay={null}
          onValueChanging={() => playHaptic('selection')}
          onValueChanged={handleScrollEnd}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  item: { ...containerPresets.centered, height: WHEEL_ITEM_HEIGHT },
});
