import { t } from 'i18next';

function formatItemName({ name, dose }) {
  return dose ? t('calendar.notification.nameWithDose', { name, dose }) : name;
}

/**
 * @param {import('./computeReminders').Reminder} reminder
 * @returns {import('@/services/push').LocalNotification} Its id depends only on the trigger, so
 *   scheduling it again replaces it.
 */
export function buildReminderNotification({ trigger, items }) {
  return {
    id: ['reminder', ...Object.values(trigger)].join('-'),
    kind: 'reminder',
    title: items.map(formatItemName).join(', '),
    body: t('calendar.notification.body', { count: items.length }),
    trigger,
  };
}
