import { useMemo } from 'react';
import { useClock, useToday } from '@/shared/hooks/useClock';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { getLocalTime } from '@morrow/functions/domain/timeZones';
import { useCalendarItems } from './useCalendarItems';
import { buildReminderNotification } from '../utils/buildReminderNotification';
import { computeReminders } from '../utils/computeReminders';

/** Returns the reminder `notifications` that should be scheduled now, soonest first. */
export function useReminderNotifications() {
  const { items, experiments, status } = useCalendarItems();
  const today = useToday();
  const currentTime = useClock((now) => getLocalTime(now, getDeviceTimeZone()));

  const notifications = useMemo(
    () =>
      computeReminders({ items, experiments, today, currentTime }).map(buildReminderNotification),
    [items, experiments, today, currentTime],
  );
  return { notifications, status };
}
