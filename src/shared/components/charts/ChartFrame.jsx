import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { colors, containerPresets, spacing, textPresets } from '@/shared/theme';
import { formatNumber } from '@/shared/utils/numberFormats';
import { Typography } from '../Typography';

const VALUE_AXIS_WIDTH = 32;
const VERTICAL_INSET = 9;

/** Axis text. It barely scales, because the plot has a fixed size and a spoken summary. */
export function AxisLabel(textProps) {
  return <Typography preset="caption" maxFontSizeMultiplier={1.15} {...textProps} />;
}

/**
 * A value axis with grid lines. `renderMarks` returns SVG elements and `renderOverlay` views; both
 * receive `{ width, height, scaleValue }`. `footer` is the other axis, and `summary` is spoken.
 */
export function ChartFrame({
  summary,
  height,
  ticks,
  formatTick = formatNumber,
  renderMarks,
  renderOverlay,
  footer,
}) {
  const [width, setWidth] = useState(0);
  const scaleValue = scaleLinear(
    [ticks[0], ticks.at(-1)],
    [height - VERTICAL_INSET, VERTICAL_INSET],
  );
  const plot = { width, height, scaleValue };

  return (
    <View accessible role="img" aria-label={summary} style={styles.frame}>
      {ticks.map((tick) => (
        <AxisLabel key={tick} style={[styles.tick, { top: scaleValue(tick) }]}>
          {formatTick(tick)}
        </AxisLabel>
      ))}
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {ticks.map(scaleValue).map((y) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.control} />
          ))}
          {width > 0 && ticks.length > 0 && renderMarks(plot)}
        </Svg>
        {renderOverlay?.(plot)}
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, paddingLeft: VALUE_AXIS_WIDTH },
  tick: { position: 'absolute', left: 0, marginTop: -textPresets.caption.lineHeight / 2 },
  footer: { ...containerPresets.row, gap: 0, justifyContent: 'space-between' },
});
