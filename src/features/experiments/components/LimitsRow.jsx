import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components';

export function LimitsRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Info}
      title={t('experiments.limits.title')}
      subtitle={t('experiments.limits.message')}
    />
  );
}
