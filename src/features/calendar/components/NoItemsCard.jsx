import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '@/shared/components';
import { colors } from '@/shared/theme';

export function NoItemsCard({ onAdd }) {
  const { t } = useTranslation();
  return (
    <Card tint={colors.supplement}>
      <ListRow
        isFlush
        icon={CalendarPlus}
        color={colors.supplement}
        title={t('calendar.empty.title')}
        subtitle={t('calendar.empty.message')}
      />
      <Button isCompact label={t('calendar.empty.action')} onPress={onAdd} />
    </Card>
  );
}
