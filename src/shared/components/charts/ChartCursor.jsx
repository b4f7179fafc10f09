import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, containerPresets, radius, spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { playHaptic } from '@/shared/utils/haptics';
import { AxisLabel } from './ChartFrame';

const DRAG_THRESHOLD = 6;
const MARKER_SIZE = 10;

/** Covers the plot, and shows the day that is tapped or dragged over. Vertical drags scroll. */
export function ChartCursor({ points, formatValue, width, scaleDate, scaleValue }) {
  const [selectedDate, setSelectedDate] = useState();
  const point = points.find(({ date }) => date === selectedDate);

  function selectNearestPoint({ x }) {
    const getDistance = ({ date }) => Math.abs(scaleDate(date) - x);
    const [{ date }] = [...points].sort(
      (first, second) => getDistance(first) - getDistance(second),
    );
    if (date !== selectedDate) playHaptic('selection');
    setSelectedDate(date);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectNearestPoint)
    .onEnd(() => setSelectedDate(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD)
    .onStart((event) => (point ? setSelectedDate(undefined) : selectNearestPoint(event)));
  const x = point && scaleDate(point.date);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {point && (
          <>
            <View style={[styles.rule, { left: x }]} />
            <View style={[styles.marker, { left: x, top: scaleValue(point.value) }]} />
            <View style={[styles.tooltip, x > width / 2 ? { right: width - x } : { left: x }]}>
              <AxisLabel preset="control">{formatValue(point.value)}</AxisLabel>
              <AxisLabel color={colors.textSecondary}>
                {formatDate(point.date, 'shortWeekday')} {formatDate(point.date, 'dayShortMonth')}
              </AxisLabel>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', width: 1, height: '100%', backgroundColor: colors.textSubtle },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.textPrimary,
  },
  tooltip: {
    ...containerPresets.control,
    position: 'absolute',
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.control,
  },
});
