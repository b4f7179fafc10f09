import FlaskConicalOff from 'lucide-react-native/icons/flask-conical-off';
import { useTranslation } from 'react-i18next';
import { useCalendarItems } from '@/features/calendar/hooks/useCalendarItems';
import { Button, MessageView, NavigationBar, QueryBoundary, Screen } from '@/shared/components';
import { ExperimentProgress } from '../components/ExperimentProgress';
import { ExperimentResult } from '../components/ExperimentResult';
import { useStopExperiment } from '../hooks/useStopExperiment';

export function ExperimentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { experiments, ...query } = useCalendarItems();
  const stopExperiment = useStopExperiment();
  const experiment = experiments.find(({ id }) => id === route.params.experimentId);
  const { status, itemId, itemName, outcome } = experiment ?? {};
  const action =
    status === 'running'
      ? { label: t('experiments.stop.action'), onPress: () => stopExperiment(experiment) }
      : {
          label: t('experiments.result.repeat'),
          onPress: () => navigation.replace('ExperimentSetup', { itemId, outcome }),
        };

  return (
    <Screen
      header={<NavigationBar title={t('experiments.title')} />}
      footer={experiment && <Button variant="secondary" {...action} />}
    >
      <QueryBoundary query={query}>
        {status === 'running' && <ExperimentProgress experiment={experiment} />}
        {status === 'finished' && <ExperimentResult experiment={experiment} />}
        {status === 'stopped' && (
          <MessageView
            icon={FlaskConicalOff}
            title={t('experiments.stopped.title')}
            message={t('experiments.stopped.message', { name: itemName })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
