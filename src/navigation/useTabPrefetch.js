import { useMonthChecks } from '@/features/calendar/hooks/useMonthChecks';
import { useGoalQueries } from '@/features/goals/hooks/useGoals';
import { usePatterns } from '@/features/insights/hooks/usePatterns';
import { useRecentMetrics } from '@/features/insights/hooks/useRecentMetrics';
import { useDayTags } from '@/features/memory/hooks/useDayTags';
import { useToday } from '@/shared/hooks/useClock';
import { getMonth } from '@morrow/functions/domain/dates';

/** Keeps each tab's documents cached, so that a tab opens without the network even the first time. */
export function useTabPrefetch() {
  const today = useToday();
  useGoalQueries();
  useMonthChecks(getMonth(today));
  useDayTags(today);
  useRecentMetrics();
  usePatterns();
}
