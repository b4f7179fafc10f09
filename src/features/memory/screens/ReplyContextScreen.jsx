import { useTranslation } from 'react-i18next';
import { NavigationBar, Screen, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';
import { ContextFacts } from '../components/ContextFacts';
import { ContextFigures } from '../components/ContextFigures';

/** `route.params` is the `context` of a reply. */
export function ReplyContextScreen({ route }) {
  const { t } = useTranslation();
  const { factIds, startDate, endDate } = route.params;

  return (
    <Screen header={<NavigationBar title={t('memory.context.title')} />}>
      <Typography color={colors.textSecondary}>{t('memory.context.subtitle')}</Typography>
      <ContextFacts factIds={factIds} />
      <ContextFigures startDate={startDate} endDate={endDate} />
    </Screen>
  );
}
