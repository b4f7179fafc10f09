import { useNotificationRouting } from '../hooks/useNotificationRouting';
import { useNotificationSync } from '../hooks/useNotificationSync';

/** Schedules and routes local notifications for the whole app. */
export function NotificationEffects({ accessState }) {
  useNotificationSync();
  useNotificationRouting(accessState);
  return null;
}
