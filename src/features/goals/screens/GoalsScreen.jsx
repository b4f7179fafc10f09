import { useTranslation } from 'react-i18next';
import { Screen, TitleBar } from '@/shared/components';

export function GoalsScreen() {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<TitleBar title={t('common.tabs.Goals')} />} />;
}
