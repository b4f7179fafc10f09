import { useMemo } from 'react';
import { useClock, useToday } from '@/shared/hooks/useClock';
import { useIsEntitled } from '@/shared/hooks/useUser';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { useDocumentQueries } from '@/storage/useDocuments';
import { getMonth } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getLocalTime } from '@morrow/functions/domain/timeZones';
import { useCalendarItems } from './useCalendarItems';
import { buildReminderNotification } from '../utils/buildReminderNotification';
import { computeReminders } from '../utils/computeReminders';

/** Returns the reminder `notifications` that should be scheduled now, soonest first. */
export function useReminderNotifications() {
  const { items, experiments, status } = useCalendarItems();
  const today = useToday();
  const currentTime = useClock((now) => getLocalTime(now, getDeviceTimeZone()));
  // A locked app cannot read checks, and reminders never wait for them.
  const checksQuery = { collection: COLLECTIONS.itemChecks, id: getMonth(today) };
  const checksByDate = useDocumentQueries(useIsEntitled() ? [checksQuery] : []).documents[0]?.days;

  const notifications = useMemo(() => {
    const reminders = computeReminders({ items, experiments, checksByDate, today, currentTime });
    return reminders.map(buildReminderNotification);
  }, [items, experiments, checksByDate, today, currentTime]);
  return { notifications, status };
}
