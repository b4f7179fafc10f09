import { useEffect, useState } from 'react';
import { useAlarmNotifications } from '@/features/alarm/hooks/useAlarmNotifications';
import { useReminderNotifications } from '@/features/calendar/hooks/useReminderNotifications';
import { useTrialNotifications } from '@/features/subscription/hooks/useTrialNotifications';
import { useServices } from '@/services/ServicesContext';
import { usePushPermission } from '@/shared/hooks/usePushPermission';
import { useWallClock } from '@/shared/hooks/useWallClock';
import { createReconciler } from '../services/createReconciler';

/** The only caller of `scheduleLocal` and `cancel`. Runs on each change and each active minute. */
export function useNotificationSync() {
  const { push, crashReporter } = useServices();
  const [reconcileNotifications] = useState(() => createReconciler(push));
  const { permission } = usePushPermission();
  const clock = useWallClock();
  const alarm = useAlarmNotifications();
  const trial = useTrialNotifications();
  const reminders = useReminderNotifications();
  const reminder = reminders.status === 'ready' ? reminders.notifications : undefined;

  useEffect(() => {
    const controller = new AbortController();
    reconcileNotifications({
      notificationsByKind: { alarm, trial, reminder },
      timeZone: clock.timeZone,
      signal: controller.signal,
    }).catch((error) => {
      // iOS may refuse a request until the user allows notifications.
      if (permission === 'granted') crashReporter.reportError(error);
    });
    return () => controller.abort();
  }, [reconcileNotifications, alarm, trial, reminder, clock, permission, crashReporter]);
}
