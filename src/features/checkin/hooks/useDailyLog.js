import { useDays } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** Returns the `dailyLog` of `date`, which is undefined before its first check-in. */
export function useDailyLog(date) {
  const { days, status } = useDays(COLLECTIONS.dailyLogs, { startDate: date, endDate: date });
  return { dailyLog: days[date], status };
}
