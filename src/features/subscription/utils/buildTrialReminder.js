import { t } from 'i18next';
import { formatDate } from '@/shared/utils/dateFormats';
import { addDays } from '@morrow/functions/domain/dates';
import { getLocalDate } from '@morrow/functions/domain/timeZones';

const NOTICE_DAY_COUNT = 2;
/** A fixed time of day, as a trial that began at night also ends at night. */
const REMINDER_TIME = '10:00';

/** @returns {import('@/services/push').LocalNotification} */
export function buildTrialReminder(trialEndsAt, timeZone) {
  const endDate = getLocalDate(trialEndsAt, timeZone);
  return {
    id: 'trial-reminder',
    kind: 'trial',
    title: t('subscription.reminder.title'),
    body: t('subscription.reminder.body', { date: formatDate(endDate, 'weekdayDayMonth') }),
    trigger: { type: 'date', date: addDays(endDate, -NOTICE_DAY_COUNT), time: REMINDER_TIME },
  };
}
