import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors, sunriseColors } from '@/shared/theme';

const GLOW_TO_SUN_RATIO = 4.3;

/** Positions as fractions of the sky, from a low-discrepancy sequence. */
const STARS = Array.from({ length: 22 }, (_, index) => ({
  x: (index * 0.7549) % 1,
  y: 0.12 + 0.42 * ((index * index * 0.5698) % 1),
  opacity: 0.25 + 0.15 * (index % 4),
}));

/** Width and vertical offset as multiples of the sun's radius. */
const REFLECTIONS = [
  { width: 1.7, offset: 0.1, opacity: 0.8 },
  { width: 1.16, offset: 0.26, opacity: 0.55 },
  { width: 0.6, offset: 0.42, opacity: 0.28 },
];

/**
 * The brand picture, positioned absolutely behind its siblings. `horizonY` and `sunRadius` are in
 * points, and `centerRatio` is the sun's horizontal position as a fraction of the window's width.
 */
export function Sunrise({ horizonY, sunRadius, centerRatio = 0.5, style }) {
  const { width } = useWindowDimensions();
  const id = useId();
  const centerX = width * centerRatio;
  const glowRadius = sunRadius * GLOW_TO_SUN_RATIO;
  const glow = { cx: centerX, cy: horizonY, r: glowRadius, gradientUnits: 'userSpaceOnUse' };
  const reflectionHeight = sunRadius * 0.06;

  return (
    <View aria-hidden style={[styles.picture, style]}>
      <Svg width={width} height={horizonY + glowRadius}>
        <Defs>
          <RadialGradient id={`${id}sky`} {...glow}>
            <Stop offset={0.08} stopColor={sunriseColors.horizon} />
            <Stop offset={0.36} stopColor={sunriseColors.lowerSky} />
            <Stop offset={0.64} stopColor={sunriseColors.upperSky} />
            <Stop offset={1} stopColor={colors.screen} />
          </RadialGradient>
          <RadialGradient id={`${id}water`} {...glow}>
            <Stop offset={0} stopColor={sunriseColors.horizon} stopOpacity={0.13} />
            <Stop offset={0.5} stopColor={sunriseColors.upperSky} stopOpacity={0.12} />
            <Stop offset={1} stopColor={colors.screen} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}sun`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={sunriseColors.sunTop} />
            <Stop offset={1} stopColor={sunriseColors.sunBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={horizonY} fill={`url(#${id}sky)`} />
        <Rect y={horizonY} width={width} height={glowRadius} fill={`url(#${id}water)`} />
        {STARS.map(({ x, y, opacity }) => (
          <Circle
            key={x}
            cx={x * width}
            cy={y * horizonY}
            r={0.9}
            fill={colors.textPrimary}
            opacity={opacity}
          />
        ))}
        <Path
          d={`M${centerX - sunRadius} ${horizonY}a${sunRadius} ${sunRadius} 0 0 1 ${2 * sunRadius} 0z`}
          fill={`url(#${id}sun)`}
        />
        {REFLECTIONS.map((reflection) => (
          <Rect
            key={reflection.offset}
            x={centerX - (reflection.width * sunRadius) / 2}
            y={horizonY + reflection.offset * sunRadius}
            width={reflection.width * sunRadius}
            height={reflectionHeight}
            rx={reflectionHeight / 2}
            fill={sunriseColors.reflection}
            opacity={reflection.opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
