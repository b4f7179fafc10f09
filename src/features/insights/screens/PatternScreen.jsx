import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Telescope from 'lucide-react-native/icons/telescope';
import { useTranslation } from 'react-i18next';
import { Button, MessageView, NavigationBar, QueryBoundary, Screen } from '@/shared/components';
import { EXPERIMENT_DAY_COUNT } from '@morrow/functions/domain/experiments';
import { PatternDetail } from '../components/PatternDetail';
import { usePatterns } from '../hooks/usePatterns';

export function PatternScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patterns, ...query } = usePatterns();
  const pattern = patterns.find(({ id }) => id === route.params.patternId);
  const items = pattern?.items ?? [];

  const testButtons = items.map(({ id, name }) => (
    <Button
      key={id}
      icon={FlaskConical}
      label={t(items.length > 1 ? 'insights.patterns.testItem' : 'insights.patterns.test', {
        name,
        dayCount: EXPERIMENT_DAY_COUNT,
      })}
      onPress={() =>
        navigation.navigate('ExperimentSetup', { itemId: id, outcome: pattern.variableB })
      }
    />
  ));

  return (
    <Screen
      header={<NavigationBar title={t('insights.patterns.title')} />}
      footer={items.length === 1 && testButtons}
    >
      <QueryBoundary query={query}>
        {pattern ? (
          <PatternDetail pattern={pattern} />
        ) : (
          <MessageView
            icon={Telescope}
            title={t('insights.patterns.withdrawn.title')}
            message={t('insights.patterns.withdrawn.message')}
            actionLabel={t('insights.patterns.withdrawn.action')}
            onAction={navigation.goBack}
          />
        )}
        {items.length > 1 && testButtons}
      </QueryBoundary>
    </Screen>
  );
}
