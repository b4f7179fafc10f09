import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { colors } from '@/shared/theme';
import { describeStatus, getTextValues } from '../utils/experimentTexts';

export function ExperimentList({ title, experiments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (experiments.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {experiments.map((experiment) => (
          <ListRow
            key={experiment.id}
            icon={FlaskConical}
            color={colors.accent}
            isIconFilled={experiment.status === 'running'}
            title={t('experiments.question', getTextValues(experiment))}
            subtitle={describeStatus(experiment, today)}
            onPress={() => navigation.navigate('Experiment', { experimentId: experiment.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
