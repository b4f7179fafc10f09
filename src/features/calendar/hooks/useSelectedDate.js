import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useToday } from '@/shared/hooks/useClock';
import { getMonth } from '@morrow/functions/domain/dates';

/** Keeps the selected `date` in the route's params, so that a notification can set it. */
export function useSelectedDate() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();
  const previousTodayRef = useRef(today);

  // A selection left from an earlier day would put the new day's checks on the wrong date.
  useEffect(() => {
    if (previousTodayRef.current !== today) navigation.setParams({ date: today });
    previousTodayRef.current = today;
  }, [navigation, today]);

  const selectDate = (date) => navigation.setParams({ date });
  return {
    today,
    date: params?.date ?? today,
    selectDate,
    selectMonth: (month) => selectDate(month === getMonth(today) ? today : `${month}-01`),
  };
}
