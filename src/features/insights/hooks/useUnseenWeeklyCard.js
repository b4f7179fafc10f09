import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { useWeeklyCards } from './useWeeklyCards';

/** Returns `unseenWeekStart` if the latest card has not been shown on this device. */
export function useUnseenWeeklyCard() {
  const [seenWeekStart, markWeekSeen] = useLocalValue(LOCAL_VALUES.seenWeekStart, '');
  const weekStart = useWeeklyCards().cards[0]?.weekStart;
  return { unseenWeekStart: weekStart > seenWeekStart ? weekStart : undefined, markWeekSeen };
}
