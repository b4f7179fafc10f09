import { scaleLinear, scaleQuantile } from 'd3-scale';
import { countDaysBetween } from '@morrow/functions/domain/dates';

/** @typedef {{ date: string, value: number }} ChartPoint */

const TICK_COUNT = 3;
const MIN_USUAL_RANGE_POINT_COUNT = 7;
const TREND_BANDWIDTH_DAYS = 2.5;

/**
 * Returns ascending axis ticks that enclose `values`: the ends and middle of `domain` if it is
 * given, and otherwise round multiples of `tickUnit`.
 */
export function computeTicks(values, { domain, tickUnit = 1 }) {
  if (domain) return [domain[0], (domain[0] + domain[1]) / 2, domain[1]];
  if (values.length === 0) return [];

  const minimum = Math.floor(Math.min(...values) / tickUnit);
  const maximum = Math.max(Math.ceil(Math.max(...values) / tickUnit), minimum + 1);
  const tickCount = Math.min(TICK_COUNT, maximum - minimum);
  const scale = scaleLinear().domain([minimum, maximum]).nice(tickCount);
  return scale.ticks(tickCount).map((tick) => tick * tickUnit);
}

/** Returns the interquartile range as `[low, high]`, or undefined if `points` are too few. */
export function computeUsualRange(points) {
  if (points.length < MIN_USUAL_RANGE_POINT_COUNT) return undefined;

  const values = points.map((point) => point.value);
  const [low, , high] = scaleQuantile(values, [1, 2, 3, 4]).quantiles();
  return [low, high];
}

/** Replaces each value with the Gaussian-weighted mean of the days around it. */
export function smoothPoints(points) {
  const dayIndexes = points.map((point) => countDaysBetween(points[0].date, point.date));

  return points.map(({ date }, centerIndex) => {
    let weightSum = 0;
    let weightedSum = 0;
    points.forEach(({ value }, index) => {
      const distance = (dayIndexes[index] - dayIndexes[centerIndex]) / TREND_BANDWIDTH_DAYS;
      const weight = Math.exp(-0.5 * distance ** 2);
      weightSum += weight;
      weightedSum += weight * value;
    });
    return { date, value: weightedSum / weightSum };
  });
}

/** Splits `points` wherever more than `maxMissingDayCount` consecutive days are missing. */
export function splitAtGaps(points, maxMissingDayCount) {
  const segments = [];
  points.forEach((point, index) => {
    const isAfterGap =
      index === 0 || countDaysBetween(points[index - 1].date, point.date) > maxMissingDayCount + 1;
    if (isAfterGap) segments.push([]);
    segments.at(-1).push(point);
  });
  return segments;
}
