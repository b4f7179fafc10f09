import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarItems } from '@/features/calendar/hooks/useCalendarItems';
import { MessageView, NavigationBar, QueryBoundary, Screen } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { isItemTestable } from '@morrow/functions/domain/experiments';
import { ExperimentForm } from '../components/ExperimentForm';
import { useStartExperiment } from '../hooks/useStartExperiment';

export function ExperimentSetupScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const today = useToday();
  const { items, experiments, ...query } = useCalendarItems();
  const { experimentId, startExperiment, ...requestState } = useStartExperiment();
  const item = items.find(({ id }) => id === params.itemId);
  const runningExperiment = experiments.find(({ status }) => status === 'running');
  const hasStarted = runningExperiment?.id === experimentId;
  const isBlocked = runningExperiment && !hasStarted;

  useEffect(() => {
    if (hasStarted) navigation.replace('Experiment', { experimentId });
  }, [experimentId, hasStarted, navigation]);

  if (query.status === 'ready' && !isBlocked && item && isItemTestable(item, today)) {
    return (
      <ExperimentForm
        item={item}
        initialOutcome={params.outcome}
        onSubmit={startExperiment}
        {...requestState}
      />
    );
  }
  return (
    <Screen header={<NavigationBar title={t('experiments.title')} />}>
      <QueryBoundary query={query}>
        {isBlocked ? (
          <MessageView
            icon={FlaskConical}
            title={t('experiments.setup.running.title')}
            message={t('experiments.setup.running.message', { name: runningExperiment.itemName })}
            actionLabel={t('experiments.setup.running.action')}
            onAction={() =>
              navigation.replace('Experiment', { experimentId: runningExperiment.id })
            }
          />
        ) : (
          <MessageView
            icon={FlaskConical}
            title={t('experiments.setup.untestable')}
            message={t('experiments.errors.item_not_testable')}
            actionLabel={t('calendar.allItems')}
            onAction={() => navigation.navigate('ItemList')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
