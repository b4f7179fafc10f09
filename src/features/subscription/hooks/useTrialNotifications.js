import { useMemo } from 'react';
import { useClock } from '@/shared/hooks/useClock';
import { useUser } from '@/shared/hooks/useUser';
import { getInstant } from '@morrow/functions/domain/timeZones';
import { buildTrialReminder } from '../utils/buildTrialReminder';

/**
 * Returns the upcoming reminder of a trial that will become a paid plan.
 *
 * @returns {import('@/services/push').LocalNotification[]}
 */
export function useTrialNotifications() {
  const { trialEndsAt, renewalState, timezone } = useUser();
  const reminder = useMemo(
    () =>
      trialEndsAt && renewalState === 'renewing' ? buildTrialReminder(trialEndsAt, timezone) : null,
    [trialEndsAt, renewalState, timezone],
  );
  const isUpcoming = useClock(
    (now) =>
      reminder !== null && now < getInstant(reminder.trigger.date, reminder.trigger.time, timezone),
  );

  return useMemo(() => (isUpcoming ? [reminder] : []), [isUpcoming, reminder]);
}
