import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { colors } from '@/shared/theme';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { useCalendarItems } from '../hooks/useCalendarItems';

/** Turns every reminder off, which needs no subscription. */
export function ReminderSettingsRow() {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const changes = useCalendarItems()
    .items.filter((item) => item.reminder)
    .map(({ id }) => ({ collection: COLLECTIONS.calendarItems, id, patch: { reminder: false } }));

  if (changes.length === 0) return <ListRow icon={BellOff} title={t('calendar.settings.none')} />;

  const title = t('calendar.settings.title');
  return (
    <ListRow
      icon={BellOff}
      color={colors.accent}
      title={title}
      subtitle={t('calendar.settings.count', { count: changes.length })}
      trailing={false}
      onPress={() => enqueueWrite({ changes, summary: title, isAllowedWhenLocked: true })}
    />
  );
}
