import { curveMonotoneX, line } from 'd3-shape';
import { Circle, Line, Path, Rect } from 'react-native-svg';
import { colors } from '@/shared/theme';
import { smoothPoints, splitAtGaps } from './chartSeries';

const MAX_BAR_WIDTH = 22;
const MAX_TREND_GAP_DAYS = 2;

export function BarMarks({ points, color, scaleDate, scaleValue }) {
  const barWidth = Math.min(MAX_BAR_WIDTH, scaleDate.step() * 0.65);
  const [baselineY] = scaleValue.range();

  return points.map(({ date, value }) => (
    <Rect
      key={date}
      x={scaleDate(date) - barWidth / 2}
      y={scaleValue(value)}
      width={barWidth}
      height={baselineY - scaleValue(value)}
      rx={Math.min(5, barWidth / 2)}
      fill={color}
    />
  ));
}

/** A dot for each day, and a line through the dots or, if `isSmoothed`, along their trend. */
export function LineMarks({ points, color, isSmoothed, scaleDate, scaleValue }) {
  const linePoints = isSmoothed ? smoothPoints(points) : points;
  const segments = splitAtGaps(linePoints, isSmoothed ? MAX_TREND_GAP_DAYS : 0);
  const getX = (point) => scaleDate(point.date);
  const getY = (point) => scaleValue(point.value);
  const buildPath = line(getX, getY).curve(curveMonotoneX);
  const strokeProps = { stroke: color, strokeWidth: 2.5, strokeLinecap: 'round' };
  const dotProps = isSmoothed ? { r: 2, opacity: 0.55 } : { r: 3.5 };
  const lastPoint = linePoints.at(-1);

  return (
    <>
      {points.map((point) => (
        <Circle key={point.date} cx={getX(point)} cy={getY(point)} fill={color} {...dotProps} />
      ))}
      <Path d={segments.map(buildPath).join('')} fill="none" {...strokeProps} />
      {lastPoint && (
        <Circle
          cx={getX(lastPoint)}
          cy={getY(lastPoint)}
          r={4.5}
          fill={colors.card}
          {...strokeProps}
        />
      )}
    </>
  );
}

export function RangeBand({ range: [low, high], color, width, scaleValue }) {
  const height = scaleValue(low) - scaleValue(high);
  return (
    <Rect y={scaleValue(high)} width={width} height={height} rx={4} fill={color} opacity={0.1} />
  );
}

export function TargetLine({ target, width, scaleValue }) {
  const y = scaleValue(target);
  return <Line x2={width} y1={y} y2={y} stroke={colors.textPrimary} strokeDasharray="4 4" />;
}
