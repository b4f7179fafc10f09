import { useNavigation, useRoute } from '@react-navigation/native';
import { useToday } from '@/shared/hooks/useClock';
import { getDeviceDate } from '@/shared/utils/device';
import { getMonth } from '@morrow/functions/domain/dates';

/** Returns the Calendar route's params that select `date` for the rest of the day. */
export function buildDateParams(date) {
  return { date, selectedOn: getDeviceDate() };
}

/** Keeps the selected `date` in the route's params, so that a notification can set it. */
export function useSelectedDate() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();
  const selectDate = (date) => navigation.setParams(buildDateParams(date));

  return {
    today,
    // A selection left from an earlier day would put the new day's checks on the wrong date.
    date: params?.selectedOn === today ? params.date : today,
    selectDate,
    selectMonth: (month) => selectDate(month === getMonth(today) ? today : `${month}-01`),
  };
}
