import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components';

export function LagBadge({ lagDays }) {
  const { t } = useTranslation();
  return <Badge icon={Clock} label={t('insights.patterns.lag', { count: lagDays })} />;
}
