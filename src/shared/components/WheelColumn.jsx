import WheelPicker from '@quidone/react-native-wheel-picker';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { containerPresets } from '@/shared/theme';
import { playHaptic } from '@/shared/utils/haptics';
import { Typography } from './Typography';

export const WHEEL_ITEM_HEIGHT = 64;

const COLUMN_WIDTH = 76;
const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

/** One wheel of `items`, each `{ value, label }` with its index as `value`. */
export function WheelColumn({ label, items, index, preset = 'display', onChange }) {
  const renderItem = useCallback(
    ({ item }) => (
      <View style={styles.item}>
        <Typography preset={preset} allowFontScaling={false} style={styles.label}>
          {item.label}
        </Typography>
      </View>
    ),
    [preset],
  );

  function handleAccessibilityAction({ nativeEvent }) {
    onChange((index + INDEX_STEPS[nativeEvent.actionName] + items.length) % items.length);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuenow={index}
      aria-valuetext={items[index].label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <WheelPicker
          enableScrollByTapOnItem
          data={items}
          value={index}
          width={COLUMN_WIDTH}
          itemHeight={WHEEL_ITEM_HEIGHT}
          visibleItemCount={3}
          renderItem={renderItem}
          renderOverlay={null}
          onValueChanging={() => playHaptic('selection')}
          onValueChanged={({ item }) => onChange(item.value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { ...containerPresets.fill, ...containerPresets.centered },
  label: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
