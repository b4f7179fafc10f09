import { useToday } from '@/shared/hooks/useClock';
import { useDailyMetrics } from '@/shared/hooks/useDailyMetrics';
import { useUser } from '@/shared/hooks/useUser';
import { addDays } from '@morrow/functions/domain/dates';

export const CHART_DAY_COUNTS = [7, 30, 90];

/**
 * Returns the DailyMetrics of the longest chart, the `defaultDayCount` of a chart, and
 * `loggedDayCount`. The server counts a whole year but only nightly, so the larger count applies.
 */
export function useRecentMetrics() {
  const today = useToday();
  const { lastPatternRun } = useUser();
  const startDate = addDays(today, 1 - Math.max(...CHART_DAY_COUNTS));
  const metrics = useDailyMetrics({ startDate, endDate: today });
  const loggedDayCount = Math.max(metrics.dailyMetrics.length, lastPatternRun?.loggedDayCount ?? 0);
  const isFirstWeek = metrics.dailyMetrics.every(({ date }) => date > addDays(today, -7));
  return { ...metrics, loggedDayCount, defaultDayCount: isFirstWeek ? 7 : 30 };
}
