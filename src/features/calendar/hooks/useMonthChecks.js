import { getMonthRange } from '@/shared/utils/monthDates';
import { useDays } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** Returns the ItemChecks of `month` as `checksByDate[date][itemId]`. */
export function useMonthChecks(month) {
  const { days, ...loadState } = useDays(COLLECTIONS.itemChecks, getMonthRange(month));
  return { checksByDate: days, ...loadState };
}
