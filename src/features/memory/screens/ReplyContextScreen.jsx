import { useTranslation } from 'react-i18next';
import { NavigationBar, PageHeading, Screen } from '@/shared/components';
import { ContextFacts } from '../components/ContextFacts';
import { ContextFigures } from '../components/ContextFigures';

/** `route.params` is the `context` of a reply. */
export function ReplyContextScreen({ route }) {
  const { t } = useTranslation();
  const { factIds, startDate, endDate } = route.params;

  return (
    <Screen header={<NavigationBar />}>
      <PageHeading title={t('memory.context.title')} subtitle={t('memory.context.subtitle')} />
      <ContextFacts factIds={factIds} />
      <ContextFigures startDate={startDate} endDate={endDate} />
    </Screen>
  );
}
