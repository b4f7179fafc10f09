import { computeMean } from '@morrow/functions/domain/insights';

const MIN_TREND_DAY_COUNT = 6;
const MIN_RELATIVE_CHANGE = 0.1;

function getTrend(values) {
  if (values.length < MIN_TREND_DAY_COUNT) return undefined;

  const halfLength = Math.floor(values.length / 2);
  const change = computeMean(values.slice(-halfLength)) - computeMean(values.slice(0, halfLength));
  if (Math.abs(change) <= MIN_RELATIVE_CHANGE * computeMean(values)) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}

/**
 * Returns the `average` of `points` from `startDate`, and the `trend` from their first half to
 * their second. Today's steps are still rising, so they count only if there is no other day.
 *
 * @returns {{ average: number, trend?: 'rising' | 'falling' | 'steady' } | undefined}
 */
export function summarizePeriod({ metric, points, startDate, today }) {
  const periodPoints = points.filter(({ date }) => date >= startDate);
  const values = periodPoints
    .filter(({ date }) => metric !== 'steps' || date < today || periodPoints.length === 1)
    .map(({ value }) => value);
  return values.length > 0 ? { average: computeMean(values), trend: getTrend(values) } : undefined;
}
