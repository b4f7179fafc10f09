import { useTranslation } from 'react-i18next';
import { NavigationBar, Screen } from '@/shared/components';
import { EntryPhoto } from '../components/EntryPhoto';
import { ZoomableView } from '../components/ZoomableView';

export function PhotoScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('journal.kinds.photo')} />}>
      <ZoomableView>
        <EntryPhoto isExpanded mediaPath={route.params.mediaPath} />
      </ZoomableView>
    </Screen>
  );
}
