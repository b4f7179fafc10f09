import { useMonthChecks } from '@/features/calendar/hooks/useMonthChecks';
import { useGoalQueries } from '@/features/goals/hooks/useGoals';
import { usePatterns } from '@/features/insights/hooks/usePatterns';
import { useRecentMetrics } from '@/features/insights/hooks/useRecentMetrics';
import { useDayTags } from '@/features/memory/hooks/useDayTags';
import { useToday } from '@/shared/hooks/useClock';
import { useDocumentQueries } from '@/storage/useDocuments';
import { addMonths, getMonth } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

const MONTHLY_COLLECTIONS = [
  COLLECTIONS.dailyLogs,
  COLLECTIONS.dailyTags,
  COLLECTIONS.healthSamples,
  COLLECTIONS.itemChecks,
];

/** Keeps each tab's documents cached, so that a tab opens without the network even the first time. */
export function useTabPrefetch() {
  const today = useToday();
  useGoalQueries();
  useMonthChecks(getMonth(today));
  useDayTags(today);
  useRecentMetrics();
  usePatterns();
  // The next month may begin while the device is offline.
  const nextMonth = addMonths(getMonth(today), 1);
  useDocumentQueries(MONTHLY_COLLECTIONS.map((collection) => ({ collection, id: nextMonth })));
}
